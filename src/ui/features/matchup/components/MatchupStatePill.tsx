import { useTranslation } from 'react-i18next';
import { OutlinedPill } from '@ui/shared/components/display/OutlinedPill';
import { LivePill } from '@ui/shared/components/football/LivePill';
import { getMatchupStatus } from '../format/matchupStatus';
import type { ScoreProps } from '../format/scoreVisibility';

export function MatchupStatePill(scoreProps: ScoreProps) {
  const { t } = useTranslation('matchup', { keyPrefix: 'card' });
  const status = getMatchupStatus(scoreProps);

  if (status === null) {
    return null;
  }
  if (status === 'live') {
    return <LivePill label={t('live', { minute: scoreProps.matchup.liveMinute ?? 0 })} />;
  }
  return <OutlinedPill tone={status === 'fullTime' ? 'warning' : 'neutral'} label={t(status)} />;
}
