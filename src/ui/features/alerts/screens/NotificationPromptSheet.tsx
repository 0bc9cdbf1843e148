import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@ui/shared/components/controls/Button';
import { GlyphTile } from '@ui/shared/components/display/Tile';
import { Typography } from '@ui/shared/components/display/Typography';
import { Inline } from '@ui/shared/components/layout/Inline';
import { Sheet } from '@ui/shared/components/layout/Sheet';
import { useDataLayer } from '@ui/shared/hooks/useDataLayer';
import type { StackRouteProps } from '@ui/shared/navigation/routes';
import { SPACING } from '@ui/shared/theme/tokens';

export function NotificationPromptSheet({ navigation }: StackRouteProps<'NotificationPrompt'>) {
  const { t } = useTranslation('alerts');
  const { requestPermission } = useDataLayer();

  function acceptPrompt() {
    navigation.goBack();
    requestPermission();
  }

  return (
    <Sheet title={t('prompt.title')}>
      <Inline gap="md" style={styles.reason}>
        <GlyphTile name="bell-ring-outline" size={48} />
        <Typography variant="bodyLarge" color="textSecondary" style={styles.message}>
          {t('prompt.message')}
        </Typography>
      </Inline>
      <Button label={t('permission.turnOn')} onPress={acceptPrompt} />
      <Button variant="secondary" label={t('prompt.decline')} onPress={() => navigation.goBack()} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reason: { marginBottom: SPACING.sm },
  message: { flex: 1 },
});
