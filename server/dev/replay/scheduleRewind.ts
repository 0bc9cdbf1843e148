import { z } from 'zod';
import { HOUR_MS } from '../../src/domain/durations.js';
import { createJsonResponse, type FeedResponse } from '../feed/feedResponse.js';

const MAX_MATCH_DURATION_MS = 3 * HOUR_MS;

const UNPLAYED_FIXTURE = {
  started: false,
  finished: false,
  finished_provisional: false,
  minutes: 0,
  team_h_score: null,
  team_a_score: null,
  stats: [],
};

const scheduleSchema = z.array(z.looseObject({ kickoff_time: z.string().nullable() }));

/** A time series inherits a schedule that was recorded later. This removes its results after `time`. */
export function rewindSchedule({ body }: FeedResponse, time: number): FeedResponse {
  const fixtures = scheduleSchema.parse(JSON.parse(body)).map(fixture => {
    const hasEnded = Date.parse(fixture.kickoff_time ?? '') + MAX_MATCH_DURATION_MS <= time;
    return hasEnded ? fixture : { ...fixture, ...UNPLAYED_FIXTURE };
  });
  return createJsonResponse(fixtures);
}
