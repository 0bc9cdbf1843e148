import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { FIXED_COLORS } from '@ui/shared/theme/palette';
import { RADII, SPACING } from '@ui/shared/theme/tokens';
import { ListCard } from '../layout/Card';
import { Inline } from '../layout/Inline';
import { Pulse } from './Pulse';

/** Animates the blocks inside it and exposes them as one progress indicator. */
export function SkeletonGroup({ children }: { children: ReactNode }) {
  const { t } = useTranslation();

  return (
    <Pulse accessible role="progressbar" aria-label={t('resource.loading')} style={styles.group}>
      {children}
    </Pulse>
  );
}

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  radius?: keyof typeof RADII;
}

export function SkeletonBlock({ height, width, radius = 'chip' }: SkeletonBlockProps) {
  return (
    <View
      style={{ height, width, borderRadius: RADII[radius], backgroundColor: FIXED_COLORS.skeleton }}
    />
  );
}

export function SkeletonRows({ rowCount }: { rowCount: number }) {
  return (
    <ListCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <Inline key={index} gap="md" style={styles.row}>
          <SkeletonBlock width={32} height={32} radius="control" />
          <View style={styles.lines}>
            <SkeletonBlock width="45%" height={12} />
            <SkeletonBlock width="70%" height={10} />
          </View>
          <SkeletonBlock width={24} height={20} />
        </Inline>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
  row: { padding: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
});
