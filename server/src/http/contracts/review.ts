import { z } from 'zod';
import type { RouteContract } from '../contract.js';
import {
  instantSchema,
  playerSummaryFields,
  resultSchema,
  scoringSchema,
  statLineSchema,
} from './common.js';
import {
  leagueMatchSchema,
  matchupRequestSchemas,
  standingSchema,
  teamScoreSchema,
} from './matchup.js';

const reviewPlayerSchema = z
  .object({ ...playerSummaryFields, points: z.int(), breakdown: z.array(statLineSchema) })
  .meta({ id: 'ReviewPlayer' });

export const getReviewContract = {
  operationId: 'getReview',
  summary: 'Get the review of a matchup at full time; earlier requests get 409 reviewNotReady',
  method: 'get',
  path: '/matchup/{entryId}/review',
  credential: 'none',
  ...matchupRequestSchemas,
  response: z
    .object({
      updatedAt: instantSchema,
      gameweek: z.int(),
      leagueId: z.int(),
      leagueName: z.string(),
      scoring: scoringSchema,
      isSettled: z.boolean(),
      result: resultSchema.nullable(),
      team: teamScoreSchema,
      opponent: z.union([teamScoreSchema, z.null()]),
      topScorer: reviewPlayerSchema,
      benchPoints: z.int(),
      benchPlayers: z
        .array(reviewPlayerSchema)
        .meta({ description: 'Uncounted players who scored.' }),
      autoSubs: z.array(z.object({ inPlayer: reviewPlayerSchema, outPlayer: reviewPlayerSchema })),
      standing: standingSchema,
      pointsBehindLeader: z
        .int()
        .meta({ description: 'League points, or total points in a classic league.' }),
      otherMatches: z.array(leagueMatchSchema),
      standings: z.array(standingSchema),
    })
    .meta({ id: 'Review' }),
} satisfies RouteContract;
