import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { useStore } from 'zustand';
import type { DataLayer } from '@data/dataLayer';
import { DataLayerContext } from './useDataLayer';

/** Renders `children` once storage is restored, so that the first screen shows the cached data. */
export function DataLayerProvider({
  dataLayer,
  children,
}: PropsWithChildren<{ dataLayer: DataLayer }>) {
  const isRestored = useStore(dataLayer.stores.runtime, state => state.isRestored);

  return (
    <DataLayerContext value={dataLayer}>
      <QueryClientProvider client={dataLayer.queryClient}>
        {isRestored && children}
      </QueryClientProvider>
    </DataLayerContext>
  );
}
