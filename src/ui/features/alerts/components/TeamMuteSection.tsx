import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@ui/shared/components/controls/SwitchRow';
import { TeamAvatar } from '@ui/shared/components/football/TeamAvatar';
import { ListCard } from '@ui/shared/components/layout/Card';
import { TitledSection } from '@ui/shared/components/layout/TitledSection';
import { joinDetails } from '@ui/shared/format/text';
import { useTeamLinks } from '@ui/shared/hooks/useTeamLinks';
import { useAlertSettings } from '../hooks/useAlertSettings';

export function TeamMuteSection() {
  const { t } = useTranslation('alerts');
  const { settings, updateSettings } = useAlertSettings();
  const teams = useTeamLinks().filter(team => !team.isExpired);
  const mutedEntryIds = teams
    .map(team => team.entryId)
    .filter(id => settings.mutedEntryIds.includes(id));

  function setTeamEnabled(entryId: number, isEnabled: boolean) {
    const otherIds = mutedEntryIds.filter(id => id !== entryId);
    updateSettings({ mutedEntryIds: isEnabled ? otherIds : [...otherIds, entryId] });
  }

  if (teams.length === 0) {
    return null;
  }
  return (
    <TitledSection title={t('teams.title')}>
      <ListCard>
        {teams.map(({ entryId, teamName, leagueName }) => (
          <SwitchRow
            key={entryId}
            title={teamName}
            subtitle={joinDetails(mutedEntryIds.includes(entryId) && t('teams.muted'), leagueName)}
            leading={<TeamAvatar entryId={entryId} teamName={teamName} size={32} />}
            value={!mutedEntryIds.includes(entryId)}
            onChange={isEnabled => setTeamEnabled(entryId, isEnabled)}
          />
        ))}
      </ListCard>
    </TitledSection>
  );
}
