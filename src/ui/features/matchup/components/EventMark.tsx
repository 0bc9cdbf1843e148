import { StyleSheet, View } from 'react-native';
import type { StatName } from '@data/api/types';
import { Glyph } from '@ui/shared/components/display/Glyph';
import { BOOKING_COLORS, type ContentColor } from '@ui/shared/theme/palette';
import { EVENT_GLYPHS } from './eventGlyphs';

const GLYPH_SIZE = 12;

/** The stats that a lineup row shows as one mark per occurrence. */
export const MARKED_STATS: StatName[] = [
  'goals',
  'assists',
  'cleanSheets',
  'penaltiesSaved',
  'yellowCards',
  'redCards',
  'ownGoals',
  'penaltiesMissed',
];

interface EventMarkProps {
  stat: StatName;
  color: ContentColor;
}

export function EventMark({ stat, color }: EventMarkProps) {
  if (stat === 'yellowCards' || stat === 'redCards') {
    return <View style={[styles.booking, { backgroundColor: BOOKING_COLORS[stat] }]} />;
  }
  return <Glyph name={EVENT_GLYPHS[stat]} size={GLYPH_SIZE} color={color} />;
}

const styles = StyleSheet.create({
  booking: { width: 7, height: 10, marginHorizontal: 2, borderRadius: 1.5 },
});
