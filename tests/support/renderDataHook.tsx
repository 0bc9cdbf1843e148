import { NavigationContainer } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import type { DataLayer } from '@data/dataLayer';
import { DataLayerProvider } from '@ui/shared/hooks/DataLayerProvider';

export function renderDataHook<Result>(dataLayer: DataLayer, useHook: () => Result) {
  return renderHook(useHook, {
    wrapper: ({ children }: PropsWithChildren) => (
      <DataLayerProvider dataLayer={dataLayer}>
        <NavigationContainer>{children}</NavigationContainer>
      </DataLayerProvider>
    ),
  });
}
