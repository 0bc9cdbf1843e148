import { isOutdated } from '@ui/shared/components/feedback/FreshnessNotice';
import { ResultBadge } from '@ui/shared/components/football/ResultBadge';
import type { ScoreProps } from './MatchupStatePill';

/** Hidden for an unfinished matchup whose score is out of date. */
export function MatchupResultBadge({ matchup: { result, state }, freshnessStatus }: ScoreProps) {
  const isKnown = state === 'final' || !isOutdated(freshnessStatus);

  return result && isKnown ? <ResultBadge result={result} /> : null;
}
