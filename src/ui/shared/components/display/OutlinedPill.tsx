import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@ui/shared/theme/palette';
import { RADII, SPACING } from '@ui/shared/theme/tokens';
import { usePalette } from '@ui/shared/theme/usePalette';
import { Typography } from './Typography';

interface OutlinedPillProps {
  label: string;
  tone: Tone;
  leading?: ReactNode;
}

export function OutlinedPill({ label, tone, leading }: OutlinedPillProps) {
  const color = usePalette()[tone];

  return (
    <View style={[styles.pill, { borderColor: color }]}>
      {leading}
      <Typography variant="badge" color={tone} isCompact>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
});
