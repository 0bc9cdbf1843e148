import { round, sumBy } from 'es-toolkit';
import { getMatchMinute, MATCH_MINUTES, type Fixture } from './calendar.js';
import type { Club } from './clubs.js';
import { isOnPitch, type Appearance, type MatchEvent, type MatchScript } from './matchScript.js';
import type { Player } from './players.js';
import { EMPTY_STATS, explainPoints, SCORING, type Stats } from './stats.js';

const PROVISIONAL_BONUS_MINUTE = 20;
const MAX_BONUS = 3;
const BPS_PER_POINT = 3;
const BPS_PER_GOAL = 12;

interface Performance {
  player: Player;
  stats: Stats;
  isOnPitch: boolean;
}

export interface MatchState {
  fixture: Fixture;
  homeScore: number;
  awayScore: number;
  /** Only the players who have minutes. */
  performances: Performance[];
}

export function isEventVisible({ reportedAt, withdrawnAt = Infinity }: MatchEvent, time: number) {
  return reportedAt <= time && time < withdrawnAt;
}

function listGoalsAgainst(club: Club, events: MatchEvent[]): MatchEvent[] {
  return events.filter(({ kind, player }) => kind === (player.club === club ? 'ownGoal' : 'goal'));
}

/** Returns the stats before bonus. */
function computeStats(appearance: Appearance, events: MatchEvent[], matchMinute: number): Stats {
  const { player, rates, fromMinute, toMinute } = appearance;
  const minutes = Math.min(matchMinute, toMinute) - fromMinute;
  const matchShare = minutes / MATCH_MINUTES;
  const countEvents = (kind: MatchEvent['kind']) =>
    events.filter(event => event.kind === kind && event.player === player).length;
  const concededCount = listGoalsAgainst(player.club, events).filter(goal =>
    isOnPitch(appearance, goal.minute),
  ).length;

  const stats = {
    ...EMPTY_STATS,
    minutes,
    starts: Number(fromMinute === 0),
    goals_scored: countEvents('goal'),
    assists: events.filter(event => event.assister === player).length,
    clean_sheets: Number(minutes >= SCORING.long_play_limit && concededCount === 0),
    goals_conceded: concededCount,
    own_goals: countEvents('ownGoal'),
    yellow_cards: countEvents('yellowCard'),
    red_cards: countEvents('redCard'),
    saves: Math.floor(rates.saves * matchShare),
    defensive_contribution: Math.floor(rates.defensiveActions * matchShare),
    expected_goals: round(rates.expectedGoals * matchShare, 2),
    expected_assists: round(rates.expectedAssists * matchShare, 2),
    expected_goals_conceded: round(rates.expectedGoalsConceded * matchShare, 2),
  };
  stats.total_points = sumBy(explainPoints(player.position, stats), line => line.points);
  stats.bps =
    stats.total_points * BPS_PER_POINT +
    stats.goals_scored * BPS_PER_GOAL +
    stats.saves +
    stats.defensive_contribution;
  return stats;
}

/** The three highest `bps` earn 3, 2 and 1; tied players share a rank. */
function awardBonus(performances: Performance[]) {
  for (const { stats } of performances) {
    const betterCount = performances.filter(other => other.stats.bps > stats.bps).length;
    stats.bonus = Math.max(MAX_BONUS - betterCount, 0);
    stats.total_points += stats.bonus;
  }
}

export function computeMatchState(script: MatchScript, time: number): MatchState {
  const { fixture } = script;
  const minute = getMatchMinute(fixture, time);
  const events = script.events.filter(event => isEventVisible(event, time));
  const performances = script.appearances
    .filter(appearance => appearance.fromMinute < minute)
    .map(appearance => ({
      player: appearance.player,
      stats: computeStats(appearance, events, minute),
      isOnPitch: time < fixture.finalWhistleAt && isOnPitch(appearance, minute),
    }));
  if (minute >= PROVISIONAL_BONUS_MINUTE) {
    awardBonus(performances);
  }

  return {
    fixture,
    homeScore: listGoalsAgainst(fixture.awayClub, events).length,
    awayScore: listGoalsAgainst(fixture.homeClub, events).length,
    performances,
  };
}
