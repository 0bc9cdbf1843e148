import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Matchup, Standing } from '@data/api/types';
import { describeStanding, getRankGain } from '@ui/shared/format/standings';
import { SPACING } from '@ui/shared/theme/tokens';
import { Glyph } from '../display/Glyph';
import { Typography } from '../display/Typography';
import { ListCard } from '../layout/Card';
import { Inline } from '../layout/Inline';
import { RowFrame } from '../layout/RowFrame';
import { isLeagueAverage } from './leagueAverage';
import { RankChange } from './RankChange';
import { ResultBadge } from './ResultBadge';

const COLUMN_KEYS = {
  h2h: ['league.total', 'league.leaguePoints'],
  classic: ['league.gameweekPoints', 'league.total'],
} as const;

interface LeagueTableProps {
  title: string;
  scoring: Matchup['scoring'];
  standings: Standing[];
  highlightedEntryId: number;
  onSelectTeam: (entryId: number) => void;
}

export function LeagueTable({
  title,
  scoring,
  standings,
  highlightedEntryId,
  onSelectTeam,
}: LeagueTableProps) {
  const { t } = useTranslation();
  const columnTitles = COLUMN_KEYS[scoring].map(key => (
    <Typography key={key} variant="overline" color="textSecondary" style={styles.column}>
      {t(key)}
    </Typography>
  ));

  return (
    <ListCard title={title} titleTrailing={<Inline gap="xs">{columnTitles}</Inline>}>
      {standings.map(standing => (
        <LeagueTableRow
          key={standing.entryId}
          standing={standing}
          isHighlighted={standing.entryId === highlightedEntryId}
          onSelectTeam={onSelectTeam}
        />
      ))}
    </ListCard>
  );
}

interface LeagueTableRowProps extends Pick<LeagueTableProps, 'onSelectTeam'> {
  standing: Standing;
  isHighlighted: boolean;
}

const LeagueTableRow = memo(function LeagueTableRow({
  standing,
  isHighlighted,
  onSelectTeam,
}: LeagueTableRowProps) {
  const { leaguePoints, totalPoints, gameweekPoints } = standing;
  const isSelectable = !isHighlighted && !isLeagueAverage(standing);

  return (
    <RowFrame
      aria-label={describeStanding(standing)}
      isHighlighted={isHighlighted}
      onPress={isSelectable ? () => onSelectTeam(standing.entryId) : undefined}
      style={styles.row}
    >
      <Typography variant="figureSmall" style={styles.rank}>
        {standing.rank}
      </Typography>
      <View style={styles.rankChange}>
        {getRankGain(standing) === 0 ? (
          <Glyph name="minus" size={10} />
        ) : (
          <RankChange standing={standing} />
        )}
      </View>
      <Typography variant="labelSmall" numberOfLines={2} style={styles.teamName}>
        {standing.teamName}
      </Typography>
      {standing.result && <ResultBadge result={standing.result} />}
      <Typography variant="tableCell" color="textSecondary" style={styles.column}>
        {leaguePoints === null ? gameweekPoints : totalPoints}
      </Typography>
      <Typography variant="figureSmall" style={styles.column}>
        {leaguePoints ?? totalPoints}
      </Typography>
    </RowFrame>
  );
});

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingVertical: SPACING.xs },
  rank: { minWidth: 16 },
  rankChange: { minWidth: 24 },
  teamName: { flex: 1 },
  column: { minWidth: 42, textAlign: 'right' },
});
