import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GUTTER, HEADER_HEIGHT } from '@ui/shared/theme/tokens';
import { Typography } from '../display/Typography';
import { Inline } from './Inline';

interface TabHeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function TabHeader({ title, trailing }: TabHeaderProps) {
  return (
    <Inline gap="xs" style={styles.header}>
      <Typography role="heading" variant="title" numberOfLines={1} style={styles.title}>
        {title}
      </Typography>
      {trailing}
    </Inline>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: HEADER_HEIGHT, paddingHorizontal: GUTTER },
  title: { flexGrow: 1 },
});
