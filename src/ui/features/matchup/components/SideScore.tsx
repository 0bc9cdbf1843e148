import type { Matchup, MatchupTeam } from '@data/api/types';
import { Typography } from '@ui/shared/components/display/Typography';
import { MISSING_VALUE } from '@ui/shared/format/text';
import type { TextVariant } from '@ui/shared/theme/tokens';
import { CountingScore } from './CountingScore';

interface SideScoreProps {
  side: MatchupTeam;
  state: Matchup['state'];
  variant: TextVariant;
}

/** The score, or its projection before the first kickoff. */
export function SideScore({ side, state, variant }: SideScoreProps) {
  if (state !== 'upcoming') {
    return <CountingScore score={side.score} variant={variant} />;
  }

  return (
    <Typography variant={variant} color="textSecondary">
      {side.projectedScore ?? MISSING_VALUE}
    </Typography>
  );
}
