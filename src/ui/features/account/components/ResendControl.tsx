import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@ui/shared/components/controls/Button';
import { Typography } from '@ui/shared/components/display/Typography';
import { SECOND_MS } from '@ui/shared/format/dates';
import { useCurrentTime } from '@ui/shared/hooks/useCurrentTime';
import { TOUCH_TARGET_SIZE } from '@ui/shared/theme/tokens';

interface ResendControlProps {
  resendAt: number;
  onResend: () => void;
}

export function ResendControl({ resendAt, onResend }: ResendControlProps) {
  const { t } = useTranslation('account');
  const seconds = Math.ceil((resendAt - useCurrentTime(SECOND_MS)) / SECOND_MS);

  if (seconds <= 0) {
    return <Button variant="link" label={t('code.resend')} onPress={onResend} />;
  }
  return (
    <View style={styles.countdown}>
      <Typography variant="tableCell" color="textSecondary" align="center">
        {t('code.resendCountdown', { seconds })}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
