import { StyleSheet, View } from 'react-native';
import { Typography } from '@ui/shared/components/display/Typography';
import { Divider } from '@ui/shared/components/layout/Card';
import { HeroCard } from '@ui/shared/components/layout/HeroCard';
import { isOutdated } from '@ui/shared/format/freshness';
import { describeOutlook } from '../format/outlook';
import type { ScoreProps } from '../format/scoreVisibility';
import { ClassicScore } from './ClassicScore';
import { HeadToHeadScore } from './HeadToHeadScore';

export function MatchupScoreCard({
  isOwnTeam,
  ...scoreProps
}: ScoreProps & { isOwnTeam: boolean }) {
  const { matchup, freshnessStatus } = scoreProps;
  const isStale = isOutdated(freshnessStatus);
  const outlook = isStale ? null : describeOutlook(matchup, isOwnTeam);

  return (
    <HeroCard isStale={isStale} style={styles.card}>
      {matchup.opponent ? (
        <HeadToHeadScore opponent={matchup.opponent} {...scoreProps} />
      ) : (
        <ClassicScore {...scoreProps} />
      )}
      {outlook !== null && (
        <View style={styles.outlook}>
          <Divider />
          <Typography variant="labelSmall" align="center">
            {outlook}
          </Typography>
        </View>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 14 },
  outlook: { gap: 10, marginTop: 10 },
});
