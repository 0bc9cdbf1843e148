import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, HEADER_HEIGHT, SPACING } from '@ui/shared/theme/tokens';
import { Typography } from '../display/Typography';
import { Inline } from './Inline';

interface TabHeaderProps {
  title: string;
  trailing?: ReactNode;
  /** Glyph buttons, whose touch targets extend into the gutter. */
  actions?: ReactNode;
}

export function TabHeader({ title, trailing, actions }: TabHeaderProps) {
  return (
    <Inline gap="xs" style={styles.header}>
      <Typography role="heading" variant="title" numberOfLines={1} style={styles.title}>
        {title}
      </Typography>
      {trailing}
      {actions !== undefined && <View style={styles.actions}>{actions}</View>}
    </Inline>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: HEADER_HEIGHT, paddingHorizontal: GUTTER },
  title: { flexGrow: 1 },
  actions: { flexDirection: 'row', marginRight: -SPACING.sm },
});
