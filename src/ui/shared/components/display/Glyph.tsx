import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ContentColor } from '@ui/shared/theme/palette';
import { usePalette } from '@ui/shared/theme/usePalette';

export type GlyphName = MaterialDesignIconsIconName;

interface GlyphProps {
  name: GlyphName;
  size?: number;
  color?: ContentColor;
}

/** A decorative icon. The enclosing control or row carries the accessible label. */
export function Glyph({ name, size = 20, color = 'textSecondary' }: GlyphProps) {
  const palette = usePalette();

  return <MaterialDesignIcons aria-hidden name={name} size={size} color={palette[color]} />;
}
