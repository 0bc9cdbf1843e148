import { useStore } from 'zustand';
import { useDataLayer } from './useDataLayer';

export function useIsOnline(): boolean {
  return useStore(useDataLayer().stores.runtime, state => state.isOnline);
}
