import { StyleSheet, View } from 'react-native';
import type { WinChance } from '@data/api/types';
import { RADII } from '@ui/shared/theme/tokens';
import { usePalette } from '@ui/shared/theme/usePalette';
import { Inline } from '../layout/Inline';

const SEGMENTS = [
  { outcome: 'win', tone: 'primary' },
  { outcome: 'draw', tone: 'neutral' },
  { outcome: 'loss', tone: 'opponent' },
] as const;

export function WinChanceBar({ winChance }: { winChance: WinChance }) {
  const palette = usePalette();

  return (
    <Inline gap="xxs">
      {SEGMENTS.filter(({ outcome }) => winChance[outcome] > 0).map(({ outcome, tone }) => (
        <View
          key={outcome}
          style={[styles.segment, { flex: winChance[outcome], backgroundColor: palette[tone] }]}
        />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  segment: { minWidth: 6, height: 6, borderRadius: RADII.pill },
});
