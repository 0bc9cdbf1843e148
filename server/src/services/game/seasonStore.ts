import { Mutex } from 'es-toolkit';
import type { Database } from '../../db/database.js';
import { insertFeedEvents } from '../../db/feedEventRepository.js';
import {
  findSeasonChanges,
  insertSeason,
  lockSeasons,
  seasonUpdatedTopic,
  updateSeason,
} from '../../db/seasonRepository.js';
import type { Clock } from '../../domain/clock.js';
import { ApplicationError } from '../../domain/errors.js';
import {
  applySeasonChanges,
  changesSnapshot,
  type NewSeason,
  type SeasonUpdate,
  type StoredSeason,
} from '../../domain/ingestion/storedSeason.js';

export type SeasonStore = ReturnType<typeof createSeasonStore>;

export function requireSeason(stored: StoredSeason | undefined): StoredSeason {
  if (!stored) {
    throw new ApplicationError('feedUnavailable', 'No season has been read from the feed yet');
  }
  return stored;
}

/** The current season in PostgreSQL, and this process's copy of it. */
export function createSeasonStore(database: Database, clock: Clock) {
  const reloadMutex = new Mutex();
  let current: StoredSeason | undefined;

  async function readSeason(transaction: Database) {
    const known = current;
    const changes = await findSeasonChanges(transaction, known);
    return changes && applySeasonChanges(changes, known);
  }

  /** Resolves to undefined until a season has been stored. */
  async function reloadSeason(): Promise<StoredSeason | undefined> {
    await reloadMutex.acquire();
    try {
      current = await database.transaction(readSeason, { isolationLevel: 'repeatable read' });
      return current;
    } finally {
      reloadMutex.release();
    }
  }

  async function writeSeason(
    write: (transaction: Database, stored?: StoredSeason) => Promise<void>,
  ) {
    await database.transaction(async transaction => {
      await lockSeasons(transaction);
      await write(transaction, await readSeason(transaction));
      await seasonUpdatedTopic.publish(transaction, null);
    });
    await reloadSeason();
  }

  return {
    reloadSeason,

    getCachedSeason: () => current,

    /** Does nothing if another process has started the same season. */
    startSeason: (newSeason: NewSeason) =>
      writeSeason(async (transaction, stored) => {
        if (stored?.snapshot.season !== newSeason.catalog.season) {
          await insertSeason(transaction, (stored?.snapshot.version ?? 0) + 1, newSeason);
        }
      }),

    /** Commits the update and its events together. Does nothing if `season` has ended meanwhile. */
    updateSeason: (season: number, buildUpdate: (stored: StoredSeason) => SeasonUpdate) =>
      writeSeason(async (transaction, stored) => {
        if (stored?.snapshot.season !== season) {
          return;
        }
        const update = buildUpdate(stored);
        const version = stored.snapshot.version + (changesSnapshot(update) ? 1 : 0);
        await updateSeason(transaction, { season, version }, update);
        await insertFeedEvents(transaction, { season, version }, update.events ?? [], clock.now());
      }),
  };
}
