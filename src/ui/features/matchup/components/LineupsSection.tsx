import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, View } from 'react-native';
import type { Matchup, MatchupTeam } from '@data/api/types';
import { Typography } from '@ui/shared/components/display/Typography';
import { ListCard } from '@ui/shared/components/layout/Card';
import { clearFlag } from '@ui/shared/format/players';
import { defineStyles } from '@ui/shared/theme/defineStyles';
import { SPACING } from '@ui/shared/theme/tokens';
import { findSubstitution } from '../format/lineup';
import { LineupCell, type CellPlacement } from './LineupCell';

/** In a narrower card, two columns give the shirts' width to the names. */
const MIN_WIDTH_FOR_PAIRED_SHIRTS = 320;

interface LineupsSectionProps {
  matchup: Matchup;
  isCurrent: boolean;
  onSelectPlayer: (playerId: number) => void;
}

export function LineupsSection({ matchup, isCurrent, onSelectPlayer }: LineupsSectionProps) {
  const { t } = useTranslation('matchup');
  const styles = useStyles();
  const [isNarrow, setIsNarrow] = useState(false);
  const { team, isExpectedLineup } = matchup;
  const opponent = matchup.opponent?.isAverage ? null : matchup.opponent;
  const isUpcoming = matchup.state === 'upcoming';
  const isPastGameweek = matchup.gameweek < matchup.defaultGameweek;
  const expectedTitle = t(opponent ? 'lineups.expectedPair' : 'lineups.expected');
  const upcomingTitle = isExpectedLineup ? expectedTitle : t('lineups.starters');

  function renderCells(side: MatchupTeam, placement: CellPlacement, isCounted: boolean) {
    return side.players
      .filter(player => player.isCounted === isCounted)
      .map(player => (
        <LineupCell
          key={player.id}
          player={isPastGameweek ? clearFlag(player) : player}
          teamName={side.teamName}
          substitution={findSubstitution(side, player.id)}
          projection={isUpcoming ? (player.projectedPoints?.toFixed(1) ?? null) : null}
          placement={placement}
          hasShirt={placement === 'full' || !isNarrow}
          isCurrent={isCurrent}
          onSelectPlayer={onSelectPlayer}
        />
      ));
  }

  function renderRows({ isCounted }: { isCounted: boolean }) {
    if (!opponent) {
      return renderCells(team, 'full', isCounted);
    }
    const leftCells = renderCells(team, 'left', isCounted);
    const rightCells = renderCells(opponent, 'right', isCounted);
    return Array.from({ length: Math.max(leftCells.length, rightCells.length) }, (_, index) => (
      <View key={index} style={styles.pair}>
        <View style={styles.centerLine} />
        <View style={styles.half}>{leftCells[index]}</View>
        <View style={styles.half}>{rightCells[index]}</View>
      </View>
    ));
  }

  return (
    <View
      style={styles.section}
      onLayout={({ nativeEvent: { layout } }) =>
        setIsNarrow(layout.width / PixelRatio.getFontScale() < MIN_WIDTH_FOR_PAIRED_SHIRTS)
      }
    >
      <ListCard
        title={isUpcoming ? upcomingTitle : undefined}
        titleTrailing={<Note text={t('lineups.projectedPoints')} />}
      >
        {renderRows({ isCounted: true })}
      </ListCard>
      <ListCard title={t('lineups.bench')}>{renderRows({ isCounted: false })}</ListCard>
      {isExpectedLineup && <Note text={t('lineups.expectedNote')} />}
      {matchup.opponent?.isAverage && <Note text={t('lineups.averageNote')} />}
    </View>
  );
}

function Note({ text }: { text: string }) {
  return (
    <Typography variant="caption" color="textSecondary" align="center">
      {text}
    </Typography>
  );
}

const useStyles = defineStyles(palette => ({
  section: { gap: SPACING.md },
  pair: { flexDirection: 'row' },
  half: { flex: 1 },
  centerLine: {
    position: 'absolute',
    top: SPACING.md,
    left: '50%',
    width: 1,
    height: 26,
    backgroundColor: palette.border,
  },
}));
