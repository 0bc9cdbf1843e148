import { onTestFinished } from 'vitest';
import type { Phase } from '../../dev/simulator/phases.js';
import { feedEvents } from '../../src/db/schema/seasons.js';
import type { FeedEvent } from '../../src/domain/feedEvents.js';
import { createGameModule } from '../../src/modules/gameModule.js';
import { createInfrastructure, type Infrastructure } from '../../src/modules/infrastructure.js';
import { createSeasonStore, requireSeason } from '../../src/services/game/seasonStore.js';
import type { HarnessOptions } from './serverHarness.js';
import { startTestServer } from './testServer.js';

/** Early in the season, so that the first poll has little history to load. */
export const GAMEWEEK = 3;

type ServerOptions = HarnessOptions & { gameweek?: number; extraLeagueCount?: number };

interface RunningServer {
  infrastructure: Infrastructure;
}

/** Starts a server at `phase` of `gameweek`. It stops when the current test ends. */
export async function startServerAt(
  phase: Phase,
  { gameweek = GAMEWEEK, ...options }: ServerOptions = {},
) {
  const server = await startTestServer({ startAt: { gameweek, phase }, ...options });
  onTestFinished(server.stop);
  return server;
}

/** The game readers of a second process on the server's database, until the current test ends. */
export async function startGameProcess({
  infrastructure: { config, clock, logger },
}: RunningServer) {
  const infrastructure = createInfrastructure(config, clock, logger);
  const game = createGameModule({ infrastructure });
  await infrastructure.notifications.start();
  onTestFinished(async () => {
    await infrastructure.notifications.stop();
    await infrastructure.pool.end();
  });
  return { ...game, notifications: infrastructure.notifications };
}

export async function readSeason({ infrastructure: { database, clock } }: RunningServer) {
  return requireSeason(await createSeasonStore(database, clock).reloadSeason());
}

/** Every stored event of `type`, processed or not, oldest first. */
export async function listFeedEvents<Type extends FeedEvent['type']>(
  { infrastructure }: RunningServer,
  type: Type,
) {
  const rows = await infrastructure.database.select().from(feedEvents).orderBy(feedEvents.id);
  return rows
    .map(row => row.event)
    .filter((event): event is Extract<FeedEvent, { type: Type }> => event.type === type);
}

export async function listIncidents(server: RunningServer) {
  return (await listFeedEvents(server, 'liveUpdated')).flatMap(event => event.incidents);
}
