import { StyleSheet } from 'react-native';
import { Typography } from '@ui/shared/components/display/Typography';
import { isOutdated } from '@ui/shared/components/feedback/FreshnessNotice';
import { ResultBadge } from '@ui/shared/components/football/ResultBadge';
import { HeroCard } from '@ui/shared/components/layout/HeroCard';
import { Inline } from '@ui/shared/components/layout/Inline';
import { formatOrdinal } from '@ui/shared/format/numbers';
import { getVisibleResult, type ScoreProps } from '../format/scoreVisibility';
import { findOwnStanding } from '../format/standings';
import { CountingScore } from './CountingScore';
import { MatchupStatePill } from './MatchupStatePill';

export function CollapsedScoreCard(scoreProps: ScoreProps) {
  const { matchup, freshnessStatus } = scoreProps;
  const { team, opponent, state } = matchup;
  const result = getVisibleResult(scoreProps);
  const standing = findOwnStanding(matchup);

  return (
    <HeroCard isStale={isOutdated(freshnessStatus)} style={styles.card}>
      <Inline style={styles.side}>
        <CountingScore score={team.score} variant="figureLarge" />
        {result && <ResultBadge result={result} />}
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
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 0,
  },
  side: { flex: 1 },
});
