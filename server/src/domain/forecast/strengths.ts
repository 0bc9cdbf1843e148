import { compact, minBy, sumBy, takeWhile } from 'es-toolkit';
import { getOpponentClubId } from '../fixtureClubs.js';
import { formatCount, formatList } from '../wording.js';
import {
  type FixtureForecast,
  type Forecast,
  getCleanSheetProbability,
  type PlayerForecast,
} from './forecast.js';
import type { MatchRecord } from './matchHistory.js';
import type { PlayerOutlook } from './outlook.js';

const RECENT_MATCH_COUNT = 5;
const MIN_ATTACKING_RETURNS = 2;
const MIN_CLEAN_SHEET_PROBABILITY = 0.33;
const MIN_DEFENSIVE_AWARDS = 3;
const MIN_SAVES_PER_MATCH = 3.5;
const MIN_EXPECTED_GOALS_PER_MATCH = 0.3;
const MIN_START_STREAK = 3;

interface Strength {
  /** Fits one line of a list row: "Plays twice in GW 24". */
  headline: string;
  /** Follows the player's name in a sentence: "plays twice in gameweek 24". */
  predicate: string;
}

type StrengthDescriber = (playerForecast: PlayerForecast, forecast: Forecast) => Strength | null;

export function listRecentMatches({ history }: PlayerForecast): MatchRecord[] {
  return history.slice(0, RECENT_MATCH_COUNT);
}

export function formatPeriod(matches: readonly MatchRecord[]): string {
  return matches.length === 1 ? 'the last match' : `the last ${matches.length} matches`;
}

function formatShortPeriod(matches: readonly MatchRecord[]): string {
  return matches.length === 1 ? 'last match' : `last ${matches.length}`;
}

function getOpponent(forecast: Forecast, clubId: number, { fixture }: FixtureForecast) {
  return forecast.clubs.get(getOpponentClubId(fixture, clubId)) ?? { name: '', shortName: '' };
}

const describeDoubleGameweek: StrengthDescriber = ({ fixtures }, { outlookGameweeks }) => {
  const gameweek = outlookGameweeks.find(
    id => fixtures.filter(({ fixture }) => fixture.gameweek === id).length > 1,
  );
  return gameweek === undefined
    ? null
    : {
        headline: `Plays twice in GW ${gameweek}`,
        predicate: `plays twice in gameweek ${gameweek}`,
      };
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
  return {
    headline: `${returns.join(', ')} in ${formatShortPeriod(matches)}`,
    predicate: `has ${formatList(returns)} in ${formatPeriod(matches)}`,
  };
};

const describeCleanSheetChance: StrengthDescriber = ({ player, fixtures }, forecast) => {
  const easiest = minBy(fixtures, ({ rates }) => rates.goalsConceded);
  if (!easiest || (player.position !== 'GK' && player.position !== 'DEF')) {
    return null;
  }
  const probability = getCleanSheetProbability(forecast, player.clubId, easiest.fixture);
  const opponent = getOpponent(forecast, player.clubId, easiest);
  const percent = Math.round(probability * 100);
  return probability >= MIN_CLEAN_SHEET_PROBABILITY
    ? {
        headline: `${percent}% clean sheet v ${opponent.shortName}`,
        predicate: `has ${percent}% clean-sheet odds against ${opponent.name}`,
      }
    : null;
};

const describeDefensiveWork: StrengthDescriber = (playerForecast, { rules }) => {
  const threshold = rules.defensiveActionThreshold[playerForecast.player.position];
  const matches = listRecentMatches(playerForecast);
  const awardCount = matches.filter(match => match.defensiveActions >= threshold).length;
  return threshold > 0 && awardCount >= MIN_DEFENSIVE_AWARDS
    ? {
        headline: `Defensive points in ${awardCount} of ${matches.length}`,
        predicate: `earned defensive points in ${awardCount} of ${formatPeriod(matches)}`,
      }
    : null;
};

const describeSaves: StrengthDescriber = playerForecast => {
  const matches = listRecentMatches(playerForecast);
  const saves = sumBy(matches, match => match.saves);
  return saves > MIN_SAVES_PER_MATCH * matches.length
    ? {
        headline: `${saves} saves in ${formatShortPeriod(matches)}`,
        predicate: `made ${saves} saves in ${formatPeriod(matches)}`,
      }
    : null;
};

const describeChances: StrengthDescriber = playerForecast => {
  const matches = listRecentMatches(playerForecast);
  const expectedGoals = sumBy(matches, match => match.expectedGoals);
  return expectedGoals > MIN_EXPECTED_GOALS_PER_MATCH * matches.length
    ? {
        headline: `${expectedGoals.toFixed(1)} xG in ${formatShortPeriod(matches)}`,
        predicate: `had chances worth ${expectedGoals.toFixed(1)} goals in ${formatPeriod(matches)}`,
      }
    : null;
};

const describeStartStreak: StrengthDescriber = ({ history }) => {
  const starts = takeWhile(history, match => match.isStart);
  return starts.length >= MIN_START_STREAK
    ? {
        headline: `${starts.length} starts in a row`,
        predicate: `has started ${formatPeriod(starts)}`,
      }
    : null;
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

/** The best argument for signing the player. */
export function describeStrength(outlook: PlayerOutlook, forecast: Forecast): Strength {
  for (const describe of DESCRIBERS_BY_PRIORITY) {
    const strength = describe(outlook, forecast);
    if (strength !== null) {
      return strength;
    }
  }
  const { player, fixtures, projectedPoints } = outlook;
  const opponentNames = fixtures.map(fixture => getOpponent(forecast, player.clubId, fixture).name);
  return {
    headline: `${projectedPoints.toFixed(1)} points projected`,
    predicate: `faces ${formatList(opponentNames)} next`,
  };
}
