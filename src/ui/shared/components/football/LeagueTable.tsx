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

const COLUMNS = {
  h2h: ['totalPoints', 'leaguePoints'],
  classic: ['gameweekPoints', 'totalPoints'],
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
  const columnTitles = COLUMNS[scoring].map(column => (
    <Typography
      key={column}
      variant="overline"
      isCompact
      color="textSecondary"
      align="right"
      style={styles[column]}
    >
      {t(`league.${column}`)}
    </Typography>
  ));

  return (
    <ListCard title={title} titleTrailing={<Inline gap="xs">{columnTitles}</Inline>}>
      {standings.map(standing => (
        <LeagueTableRow
          key={standing.entryId}
          scoring={scoring}
          standing={standing}
          isHighlighted={standing.entryId === highlightedEntryId}
          onSelectTeam={onSelectTeam}
        />
      ))}
    </ListCard>
  );
}

interface LeagueTableRowProps extends Pick<LeagueTableProps, 'scoring' | 'onSelectTeam'> {
  standing: Standing;
  isHighlighted: boolean;
}

const LeagueTableRow = memo(function LeagueTableRow({
  scoring,
  standing,
  isHighlighted,
  onSelectTeam,
}: LeagueTableRowProps) {
  const [detailColumn, rankingColumn] = COLUMNS[scoring];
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
      <Typography
        variant="tableCell"
        color="textSecondary"
        align="right"
        style={styles[detailColumn]}
      >
        {standing[detailColumn]}
      </Typography>
      <Typography variant="figureSmall" align="right" style={styles[rankingColumn]}>
        {standing[rankingColumn]}
      </Typography>
    </RowFrame>
  );
});

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingVertical: SPACING.xs },
  rank: { minWidth: 20 },
  rankChange: { minWidth: 24 },
  teamName: { flex: 1 },
  totalPoints: { minWidth: 48 },
  leaguePoints: { minWidth: 32 },
  gameweekPoints: { minWidth: 32 },
});
