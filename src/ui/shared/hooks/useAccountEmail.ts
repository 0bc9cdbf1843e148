import { useStore } from 'zustand';
import { useDataLayer } from './useDataLayer';

/** Undefined while signed out. */
export function useAccountEmail(): string | undefined {
  return useStore(useDataLayer().stores.session, state => state.account?.email);
}
