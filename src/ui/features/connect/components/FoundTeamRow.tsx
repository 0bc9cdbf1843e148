import { useTranslation } from 'react-i18next';
import type { TeamSearchResult } from '@data/api/types';
import { Badge } from '@ui/shared/components/display/Badge';
import { Glyph } from '@ui/shared/components/display/Glyph';
import { TeamAvatar } from '@ui/shared/components/football/TeamAvatar';
import { ListRow } from '@ui/shared/components/layout/ListRow';
import { joinDetails, joinPhrases } from '@ui/shared/format/text';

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
      subtitle={joinDetails(managerName, leagueName)}
      aria-label={joinPhrases(teamName, managerName, leagueName, isConnected && t('connected'))}
      leading={<TeamAvatar entryId={entryId} teamName={teamName} />}
      trailing={
        isConnected ? (
          <Badge tone="primary" label={t('connected')} />
        ) : (
          <Glyph name="chevron-right" />
        )
      }
      onPress={onPress}
    />
  );
}
