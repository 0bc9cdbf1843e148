import { StyleSheet } from 'react-native';
import type { Palette } from './palette';
import { usePalette } from './usePalette';

/** Returns a hook for the styles of the current palette. `factory` runs once per palette. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  factory: (palette: Palette) => Styles,
): () => Styles {
  const stylesByPalette = new Map<Palette, Styles>();

  function getStyles(palette: Palette): Styles {
    const styles = stylesByPalette.get(palette) ?? StyleSheet.create(factory(palette));
    stylesByPalette.set(palette, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(usePalette());
  };
}
