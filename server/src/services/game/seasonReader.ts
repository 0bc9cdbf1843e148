import { LRUCache } from 'lru-cache';
import type { NotificationListener } from '../../db/notifications.js';
import { listObservationsAfter, seasonUpdatedTopic } from '../../db/seasonRepository.js';
import { ApplicationError } from '../../domain/errors.js';
import type { LiveObservation } from '../../domain/feedEvents.js';
import type { SeasonSnapshot } from '../../domain/season.js';
import { createSingleFlight } from '../../lib/singleFlight.js';
import type { SeasonReader, SeasonState } from './gameReader.js';
import type { IngestionContext } from './ingestionContext.js';
import { requireSeason } from './seasonStore.js';

const MAX_CACHED_GAMEWEEK_COUNT = 4;

interface CachedObservations {
  /** `observations` is complete up to this season version. */
  version: number;
  observations: readonly LiveObservation[];
}

export function createSeasonReader(
  { database, seasonStore }: IngestionContext,
  notifications: NotificationListener,
): SeasonReader {
  const pollListeners: ((state: SeasonState) => void)[] = [];
  const observationCache = new LRUCache<string, CachedObservations>({
    max: MAX_CACHED_GAMEWEEK_COUNT,
  });
  const mergeObservationLoads = createSingleFlight<readonly LiveObservation[]>();

  async function handleSeasonUpdate() {
    const stored = await seasonStore.reloadSeason();
    if (stored) {
      pollListeners.forEach(listener => listener(stored));
    }
  }

  async function getSeason(expectedSeason?: number): Promise<SeasonState> {
    const stored = requireSeason(
      seasonStore.getCachedSeason() ?? (await seasonStore.reloadSeason()),
    );
    if (expectedSeason !== undefined && expectedSeason !== stored.snapshot.season) {
      throw new ApplicationError(
        'seasonEnded',
        `Season ${expectedSeason} is not the current season`,
      );
    }
    return stored;
  }

  async function loadObservations({ season, version }: SeasonSnapshot, gameweek: number) {
    const cacheKey = `${season}:${gameweek}`;
    const cached = observationCache.get(cacheKey) ?? { version: 0, observations: [] };
    if (cached.version >= version) {
      return cached.observations;
    }
    const rows = await listObservationsAfter(
      database,
      { season, version: cached.version },
      gameweek,
    );
    const observations =
      rows.length === 0
        ? cached.observations
        : [...cached.observations, ...rows.map(row => row.observation)];
    observationCache.set(cacheKey, {
      version: Math.max(version, rows.at(-1)?.version ?? 0),
      observations,
    });
    return observations;
  }

  notifications.subscribe(seasonUpdatedTopic, handleSeasonUpdate);
  notifications.onConnect(handleSeasonUpdate);

  return {
    getSeason,

    async listObservations(gameweek) {
      const { snapshot } = await getSeason();
      return mergeObservationLoads(`${snapshot.version}:${gameweek}`, () =>
        loadObservations(snapshot, gameweek),
      );
    },

    onPoll(listener) {
      pollListeners.push(listener);
    },
  };
}
