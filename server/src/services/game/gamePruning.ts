import {
  deleteFeedEventsBefore,
  deleteSeasonsBefore,
  deleteUnfollowedLeaguesBefore,
} from '../../db/gamePruningRepository.js';
import { DAY_MS } from '../../domain/durations.js';
import type { StoredSeason } from '../../domain/ingestion/storedSeason.js';
import type { IngestionContext } from './ingestionContext.js';

const FEED_EVENT_RETENTION_MS = 7 * DAY_MS;
const UNFOLLOWED_LEAGUE_RETENTION_MS = 30 * DAY_MS;

export async function pruneGameData(
  { database, clock }: IngestionContext,
  { snapshot }: StoredSeason,
): Promise<void> {
  const nowMs = clock.now().getTime();
  await deleteFeedEventsBefore(database, new Date(nowMs - FEED_EVENT_RETENTION_MS));
  await deleteUnfollowedLeaguesBefore(database, new Date(nowMs - UNFOLLOWED_LEAGUE_RETENTION_MS));
  await deleteSeasonsBefore(database, snapshot.season);
}
