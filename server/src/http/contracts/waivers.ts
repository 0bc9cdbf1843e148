import { z } from 'zod';
import { CLAIM_RESULTS, INVALID_REASONS } from '../../domain/waivers/claims.js';
import { ROUND_STATES } from '../../domain/waivers/roundState.js';
import type { RouteContract } from '../contract.js';
import {
  gameweekParameterSchema,
  idParameterSchema,
  instantSchema,
  playerSummarySchema,
  seasonGuardSchema,
  teamReferenceFields,
} from './common.js';

const moveFields = { inPlayerId: z.int(), outPlayerId: z.int() };

const waiverClaimSchema = z
  .object({
    id: z.int(),
    entryId: z.int(),
    ...moveFields,
    priority: z.int(),
    result: z.enum(CLAIM_RESULTS),
    beatenBy: z
      .int()
      .nullable()
      .meta({ description: 'Entry that won the player; set when result is lost.' }),
    invalidReason: z.enum(INVALID_REASONS).nullable(),
  })
  .meta({ id: 'WaiverClaim' });

const contestedPickSchema = z
  .object({
    playerId: z.int(),
    winner: waiverClaimSchema,
    rivals: z.array(waiverClaimSchema).meta({ description: 'One claim per rival manager.' }),
  })
  .meta({ id: 'ContestedPick' });

const managerImpactSchema = z
  .object({
    entryId: z.int(),
    impact: z
      .int()
      .nullable()
      .meta({ description: 'Null ("n/a") if a dropped player did not play.' }),
    moves: z.array(
      z.object({
        ...moveFields,
        inPoints: z.int(),
        outPoints: z.int(),
        isOutPlayerAbsent: z.boolean(),
      }),
    ),
  })
  .meta({ id: 'ManagerImpact' });

const signingSchema = z
  .object({ id: z.int(), entryId: z.int(), ...moveFields, submittedAt: instantSchema })
  .meta({ id: 'FreeAgentSigning' });

const tradeSchema = z
  .object({
    id: z.int(),
    offeringEntryId: z.int(),
    receivingEntryId: z.int(),
    items: z
      .array(z.object(moveFields))
      .meta({ description: 'inPlayerId goes to the offering entry.' }),
  })
  .meta({ id: 'Trade' });

const waiverRoundSchema = z
  .object({
    updatedAt: instantSchema,
    season: z.int(),
    leagueId: z.int(),
    gameweek: z.int(),
    firstGameweek: z.int(),
    defaultGameweek: z.int().meta({ description: 'The coming round; also the latest available.' }),
    state: z.enum(ROUND_STATES),
    hasTransactions: z
      .boolean()
      .meta({ description: "False when the feed has not supplied the league's moves." }),
    isFreeAgencyOpen: z.boolean(),
    waiversAt: instantSchema,
    deadlineAt: instantSchema,
    teams: z.array(z.object({ ...teamReferenceFields, waiverPick: z.int().nullable() })),
    players: z
      .array(playerSummarySchema)
      .meta({ description: 'Every player that the response refers to.' }),
    claims: z.array(waiverClaimSchema).meta({ description: 'In processing order.' }),
    contestedPicks: z.array(contestedPickSchema),
    signings: z.array(signingSchema),
    trades: z.array(tradeSchema),
    impactGameweek: z.int().nullable(),
    isImpactFinal: z
      .boolean()
      .meta({ description: 'False while impactGameweek has unfinished fixtures.' }),
    impacts: z.array(managerImpactSchema),
  })
  .meta({ id: 'WaiverRound' });

export const getWaiverRoundContract = {
  operationId: 'getWaiverRound',
  summary: "Get a league's waiver round for a gameweek",
  method: 'get',
  path: '/waivers/{leagueId}/{gameweek}',
  credential: 'none',
  params: z.object({ leagueId: idParameterSchema, gameweek: gameweekParameterSchema }),
  query: z.object({ season: seasonGuardSchema }),
  response: waiverRoundSchema,
} satisfies RouteContract;

export const getLatestWaiverRoundContract = {
  ...getWaiverRoundContract,
  operationId: 'getLatestWaiverRound',
  summary: "Get a league's latest waiver round",
  path: '/waivers/{leagueId}',
  params: z.object({ leagueId: idParameterSchema }),
} satisfies RouteContract;
