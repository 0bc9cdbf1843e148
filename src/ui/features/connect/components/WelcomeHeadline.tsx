import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Logo } from '@ui/shared/components/display/Logo';
import { Typography } from '@ui/shared/components/display/Typography';
import { SPACING } from '@ui/shared/theme/tokens';

export function WelcomeHeadline() {
  const { t } = useTranslation('connect');

  return (
    <View style={styles.headline}>
      <Logo />
      <Typography role="heading" variant="display">
        {t('headline')}
        {'\n'}
        <Typography variant="display" color="primary">
          {t('headlineAccent')}
        </Typography>
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: SPACING.lg, marginTop: SPACING.lg },
});
