import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { DataLayer } from '@data/dataLayer';
import { ToastProvider } from '@ui/shared/components/feedback/Toast';
import { DataLayerProvider } from '@ui/shared/hooks/DataLayerProvider';
import { initializeI18n } from '@ui/shared/i18n/initializeI18n';
import { DARK_PALETTE, LIGHT_PALETTE } from '@ui/shared/theme/palette';
import { PaletteContext } from '@ui/shared/theme/usePalette';
import { CrashView } from './CrashView';
import { AppNavigation } from './navigation/AppNavigation';

initializeI18n();

export function App({ dataLayer }: { dataLayer: DataLayer }) {
  const palette = useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;

  return (
    <PaletteContext value={palette}>
      <StatusBar barStyle={palette.isDark ? 'light-content' : 'dark-content'} />
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.background }}>
        <ErrorBoundary
          FallbackComponent={CrashView}
          onError={error => dataLayer.services.crashReporter.recordError(error)}
          // A cached response that caused the error would cause it again.
          onReset={() => dataLayer.clearCache()}
        >
          <DataLayerProvider dataLayer={dataLayer}>
            <ToastProvider>
              <AppNavigation />
            </ToastProvider>
          </DataLayerProvider>
        </ErrorBoundary>
      </GestureHandlerRootView>
    </PaletteContext>
  );
}
