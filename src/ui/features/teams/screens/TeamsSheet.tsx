import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getTeamId, isSameTeam, type TeamLink } from '@data/stores/teamLinksStore';
import { MAX_TEAM_COUNT } from '@domain/limits';
import { Button } from '@ui/shared/components/controls/Button';
import { Typography } from '@ui/shared/components/display/Typography';
import { ListCard } from '@ui/shared/components/layout/Card';
import { Sheet } from '@ui/shared/components/layout/Sheet';
import { useActiveTeam } from '@ui/shared/hooks/useActiveTeam';
import { useDataLayer } from '@ui/shared/hooks/useDataLayer';
import { useTeamLinks } from '@ui/shared/hooks/useTeamLinks';
import type { StackRouteProps } from '@ui/shared/navigation/routes';
import { LinkedTeamRow } from '../components/LinkedTeamRow';
import { TeamRemovalPrompt } from '../components/TeamRemovalPrompt';

export function TeamsSheet({ navigation }: StackRouteProps<'Teams'>) {
  const { t } = useTranslation('teams');
  const { profile } = useDataLayer();
  const teamLinks = useTeamLinks();
  const activeTeam = useActiveTeam();
  const [teamToRemove, setTeamToRemove] = useState<TeamLink | null>(null);
  const isAtLimit = teamLinks.length >= MAX_TEAM_COUNT;

  function selectTeam(team: TeamLink) {
    if (team.isExpired) {
      navigation.replace('Connect', { replacedEntryId: team.entryId });
      return;
    }
    profile.activateTeam(team);
    navigation.goBack();
  }

  function removeTeam(team: TeamLink) {
    setTeamToRemove(null);
    profile.removeTeam(team);
  }

  if (teamToRemove) {
    return (
      <Sheet title={t('removal.title', { teamName: teamToRemove.teamName })}>
        <TeamRemovalPrompt
          team={teamToRemove}
          onConfirm={() => removeTeam(teamToRemove)}
          onCancel={() => setTeamToRemove(null)}
        />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={t('title')}
      titleTrailing={
        <Typography variant="bodySmall" color="textSecondary">
          {t('usage', { teamCount: teamLinks.length, maxCount: MAX_TEAM_COUNT })}
        </Typography>
      }
    >
      <ListCard>
        {teamLinks.map(team => (
          <LinkedTeamRow
            key={getTeamId(team)}
            team={team}
            isActive={isSameTeam(team, activeTeam)}
            onSelect={() => selectTeam(team)}
            onRemove={() => setTeamToRemove(team)}
          />
        ))}
      </ListCard>
      <Button label={t('add')} disabled={isAtLimit} onPress={() => navigation.replace('Connect')} />
      {isAtLimit && (
        <Typography variant="bodySmall" color="textSecondary" align="center">
          {t('limitReached')}
        </Typography>
      )}
    </Sheet>
  );
}
