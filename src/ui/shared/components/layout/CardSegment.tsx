import type { ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles } from '@ui/shared/theme/defineStyles';
import { RADII } from '@ui/shared/theme/tokens';

export interface SegmentEdges {
  isFirst: boolean;
  isLast: boolean;
}

export function getSegmentEdges(index: number, rowCount: number): SegmentEdges {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

/** One row of a virtualised list. Consecutive segments look like one `ListCard`. */
export function CardSegment({ isFirst, isLast, children }: SegmentEdges & { children: ReactNode }) {
  const styles = useStyles();

  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}

const useStyles = defineStyles(palette => ({
  segment: {
    overflow: 'hidden',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
