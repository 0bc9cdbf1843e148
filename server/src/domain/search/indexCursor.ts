import { DAY_MS } from '../durations.js';

/** The feed does not report its highest league id. Ids above 70,000 have been seen. */
const MIN_LAST_LEAGUE_ID = 100_000;
/** Mock drafts and deleted leagues leave gaps in the ids. */
const MAX_LEAGUE_ID_GAP = 5_000;
const MAX_FAILURE_COUNT = 3;
const PASS_INTERVAL_MS = DAY_MS;

/** Progress of the pass over all league ids that builds the team index. */
export interface IndexCursor {
  nextLeagueId: number;
  /** Failed reads of `nextLeagueId` while the rest of the feed was up. */
  failureCount: number;
  passCompletedAt: Date | null;
}

export const INITIAL_CURSOR: IndexCursor = {
  nextLeagueId: 1,
  failureCount: 0,
  passCompletedAt: null,
};

/** Later passes pick up new leagues and renamed teams. */
export function isPassDue({ passCompletedAt }: IndexCursor, now: Date): boolean {
  return passCompletedAt === null || now.getTime() - passCompletedAt.getTime() >= PASS_INTERVAL_MS;
}

export function advanceCursor(
  cursor: IndexCursor,
  readCount: number,
  highestIndexedLeagueId: number,
  now: Date,
): IndexCursor {
  const nextLeagueId = cursor.nextLeagueId + readCount;
  const lastLeagueId = Math.max(MIN_LAST_LEAGUE_ID, highestIndexedLeagueId + MAX_LEAGUE_ID_GAP);
  return nextLeagueId > lastLeagueId
    ? { ...INITIAL_CURSOR, passCompletedAt: now }
    : { ...cursor, nextLeagueId, failureCount: 0 };
}

/** Retries a league a few times, then leaves it to the next pass. */
export function recordCursorFailure(cursor: IndexCursor, failedLeagueId: number): IndexCursor {
  const failureCount = failedLeagueId === cursor.nextLeagueId ? cursor.failureCount + 1 : 1;
  return failureCount < MAX_FAILURE_COUNT
    ? { ...cursor, nextLeagueId: failedLeagueId, failureCount }
    : { ...cursor, nextLeagueId: failedLeagueId + 1, failureCount: 0 };
}
