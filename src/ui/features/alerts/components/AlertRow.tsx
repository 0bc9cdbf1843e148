import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Alert, AlertKind } from '@data/api/types';
import { Glyph, type GlyphName } from '@ui/shared/components/display/Glyph';
import { GlyphTile } from '@ui/shared/components/display/Tile';
import { Typography } from '@ui/shared/components/display/Typography';
import { Inline } from '@ui/shared/components/layout/Inline';
import { RowFrame } from '@ui/shared/components/layout/RowFrame';
import { formatNearbyTime } from '@ui/shared/format/dates';
import { joinPhrases } from '@ui/shared/format/text';
import { useDataLayer } from '@ui/shared/hooks/useDataLayer';
import { useOpenLink } from '@ui/shared/navigation/useOpenLink';
import type { Tone } from '@ui/shared/theme/palette';
import { CATEGORY_GLYPHS } from './categoryGlyphs';

/** The other kinds use their category's glyph in the tone of the side that scored. */
const TILE_BY_KIND: Partial<Record<AlertKind, { name?: GlyphName; tone?: Tone }>> = {
  assist: { name: 'shoe-cleat' },
  cleanSheet: { name: 'shield-check' },
  autoSub: { name: 'swap-vertical' },
  correction: { name: 'undo-variant', tone: 'warning' },
  teamNews: { tone: 'opponent' },
  injury: { tone: 'danger' },
  lineupCheck: { tone: 'warning' },
  waiverDeadline: { name: 'timer-sand', tone: 'info' },
  waiversProcessed: { tone: 'info' },
  watchlist: { tone: 'warning' },
};

export function AlertRow({ alert }: { alert: Alert }) {
  const { t } = useTranslation('alerts');
  const { services } = useDataLayer();
  const openLink = useOpenLink();
  const time = formatNearbyTime(alert.createdAt, services.getCurrentTime());

  return (
    <RowFrame
      aria-label={joinPhrases(alert.title, alert.body, time, alert.isSilent && t('recent.silent'))}
      onPress={() => openLink(alert.link)}
      style={styles.topAligned}
    >
      <GlyphTile
        name={CATEGORY_GLYPHS[alert.category]}
        tone={alert.isAboutOpponent ? 'opponent' : 'primary'}
        {...TILE_BY_KIND[alert.kind]}
      />
      <View style={styles.flexible}>
        <Inline gap="xs" style={styles.topAligned}>
          <Typography variant="label" style={styles.flexible}>
            {alert.title}
          </Typography>
          {alert.isSilent && <Glyph name="weather-night" size={14} />}
          <Typography variant="footnote" color="textSecondary">
            {time}
          </Typography>
        </Inline>
        <Typography variant="bodySmall" color="textSecondary">
          {alert.body}
        </Typography>
      </View>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  topAligned: { alignItems: 'flex-start' },
  flexible: { flex: 1 },
});
