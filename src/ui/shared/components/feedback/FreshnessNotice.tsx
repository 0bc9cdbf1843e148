import { useTranslation } from 'react-i18next';
import type { Freshness } from '@domain/freshness';
import { formatNearbyTime } from '@ui/shared/format/dates';
import { isOutdated } from '@ui/shared/format/freshness';
import { useDataLayer } from '@ui/shared/hooks/useDataLayer';
import { Notice } from './Notice';

const GLYPHS = {
  offline: 'wifi-off',
  stale: 'cloud-sync-outline',
  delayed: 'clock-alert-outline',
} as const;

export function FreshnessNotice({ freshness }: { freshness: Freshness }) {
  const { t } = useTranslation();
  const { services } = useDataLayer();
  const { status, updatedAt } = freshness;
  if (!isOutdated(status)) {
    return null;
  }
  const time = formatNearbyTime(updatedAt, services.getCurrentTime());

  return (
    <Notice
      glyph={GLYPHS[status]}
      title={t(`resource.${status}`)}
      detail={t('resource.lastUpdated', { time })}
    />
  );
}
