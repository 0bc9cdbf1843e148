import { sumBy } from 'es-toolkit';
import type { ScoringRules } from '../season.js';
import type { PlayerAttributes } from './forecastInput.js';
import {
  countMissedMatches,
  isAppearance,
  MATCH_MINUTES,
  type MatchRecord,
} from './matchHistory.js';
import { MINUTES_PARAMETERS, START_COEFFICIENTS, SUBSTITUTE_COEFFICIENTS } from './parameters.js';
import { averageWithDecay, convertLogOdds, type Prior } from './statistics.js';

type Features = typeof START_COEFFICIENTS;

const FEATURE_NAMES = Object.keys(START_COEFFICIENTS) as (keyof Features)[];

/** How a club uses a player when he is available. */
export interface SquadRole {
  startProbability: number;
  /** Given that he does not start. */
  substituteProbability: number;
  /** Given a start: he leaves before, or after, earning the points for a long appearance. */
  earlyExitProbability: number;
  lateExitProbability: number;
}

function getMinutesShare(match: MatchRecord): number {
  return match.minutes / MATCH_MINUTES;
}

function getMinutesPrior({ depthIndex, position }: PlayerAttributes): Prior {
  const { firstChoiceShare, decayPerDepthIndex, unrankedShare, priorWeight } = MINUTES_PARAMETERS;
  const mean =
    depthIndex === null
      ? unrankedShare
      : firstChoiceShare * decayPerDepthIndex[position] ** depthIndex;
  return { mean, weight: priorWeight };
}

function extractFeatures(player: PlayerAttributes, history: readonly MatchRecord[]): Features {
  const { recentDecay, seasonDecay, pointsPrior } = MINUTES_PARAMETERS;
  const prior = getMinutesPrior(player);
  const [lastMatch] = history;
  const appearances = history.filter(isAppearance);
  const missedMatchCount = countMissedMatches(history);
  // The feed keeps no past flags, so any flag this season may explain the missed matches.
  const mayBeReturning = missedMatchCount > 0 && player.chanceOfPlaying !== null;
  return {
    intercept: 1,
    lastMinutes: lastMatch ? getMinutesShare(lastMatch) : prior.mean,
    lastStart: lastMatch ? Number(lastMatch.isStart) : prior.mean,
    recentMinutes: averageWithDecay(history, recentDecay, prior, getMinutesShare),
    seasonMinutes: averageWithDecay(history, seasonDecay, prior, getMinutesShare),
    recentAppearances: averageWithDecay(history, recentDecay, prior, match =>
      Number(isAppearance(match)),
    ),
    minutesBeforeAbsence: mayBeReturning
      ? averageWithDecay(history.slice(missedMatchCount), seasonDecay, prior, getMinutesShare)
      : 0,
    logMissedMatches: Math.log1p(missedMatchCount),
    pointsPerMatch: averageWithDecay(appearances, seasonDecay, pointsPrior, match => match.points),
    neverUsed: Number(history.length > 0 && appearances.length === 0),
    goalkeeper: Number(player.position === 'GK'),
  };
}

function predictProbability(coefficients: Features, features: Features): number {
  return convertLogOdds(sumBy(FEATURE_NAMES, name => coefficients[name] * features[name]));
}

export function estimateSquadRole(
  player: PlayerAttributes,
  history: readonly MatchRecord[],
  { longPlayMinutes }: ScoringRules,
): SquadRole {
  const { seasonDecay, exitPriorWeight, earlyExitRate, lateExitRate } = MINUTES_PARAMETERS;
  const features = extractFeatures(player, history);
  const starts = history.filter(match => match.isStart);

  function estimateExitRate(priorRate: number, fromMinute: number, toMinute: number): number {
    const prior = { mean: priorRate, weight: exitPriorWeight };
    return averageWithDecay(starts, seasonDecay, prior, ({ minutes }) =>
      Number(minutes >= fromMinute && minutes < toMinute),
    );
  }

  return {
    startProbability: predictProbability(START_COEFFICIENTS, features),
    substituteProbability: predictProbability(SUBSTITUTE_COEFFICIENTS, features),
    earlyExitProbability: estimateExitRate(earlyExitRate[player.position], 0, longPlayMinutes),
    lateExitProbability: estimateExitRate(
      lateExitRate[player.position],
      longPlayMinutes,
      MATCH_MINUTES,
    ),
  };
}

/** The role over the season, leaving out the matches that a flagged player may have had to miss. */
export function estimateRoleWhenFit(
  player: PlayerAttributes,
  history: readonly MatchRecord[],
  rules: ScoringRules,
): SquadRole {
  const matches = player.chanceOfPlaying === null ? history : history.filter(isAppearance);
  const startProbability = averageWithDecay(
    matches,
    MINUTES_PARAMETERS.seasonDecay,
    getMinutesPrior(player),
    match => Number(match.isStart),
  );
  return { ...estimateSquadRole(player, matches, rules), startProbability };
}
