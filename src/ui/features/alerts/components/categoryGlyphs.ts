import type { AlertCategory } from '@domain/pushService';
import type { GlyphName } from '@ui/shared/components/display/Glyph';

export const CATEGORY_GLYPHS: Record<AlertCategory, GlyphName> = {
  scoring: 'soccer',
  fullTime: 'whistle',
  teamNews: 'clipboard-text-outline',
  injuries: 'medical-bag',
  waivers: 'swap-horizontal',
  lineupCheck: 'account-alert-outline',
  watchlist: 'star-outline',
};
