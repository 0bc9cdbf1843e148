import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useSyncNoticeToast } from '@ui/features/account/hooks/useSyncNoticeToast';
import { AccountDeletionSheet } from '@ui/features/account/screens/AccountDeletionSheet';
import { AccountScreen } from '@ui/features/account/screens/AccountScreen';
import { SignInScreen } from '@ui/features/account/screens/SignInScreen';
import { TeamChoiceScreen } from '@ui/features/account/screens/TeamChoiceScreen';
import { NotificationPromptSheet } from '@ui/features/alerts/screens/NotificationPromptSheet';
import { RecentAlertsScreen } from '@ui/features/alerts/screens/RecentAlertsScreen';
import { CompareScreen } from '@ui/features/compare/screens/CompareScreen';
import { PlayerPickerScreen } from '@ui/features/compare/screens/PlayerPickerScreen';
import { ConnectScreen } from '@ui/features/connect/screens/ConnectScreen';
import { WelcomeScreen } from '@ui/features/connect/screens/WelcomeScreen';
import { EstimatesSheet } from '@ui/features/freeAgents/screens/EstimatesSheet';
import { TeamMatchupScreen } from '@ui/features/matchup/screens/TeamMatchupScreen';
import { PlayerScreen } from '@ui/features/player/screens/PlayerScreen';
import { ReviewScreen } from '@ui/features/review/screens/ReviewScreen';
import { TeamsSheet } from '@ui/features/teams/screens/TeamsSheet';
import { useTeamLinks } from '@ui/shared/hooks/useTeamLinks';
import type { StackRoutes } from '@ui/shared/navigation/routes';
import { AppTabs } from './AppTabs';
import { RouteLayout } from './RouteLayout';

const Stack = createNativeStackNavigator<StackRoutes>();

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};

export function AppStack() {
  const hasTeam = useTeamLinks().length > 0;
  useSyncNoticeToast();

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ options, children }) => (
        <RouteLayout isSheet={options.presentation === SHEET_OPTIONS.presentation}>
          {children}
        </RouteLayout>
      )}
    >
      {hasTeam ? (
        <>
          <Stack.Screen name="Tabs" component={AppTabs} />
          <Stack.Screen name="TeamMatchup" component={TeamMatchupScreen} />
          <Stack.Screen name="Review" component={ReviewScreen} />
          <Stack.Screen name="PlayerDetail" component={PlayerScreen} />
          <Stack.Screen name="Compare" component={CompareScreen} />
          <Stack.Screen name="PlayerPicker" component={PlayerPickerScreen} />
          <Stack.Screen name="Connect" component={ConnectScreen} />
          <Stack.Screen name="RecentAlerts" component={RecentAlertsScreen} />
          <Stack.Group screenOptions={SHEET_OPTIONS}>
            <Stack.Screen name="Teams" component={TeamsSheet} />
            <Stack.Screen name="Estimates" component={EstimatesSheet} />
            <Stack.Screen name="NotificationPrompt" component={NotificationPromptSheet} />
          </Stack.Group>
        </>
      ) : (
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
      )}
      {/* The key removes these routes together with the root screen below them. */}
      <Stack.Group navigationKey={hasTeam ? 'tabs' : 'welcome'}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="TeamChoice" component={TeamChoiceScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen
          name="AccountDeletion"
          component={AccountDeletionSheet}
          options={SHEET_OPTIONS}
        />
      </Stack.Group>
    </Stack.Navigator>
  );
}
