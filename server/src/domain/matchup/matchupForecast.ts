import { meanBy, memoize } from 'es-toolkit';
import { projectLineup } from '../forecast/lineupProjection.js';
import type { LiveForecast } from '../forecast/liveForecast.js';
import {
  computeWinChance,
  computeWinChanceAgainstAverage,
  getFinalWinChance,
  type WinChance,
} from '../forecast/winChance.js';
import { AVERAGE_ENTRY_ID } from '../league.js';
import type { ScoredLineup } from '../scoring/scoredLineup.js';
import type { LeagueScores, TeamMatchup } from './leagueScores.js';

export interface MatchupForecast {
  teamScore: number;
  /** Null in a classic league, as is `winChance`. */
  opponentScore: number | null;
  winChance: WinChance | null;
}

export type MatchupForecaster = (matchup: TeamMatchup) => MatchupForecast;

function getFinalForecast({ team, opponent }: TeamMatchup): MatchupForecast {
  return {
    teamScore: team.score,
    opponentScore: opponent?.score ?? null,
    winChance: opponent && getFinalWinChance(team.score, opponent.score),
  };
}

/** Forecasts the matchups of `scores`, projecting each lineup at most once. */
export function createMatchupForecaster(
  liveForecast: LiveForecast,
  scores: LeagueScores,
): MatchupForecaster {
  const getProjection = memoize((lineup: ScoredLineup) => projectLineup(liveForecast, lineup));

  function forecastAgainstAverage(team: ScoredLineup) {
    const otherTeams = scores.lineups.filter(lineup => lineup !== team);
    const meanScore = meanBy(scores.lineups, lineup => getProjection(lineup).projectedScore);
    return {
      opponentScore: Math.floor(meanScore),
      winChance: computeWinChanceAgainstAverage(getProjection(team), otherTeams.map(getProjection)),
    };
  }

  return matchup => {
    const { team, opponent, state } = matchup;
    if (state === 'final') {
      return getFinalForecast(matchup);
    }
    const teamScore = Math.round(getProjection(team).projectedScore);
    if (!opponent) {
      return { teamScore, opponentScore: null, winChance: null };
    }
    if (opponent.entryId === AVERAGE_ENTRY_ID) {
      return { teamScore, ...forecastAgainstAverage(team) };
    }
    return {
      teamScore,
      opponentScore: Math.round(getProjection(opponent).projectedScore),
      winChance: computeWinChance(getProjection(team), getProjection(opponent)),
    };
  };
}
