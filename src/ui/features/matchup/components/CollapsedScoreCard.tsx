import { StyleSheet } from 'react-native';
import { Typography } from '@ui/shared/components/display/Typography';
import { isOutdated } from '@ui/shared/components/feedback/FreshnessNotice';
import { HeroCard } from '@ui/shared/components/layout/HeroCard';
import { Inline } from '@ui/shared/components/layout/Inline';
import { formatOrdinal } from '@ui/shared/format/numbers';
import { findOwnStanding } from '../format/standings';
import { CountingScore } from './CountingScore';
import { MatchupResultBadge } from './MatchupResultBadge';
import { MatchupStatePill, type ScoreProps } from './MatchupStatePill';

export const COLLAPSED_CARD_HEIGHT = 50;

export function CollapsedScoreCard(scoreProps: ScoreProps) {
  const { matchup, freshnessStatus } = scoreProps;
  const { team, opponent, state } = matchup;
  const standing = findOwnStanding(matchup);

  return (
    <HeroCard isStale={isOutdated(freshnessStatus)} style={styles.card}>
      <Inline style={styles.side}>
        <CountingScore score={team.score} variant="figureLarge" />
        <MatchupResultBadge {...scoreProps} />
      </Inline>
      <MatchupStatePill {...scoreProps} />
      <Inline justify="flex-end" style={styles.side}>
        {opponent && <CountingScore score={opponent.score} variant="figureLarge" />}
        {!opponent && standing && state !== 'upcoming' && (
          <Typography variant="figureLarge" allowFontScaling={false}>
            {formatOrdinal(standing.gameweekRank)}
          </Typography>
        )}
      </Inline>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: {
    height: COLLAPSED_CARD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 0,
  },
  side: { flex: 1 },
});
