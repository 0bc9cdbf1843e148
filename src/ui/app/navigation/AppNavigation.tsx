import { NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import type { Palette } from '@ui/shared/theme/palette';
import { FONTS } from '@ui/shared/theme/tokens';
import { usePalette } from '@ui/shared/theme/usePalette';
import { AppStack } from './AppStack';
import { DeepLinkListener } from './DeepLinkListener';

// Each font file is one weight, so `fontWeight` must not ask for a synthetic bold.
const NAVIGATION_FONTS: Theme['fonts'] = {
  regular: { fontFamily: FONTS.medium, fontWeight: 'normal' },
  medium: { fontFamily: FONTS.semiBold, fontWeight: 'normal' },
  bold: { fontFamily: FONTS.extraBold, fontWeight: 'normal' },
  heavy: { fontFamily: FONTS.extraBold, fontWeight: 'normal' },
};

function createNavigationTheme(palette: Palette): Theme {
  const { isDark, primary, background, surface, text, border, danger } = palette;
  return {
    dark: isDark,
    colors: { primary, background, card: surface, text, border, notification: danger },
    fonts: NAVIGATION_FONTS,
  };
}

export function AppNavigation() {
  const palette = usePalette();
  const theme = useMemo(() => createNavigationTheme(palette), [palette]);

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <AppStack />
      <DeepLinkListener />
    </NavigationContainer>
  );
}
