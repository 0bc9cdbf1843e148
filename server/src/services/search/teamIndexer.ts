import { chunk, range } from 'es-toolkit';
import {
  getHighestIndexedLeagueId,
  getIndexCursor,
  indexLeague,
  saveIndexCursor,
} from '../../db/teamIndexRepository.js';
import { advanceCursor, isPassDue, recordCursorFailure } from '../../domain/search/indexCursor.js';
import { tolerateFailure, type IngestionContext } from '../game/ingestionContext.js';

const MAX_BATCH_SIZE = 10;

/** Resolves to false if the pass cannot continue now. */
async function indexBatch(context: IngestionContext, season: number, batchSize: number) {
  const { database, clock, logger, feed } = context;
  const cursor = await getIndexCursor(database, season);
  if (!isPassDue(cursor, clock.now())) {
    return false;
  }
  const leagueIds = range(cursor.nextLeagueId, cursor.nextLeagueId + batchSize);
  const leagues = await Promise.all(
    leagueIds.map(leagueId => tolerateFailure(feed.fetchLeague(leagueId, 'teamIndex'), logger)),
  );
  for (const league of leagues) {
    if (league !== null && league !== 'failed') {
      await indexLeague(database, season, league);
    }
  }
  const failedLeagueId = leagueIds[leagues.indexOf('failed')];
  if (failedLeagueId === undefined) {
    const highestLeagueId = await getHighestIndexedLeagueId(database, season);
    await saveIndexCursor(
      database,
      season,
      advanceCursor(cursor, batchSize, highestLeagueId, clock.now()),
    );
    return true;
  }
  // During an outage the failure is not the league's, so the cursor must not skip it.
  const isFeedUp = (await tolerateFailure(feed.fetchGameReport('teamIndex'), logger)) !== 'failed';
  if (isFeedUp) {
    await saveIndexCursor(database, season, recordCursorFailure(cursor, failedLeagueId));
  }
  return false;
}

/** The feed has no search by name, so the index is built by reading league ids in order. */
export async function indexNextLeagues(
  context: IngestionContext,
  season: number,
  leagueCount: number,
  signal: AbortSignal,
): Promise<void> {
  for (const batch of chunk(range(leagueCount), MAX_BATCH_SIZE)) {
    if (signal.aborted || !(await indexBatch(context, season, batch.length))) {
      return;
    }
  }
}
