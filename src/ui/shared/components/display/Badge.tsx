import { StyleSheet, View } from 'react-native';
import type { Tone } from '@ui/shared/theme/palette';
import { RADII, SPACING } from '@ui/shared/theme/tokens';
import { usePalette } from '@ui/shared/theme/usePalette';
import { Glyph, type GlyphName } from './Glyph';
import { Typography } from './Typography';

interface BadgeProps {
  label: string;
  tone: Tone;
  glyph?: GlyphName;
}

export function Badge({ label, tone, glyph }: BadgeProps) {
  const { tints } = usePalette();

  return (
    <View style={[styles.badge, { backgroundColor: tints[tone] }]}>
      {glyph && <Glyph name={glyph} size={11} color={tone} />}
      <Typography variant="badge" color={tone}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: RADII.pill,
  },
});
