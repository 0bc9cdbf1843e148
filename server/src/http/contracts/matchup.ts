import { z } from 'zod';
import { SEASON_PHASES } from '../../domain/matchup/leagueCalendar.js';
import { MATCHUP_STATES } from '../../domain/matchup/leagueScores.js';
import { PLAY_STATUSES } from '../../domain/scoring/scoredLineup.js';
import type { RouteContract } from '../contract.js';
import {
  gameweekParameterSchema,
  idParameterSchema,
  instantSchema,
  percentSchema,
  playerFixtureSchema,
  playerSummaryFields,
  resultSchema,
  scoringSchema,
  seasonGuardSchema,
  teamReferenceFields,
} from './common.js';

const lineupPlayerSchema = z
  .object({
    ...playerSummaryFields,
    slot: z.int().meta({ description: '1 to 15, as the manager picked.' }),
    isCounted: z.boolean().meta({ description: 'In the final eleven, after counted auto-subs.' }),
    playStatus: z.enum(PLAY_STATUSES),
    isLeftOut: z
      .boolean()
      .meta({ description: 'The fixture is live and the player has no minutes.' }),
    minutes: z.int(),
    points: z.int(),
    projectedPoints: z
      .number()
      .nullable()
      .meta({ description: 'Expected final points; null when done.' }),
    fixtures: z.array(playerFixtureSchema),
  })
  .meta({ id: 'LineupPlayer' });

const autoSubSchema = z
  .object({
    outPlayerId: z.int(),
    inPlayerId: z.int(),
    provisional: z.boolean(),
    canChange: z.boolean().meta({ description: 'An earlier bench player is still to play.' }),
  })
  .meta({ id: 'AutoSub' });

const matchupTeamSchema = z
  .object({
    ...teamReferenceFields,
    managerName: z.string(),
    isAverage: z
      .boolean()
      .meta({ description: 'The "League average" opponent: entryId 0, no players.' }),
    score: z.int(),
    projectedScore: z.int().nullable(),
    playersLeft: z.int(),
    players: z
      .array(lineupPlayerSchema)
      .meta({ description: 'The counted eleven by position, then the bench.' }),
    autoSubs: z.array(autoSubSchema),
  })
  .meta({ id: 'MatchupTeam' });

export const standingSchema = z
  .object({
    ...teamReferenceFields,
    rank: z.int(),
    previousRank: z.int().nullable().meta({ description: 'Rank before this gameweek.' }),
    leaguePoints: z.int().nullable().meta({ description: 'Null in a classic league.' }),
    totalPoints: z.int(),
    played: z.int(),
    gameweekPoints: z.int(),
    gameweekRank: z.int(),
    result: resultSchema.nullable(),
  })
  .meta({ id: 'Standing' });

export const teamScoreSchema = z
  .object({ ...teamReferenceFields, score: z.int() })
  .meta({ id: 'TeamScore' });

export const leagueMatchSchema = z
  .object({ teamA: teamScoreSchema, teamB: teamScoreSchema })
  .meta({ id: 'LeagueMatch' });

const pendingPointsSchema = z
  .object({
    kind: z.enum(['bonus', 'defensiveContribution']),
    entryId: z.int(),
    playerId: z.int(),
    playerName: z.string(),
    points: z.int(),
    actionsNeeded: z.int().nullable().meta({ description: '1 or 2; null for bonus.' }),
  })
  .meta({ id: 'PendingPoints' });

const requirementSchema = z
  .object({
    kind: z
      .enum(['chasing', 'defending'])
      .meta({ description: 'chasing: this team is behind or level.' }),
    points: z.int().meta({ description: 'Net points that the side behind or level needs to win.' }),
    teamPlayerNames: z.array(z.string()),
    opponentPlayerNames: z.array(z.string()),
  })
  .meta({ id: 'WinRequirement' });

const winChanceSchema = z
  .object({ win: percentSchema, draw: percentSchema, loss: percentSchema })
  .meta({ id: 'WinChance' });

export const matchupSchema = z
  .object({
    updatedAt: instantSchema,
    season: z.int(),
    seasonPhase: z.enum(SEASON_PHASES),
    leagueId: z.int(),
    leagueName: z.string(),
    scoring: scoringSchema,
    gameweek: z.int(),
    firstGameweek: z.int(),
    defaultGameweek: z.int().meta({ description: 'The gameweek returned without `gameweek`.' }),
    deadlineAt: instantSchema,
    state: z
      .enum(MATCHUP_STATES)
      .meta({ description: 'live lasts from the first kickoff to full time.' }),
    isSettled: z.boolean(),
    isExpectedLineup: z.boolean(),
    hasLiveFixture: z.boolean().meta({ description: 'Any fixture of the gameweek is in play.' }),
    liveMinute: z
      .int()
      .nullable()
      .meta({ description: "Clock of the matchup's latest fixture in play." }),
    nextKickoffAt: instantSchema.nullable(),
    result: resultSchema.nullable(),
    team: matchupTeamSchema,
    opponent: z.union([matchupTeamSchema, z.null()]),
    winChance: z.union([winChanceSchema, z.null()]),
    requirement: z.union([requirementSchema, z.null()]),
    pendingPoints: z.array(pendingPointsSchema),
    otherMatches: z.array(leagueMatchSchema),
    standings: z.array(standingSchema),
  })
  .meta({ id: 'Matchup' });

export const matchupRequestSchemas = {
  params: z.object({ entryId: idParameterSchema }),
  query: z.object({ gameweek: gameweekParameterSchema.optional(), season: seasonGuardSchema }),
};

export const getMatchupContract = {
  operationId: 'getMatchup',
  summary: "Get a team's matchup, with auto-subs and projected standings",
  method: 'get',
  path: '/matchup/{entryId}',
  credential: 'none',
  ...matchupRequestSchemas,
  response: matchupSchema,
} satisfies RouteContract;
