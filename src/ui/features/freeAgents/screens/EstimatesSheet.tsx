import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@ui/shared/components/controls/Button';
import { GlyphTile } from '@ui/shared/components/display/Tile';
import { Typography } from '@ui/shared/components/display/Typography';
import { Inline } from '@ui/shared/components/layout/Inline';
import { Sheet } from '@ui/shared/components/layout/Sheet';
import type { StackRouteProps } from '@ui/shared/navigation/routes';

const TOPICS = [
  { key: 'cleanSheet', glyph: 'shield-check', tone: 'primary' },
  { key: 'projected', glyph: 'chart-line', tone: 'opponent' },
  { key: 'featured', glyph: 'star-four-points', tone: 'warning' },
  { key: 'difficulty', glyph: 'calendar-month-outline', tone: 'info' },
] as const;

export function EstimatesSheet({ navigation }: StackRouteProps<'Estimates'>) {
  const { t } = useTranslation('freeAgents', { keyPrefix: 'estimates' });

  return (
    <Sheet title={t('title')}>
      <Typography color="textSecondary">{t('introduction')}</Typography>
      {TOPICS.map(({ key, glyph, tone }) => (
        <Inline key={key} accessible gap="md" style={styles.topic}>
          <GlyphTile name={glyph} tone={tone} />
          <View style={styles.lines}>
            <Typography variant="label">{t(`${key}.title`)}</Typography>
            <Typography variant="bodySmall" color="textSecondary">
              {t(`${key}.message`)}
            </Typography>
          </View>
        </Inline>
      ))}
      <Button label={t('dismiss')} onPress={() => navigation.goBack()} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  topic: { alignItems: 'flex-start' },
  lines: { flex: 1 },
});
