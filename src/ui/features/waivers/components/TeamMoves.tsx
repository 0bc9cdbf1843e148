import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Typography } from '@ui/shared/components/display/Typography';
import { CardSegment, type SegmentEdges } from '@ui/shared/components/layout/CardSegment';
import { Inline } from '@ui/shared/components/layout/Inline';
import { joinPhrases } from '@ui/shared/format/text';
import { defineStyles } from '@ui/shared/theme/defineStyles';
import { SPACING } from '@ui/shared/theme/tokens';
import { describeMove, type Move } from '../format/claims';
import type { RoundIndex } from '../format/roundIndex';
import { MovedPlayer } from './MovedPlayer';

const MARKER_WIDTH = 3;

export interface MoveRowProps {
  roundIndex: RoundIndex;
  edges: SegmentEdges;
}

interface TeamMovesProps extends MoveRowProps {
  entryId: number;
  moves: (Move & { inCaption?: string; outCaption?: string })[];
  note?: string;
  trailing?: ReactNode;
  /** The spoken form of `trailing`. */
  trailingLabel?: string;
  isDenied?: boolean;
}

/** A team's name above its moves. Each player is a separate touch target. */
export function TeamMoves({
  roundIndex,
  edges,
  entryId,
  moves,
  note,
  trailing,
  trailingLabel,
  isDenied = false,
}: TeamMovesProps) {
  const styles = useStyles();
  const teamName = roundIndex.getTeamName(entryId);
  const moveLabels = moves.map(move => describeMove(move, roundIndex));

  return (
    <CardSegment {...edges}>
      <View style={[styles.row, roundIndex.isOwnTeam(entryId) && styles.highlighted]}>
        <Inline
          accessible
          role="group"
          aria-label={joinPhrases(teamName, ...moveLabels, trailingLabel, note)}
        >
          <View style={styles.lines}>
            <Typography variant="label" numberOfLines={1}>
              {teamName}
            </Typography>
            {note !== undefined && (
              <Typography variant="caption" color="textSecondary">
                {note}
              </Typography>
            )}
          </View>
          {trailing}
        </Inline>
        {moves.map((move, index) => (
          <Inline key={index} gap="xs">
            <MovedPlayer
              direction="in"
              player={roundIndex.findPlayer(move.inPlayerId)}
              caption={move.inCaption}
              isDenied={isDenied}
            />
            <MovedPlayer
              direction="out"
              player={roundIndex.findPlayer(move.outPlayerId)}
              caption={move.outCaption}
              isDenied={isDenied}
            />
          </Inline>
        ))}
      </View>
    </CardSegment>
  );
}

const useStyles = defineStyles(palette => ({
  row: { paddingHorizontal: SPACING.md, paddingTop: 10, paddingBottom: SPACING.xs },
  highlighted: {
    paddingLeft: SPACING.md - MARKER_WIDTH,
    borderLeftWidth: MARKER_WIDTH,
    borderLeftColor: palette.primary,
    backgroundColor: palette.highlight,
  },
  lines: { flex: 1 },
}));
