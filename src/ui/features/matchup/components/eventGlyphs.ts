import type { TimelineItem } from '@data/api/types';
import type { GlyphName } from '@ui/shared/components/display/Glyph';

export const EVENT_GLYPHS: Record<TimelineItem['kind'], GlyphName> = {
  autoSub: 'swap-vertical',
  minutes: 'timer-outline',
  goals: 'soccer',
  assists: 'shoe-cleat',
  cleanSheets: 'shield-check',
  goalsConceded: 'shield-off-outline',
  ownGoals: 'soccer',
  penaltiesSaved: 'hand-back-right',
  penaltiesMissed: 'close-circle-outline',
  yellowCards: 'cards',
  redCards: 'cards',
  saves: 'hand-back-right',
  defensiveContribution: 'wall',
  bonus: 'medal',
  other: 'plus-minus-variant',
};
