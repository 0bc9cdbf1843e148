import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@ui/shared/theme/palette';
import { usePalette } from '@ui/shared/theme/usePalette';
import { Glyph, type GlyphName } from './Glyph';

const RADIUS_RATIO = 0.3;
const GLYPH_RATIO = 0.58;

interface TileProps {
  tone: Tone;
  size: number;
  children: ReactNode;
}

export function Tile({ tone, size, children }: TileProps) {
  const { tints } = usePalette();
  const shape = { width: size, height: size, borderRadius: size * RADIUS_RATIO };

  return (
    <View aria-hidden style={[styles.tile, shape, { backgroundColor: tints[tone] }]}>
      {children}
    </View>
  );
}

interface GlyphTileProps {
  name: GlyphName;
  tone?: Tone;
  size?: number;
}

export function GlyphTile({ name, tone = 'primary', size = 32 }: GlyphTileProps) {
  return (
    <Tile tone={tone} size={size}>
      <Glyph name={name} color={tone} size={Math.round(size * GLYPH_RATIO)} />
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
