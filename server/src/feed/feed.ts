import { ApplicationError } from '../domain/errors.js';
import type { RequestPriority } from '../domain/ingestion/requestAllowance.js';
import type { Player } from '../domain/season.js';
import type { HttpClient } from './httpClient.js';
import { mapCatalog } from './mappers/catalog.js';
import { mapFixture } from './mappers/fixture.js';
import { mapGameReport } from './mappers/game.js';
import { mapLeague } from './mappers/league.js';
import { mapLiveData } from './mappers/live.js';
import { mapOwnership, mapPicks, mapTrades, mapTransactions } from './mappers/squads.js';
import { bootstrapSchema } from './schemas/bootstrap.js';
import { scheduleSchema } from './schemas/fixture.js';
import { gameSchema } from './schemas/game.js';
import { leagueDetailsSchema } from './schemas/league.js';
import { liveSchema } from './schemas/live.js';
import {
  elementStatusSchema,
  picksSchema,
  publicEntrySchema,
  tradesSchema,
  transactionsSchema,
} from './schemas/squads.js';

function requireBody<Body>(body: Body | null, resourceName: string): Body {
  if (body === null) {
    throw new ApplicationError('feedUnavailable', `The feed answered 404 for ${resourceName}`);
  }
  return body;
}

export type Feed = ReturnType<typeof createFeed>;

/** The game's endpoints, as domain values. A method that can resolve to null does so on 404. */
export function createFeed(draft: HttpClient, classic: HttpClient) {
  return {
    async fetchGameReport(priority: RequestPriority) {
      const body = await draft.fetchJson('/game', gameSchema, priority);
      return mapGameReport(requireBody(body, 'the game status'));
    },

    async fetchCatalog(priority: RequestPriority) {
      const body = await draft.fetchJson('/bootstrap-static', bootstrapSchema, priority);
      return mapCatalog(requireBody(body, 'the catalog'));
    },

    async fetchSchedule(priority: RequestPriority) {
      // The classic host requires the trailing slash; the draft host refuses one.
      const body = await classic.fetchJson('/fixtures/', scheduleSchema, priority);
      return requireBody(body, 'the schedule').map(mapFixture);
    },

    async fetchLiveData(gameweek: number, players: readonly Player[], priority: RequestPriority) {
      const body = await draft.fetchJson(`/event/${gameweek}/live`, liveSchema, priority);
      return mapLiveData(requireBody(body, `gameweek ${gameweek}`), gameweek, players);
    },

    async fetchLeagueIdOfEntry(entryId: number, priority: RequestPriority) {
      const body = await draft.fetchJson(`/entry/${entryId}/public`, publicEntrySchema, priority);
      return body?.entry.league_set[0] ?? null;
    },

    /** Also resolves to null for a mock draft. */
    async fetchLeague(leagueId: number, priority: RequestPriority) {
      const path = `/league/${leagueId}/details`;
      const body = await draft.fetchJson(path, leagueDetailsSchema, priority);
      return body && mapLeague(body);
    },

    async fetchOwnership(leagueId: number, priority: RequestPriority) {
      const path = `/league/${leagueId}/element-status`;
      const body = await draft.fetchJson(path, elementStatusSchema, priority);
      return body && mapOwnership(body);
    },

    async fetchTransactions(leagueId: number, priority: RequestPriority) {
      const path = `/draft/league/${leagueId}/transactions`;
      const body = await draft.fetchJson(path, transactionsSchema, priority);
      return body && mapTransactions(body);
    },

    async fetchTrades(leagueId: number, priority: RequestPriority) {
      const path = `/draft/league/${leagueId}/trades`;
      const body = await draft.fetchJson(path, tradesSchema, priority);
      return body && mapTrades(body);
    },

    async fetchPicks(entryId: number, gameweek: number, priority: RequestPriority) {
      const path = `/entry/${entryId}/event/${gameweek}`;
      const body = await draft.fetchJson(path, picksSchema, priority);
      return body && mapPicks(body);
    },
  };
}
