import { z } from 'zod';
import { ERROR_CODES } from '../../domain/errors.js';
import { LEAGUE_SCORINGS } from '../../domain/league.js';
import { FIXTURE_STATES, PLAYER_STATUSES, POSITIONS, STAT_NAMES } from '../../domain/season.js';

const MAX_POSTGRES_INTEGER = 2 ** 31 - 1;
const MAX_GAMEWEEK = 38;

export const instantSchema = z.iso.datetime();
export const idSchema = z.int().min(1).max(MAX_POSTGRES_INTEGER);
export const idParameterSchema = z.coerce.number().int().min(1).max(MAX_POSTGRES_INTEGER);
export const gameweekParameterSchema = z.coerce.number().int().min(1).max(MAX_GAMEWEEK);
export const percentSchema = z.int().min(0).max(100);

export const seasonGuardSchema = z.coerce.number().int().min(2000).max(2999).optional().meta({
  description:
    'Season in which the id was obtained. Ids are reissued, so another season gets 410 seasonEnded.',
});

export const scoringSchema = z.enum(LEAGUE_SCORINGS).meta({ id: 'LeagueScoring' });
export const positionSchema = z.enum(POSITIONS).meta({ id: 'Position' });
export const statNameSchema = z.enum(STAT_NAMES).meta({ id: 'StatName' });
export const resultSchema = z.enum(['W', 'D', 'L']);

export const acknowledgementSchema = z
  .object({ updatedAt: instantSchema })
  .meta({ id: 'Acknowledgement' });

export const errorResponseSchema = z
  .object({
    updatedAt: instantSchema,
    code: z.enum(ERROR_CODES).meta({ id: 'ErrorCode' }),
    message: z.string(),
  })
  .meta({ id: 'ErrorResponse' });

export const playerSummaryFields = {
  id: z.int(),
  name: z.string(),
  clubShortName: z.string(),
  position: positionSchema,
  status: z.enum(PLAYER_STATUSES).meta({ id: 'PlayerStatus' }),
  chanceOfPlaying: percentSchema.nullable(),
  viaWaiver: z.boolean().meta({ description: 'Gained through waivers for the gameweek shown.' }),
};
export const playerSummarySchema = z.object(playerSummaryFields).meta({ id: 'PlayerSummary' });

export const teamReferenceFields = { entryId: z.int(), teamName: z.string() };

export const statLineSchema = z
  .object({
    stat: statNameSchema,
    value: z.int(),
    points: z.int(),
    provisional: z.boolean().meta({ description: 'True for bonus until the gameweek is settled.' }),
  })
  .meta({ id: 'StatLine' });

export const playerFixtureSchema = z
  .object({
    fixtureId: z.int(),
    opponentShortName: z.string(),
    isHome: z.boolean(),
    kickoffAt: instantSchema.nullable(),
    state: z.enum(FIXTURE_STATES),
    minute: z.int().nullable(),
    goalsFor: z.int().nullable(),
    goalsAgainst: z.int().nullable(),
    breakdown: z.array(statLineSchema),
  })
  .meta({ id: 'PlayerFixture' });
