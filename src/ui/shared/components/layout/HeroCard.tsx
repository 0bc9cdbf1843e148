import { useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { FIXED_COLORS, HERO_GRADIENT, HERO_PALETTE } from '@ui/shared/theme/palette';
import { RADII, SPACING } from '@ui/shared/theme/tokens';
import { PaletteContext } from '@ui/shared/theme/usePalette';

interface HeroCardProps extends ViewProps {
  /** Replaces the gradient with flat grey. */
  isStale?: boolean;
}

/** The gradient card. Its children resolve colour names against `HERO_PALETTE`. */
export function HeroCard({ isStale = false, style, children, ...viewProps }: HeroCardProps) {
  return (
    <View style={[styles.card, style]} {...viewProps}>
      {!isStale && <GradientBackground />}
      <PaletteContext value={HERO_PALETTE}>{children}</PaletteContext>
    </View>
  );
}

function GradientBackground() {
  const gradientId = useId();

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0.3" x2="1" y2="0.7">
            {HERO_GRADIENT.map((color, index) => (
              <Stop key={color} offset={index / (HERO_GRADIENT.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    padding: SPACING.lg,
    borderRadius: RADII.hero,
    backgroundColor: FIXED_COLORS.staleHero,
  },
});
