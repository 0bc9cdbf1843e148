import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinPhrases } from '@ui/shared/format/text';
import { Typography } from '../display/Typography';
import { Inline } from './Inline';
import { RowFrame, type RowFrameProps } from './RowFrame';

interface ListRowProps extends Partial<RowFrameProps> {
  title: string;
  titleLineCount?: number;
  titleTrailing?: ReactNode;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The standard row. `children` are extra lines below the subtitle. */
export function ListRow({
  title,
  titleLineCount = 1,
  titleTrailing,
  subtitle,
  leading,
  trailing,
  children,
  ...frameProps
}: ListRowProps) {
  return (
    <RowFrame aria-label={joinPhrases(title, subtitle)} {...frameProps}>
      {leading}
      <View style={styles.lines}>
        <Inline gap="xs">
          <Typography variant="label" numberOfLines={titleLineCount}>
            {title}
          </Typography>
          {titleTrailing}
        </Inline>
        {subtitle !== undefined && (
          <Typography variant="caption" color="textSecondary">
            {subtitle}
          </Typography>
        )}
        {children}
      </View>
      {trailing}
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1 },
});
