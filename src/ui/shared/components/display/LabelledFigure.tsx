import { StyleSheet, View } from 'react-native';
import type { ContentColor } from '@ui/shared/theme/palette';
import type { TextVariant } from '@ui/shared/theme/tokens';
import { Typography } from './Typography';

interface LabelledFigureProps {
  value: string | number;
  label: string;
  color?: ContentColor;
  variant?: TextVariant;
}

export function LabelledFigure({
  value,
  label,
  color,
  variant = 'figureLarge',
}: LabelledFigureProps) {
  return (
    <View accessible style={styles.figure}>
      <Typography variant={variant} color={color}>
        {value}
      </Typography>
      <Typography variant="caption" color="textSecondary" align="center">
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flex: 1, alignItems: 'center' },
});
