import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ContentColor } from '@ui/shared/theme/palette';
import type { TextVariant } from '@ui/shared/theme/tokens';
import { Inline } from '../layout/Inline';
import { Typography } from './Typography';

interface LabelledFigureProps {
  value: string | number;
  valueTrailing?: ReactNode;
  label: string;
  color?: ContentColor;
  variant?: TextVariant;
}

export function LabelledFigure({
  value,
  valueTrailing,
  label,
  color,
  variant = 'figureLarge',
}: LabelledFigureProps) {
  return (
    <View accessible role="group" aria-label={`${label}, ${value}`} style={styles.figure}>
      <Inline gap="xs">
        <Typography variant={variant} color={color}>
          {value}
        </Typography>
        {valueTrailing}
      </Inline>
      <Typography variant="caption" color="textSecondary" align="center" isCompact>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flex: 1, alignItems: 'center' },
});
