import { chunk, isEqual, range } from 'es-toolkit';
import { detectAvailabilityChanges, lacksRecentNews } from '../../domain/ingestion/availability.js';
import { toGameweekStats } from '../../domain/ingestion/liveData.js';
import {
  applyPoll,
  createEmptyBaseline,
  findDueGameweek,
  type PollBaseline,
} from '../../domain/ingestion/poll.js';
import type { RequestPriority } from '../../domain/ingestion/requestAllowance.js';
import { mayBeNewSeason } from '../../domain/ingestion/rollover.js';
import type { Catalog, StoredSeason } from '../../domain/ingestion/storedSeason.js';
import type { GameweekStats } from '../../domain/season.js';
import { tolerateFailure, type IngestionContext } from './ingestionContext.js';

const BACKFILL_BATCH_SIZE = 6;

export type SeasonIngestion = ReturnType<typeof createSeasonIngestion>;

function toBaseline({ snapshot, pollState }: StoredSeason): PollBaseline {
  return { status: snapshot.status, gameweekStats: snapshot.gameweekStats, pollState };
}

/** Reads the data that all leagues share. */
export function createSeasonIngestion({
  clock,
  logger,
  feed,
  cadence,
  seasonStore,
}: IngestionContext) {
  function readLiveData(gameweek: number, { players }: Catalog, priority: RequestPriority) {
    return tolerateFailure(feed.fetchLiveData(gameweek, players, priority), logger);
  }

  /** Resolves to the unsettled earlier gameweeks that differ from their stored copy. */
  async function readEarlierGameweeks({ status, gameweekStats }: PollBaseline, catalog: Catalog) {
    const gameweeks = range(1, status.currentGameweek ?? 1).filter(
      gameweek => !gameweekStats.get(gameweek)?.isSettled,
    );
    const changedStats: GameweekStats[] = [];
    for (const batch of chunk(gameweeks, BACKFILL_BATCH_SIZE)) {
      const responses = await Promise.all(
        batch.map(gameweek => readLiveData(gameweek, catalog, 'user')),
      );
      const allStats = responses
        .filter(live => live !== 'failed')
        .map(live => toGameweekStats(live, status));
      changedStats.push(
        ...allStats.filter(stats => !isEqual(stats, gameweekStats.get(stats.gameweek))),
      );
    }
    return changedStats;
  }

  /** Stores the whole season in one transaction, so that no request sees a part of it. */
  async function startSeason(catalog: Catalog) {
    const report = await feed.fetchGameReport('live');
    const baseline = createEmptyBaseline(report);
    const [schedule, earlierStats] = await Promise.all([
      tolerateFailure(feed.fetchSchedule('user'), logger),
      readEarlierGameweeks(baseline, catalog),
    ]);
    const gameweek = report.currentGameweek;
    const live = gameweek === null ? 'notDue' : await readLiveData(gameweek, catalog, 'live');
    const firstPoll = applyPoll(baseline, { report, live }, clock.now());
    await seasonStore.startSeason({
      ...firstPoll,
      updatedAt: clock.now().toISOString(),
      status: baseline.status,
      catalog,
      schedule: schedule === 'failed' ? [] : schedule,
      gameweekStats: [...earlierStats, ...(firstPoll.gameweekStats ?? [])],
    });
    logger.info({ season: catalog.season }, 'Season started');
  }

  async function storeCatalog(catalog: Catalog, stored: StoredSeason) {
    if (catalog.season !== stored.snapshot.season) {
      await startSeason(catalog);
      return;
    }
    const isOlder = lacksRecentNews(catalog.players, stored.catalog.players, clock.now());
    if (isOlder || isEqual(catalog, stored.catalog)) {
      return;
    }
    await seasonStore.updateSeason(catalog.season, ({ snapshot }) => ({
      catalog,
      events: detectAvailabilityChanges(snapshot.players, catalog.players),
    }));
  }

  async function pollStoredSeason(stored: StoredSeason) {
    const report = await tolerateFailure(feed.fetchGameReport('live'), logger);
    if (mayBeNewSeason(report, stored, clock.now())) {
      await storeCatalog(await feed.fetchCatalog('live'), stored);
    }
    const gameweek = findDueGameweek(
      toBaseline(stored),
      report,
      cadence.idleLivePollMs,
      clock.now(),
    );
    const live =
      gameweek === null ? 'notDue' : await readLiveData(gameweek, stored.catalog, 'live');
    await seasonStore.updateSeason(stored.snapshot.season, latest =>
      applyPoll(toBaseline(latest), { report, live }, clock.now()),
    );
  }

  async function pollGame(): Promise<void> {
    const stored = await seasonStore.reloadSeason();
    await (stored ? pollStoredSeason(stored) : startSeason(await feed.fetchCatalog('live')));
  }

  async function refreshCatalog(stored: StoredSeason): Promise<void> {
    await storeCatalog(await feed.fetchCatalog('user'), stored);
  }

  async function refreshSchedule(stored: StoredSeason): Promise<void> {
    const schedule = await tolerateFailure(feed.fetchSchedule('user'), logger);
    if (schedule !== 'failed' && !isEqual(schedule, stored.schedule)) {
      await seasonStore.updateSeason(stored.snapshot.season, () => ({ schedule }));
    }
  }

  async function backfillGameweeks(stored: StoredSeason): Promise<void> {
    const gameweekStats = await readEarlierGameweeks(toBaseline(stored), stored.catalog);
    if (gameweekStats.length > 0) {
      await seasonStore.updateSeason(stored.snapshot.season, () => ({ gameweekStats }));
    }
  }

  return { pollGame, refreshCatalog, refreshSchedule, backfillGameweeks };
}
