import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PlayerSummary } from '@data/api/types';

export type TabRoutes = {
  Matchup: undefined;
  Waivers: { gameweek?: number } | undefined;
  FreeAgents: undefined;
  Alerts: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Welcome: undefined;
  Connect: { replacedEntryId?: number } | undefined;
  RecentAlerts: undefined;
  Teams: undefined;
  NotificationPrompt: undefined;
  SignIn: undefined;
  TeamChoice: undefined;
  Account: undefined;
  AccountDeletion: undefined;
  TeamMatchup: { entryId: number; gameweek: number };
  Review: { entryId: number; gameweek: number };
  PlayerDetail: { playerId: number };
  /** The two players are in the Compare store. */
  Compare: undefined;
  /** `side` is the Compare column that the chosen player fills. */
  PlayerPicker: {
    keptPlayer: Pick<PlayerSummary, 'id' | 'name' | 'position'>;
    side: 'left' | 'right';
  };
  Estimates: undefined;
};

export type StackRouteProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

export type TabRouteProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackRouteProps<'Tabs'>
>;
