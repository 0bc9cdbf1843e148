import type { PlayerAttributes } from './forecastInput.js';
import type { ExpectedGoals } from './goalsModel.js';
import { isAppearance, MATCH_MINUTES, type MatchRecord } from './matchHistory.js';
import { GOALS_PARAMETERS, RATE_PARAMETERS } from './parameters.js';
import { type Prior, shrinkRate, sumWithDecay } from './statistics.js';

/** A player's rates, independent of the opponent. */
export interface PlayerRates {
  goalShare: number;
  assistShare: number;
  savesPerMatch: number;
  defensiveActionsPerMatch: number;
  yellowCardsPerMatch: number;
}

/** Expected counts per 90 minutes on the pitch in one fixture. */
export interface EventRates {
  goals: number;
  assists: number;
  goalsConceded: number;
  saves: number;
  defensiveActions: number;
  yellowCards: number;
}

function getDraftRankFactor({ draftRank }: PlayerAttributes): number {
  const { neutralDraftRank, draftRankOffset, draftRankExponent } = RATE_PARAMETERS;
  return draftRank === null
    ? 1
    : (neutralDraftRank / (draftRank + draftRankOffset)) ** draftRankExponent;
}

function getSavesFactor({ conceded }: ExpectedGoals): number {
  return (conceded / GOALS_PARAMETERS.priorGoalsPerMatch) ** RATE_PARAMETERS.savesExponent;
}

function blendGoals(match: MatchRecord): number {
  const weight = RATE_PARAMETERS.expectedGoalsWeight;
  return weight * match.expectedGoals + (1 - weight) * match.goals;
}

function blendAssists(match: MatchRecord): number {
  const { expectedAssistsWeight: weight, assistsPerExpectedAssist } = RATE_PARAMETERS;
  return weight * assistsPerExpectedAssist * match.expectedAssists + (1 - weight) * match.assists;
}

export function estimatePlayerRates(
  player: PlayerAttributes,
  history: readonly MatchRecord[],
): PlayerRates {
  const parameters = RATE_PARAMETERS;
  const { position } = player;
  const rankFactor = getDraftRankFactor(player);
  const appearances = history.filter(isAppearance);

  function estimateRate(
    prior: Prior,
    getCount: (match: MatchRecord) => number,
    getOpportunity: (match: MatchRecord) => number = () => 1,
  ): number {
    const total = sumWithDecay(appearances, parameters.decayPerMatch, getCount);
    const exposure = sumWithDecay(
      appearances,
      parameters.decayPerMatch,
      match => (getOpportunity(match) * match.minutes) / MATCH_MINUTES,
    );
    return shrinkRate(total, exposure, prior);
  }

  return {
    goalShare: estimateRate(
      { mean: parameters.goalShare[position] * rankFactor, weight: parameters.goalPriorWeight },
      blendGoals,
      match => match.clubGoals.scored,
    ),
    assistShare: estimateRate(
      { mean: parameters.assistShare[position] * rankFactor, weight: parameters.assistPriorWeight },
      blendAssists,
      match => match.clubGoals.scored,
    ),
    savesPerMatch: estimateRate(
      {
        mean: position === 'GK' ? parameters.savesPerMatch : 0,
        weight: parameters.savesPriorWeight,
      },
      match => match.saves,
      match => getSavesFactor(match.clubGoals),
    ),
    defensiveActionsPerMatch: estimateRate(
      {
        mean: parameters.defensiveActionsPerMatch[position],
        weight: parameters.defensiveActionsPriorWeight,
      },
      match => match.defensiveActions,
    ),
    yellowCardsPerMatch: estimateRate(
      { mean: parameters.yellowCardsPerMatch[position], weight: parameters.yellowCardsPriorWeight },
      match => match.yellowCards,
    ),
  };
}

export function predictEventRates(rates: PlayerRates, clubGoals: ExpectedGoals): EventRates {
  return {
    goals: rates.goalShare * clubGoals.scored,
    assists: rates.assistShare * clubGoals.scored,
    goalsConceded: clubGoals.conceded,
    saves: rates.savesPerMatch * getSavesFactor(clubGoals),
    defensiveActions: rates.defensiveActionsPerMatch,
    yellowCards: rates.yellowCardsPerMatch,
  };
}
