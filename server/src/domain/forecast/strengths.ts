import { compact, minBy, sumBy, takeWhile } from 'es-toolkit';
import {
  type FixtureForecast,
  type Forecast,
  getCleanSheetProbability,
  type PlayerForecast,
} from './forecast.js';
import { getOpponentId } from './goalsModel.js';
import type { MatchRecord } from './matchHistory.js';

const RECENT_MATCH_COUNT = 5;
const MIN_ATTACKING_RETURNS = 2;
const MIN_CLEAN_SHEET_PROBABILITY = 0.33;
const MIN_DEFENSIVE_AWARDS = 3;
const MIN_SAVES_PER_MATCH = 3.5;
const MIN_EXPECTED_GOALS_PER_MATCH = 0.3;
const MIN_START_STREAK = 3;

type StrengthDescriber = (playerForecast: PlayerForecast, forecast: Forecast) => string | null;

const listFormat = new Intl.ListFormat('en-GB');

function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function listRecentMatches({ history }: PlayerForecast): MatchRecord[] {
  return history.slice(0, RECENT_MATCH_COUNT);
}

export function formatPeriod(matches: readonly MatchRecord[]): string {
  return matches.length === 1 ? 'the last match' : `the last ${matches.length} matches`;
}

function getOpponentName(forecast: Forecast, clubId: number, { fixture }: FixtureForecast): string {
  return forecast.clubs.get(getOpponentId(fixture, clubId))?.name ?? '';
}

const describeDoubleGameweek: StrengthDescriber = ({ fixtures }, { outlookGameweeks }) => {
  const gameweek = outlookGameweeks.find(
    id => fixtures.filter(({ fixture }) => fixture.gameweek === id).length > 1,
  );
  return gameweek === undefined ? null : `plays twice in gameweek ${gameweek}`;
};

const describeAttackingReturns: StrengthDescriber = playerForecast => {
  const matches = listRecentMatches(playerForecast);
  const goals = sumBy(matches, match => match.goals);
  const assists = sumBy(matches, match => match.assists);
  if (goals + assists < MIN_ATTACKING_RETURNS) {
    return null;
  }
  const returns = compact([
    goals > 0 && formatCount(goals, 'goal'),
    assists > 0 && formatCount(assists, 'assist'),
  ]);
  return `has ${listFormat.format(returns)} in ${formatPeriod(matches)}`;
};

const describeCleanSheetChance: StrengthDescriber = ({ player, fixtures }, forecast) => {
  const easiest = minBy(fixtures, ({ rates }) => rates.goalsConceded);
  if (!easiest || (player.position !== 'GK' && player.position !== 'DEF')) {
    return null;
  }
  const probability = getCleanSheetProbability(forecast, player.clubId, easiest.fixture);
  const opponentName = getOpponentName(forecast, player.clubId, easiest);
  return probability >= MIN_CLEAN_SHEET_PROBABILITY
    ? `has ${Math.round(probability * 100)}% clean-sheet odds against ${opponentName}`
    : null;
};

const describeDefensiveWork: StrengthDescriber = (playerForecast, { rules }) => {
  const threshold = rules.defensiveActionThreshold[playerForecast.player.position];
  const matches = listRecentMatches(playerForecast);
  const awardCount = matches.filter(match => match.defensiveActions >= threshold).length;
  return threshold > 0 && awardCount >= MIN_DEFENSIVE_AWARDS
    ? `earned defensive points in ${awardCount} of ${formatPeriod(matches)}`
    : null;
};

const describeSaves: StrengthDescriber = playerForecast => {
  const matches = listRecentMatches(playerForecast);
  const saves = sumBy(matches, match => match.saves);
  return saves > MIN_SAVES_PER_MATCH * matches.length
    ? `made ${saves} saves in ${formatPeriod(matches)}`
    : null;
};

const describeChances: StrengthDescriber = playerForecast => {
  const matches = listRecentMatches(playerForecast);
  const expectedGoals = sumBy(matches, match => match.expectedGoals);
  return expectedGoals > MIN_EXPECTED_GOALS_PER_MATCH * matches.length
    ? `had chances worth ${expectedGoals.toFixed(1)} goals in ${formatPeriod(matches)}`
    : null;
};

const describeStartStreak: StrengthDescriber = ({ history }) => {
  const starts = takeWhile(history, match => match.isStart);
  return starts.length >= MIN_START_STREAK ? `has started ${formatPeriod(starts)}` : null;
};

const DESCRIBERS_BY_PRIORITY = [
  describeDoubleGameweek,
  describeAttackingReturns,
  describeCleanSheetChance,
  describeDefensiveWork,
  describeSaves,
  describeChances,
  describeStartStreak,
];

/** The best argument for signing the player, without a subject: "plays twice in gameweek 24". */
export function describeStrength(playerForecast: PlayerForecast, forecast: Forecast): string {
  for (const describe of DESCRIBERS_BY_PRIORITY) {
    const description = describe(playerForecast, forecast);
    if (description !== null) {
      return description;
    }
  }
  const { player, fixtures } = playerForecast;
  return `faces ${listFormat.format(fixtures.map(fixture => getOpponentName(forecast, player.clubId, fixture)))} next`;
}
