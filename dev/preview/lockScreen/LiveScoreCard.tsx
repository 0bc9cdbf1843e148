import { StyleSheet } from 'react-native';
import type { LiveCard } from '@domain/liveCard';
import { Glyph } from '@ui/shared/components/display/Glyph';
import { OutlinedPill } from '@ui/shared/components/display/OutlinedPill';
import { Typography } from '@ui/shared/components/display/Typography';
import { WinChanceBar } from '@ui/shared/components/football/WinChanceBar';
import { HeroCard } from '@ui/shared/components/layout/HeroCard';
import { Inline } from '@ui/shared/components/layout/Inline';
import { formatOrdinal } from '@ui/shared/format/numbers';
import { SPACING } from '@ui/shared/theme/tokens';

/** The opponent's score, or the rank in a classic league. */
export function getTrailingFigure({ content: { opponentScore, rank } }: LiveCard) {
  return opponentScore ?? (rank === null ? null : formatOrdinal(rank));
}

export function LiveScoreCard({ card }: { card: LiveCard }) {
  const { teamName, opponentName } = card.attributes;
  const {
    teamScore,
    teamPlayersLeft,
    opponentPlayersLeft,
    minute,
    isEnded,
    winPercent: win,
    lossPercent: loss,
  } = card.content;

  return (
    <HeroCard style={styles.card}>
      <Inline gap="xs">
        <Typography variant="labelSmall" numberOfLines={1} style={styles.name}>
          {teamName}
        </Typography>
        {isEnded && <OutlinedPill tone="neutral" label="FT" />}
        {!isEnded && minute !== null && (
          <OutlinedPill
            leading={<Glyph name="circle" size={9} color="primary" />}
            tone="primary"
            label={`${minute}'`}
          />
        )}
        <Typography variant="labelSmall" align="right" numberOfLines={1} style={styles.name}>
          {opponentName ?? 'Gameweek rank'}
        </Typography>
      </Inline>
      <Inline justify="space-between">
        <Side figure={teamScore} playersLeft={teamPlayersLeft} />
        <Side isReversed figure={getTrailingFigure(card)} playersLeft={opponentPlayersLeft} />
      </Inline>
      {win !== null && loss !== null && (
        <WinChanceBar winChance={{ win, loss, draw: 100 - win - loss }} />
      )}
    </HeroCard>
  );
}

interface SideProps {
  figure: number | string | null;
  playersLeft: number | null;
  isReversed?: boolean;
}

function Side({ figure, playersLeft, isReversed }: SideProps) {
  return (
    <Inline isReversed={isReversed}>
      <Typography variant="figureHuge">{figure}</Typography>
      {playersLeft !== null && (
        <Typography variant="caption" color="textSecondary">
          {playersLeft} to play
        </Typography>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.md },
  name: { flex: 1 },
});
