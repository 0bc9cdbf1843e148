import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { QuietHours } from '@data/api/types';
import { SwitchRow } from '@ui/shared/components/controls/SwitchRow';
import { GlyphTile } from '@ui/shared/components/display/Tile';
import { ListCard } from '@ui/shared/components/layout/Card';
import { Inline } from '@ui/shared/components/layout/Inline';
import { TitledSection } from '@ui/shared/components/layout/TitledSection';
import { SPACING } from '@ui/shared/theme/tokens';
import { useAlertSettings } from '../hooks/useAlertSettings';
import { QuietHoursStepper } from './QuietHoursStepper';

export function DeliverySection() {
  const { t } = useTranslation('alerts');
  const { settings, updateSettings } = useAlertSettings();
  const { quietHours } = settings;

  function updateQuietHours(changes: Partial<QuietHours>) {
    updateSettings({ quietHours: { ...quietHours, ...changes } });
  }

  return (
    <TitledSection title={t('delivery.title')}>
      <ListCard>
        <SwitchRow
          title={t('delivery.opponent.title')}
          subtitle={t('delivery.opponent.subtitle')}
          leading={<GlyphTile name="account-group-outline" tone="opponent" />}
          value={settings.opponentScoring}
          onChange={opponentScoring => updateSettings({ opponentScoring })}
        />
        <SwitchRow
          title={t('quietHours.title')}
          subtitle={t('quietHours.subtitle')}
          leading={<GlyphTile name="weather-night" tone="info" />}
          value={quietHours.isEnabled}
          onChange={isEnabled => updateQuietHours({ isEnabled })}
        />
        {quietHours.isEnabled && (
          <Inline gap="md" style={styles.steppers}>
            <QuietHoursStepper
              boundary="startMinute"
              quietHours={quietHours}
              onChange={updateQuietHours}
            />
            <QuietHoursStepper
              boundary="endMinute"
              quietHours={quietHours}
              onChange={updateQuietHours}
            />
          </Inline>
        )}
      </ListCard>
    </TitledSection>
  );
}

const styles = StyleSheet.create({
  steppers: { flexWrap: 'wrap', padding: SPACING.md },
});
