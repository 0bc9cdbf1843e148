import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TeamSearchResult } from '@data/api/types';
import { MAX_TEAM_COUNT } from '@domain/limits';
import { useToast } from '@ui/shared/components/feedback/Toast';
import { ScreenFrame } from '@ui/shared/components/layout/ScreenFrame';
import { ScrollBody } from '@ui/shared/components/layout/ScrollBody';
import { StackHeader } from '@ui/shared/components/layout/StackHeader';
import { useDataLayer } from '@ui/shared/hooks/useDataLayer';
import { useTeamLinks } from '@ui/shared/hooks/useTeamLinks';
import type { StackRouteProps } from '@ui/shared/navigation/routes';
import { LinkInstructions } from '../components/LinkInstructions';
import { SearchOfflineNotice } from '../components/SearchOfflineNotice';
import { TeamFinder } from '../components/TeamFinder';

/** Adds a further team, or replaces one from an earlier season. */
export function ConnectScreen({ navigation, route }: StackRouteProps<'Connect'>) {
  const { t } = useTranslation('connect');
  const { profile } = useDataLayer();
  const teamLinks = useTeamLinks();
  // Fixed on entry, so that the screen does not change while it slides away after a selection.
  const [replacedTeam] = useState(
    teamLinks.find(team => team.entryId === route.params?.replacedEntryId),
  );
  const showToast = useToast();

  function connectTeam(team: TeamSearchResult) {
    if (profile.connectTeam(team, replacedTeam) === 'connected') {
      navigation.popTo('Tabs', { screen: 'Matchup' });
      return;
    }
    showToast({
      message: t('limit.message', { maxCount: MAX_TEAM_COUNT }),
      action: { label: t('limit.action'), onPress: () => navigation.navigate('Teams') },
    });
  }

  return (
    <ScreenFrame>
      <StackHeader title={replacedTeam ? t('reconnectTitle') : t('addTitle')} />
      <ScrollBody>
        <SearchOfflineNotice />
        <TeamFinder
          autoFocus
          introduction={
            replacedTeam
              ? t('reconnectIntroduction', { teamName: replacedTeam.teamName })
              : t('introduction')
          }
          initialText={replacedTeam?.teamName}
          idleContent={<LinkInstructions />}
          onSelect={connectTeam}
        />
      </ScrollBody>
    </ScreenFrame>
  );
}
