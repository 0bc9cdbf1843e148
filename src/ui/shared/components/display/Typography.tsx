import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import type { ContentColor } from '@ui/shared/theme/palette';
import { TEXT_STYLES, type TextVariant } from '@ui/shared/theme/tokens';
import { usePalette } from '@ui/shared/theme/usePalette';

const MAX_FONT_SCALE = 1.5;

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: ContentColor;
  align?: TextStyle['textAlign'];
}

export function Typography({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TypographyProps) {
  const palette = usePalette();
  const isTruncated = textProps.numberOfLines !== undefined;

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_STYLES[variant],
        { color: palette[color], textAlign: align },
        isTruncated && styles.shrinkable,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1, minWidth: 0 },
});
