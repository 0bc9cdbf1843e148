import { z } from 'zod';
import type { RouteContract } from '../contract.js';
import { instantSchema, scoringSchema, teamReferenceFields } from './common.js';

const MAX_QUERY_LENGTH = 200;

const teamSearchResultSchema = z
  .object({
    ...teamReferenceFields,
    managerName: z.string(),
    leagueId: z.int(),
    leagueName: z.string(),
    scoring: scoringSchema,
    season: z.int(),
  })
  .meta({ id: 'TeamSearchResult' });

export const searchTeamsContract = {
  operationId: 'searchTeams',
  summary: 'Find teams by name (3 characters or more), by a team or league link, or by id',
  method: 'get',
  path: '/teams/search',
  credential: 'none',
  query: z.object({ q: z.string().trim().min(1).max(MAX_QUERY_LENGTH) }),
  response: z
    .object({
      updatedAt: instantSchema,
      isIndexComplete: z.boolean(),
      teams: z.array(teamSearchResultSchema),
    })
    .meta({ id: 'TeamSearchResponse' }),
} satisfies RouteContract;
