import type { Matchup } from '@data/api/types';
import type { Freshness } from '@domain/freshness';
import { isOutdated } from '@ui/shared/format/freshness';

export interface ScoreProps {
  matchup: Matchup;
  freshnessStatus: Freshness['status'];
}

/** Null for an unfinished matchup whose score is out of date. */
export function getVisibleResult({ matchup, freshnessStatus }: ScoreProps): Matchup['result'] {
  return matchup.state === 'final' || !isOutdated(freshnessStatus) ? matchup.result : null;
}

export function isForecastVisible({ matchup, freshnessStatus }: ScoreProps): boolean {
  return matchup.state !== 'final' && !isOutdated(freshnessStatus);
}
