import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GlyphButton } from '@ui/shared/components/controls/GlyphButton';
import { Typography } from '@ui/shared/components/display/Typography';
import { Notice } from '@ui/shared/components/feedback/Notice';
import { ScreenFrame } from '@ui/shared/components/layout/ScreenFrame';
import { ScrollBody } from '@ui/shared/components/layout/ScrollBody';
import { TabHeader } from '@ui/shared/components/layout/TabHeader';
import { useIsOnline } from '@ui/shared/hooks/useIsOnline';
import { SPACING } from '@ui/shared/theme/tokens';
import { CategorySwitches } from '../components/CategorySwitches';
import { DeliverySection } from '../components/DeliverySection';
import { PermissionNotice } from '../components/PermissionNotice';
import { RecentAlertsSection } from '../components/RecentAlertsSection';
import { TeamMuteSection } from '../components/TeamMuteSection';
import { WatchlistSection } from '../components/WatchlistSection';

export function AlertsScreen({ accountSection }: { accountSection: ReactNode }) {
  const { t } = useTranslation(['alerts', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  return (
    <ScreenFrame>
      <TabHeader
        title={t('common:tabs.alerts')}
        actions={
          <GlyphButton
            glyph="history"
            aria-label={t('recent.title')}
            onPress={() => navigation.navigate('RecentAlerts')}
          />
        }
      />
      <ScrollBody>
        {!isOnline && (
          <Notice
            glyph="wifi-off"
            title={t('common:resource.offline')}
            message={t('offlineMessage')}
          />
        )}
        <PermissionNotice />
        <CategorySwitches />
        <WatchlistSection />
        <RecentAlertsSection />
        <DeliverySection />
        <TeamMuteSection />
        {accountSection}
        <Typography variant="caption" color="textSecondary" align="center" style={styles.about}>
          {t('about')}
        </Typography>
      </ScrollBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  about: { padding: SPACING.md },
});
