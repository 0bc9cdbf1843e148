import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Tile } from '@ui/shared/components/display/Tile';
import { Typography } from '@ui/shared/components/display/Typography';
import { Card } from '@ui/shared/components/layout/Card';
import { Inline } from '@ui/shared/components/layout/Inline';
import { SPACING } from '@ui/shared/theme/tokens';

const STEPS = ['open', 'copy', 'paste'] as const;

export function LinkInstructions() {
  const { t } = useTranslation('connect');

  return (
    <Card title={t('linkHelp.title')} style={styles.card}>
      {STEPS.map((step, index) => (
        <Inline key={step} gap="md">
          <Tile tone="primary" size={28}>
            <Typography variant="figureSmall" color="primary" allowFontScaling={false}>
              {index + 1}
            </Typography>
          </Tile>
          <Typography variant="bodySmall" style={styles.instruction}>
            {t(`linkHelp.${step}`)}
          </Typography>
        </Inline>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  instruction: { flex: 1 },
});
