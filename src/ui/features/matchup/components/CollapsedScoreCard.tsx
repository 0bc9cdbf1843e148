import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Typography } from '@ui/shared/components/display/Typography';
import { ResultBadge } from '@ui/shared/components/football/ResultBadge';
import { HeroCard } from '@ui/shared/components/layout/HeroCard';
import { Inline } from '@ui/shared/components/layout/Inline';
import { isOutdated } from '@ui/shared/format/freshness';
import { formatOrdinal } from '@ui/shared/format/numbers';
import { getVisibleResult, type ScoreProps } from '../format/scoreVisibility';
import { findOwnStanding } from '../format/standings';
import { MatchupStatePill } from './MatchupStatePill';
import { SideScore } from './SideScore';

export function CollapsedScoreCard(scoreProps: ScoreProps) {
  const { t } = useTranslation('matchup');
  const { matchup, freshnessStatus } = scoreProps;
  const { team, opponent, state } = matchup;
  const result = getVisibleResult(scoreProps);
  const standing = findOwnStanding(matchup);

  return (
    <HeroCard isStale={isOutdated(freshnessStatus)} style={styles.card}>
      <Inline gap="xs" style={styles.side}>
        <SideScore side={team} state={state} variant="figureLarge" />
        {result && <ResultBadge result={result} />}
        {state === 'upcoming' && (
          <Typography variant="footnote" color="textSecondary" numberOfLines={1}>
            {t('card.projected')}
          </Typography>
        )}
      </Inline>
      <MatchupStatePill {...scoreProps} />
      <Inline justify="flex-end" style={styles.side}>
        {opponent && <SideScore side={opponent} state={state} variant="figureLarge" />}
        {!opponent && standing && state !== 'upcoming' && (
          <Typography variant="figureLarge">{formatOrdinal(standing.gameweekRank)}</Typography>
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
