import { useTranslation } from 'react-i18next';
import { Notice } from '@ui/shared/components/feedback/Notice';
import { useIsOnline } from '@ui/shared/hooks/useIsOnline';

export function SearchOfflineNotice() {
  const { t } = useTranslation(['connect', 'common']);
  const isOnline = useIsOnline();

  if (isOnline) {
    return null;
  }
  return (
    <Notice glyph="wifi-off" title={t('common:resource.offline')} message={t('offlineMessage')} />
  );
}
