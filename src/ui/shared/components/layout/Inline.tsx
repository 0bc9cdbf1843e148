import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING } from '@ui/shared/theme/tokens';

interface InlineProps extends ViewProps {
  gap?: keyof typeof SPACING;
  justify?: ViewStyle['justifyContent'];
  isReversed?: boolean;
  /** Wraps like text, with no gap between lines. */
  canWrap?: boolean;
}

/** Lays out its children horizontally, centred on the cross axis. */
export function Inline({
  gap = 'sm',
  justify,
  isReversed,
  canWrap,
  style,
  ...viewProps
}: InlineProps) {
  return (
    <View
      style={[
        styles.inline,
        isReversed && styles.reversed,
        canWrap ? { flexWrap: 'wrap', columnGap: SPACING[gap] } : { gap: SPACING[gap] },
        { justifyContent: justify },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  reversed: { flexDirection: 'row-reverse' },
});
