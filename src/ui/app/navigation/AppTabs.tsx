import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AccountSection } from '@ui/features/account/components/AccountSection';
import { useNotificationPrompt } from '@ui/features/alerts/hooks/useNotificationPrompt';
import { AlertsScreen } from '@ui/features/alerts/screens/AlertsScreen';
import { FreeAgentsScreen } from '@ui/features/freeAgents/screens/FreeAgentsScreen';
import { MatchupScreen } from '@ui/features/matchup/screens/MatchupScreen';
import { WaiversScreen } from '@ui/features/waivers/screens/WaiversScreen';
import { Glyph, type GlyphName } from '@ui/shared/components/display/Glyph';
import type { TabRoutes } from '@ui/shared/navigation/routes';
import { SPACING, TAB_BAR_HEIGHT, TEXT_STYLES } from '@ui/shared/theme/tokens';
import { usePalette } from '@ui/shared/theme/usePalette';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TAB_ITEMS = {
  Matchup: { titleKey: 'tabs.matchup', glyph: 'scoreboard-outline' },
  Waivers: { titleKey: 'tabs.waivers', glyph: 'swap-horizontal' },
  FreeAgents: { titleKey: 'tabs.freeAgents', glyph: 'account-search-outline' },
  Alerts: { titleKey: 'tabs.alerts', glyph: 'bell-outline' },
} as const satisfies Record<keyof TabRoutes, { titleKey: string; glyph: GlyphName }>;

function AlertsTab() {
  return <AlertsScreen accountSection={<AccountSection />} />;
}

export function AppTabs() {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  useNotificationPrompt();

  function getTabOptions(name: keyof TabRoutes): BottomTabNavigationOptions {
    const { titleKey, glyph } = TAB_ITEMS[name];
    return {
      title: t(titleKey),
      headerShown: false,
      tabBarIcon: ({ focused }) => (
        <Glyph name={glyph} size={26} color={focused ? 'primary' : 'textSecondary'} />
      ),
      // The bar has a fixed height, so a scaled label would be clipped on Android.
      tabBarAllowFontScaling: false,
      tabBarInactiveTintColor: palette.textSecondary,
      tabBarLabelPosition: 'below-icon',
      tabBarLabelStyle: TEXT_STYLES.chip,
      tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: SPACING.xs },
    };
  }

  return (
    <Tabs.Navigator screenOptions={({ route }) => getTabOptions(route.name)}>
      <Tabs.Screen name="Matchup" component={MatchupScreen} />
      <Tabs.Screen name="Waivers" component={WaiversScreen} />
      <Tabs.Screen name="FreeAgents" component={FreeAgentsScreen} />
      <Tabs.Screen name="Alerts" component={AlertsTab} />
    </Tabs.Navigator>
  );
}
