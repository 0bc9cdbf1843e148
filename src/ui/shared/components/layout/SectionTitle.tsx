import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Typography } from '../display/Typography';
import { Inline } from './Inline';

interface SectionTitleProps {
  title: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionTitle({ title, trailing, style }: SectionTitleProps) {
  return (
    <Inline justify="space-between" style={style}>
      <Typography role="heading" variant="overline" color="textSecondary" numberOfLines={2}>
        {title}
      </Typography>
      {trailing}
    </Inline>
  );
}
