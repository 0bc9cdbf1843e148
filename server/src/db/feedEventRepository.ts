import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { FeedEvent, StoredFeedEvent } from '../domain/feedEvents.js';
import type { Database } from './database.js';
import { triggerJob } from './jobQueue.js';
import { feedEvents } from './schema/seasons.js';
import type { SeasonVersion } from './seasonRepository.js';

/** Call this in the transaction that stores the state which `events` describe. */
export async function insertFeedEvents(
  transaction: Database,
  { season, version }: SeasonVersion,
  events: readonly FeedEvent[],
  observedAt: Date,
): Promise<void> {
  if (events.length === 0) {
    return;
  }
  await transaction
    .insert(feedEvents)
    .values(events.map(event => ({ season, seasonVersion: version, observedAt, event })));
  await triggerJob(transaction, 'raiseAlerts');
}

/** Oldest first. */
export async function listPendingFeedEvents(
  database: Database,
  types: readonly FeedEvent['type'][],
  limit: number,
): Promise<StoredFeedEvent[]> {
  const { id, season, seasonVersion, observedAt, event, resumeAfterLeagueId } = feedEvents;
  const rows = await database
    .select({ id, season, seasonVersion, observedAt, event, resumeAfterLeagueId })
    .from(feedEvents)
    .where(and(isNull(feedEvents.processedAt), inArray(sql`${event} ->> 'type'`, types)))
    .orderBy(id)
    .limit(limit);
  return rows.map(row => ({ ...row, observedAt: row.observedAt.toISOString() }));
}

export async function saveFeedEventCursor(
  database: Database,
  eventId: number,
  resumeAfterLeagueId: number,
): Promise<void> {
  await database.update(feedEvents).set({ resumeAfterLeagueId }).where(eq(feedEvents.id, eventId));
}

export async function markFeedEventsProcessed(
  database: Database,
  eventIds: readonly number[],
  processedAt: Date,
): Promise<void> {
  await database.update(feedEvents).set({ processedAt }).where(inArray(feedEvents.id, eventIds));
}
