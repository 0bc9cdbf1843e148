import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '@ui/shared/components/display/Glyph';
import { Typography } from '@ui/shared/components/display/Typography';
import { Inline } from '@ui/shared/components/layout/Inline';
import { formatClockTime } from '@ui/shared/format/dates';
import { defineStyles } from '@ui/shared/theme/defineStyles';
import { RADII, SPACING } from '@ui/shared/theme/tokens';
import { BEZEL_COLOR, PHONE_INSETS } from './phoneMetrics';

interface SystemBarsProps {
  currentTime?: string;
  islandContent?: ReactNode;
}

export function SystemBars({ currentTime, islandContent }: SystemBarsProps) {
  const styles = useStyles();

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Inline style={styles.statusBar}>
        <Typography variant="labelLarge" align="center" style={styles.side}>
          {currentTime && formatClockTime(currentTime)}
        </Typography>
        <Inline justify="space-between" style={styles.island}>
          {islandContent}
        </Inline>
        <Inline gap="xxs" justify="center" style={styles.side}>
          <Glyph name="signal" size={16} color="text" />
          <Glyph name="wifi" size={16} color="text" />
          <Glyph name="battery" size={16} color="text" />
        </Inline>
      </Inline>
      <View style={styles.homeIndicator} />
    </View>
  );
}

const useStyles = defineStyles(palette => ({
  overlay: { justifyContent: 'space-between', pointerEvents: 'none' },
  statusBar: { height: PHONE_INSETS.top, paddingTop: SPACING.xxs },
  side: { flex: 1 },
  island: {
    minWidth: 120,
    height: 32,
    gap: 90,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: BEZEL_COLOR,
  },
  homeIndicator: {
    width: 134,
    height: 5,
    alignSelf: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: palette.text,
  },
}));
