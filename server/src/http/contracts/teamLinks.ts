import { z } from 'zod';
import type { RouteContract } from '../contract.js';
import {
  idParameterSchema,
  idSchema,
  instantSchema,
  scoringSchema,
  seasonGuardSchema,
  teamReferenceFields,
} from './common.js';

export const teamLinkSchema = z
  .object({
    id: z.uuid(),
    ...teamReferenceFields,
    leagueId: z.int(),
    leagueName: z.string(),
    scoring: scoringSchema,
    season: z.int(),
    isExpired: z
      .boolean()
      .meta({ description: 'From an earlier season; the user must reconnect.' }),
    isActive: z.boolean(),
    addedAt: instantSchema,
  })
  .meta({ id: 'TeamLink' });

const teamLinksRoute = {
  path: '/team-links',
  credential: 'device',
  response: z
    .object({ updatedAt: instantSchema, teamLinks: z.array(teamLinkSchema) })
    .meta({ id: 'TeamLinkList' }),
} as const;

export const listTeamLinksContract = {
  ...teamLinksRoute,
  operationId: 'listTeamLinks',
  summary: 'List the connected teams',
  method: 'get',
} satisfies RouteContract;

export const addTeamLinkContract = {
  ...teamLinksRoute,
  operationId: 'addTeamLink',
  summary: 'Connect a team. Idempotent',
  method: 'post',
  body: z.object({ entryId: idSchema, season: seasonGuardSchema }),
} satisfies RouteContract;

export const removeTeamLinkContract = {
  ...teamLinksRoute,
  operationId: 'removeTeamLink',
  summary:
    "Remove a team; the last link to a league takes that league's watch items with it. Idempotent",
  method: 'delete',
  query: z.object({
    entryId: idParameterSchema,
    season: seasonGuardSchema.meta({
      description: 'Season of the link; the current season by default.',
    }),
  }),
} satisfies RouteContract;
