import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { WinChance } from '@data/api/types';
import { Typography } from '@ui/shared/components/display/Typography';
import { WinChanceBar } from '@ui/shared/components/football/WinChanceBar';
import { Inline } from '@ui/shared/components/layout/Inline';
import { SPACING } from '@ui/shared/theme/tokens';

export function WinChances({ winChance }: { winChance: WinChance }) {
  const { t } = useTranslation('matchup', { keyPrefix: 'card' });

  return (
    <View accessible role="group" aria-label={t('chanceLabel', winChance)} style={styles.chances}>
      <WinChanceBar winChance={winChance} />
      <Inline justify="space-between">
        <Typography variant="caption" color="primary">
          {t('winChance', { percent: winChance.win })}
        </Typography>
        <Typography variant="caption" color="opponent">
          {t('lossChance', { percent: winChance.loss })}
        </Typography>
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  chances: { gap: 6, marginTop: SPACING.sm },
});
