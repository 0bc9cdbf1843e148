import { View } from 'react-native';
import type { ContentColor } from '@ui/shared/theme/palette';
import { Typography } from './Typography';

interface RowFigureProps {
  value: string;
  caption: string;
  color?: ContentColor;
}

/** A captioned number at the end of a row. */
export function RowFigure({ value, caption, color }: RowFigureProps) {
  return (
    <View>
      <Typography variant="figure" color={color} align="right">
        {value}
      </Typography>
      <Typography variant="footnote" color="textSecondary" align="right">
        {caption}
      </Typography>
    </View>
  );
}
