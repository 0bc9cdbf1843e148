import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '@ui/shared/components/feedback/Notice';
import { useDataLayer } from '@ui/shared/hooks/useDataLayer';

export function PermissionNotice() {
  const { t } = useTranslation('alerts');
  const { stores, services, requestPermission } = useDataLayer();
  const permission = useStore(stores.runtime, state => state.permission);

  if (permission === null || permission === 'granted') {
    return null;
  }
  const action =
    permission === 'denied'
      ? {
          label: t('permission.openSettings'),
          onPress: () => void services.pushService.openSettings(),
        }
      : { label: t('permission.turnOn'), onPress: requestPermission };

  return (
    <Notice
      glyph="bell-off-outline"
      title={t('permission.title')}
      message={t('permission.message')}
      action={action}
    />
  );
}
