import { useStore } from 'zustand';
import { useDataLayer } from '@ui/shared/hooks/useDataLayer';

export function useAlertSettings() {
  const { stores, profile } = useDataLayer();
  return { settings: useStore(stores.alertSettings), updateSettings: profile.updateSettings };
}
