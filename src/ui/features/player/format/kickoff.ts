import { t } from 'i18next';
import { formatDateTime } from '@ui/shared/format/dates';

export function formatKickoffDate(kickoffAt: string | null): string {
  return kickoffAt === null ? t('player:fixtures.unscheduled') : formatDateTime(kickoffAt);
}
