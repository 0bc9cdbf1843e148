import { useTranslation } from 'react-i18next';
import type { Matchup } from '@data/api/types';
import { LeagueScores } from '@ui/shared/components/football/LeagueScores';
import { LeagueTable } from '@ui/shared/components/football/LeagueTable';
import { hasProjectedStandings } from '../format/standings';

interface LeagueSectionProps {
  matchup: Matchup;
  onSelectTeam: (entryId: number) => void;
}

export function LeagueSection({ matchup, onSelectTeam }: LeagueSectionProps) {
  const { t } = useTranslation('matchup');

  return (
    <>
      <LeagueScores
        matches={matchup.otherMatches}
        isUpcoming={matchup.state === 'upcoming'}
        onSelectTeam={onSelectTeam}
      />
      <LeagueTable
        title={t(hasProjectedStandings(matchup) ? 'league.projected' : 'league.settled')}
        scoring={matchup.scoring}
        standings={matchup.standings}
        highlightedEntryId={matchup.team.entryId}
        onSelectTeam={onSelectTeam}
      />
    </>
  );
}
