import { compact } from 'es-toolkit';
import type { Database } from '../../db/database.js';
import { listTeamLinks } from '../../db/teamLinkRepository.js';
import { deleteWatchItem, insertWatchItems, listWatchItems } from '../../db/watchItemRepository.js';
import type { Clock } from '../../domain/clock.js';
import type { Device } from '../../domain/devices/device.js';
import {
  isLeagueLinked,
  MAX_WATCH_ITEM_COUNT,
  type WatchItem,
} from '../../domain/devices/profile.js';
import { ApplicationError } from '../../domain/errors.js';
import type { LeagueWithGameweeks } from '../../domain/league.js';
import type { Player, SeasonSnapshot } from '../../domain/season.js';
import type { LeagueReader, SeasonReader } from '../game/gameReader.js';
import { changeProfile } from './profileChanges.js';

interface Dependencies {
  database: Database;
  clock: Clock;
  seasonReader: SeasonReader;
  leagueReader: LeagueReader;
}

interface WatchTarget {
  leagueId: number;
  playerId: number;
  season?: number;
}

export interface WatchedPlayer {
  item: WatchItem;
  player: Player;
  season: SeasonSnapshot;
  leagueSnapshot: LeagueWithGameweeks;
}

export type WatchlistService = ReturnType<typeof createWatchlistService>;

export function createWatchlistService({
  database,
  clock,
  seasonReader,
  leagueReader,
}: Dependencies) {
  async function findWatchedPlayer(item: WatchItem): Promise<WatchedPlayer | undefined> {
    const { snapshot: season } = await seasonReader.getSeason();
    const player = season.players.get(item.playerId);
    if (item.season !== season.season || !player) {
      return undefined;
    }
    const league = await leagueReader.getLeague(item.leagueId);
    const gameweeks = compact([league.processedWaiverGameweek]);
    const leagueSnapshot = await leagueReader.attachGameweeks(league, gameweeks);
    return { item, player, season, leagueSnapshot };
  }

  /** Omits the items of earlier seasons, whose ids now denote other players. */
  async function loadWatchedPlayers(items: WatchItem[]): Promise<WatchedPlayer[]> {
    return compact(await Promise.all(items.map(findWatchedPlayer)));
  }

  async function buildWatchItem({ leagueId, playerId, season }: WatchTarget): Promise<WatchItem> {
    const { snapshot } = await seasonReader.getSeason(season);
    if (!snapshot.players.has(playerId)) {
      throw new ApplicationError('playerNotFound', `No player has id ${playerId}`);
    }
    return { season: snapshot.season, leagueId, playerId, createdAt: clock.now().toISOString() };
  }

  return {
    loadWatchedPlayers,

    async getWatchlist(device: Device) {
      return loadWatchedPlayers(await listWatchItems(database, device.profileId));
    },

    async addWatchItem(device: Device, target: WatchTarget) {
      const newItem = await buildWatchItem(target);
      const watchItems = await changeProfile(
        database,
        device.id,
        async (transaction, profileId) => {
          if (!isLeagueLinked(await listTeamLinks(transaction, profileId), newItem)) {
            throw new ApplicationError(
              'leagueNotFound',
              `No connected team is in league ${newItem.leagueId}`,
            );
          }
          const items = await listWatchItems(transaction, profileId);
          const currentItems = items.filter(item => item.season === newItem.season);
          const isWatched = currentItems.some(
            item => item.leagueId === newItem.leagueId && item.playerId === newItem.playerId,
          );
          if (isWatched) {
            return currentItems;
          }
          if (currentItems.length >= MAX_WATCH_ITEM_COUNT) {
            throw new ApplicationError(
              'watchlistLimitReached',
              `At most ${MAX_WATCH_ITEM_COUNT} players can be watched`,
            );
          }
          await insertWatchItems(transaction, profileId, [newItem]);
          return [...currentItems, newItem];
        },
      );
      return loadWatchedPlayers(watchItems);
    },

    async removeWatchItem(device: Device, target: WatchTarget) {
      const watchItems = await changeProfile(
        database,
        device.id,
        async (transaction, profileId) => {
          await deleteWatchItem(transaction, profileId, target);
          return listWatchItems(transaction, profileId);
        },
      );
      return loadWatchedPlayers(watchItems);
    },
  };
}
