import {
  listPendingFeedEvents,
  markFeedEventsProcessed,
  saveFeedEventCursor,
} from '../../db/feedEventRepository.js';
import { getElapsedMs } from '../../domain/durations.js';
import type { StoredFeedEvent } from '../../domain/feedEvents.js';
import type { SeasonSnapshot } from '../../domain/season.js';
import { planEventAlerts } from './eventPlans.js';
import { fanOutAlerts, type AlertContext } from './fanOut.js';
import { createLiveUpdateReader } from './liveUpdateReader.js';

/** The waivers alert without details is last, because it has the key of the one with them. */
const EVENT_TYPES_BY_PRIORITY = [
  ['liveUpdated'],
  ['availabilityChanged', 'leagueWaiversRead', 'ownershipChanged', 'leagueSettled'],
  ['waiversProcessed'],
] as const;
const EVENT_PAGE_SIZE = 20;
/** How long the waivers alert waits for a league's claims before it is sent without them. */
const WAIVER_DETAILS_TIMEOUT_MS = 90_000;

/** Returns a function that turns the pending feed events into alerts. */
export function createEventAlertRaiser(context: AlertContext) {
  const { database, clock, fanOutReader } = context;
  const readLiveUpdate = createLiveUpdateReader(database);

  function isDue({ event, observedAt }: StoredFeedEvent): boolean {
    return (
      event.type !== 'waiversProcessed' ||
      getElapsedMs(observedAt, clock.now()) >= WAIVER_DETAILS_TIMEOUT_MS
    );
  }

  async function listDueEvents(): Promise<StoredFeedEvent[]> {
    for (const types of EVENT_TYPES_BY_PRIORITY) {
      const events = await listPendingFeedEvents(database, types, EVENT_PAGE_SIZE);
      if (events.some(isDue)) {
        return events.filter(isDue);
      }
    }
    return [];
  }

  async function shouldYield({ event }: StoredFeedEvent, signal: AbortSignal): Promise<boolean> {
    if (signal.aborted || event.type === 'liveUpdated') {
      return signal.aborted;
    }
    const liveEvents = await listPendingFeedEvents(database, ['liveUpdated'], 1);
    return liveEvents.length > 0;
  }

  /** Resolves to false if the event yielded to a shutdown or a live event; it resumes at its cursor. */
  async function handleEvent(stored: StoredFeedEvent, season: SeasonSnapshot, signal: AbortSignal) {
    const plan = await planEventAlerts({ database, readLiveUpdate, season, stored });
    if (!plan) {
      return true;
    }
    const trigger = { season: stored.season, occurredAtMs: Date.parse(stored.observedAt) };
    const run = {
      leagueIds: plan.leagueIds.filter(leagueId => leagueId > stored.resumeAfterLeagueId),
      shouldStop: () => shouldYield(stored, signal),
      saveProgress: (leagueIds: number[]) =>
        saveFeedEventCursor(database, stored.id, Math.max(...leagueIds)),
    };
    return fanOutAlerts(context, { ...plan, trigger }, run);
  }

  return async function raiseEventAlerts(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      const events = await listDueEvents();
      if (events.length === 0) {
        return;
      }
      const { snapshot } = await fanOutReader.getLatestSeason();
      for (const stored of events) {
        if (!(await handleEvent(stored, snapshot, signal))) {
          break;
        }
        await markFeedEventsProcessed(database, [stored.id], clock.now());
      }
    }
  };
}
