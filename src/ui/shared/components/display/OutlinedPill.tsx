import { StyleSheet, View } from 'react-native';
import type { Tone } from '@ui/shared/theme/palette';
import { RADII, SPACING } from '@ui/shared/theme/tokens';
import { usePalette } from '@ui/shared/theme/usePalette';
import { Pulse } from '../feedback/Pulse';
import { Typography } from './Typography';

interface OutlinedPillProps {
  label: string;
  tone: Tone;
  hasLiveDot?: boolean;
}

export function OutlinedPill({ label, tone, hasLiveDot = false }: OutlinedPillProps) {
  const color = usePalette()[tone];

  return (
    <View style={[styles.pill, { borderColor: color }]}>
      {hasLiveDot && <Pulse style={[styles.dot, { backgroundColor: color }]} />}
      <Typography variant="badge" color={tone}>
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
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
  dot: { width: 7, height: 7, borderRadius: RADII.pill },
});
