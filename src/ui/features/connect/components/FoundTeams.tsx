import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import type { TeamSearchResult } from '@data/api/types';
import { isSameTeam } from '@data/stores/teamLinksStore';
import { MessageView } from '@ui/shared/components/feedback/MessageView';
import { ResourceView } from '@ui/shared/components/feedback/ResourceView';
import { SkeletonRows } from '@ui/shared/components/feedback/Skeleton';
import { ListCard } from '@ui/shared/components/layout/Card';
import { useDataLayer } from '@ui/shared/hooks/useDataLayer';
import { useResource } from '@ui/shared/hooks/useResource';
import { useTeamLinks } from '@ui/shared/hooks/useTeamLinks';
import { FoundTeamRow } from './FoundTeamRow';

const DEBOUNCE_DELAY_MS = 250;

interface FoundTeamsProps {
  query: string;
  onSelect: (team: TeamSearchResult) => void;
}

export function FoundTeams({ query, onSelect }: FoundTeamsProps) {
  const { t } = useTranslation('connect');
  const { queries } = useDataLayer();
  const teamLinks = useTeamLinks();
  const [debouncedQuery] = useDebounce(query, DEBOUNCE_DELAY_MS);
  const search = useResource({
    ...queries.searchTeams(debouncedQuery),
    placeholderData: keepPreviousData,
  });

  return (
    <ResourceView
      resource={search}
      skeleton={<SkeletonRows rowCount={3} />}
      hasFreshnessNotice={false}
    >
      {({ teams, isIndexComplete }) =>
        teams.length === 0 ? (
          <MessageView
            glyph="magnify-close"
            tone="neutral"
            title={t('noResult')}
            message={isIndexComplete ? undefined : t('indexHint')}
          />
        ) : (
          <ListCard>
            {teams.map(team => (
              <FoundTeamRow
                key={team.entryId}
                team={team}
                isConnected={teamLinks.some(link => isSameTeam(link, team))}
                onPress={() => onSelect(team)}
              />
            ))}
          </ListCard>
        )
      }
    </ResourceView>
  );
}
