import type { Position } from '../../../src/domain/season.js';

/** Keyed by the feed's field names, so that responses can include the object as it is. */
export const EMPTY_STATS = {
  minutes: 0,
  goals_scored: 0,
  assists: 0,
  clean_sheets: 0,
  goals_conceded: 0,
  own_goals: 0,
  penalties_saved: 0,
  penalties_missed: 0,
  yellow_cards: 0,
  red_cards: 0,
  saves: 0,
  bonus: 0,
  bps: 0,
  starts: 0,
  expected_goals: 0,
  expected_assists: 0,
  expected_goals_conceded: 0,
  defensive_contribution: 0,
  total_points: 0,
};

export type Stats = typeof EMPTY_STATS;

const STAT_KEYS = Object.keys(EMPTY_STATS) as (keyof Stats)[];

export const POSITION_CODES = { GK: 'GKP', DEF: 'DEF', MID: 'MID', FWD: 'FWD' } as const;

/** The feed's `settings.scoring`. */
export const SCORING = {
  long_play_limit: 60,
  short_play: 1,
  long_play: 2,
  concede_limit: 2,
  goals_conceded_GKP: -1,
  goals_conceded_DEF: -1,
  goals_conceded_MID: 0,
  goals_conceded_FWD: 0,
  saves_limit: 3,
  saves: 1,
  goals_scored_GKP: 10,
  goals_scored_DEF: 6,
  goals_scored_MID: 5,
  goals_scored_FWD: 4,
  assists: 3,
  clean_sheets_GKP: 4,
  clean_sheets_DEF: 4,
  clean_sheets_MID: 1,
  clean_sheets_FWD: 0,
  defensive_contribution_limit_GKP: 0,
  defensive_contribution_limit_DEF: 10,
  defensive_contribution_limit_MID: 12,
  defensive_contribution_limit_FWD: 12,
  defensive_contribution_GKP: 0,
  defensive_contribution_DEF: 2,
  defensive_contribution_MID: 2,
  defensive_contribution_FWD: 2,
  penalties_saved: 5,
  penalties_missed: -2,
  yellow_cards: -1,
  red_cards: -3,
  own_goals: -2,
  bonus: 1,
};

export function sumStats(statsList: Stats[]): Stats {
  const total = { ...EMPTY_STATS };
  for (const stats of statsList) {
    for (const key of STAT_KEYS) {
      total[key] += stats[key];
    }
  }
  return total;
}

function getAppearancePoints(minutes: number): number {
  if (minutes === 0) {
    return 0;
  }
  return minutes < SCORING.long_play_limit ? SCORING.short_play : SCORING.long_play;
}

/** The feed's `explain` lines for one fixture: the minutes, and every other stat that scores. */
export function explainPoints(position: Position, stats: Stats) {
  const code = POSITION_CODES[position];
  const createLine = (
    stat: keyof Stats,
    name: string,
    unitPoints: number,
    units = stats[stat],
  ) => ({
    name,
    points: unitPoints * Math.floor(units),
    value: stats[stat],
    stat,
  });
  const hasDefensivePoints =
    stats.defensive_contribution >= SCORING[`defensive_contribution_limit_${code}`];

  return [
    createLine('minutes', 'Minutes played', getAppearancePoints(stats.minutes), 1),
    createLine('goals_scored', 'Goals scored', SCORING[`goals_scored_${code}`]),
    createLine('assists', 'Assists', SCORING.assists),
    createLine('clean_sheets', 'Clean sheets', SCORING[`clean_sheets_${code}`]),
    createLine(
      'goals_conceded',
      'Goals conceded',
      SCORING[`goals_conceded_${code}`],
      stats.goals_conceded / SCORING.concede_limit,
    ),
    createLine('own_goals', 'Own goals', SCORING.own_goals),
    createLine('yellow_cards', 'Yellow cards', SCORING.yellow_cards),
    createLine('red_cards', 'Red cards', SCORING.red_cards),
    createLine('saves', 'Saves', SCORING.saves, stats.saves / SCORING.saves_limit),
    createLine(
      'defensive_contribution',
      'Defensive Contribution',
      SCORING[`defensive_contribution_${code}`],
      Number(hasDefensivePoints),
    ),
    createLine('bonus', 'Bonus', SCORING.bonus),
  ].filter(line => line.stat === 'minutes' || line.points !== 0);
}
