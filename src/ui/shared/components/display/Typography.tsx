import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import type { ContentColor } from '@ui/shared/theme/palette';
import { TEXT_STYLES, type TextVariant } from '@ui/shared/theme/tokens';
import { usePalette } from '@ui/shared/theme/usePalette';

const MAX_FONT_SCALES = { body: 1.5, compact: 1.15, title: 1 };
const MIN_HEADING_FONT_SIZE = 17;
const MIN_TITLE_FONT_SIZE = 26;

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: ContentColor;
  align?: TextStyle['textAlign'];
  /** Limits the system's text size for a label whose container cannot grow. */
  isCompact?: boolean;
}

/** Larger text grows less with the system's text size. */
function getMaxFontScale({ fontSize = 0 }: TextStyle, isCompact: boolean): number {
  if (fontSize >= MIN_TITLE_FONT_SIZE) {
    return MAX_FONT_SCALES.title;
  }
  return isCompact || fontSize >= MIN_HEADING_FONT_SIZE
    ? MAX_FONT_SCALES.compact
    : MAX_FONT_SCALES.body;
}

export function Typography({
  variant = 'body',
  color = 'text',
  align,
  isCompact = false,
  style,
  ...textProps
}: TypographyProps) {
  const palette = usePalette();
  const isTruncated = textProps.numberOfLines !== undefined;

  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(TEXT_STYLES[variant], isCompact)}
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
