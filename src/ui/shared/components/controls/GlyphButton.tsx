import { StyleSheet } from 'react-native';
import type { ContentColor } from '@ui/shared/theme/palette';
import { Glyph, type GlyphName } from '../display/Glyph';
import { Touchable, type TouchableProps } from './Touchable';

interface GlyphButtonProps extends Omit<TouchableProps, 'role' | 'children' | 'style'> {
  glyph: GlyphName;
  color?: ContentColor;
  size?: number;
}

export function GlyphButton({
  glyph,
  color = 'text',
  size = 24,
  ...touchableProps
}: GlyphButtonProps) {
  return (
    <Touchable role="button" style={styles.button} {...touchableProps}>
      <Glyph name={glyph} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
