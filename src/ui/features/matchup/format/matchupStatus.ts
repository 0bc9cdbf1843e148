import { t } from 'i18next';
import { isOutdated } from '@ui/shared/format/freshness';
import type { ScoreProps } from './scoreVisibility';

/** Null for an unfinished matchup whose data is out of date. */
export function getMatchupStatus({ matchup, freshnessStatus }: ScoreProps) {
  if (matchup.state === 'final') {
    return matchup.isSettled ? 'final' : 'fullTime';
  }
  if (isOutdated(freshnessStatus)) {
    return null;
  }
  if (matchup.state === 'upcoming') {
    return 'upcoming';
  }
  if (freshnessStatus === 'revalidating') {
    return 'updating';
  }
  return matchup.liveMinute === null ? 'inProgress' : 'live';
}

/** The spoken form of the state pill. */
export function describeMatchupStatus(scoreProps: ScoreProps): string | undefined {
  const status = getMatchupStatus(scoreProps);
  if (status === 'live') {
    return t('matchup:card.liveLabel', { minute: scoreProps.matchup.liveMinute ?? 0 });
  }
  return status ? t(`matchup:card.${status}`) : undefined;
}
