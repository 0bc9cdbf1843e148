import { useTranslation } from 'react-i18next';
import { OutlinedPill } from '@ui/shared/components/display/OutlinedPill';
import { isOutdated } from '@ui/shared/components/feedback/FreshnessNotice';
import type { ScoreProps } from '../format/scoreVisibility';

export function MatchupStatePill({ matchup, freshnessStatus }: ScoreProps) {
  const { t } = useTranslation('matchup');
  const { state, isSettled, liveMinute } = matchup;

  if (state === 'final') {
    return isSettled ? (
      <OutlinedPill tone="neutral" label={t('card.final')} />
    ) : (
      <OutlinedPill tone="warning" label={t('card.fullTime')} />
    );
  }
  if (isOutdated(freshnessStatus)) {
    return null;
  }
  if (state === 'upcoming') {
    return <OutlinedPill tone="neutral" label={t('card.upcoming')} />;
  }
  if (freshnessStatus === 'revalidating') {
    return <OutlinedPill tone="neutral" label={t('card.updating')} />;
  }
  if (liveMinute === null) {
    return <OutlinedPill tone="neutral" label={t('card.inProgress')} />;
  }
  return <OutlinedPill hasLiveDot tone="primary" label={t('card.live', { minute: liveMinute })} />;
}
