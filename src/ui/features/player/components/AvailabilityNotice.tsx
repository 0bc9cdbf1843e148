import { useTranslation } from 'react-i18next';
import type { PlayerDetail } from '@data/api/types';
import { Notice } from '@ui/shared/components/feedback/Notice';
import { formatNearbyTime } from '@ui/shared/format/dates';
import { joinDetails } from '@ui/shared/format/text';
import { useDataLayer } from '@ui/shared/hooks/useDataLayer';
import { stripChanceOfPlaying } from '../format/news';

const RULED_OUT = { glyph: 'alert-octagon', tone: 'danger' } as const;

const APPEARANCE_BY_STATUS = {
  available: { glyph: 'check-circle', tone: 'primary' },
  doubtful: { glyph: 'alert', tone: 'warning' },
  injured: RULED_OUT,
  suspended: RULED_OUT,
  unavailable: RULED_OUT,
} as const;

export function AvailabilityNotice({ player }: { player: PlayerDetail }) {
  const { t } = useTranslation(['player', 'common']);
  const { getCurrentTime } = useDataLayer().services;
  const { status, chanceOfPlaying: percent, news, newsAddedAt } = player;
  const chance = status === 'doubtful' && percent !== null && t('chanceOfPlaying', { percent });
  const hasNews = news !== '';
  if (status === 'available' && !hasNews) {
    return null;
  }
  const message = chance ? stripChanceOfPlaying(news) : news;

  return (
    <Notice
      {...APPEARANCE_BY_STATUS[status]}
      title={joinDetails(t(`common:playerStatus.${status}`), chance)}
      message={message === '' ? undefined : message}
      detail={
        hasNews && newsAddedAt !== null
          ? formatNearbyTime(newsAddedAt, getCurrentTime())
          : undefined
      }
    />
  );
}
