import type { AppServices } from '@domain/appServices';
import type { ApiClient } from '../api/apiClient';
import type { Stores } from '../stores/stores';

export interface SyncContext {
  api: ApiClient;
  stores: Stores;
  services: AppServices;
  /** The rejection handler for work that no screen awaits. */
  reportError: (error: unknown) => void;
}
