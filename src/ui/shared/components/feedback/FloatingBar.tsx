import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { FIXED_COLORS, HERO_PALETTE } from '@ui/shared/theme/palette';
import { GUTTER, RADII, SPACING } from '@ui/shared/theme/tokens';
import { PaletteContext } from '@ui/shared/theme/usePalette';

interface FloatingBarProps {
  offset?: { top: number } | { bottom: number };
  children: ReactNode;
}

/** A row that floats over its parent, dark in both themes. */
export function FloatingBar({ offset = { bottom: SPACING.md }, children }: FloatingBarProps) {
  return (
    <Animated.View entering={FadeInDown} style={[styles.bar, offset]}>
      <PaletteContext value={HERO_PALETTE}>{children}</PaletteContext>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: HERO_PALETTE.surfaceVariant,
    boxShadow: `0 6px 20px ${FIXED_COLORS.shadow}`,
  },
});
