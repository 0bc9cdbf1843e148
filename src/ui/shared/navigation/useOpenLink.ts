import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../components/feedback/Toast';
import { useDataLayer } from '../hooks/useDataLayer';
import { useTeamLinks } from '../hooks/useTeamLinks';
import { parseDeepLink, type DeepLinkTarget } from './deepLink';
import type { StackRoutes } from './routes';

type StackRoute = {
  [Name in keyof StackRoutes]: { name: Name; params: StackRoutes[Name] };
}[keyof StackRoutes];

const MATCHUP_ROUTE: StackRoute = { name: 'Tabs', params: { screen: 'Matchup' } };

function buildRoutes(link: DeepLinkTarget): StackRoute[] {
  switch (link.target) {
    case 'matchup':
      return [MATCHUP_ROUTE];
    case 'review':
      return [
        MATCHUP_ROUTE,
        { name: 'Review', params: { entryId: link.entryId, gameweek: link.gameweek } },
      ];
    case 'player':
      return [MATCHUP_ROUTE, { name: 'PlayerDetail', params: { playerId: link.playerId } }];
    case 'waivers':
      return [{ name: 'Tabs', params: { screen: 'Waivers', params: { gameweek: link.gameweek } } }];
    case 'alerts':
      return [{ name: 'Tabs', params: { screen: 'Alerts' } }];
  }
}

/** Returns a function that switches to a draftside:// link's team and opens its screen. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profile } = useDataLayer();
  const hasTeam = useTeamLinks().length > 0;
  const showToast = useToast();

  return useCallback(
    url => {
      const link = parseDeepLink(url);
      if (!link) {
        showToast({ message: t('links.invalid') });
        return;
      }
      const isTeamActive = link.target === 'alerts' ? hasTeam : profile.selectTeam(link.entryId);
      if (!isTeamActive) {
        showToast({ message: t('links.teamNotConnected') });
        return;
      }
      navigation.dispatch(CommonActions.reset({ routes: buildRoutes(link) }));
    },
    [hasTeam, navigation, profile, showToast, t],
  );
}
