import { createContext, use } from 'react';
import type { DataLayer } from '@data/dataLayer';

export const DataLayerContext = createContext<DataLayer | null>(null);

export function useDataLayer(): DataLayer {
  const dataLayer = use(DataLayerContext);
  if (!dataLayer) {
    throw new Error('useDataLayer was called outside DataLayerProvider');
  }
  return dataLayer;
}
