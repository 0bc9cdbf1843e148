import { QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DARK_PALETTE } from '@ui/shared/theme/palette';
import { PaletteContext } from '@ui/shared/theme/usePalette';
import type { FakePushService } from '../fakes/fakePushService';
import { ControlPanel } from './controls/ControlPanel';
import type { ControlsClient } from './controls/controlsClient';
import { LockScreen } from './lockScreen/LockScreen';
import { PhoneFrame } from './phone/PhoneFrame';

const POLL_INTERVAL_MS = 2000;
const MIN_WINDOW_WIDTHS = { frame: 500, controls: 780, lockScreen: 1120 };

const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false } } });

interface PreviewPageProps {
  controls: ControlsClient;
  pushService: FakePushService;
  children: ReactNode;
}

export function PreviewPage({ controls, pushService, children }: PreviewPageProps) {
  const { width } = useWindowDimensions();
  const isFramed = width >= MIN_WINDOW_WIDTHS.frame;
  const { data: state, isError } = useQuery(
    {
      queryKey: ['controls'],
      queryFn: controls.fetchState,
      refetchInterval: POLL_INTERVAL_MS,
      enabled: isFramed,
    },
    queryClient,
  );

  return (
    <PaletteContext value={DARK_PALETTE}>
      <View style={[styles.page, isFramed && styles.framedPage]}>
        {width >= MIN_WINDOW_WIDTHS.controls && (
          <QueryClientProvider client={queryClient}>
            <ControlPanel
              controls={controls}
              state={isError ? undefined : state}
              pushService={pushService}
            />
          </QueryClientProvider>
        )}
        <PhoneFrame isFramed={isFramed} currentTime={state?.now}>
          {children}
        </PhoneFrame>
        {width >= MIN_WINDOW_WIDTHS.lockScreen && state && (
          <LockScreen pushService={pushService} currentTime={state.now} />
        )}
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row' },
  framedPage: { alignItems: 'center', justifyContent: 'center', gap: 40, padding: 20 },
});
