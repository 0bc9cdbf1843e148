import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GlyphTile } from '@ui/shared/components/display/Tile';
import { Typography } from '@ui/shared/components/display/Typography';
import { Inline } from '@ui/shared/components/layout/Inline';
import { SPACING } from '@ui/shared/theme/tokens';

const BENEFITS = [
  { key: 'scores', glyph: 'scoreboard-outline' },
  { key: 'alerts', glyph: 'bell-ring-outline' },
  { key: 'waivers', glyph: 'swap-horizontal' },
] as const;

export function BenefitList() {
  const { t } = useTranslation('connect');

  return (
    <View style={styles.list}>
      {BENEFITS.map(({ key, glyph }) => (
        <Inline key={key} accessible gap="md">
          <GlyphTile name={glyph} size={40} />
          <View style={styles.lines}>
            <Typography variant="label">{t(`benefits.${key}.title`)}</Typography>
            <Typography variant="caption" color="textSecondary">
              {t(`benefits.${key}.message`)}
            </Typography>
          </View>
        </Inline>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, marginTop: SPACING.lg },
  lines: { flex: 1 },
});
