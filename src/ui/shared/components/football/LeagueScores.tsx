import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LeagueMatch } from '@data/api/types';
import { formatScorePair } from '@ui/shared/format/numbers';
import { SPACING } from '@ui/shared/theme/tokens';
import { Typography } from '../display/Typography';
import { ListCard } from '../layout/Card';
import { RowFrame } from '../layout/RowFrame';
import { isLeagueAverage } from './leagueAverage';

interface LeagueScoresProps {
  title?: string;
  matches: LeagueMatch[];
  isUpcoming?: boolean;
  onSelectTeam: (entryId: number) => void;
}

export function LeagueScores({
  title,
  matches,
  isUpcoming = false,
  onSelectTeam,
}: LeagueScoresProps) {
  const { t } = useTranslation();
  if (matches.length === 0) {
    return null;
  }

  return (
    <ListCard title={title}>
      {matches.map(({ teamA, teamB }) => (
        <RowFrame
          key={teamA.entryId}
          aria-label={t(isUpcoming ? 'league.upcomingMatchLabel' : 'league.matchLabel', {
            teamA: teamA.teamName,
            scoreA: teamA.score,
            teamB: teamB.teamName,
            scoreB: teamB.score,
          })}
          onPress={() => onSelectTeam(isLeagueAverage(teamA) ? teamB.entryId : teamA.entryId)}
          style={styles.row}
        >
          <SideName name={teamA.teamName} isBehind={teamA.score < teamB.score} align="right" />
          <Typography variant="figureSmall" align="center" style={styles.score}>
            {isUpcoming ? t('league.versus') : formatScorePair(teamA.score, teamB.score)}
          </Typography>
          <SideName name={teamB.teamName} isBehind={teamB.score < teamA.score} align="left" />
        </RowFrame>
      ))}
    </ListCard>
  );
}

interface SideNameProps {
  name: string;
  isBehind: boolean;
  align: 'left' | 'right';
}

function SideName({ name, isBehind, align }: SideNameProps) {
  return (
    <Typography
      variant="bodySmall"
      color={isBehind ? 'textSecondary' : 'text'}
      align={align}
      numberOfLines={2}
      isCompact
      style={styles.name}
    >
      {name}
    </Typography>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingVertical: SPACING.xs },
  score: { minWidth: 56 },
  name: { flex: 1 },
});
