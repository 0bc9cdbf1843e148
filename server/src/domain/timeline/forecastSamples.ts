import type { Forecast } from '../forecast/forecast.js';
import { createLiveForecast, type LiveForecast } from '../forecast/liveForecast.js';
import { getTeamMatchup, narrowToMatchup, type ScoringInput } from '../matchup/leagueScores.js';
import { createMatchupForecaster, type MatchupForecast } from '../matchup/matchupForecast.js';
import type { IsoInstant } from '../season.js';
import {
  sampleFrames,
  scoreFrame,
  type GameweekFrame,
  type GameweekHistory,
} from './gameweekFrames.js';

/** The same for every league. */
export interface ForecastFrame extends GameweekFrame {
  liveForecast: LiveForecast;
}

export interface ForecastSample {
  seenAt: IsoInstant;
  /** Null in a classic league. */
  winPercent: number | null;
  projectedScore: number;
}

/** Reuses `knownFrames`, from a shorter `history`, with the player projections that they hold. */
export function createForecastFrames(
  history: GameweekHistory,
  forecast: Forecast,
  knownFrames: readonly ForecastFrame[],
): ForecastFrame[] {
  return sampleFrames(history).map(frame => {
    const knownFrame = knownFrames.find(known => known.observationIndex === frame.observationIndex);
    return knownFrame ?? { ...frame, liveForecast: createLiveForecast(forecast, frame.progress) };
  });
}

export function toForecastSample(seenAt: IsoInstant, forecast: MatchupForecast): ForecastSample {
  return {
    seenAt,
    winPercent: forecast.winChance?.win ?? null,
    projectedScore: forecast.teamScore,
  };
}

export function listForecastSamples(
  frames: readonly ForecastFrame[],
  scoringInput: ScoringInput,
  entryId: number,
): ForecastSample[] {
  const matchupInput = narrowToMatchup(scoringInput, entryId);
  return frames.map(frame => {
    const scores = scoreFrame(matchupInput, frame);
    const forecastMatchup = createMatchupForecaster(frame.liveForecast, scores);
    return toForecastSample(frame.observedAt, forecastMatchup(getTeamMatchup(scores, entryId)));
  });
}
