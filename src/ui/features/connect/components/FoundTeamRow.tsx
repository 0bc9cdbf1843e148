import { useTranslation } from 'react-i18next';
import type { TeamSearchResult } from '@data/api/types';
import { Glyph } from '@ui/shared/components/display/Glyph';
import { TeamAvatar } from '@ui/shared/components/football/TeamAvatar';
import { ListRow } from '@ui/shared/components/layout/ListRow';
import { joinDetails } from '@ui/shared/format/text';

interface FoundTeamRowProps {
  team: TeamSearchResult;
  isConnected: boolean;
  onPress: () => void;
}

export function FoundTeamRow({ team, isConnected, onPress }: FoundTeamRowProps) {
  const { t } = useTranslation('connect');
  const { entryId, teamName, managerName, leagueName } = team;

  return (
    <ListRow
      title={teamName}
      titleLineCount={2}
      subtitle={joinDetails(isConnected ? t('connected') : managerName, leagueName)}
      leading={<TeamAvatar entryId={entryId} teamName={teamName} />}
      trailing={
        isConnected ? <Glyph name="check-circle" color="primary" /> : <Glyph name="chevron-right" />
      }
      onPress={onPress}
    />
  );
}
