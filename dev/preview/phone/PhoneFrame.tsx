import type { ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { DARK_PALETTE, LIGHT_PALETTE } from '@ui/shared/theme/palette';
import { PaletteContext } from '@ui/shared/theme/usePalette';
import { BEZEL_STYLE, PHONE_INSETS, PHONE_WIDTH } from './phoneMetrics';
import { SystemBars } from './SystemBars';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

interface PhoneFrameProps {
  /** False fills the window, with no bezel, system bars or insets. */
  isFramed: boolean;
  currentTime: string | undefined;
  children: ReactNode;
}

export function PhoneFrame({ isFramed, currentTime, children }: PhoneFrameProps) {
  const palette = useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;

  return (
    <View role="main" style={isFramed ? styles.framed : styles.unframed}>
      <SafeAreaInsetsContext value={isFramed ? PHONE_INSETS : NO_INSETS}>
        {children}
      </SafeAreaInsetsContext>
      {isFramed && (
        <PaletteContext value={palette}>
          <SystemBars currentTime={currentTime} />
        </PaletteContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  framed: { ...BEZEL_STYLE, width: PHONE_WIDTH },
  unframed: { flex: 1, overflow: 'hidden' },
});
