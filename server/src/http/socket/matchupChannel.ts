import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { crc32 } from 'node:zlib';
import { chunk } from 'es-toolkit';
import type { Logger } from 'pino';
import type { z } from 'zod';
import { ApplicationError } from '../../domain/errors.js';
import type { LeagueReader, SeasonReader } from '../../services/game/gameReader.js';
import type { matchupSchema } from '../contracts/matchup.js';
import { serializeJson } from '../jsonSerializer.js';
import { sendJson, type Connection, type ServerMessage } from './connection.js';
import { sortByUrgency, type SentMatchup } from './refreshOrder.js';

/** The matchups computed between two turns of the event loop. */
const REFRESH_CHUNK_SIZE = 25;

type Matchup = z.output<typeof matchupSchema>;

interface Team {
  entryId: number;
  season: number;
}

interface Dependencies {
  logger: Logger;
  seasonReader: SeasonReader;
  leagueReader: LeagueReader;
  getMatchup: (team: Team) => Promise<Matchup>;
}

interface Subscription extends SentMatchup {
  key: string;
  team: Team;
  /** The checksum of the last matchup that each connection was sent. */
  checksumByConnection: Map<Connection, number | null>;
  refreshCount: number;
  /** The latest version whose refresh has been queued and has not failed. */
  seasonVersion?: number;
}

export type MatchupChannel = ReturnType<typeof createMatchupChannel>;

/** The checksum leaves out `updatedAt`, which advances with every poll. */
function serializeMatchup({ updatedAt, ...content }: Matchup) {
  const message: ServerMessage = { type: 'matchup', matchup: { updatedAt, ...content } };
  const json = serializeJson(message);
  const contentOffset = json.indexOf(updatedAt) + updatedAt.length;
  return { json, checksum: crc32(json.subarray(contentOffset)) };
}

function broadcastMatchup({ checksumByConnection }: Subscription, matchup: Matchup) {
  const { json, checksum } = serializeMatchup(matchup);
  for (const [connection, sentChecksum] of checksumByConnection) {
    if (sentChecksum !== checksum) {
      checksumByConnection.set(connection, checksum);
      sendJson(connection, json);
    }
  }
}

/** Sends each subscribed entry's matchup whenever it changes, computed once for all its sockets. */
export function createMatchupChannel({
  logger,
  seasonReader,
  leagueReader,
  getMatchup,
}: Dependencies) {
  const subscriptionByKey = new Map<string, Subscription>();
  const subscriptionByConnection = new Map<Connection, Subscription>();
  const listSubscriptions = () => [...subscriptionByKey.values()];

  function removeConnection(connection: Connection) {
    const subscription = subscriptionByConnection.get(connection);
    subscriptionByConnection.delete(connection);
    subscription?.checksumByConnection.delete(connection);
    if (subscription?.checksumByConnection.size === 0) {
      subscriptionByKey.delete(subscription.key);
    }
  }

  /** An unknown team or an ended season ends the subscription; the next poll retries the rest. */
  function handleRefreshError(subscription: Subscription, error: unknown) {
    if (!(error instanceof ApplicationError)) {
      logger.error({ err: error, ...subscription.team }, 'Matchup refresh failed');
    } else if (error.code === 'teamNotFound' || error.code === 'seasonEnded') {
      [...subscription.checksumByConnection.keys()].forEach(removeConnection);
    }
  }

  async function refreshSubscription(subscription: Subscription) {
    subscription.refreshCount += 1;
    const refreshNumber = subscription.refreshCount;
    try {
      const { snapshot } = await seasonReader.getSeason();
      const matchup = await getMatchup(subscription.team);
      const isSuperseded = refreshNumber < subscription.refreshCount;
      if (!isSuperseded) {
        subscription.leagueId = matchup.leagueId;
        subscription.gameweek = matchup.gameweek;
        subscription.players = matchup.team.players.concat(matchup.opponent?.players ?? []);
        subscription.seasonVersion = snapshot.version;
        broadcastMatchup(subscription, matchup);
      }
    } catch (error) {
      subscription.seasonVersion = undefined;
      handleRefreshError(subscription, error);
    }
  }

  /** Awaits no refresh, so that a league that has to be read from the feed delays no other. */
  async function refreshSubscriptions(subscriptions: Subscription[]) {
    for (const batch of chunk(subscriptions, REFRESH_CHUNK_SIZE)) {
      batch.forEach(subscription => void refreshSubscription(subscription));
      await yieldToEventLoop();
    }
  }

  seasonReader.onPoll(({ snapshot }) => {
    const outdated = listSubscriptions().filter(item => item.seasonVersion !== snapshot.version);
    // Otherwise a poll that arrives during the refresh would queue the remaining ones again.
    for (const subscription of outdated) {
      subscription.seasonVersion = snapshot.version;
    }
    void refreshSubscriptions(sortByUrgency(outdated, snapshot.gameweekStats));
  });
  leagueReader.onLeagueChange(leagueId => {
    void refreshSubscriptions(listSubscriptions().filter(item => item.leagueId === leagueId));
  });

  return {
    removeConnection,

    /** Replaces the connection's subscription. It is tied to one season, because ids are reissued. */
    async addConnection(connection: Connection, entryId: number, expectedSeason?: number) {
      const season = expectedSeason ?? (await seasonReader.getSeason()).snapshot.season;
      removeConnection(connection);
      const key = `${season}:${entryId}`;
      const subscription: Subscription = subscriptionByKey.get(key) ?? {
        key,
        team: { entryId, season },
        checksumByConnection: new Map(),
        refreshCount: 0,
      };
      subscription.checksumByConnection.set(connection, null);
      subscriptionByKey.set(key, subscription);
      subscriptionByConnection.set(connection, subscription);
      void refreshSubscription(subscription);
    },
  };
}
