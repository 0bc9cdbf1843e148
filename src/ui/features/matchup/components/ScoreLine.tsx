import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Matchup, MatchupTeam } from '@data/api/types';
import { Typography } from '@ui/shared/components/display/Typography';
import { ResultBadge } from '@ui/shared/components/football/ResultBadge';
import { Inline } from '@ui/shared/components/layout/Inline';
import { formatScorePair } from '@ui/shared/format/numbers';
import { joinPhrases } from '@ui/shared/format/text';
import { SPACING } from '@ui/shared/theme/tokens';
import { describeMatchupStatus } from '../format/matchupStatus';
import { describeScore } from '../format/outlook';
import { getVisibleResult, isForecastVisible, type ScoreProps } from '../format/scoreVisibility';
import { MatchupStatePill } from './MatchupStatePill';
import { SideScore } from './SideScore';

const MAX_TWO_DIGIT_SCORE = 99;

export interface HeadToHeadProps extends ScoreProps {
  opponent: MatchupTeam;
}

function formatProjectedScores(team: MatchupTeam, opponent: MatchupTeam): string | undefined {
  return team.projectedScore === null || opponent.projectedScore === null
    ? undefined
    : formatScorePair(team.projectedScore, opponent.projectedScore);
}

/** Both scores, with the state of the matchup between them. */
export function ScoreLine({ opponent, ...scoreProps }: HeadToHeadProps) {
  const { t } = useTranslation(['matchup', 'common']);
  const { matchup } = scoreProps;
  const { team, state } = matchup;
  const variant =
    Math.max(team.score, opponent.score) > MAX_TWO_DIGIT_SCORE ? 'scoreCompact' : 'score';
  const hasProjection = state === 'live' && isForecastVisible(scoreProps);
  const projection = hasProjection ? formatProjectedScores(team, opponent) : undefined;
  const result = getVisibleResult(scoreProps);

  return (
    <Inline
      accessible
      role="group"
      aria-label={joinPhrases(describeScore(matchup), result && t(`common:result.${result}`))}
      aria-valuetext={describeMatchupStatus(scoreProps)}
      accessibilityHint={projection && t('card.projectedScore', { score: projection })}
      gap="xxs"
    >
      <Inline gap="xs" style={styles.side}>
        <SideScore side={team} state={state} variant={variant} />
        {result && <ResultBadge result={result} />}
      </Inline>
      <View style={styles.center}>
        <MatchupStatePill {...scoreProps} />
        <ScoreNote matchup={matchup} projection={projection} />
      </View>
      <Inline justify="flex-end" style={styles.side}>
        <SideScore side={opponent} state={state} variant={variant} />
      </Inline>
    </Inline>
  );
}

function ScoreNote({ matchup, projection }: { matchup: Matchup; projection: string | undefined }) {
  const { t } = useTranslation('matchup', { keyPrefix: 'card' });

  if (matchup.state === 'final' && !matchup.isSettled) {
    return (
      <Typography variant="caption" color="warning" isCompact>
        {t('provisional')}
      </Typography>
    );
  }
  if (matchup.state === 'upcoming') {
    return (
      <Typography variant="caption" color="textSecondary" align="center" isCompact>
        {t('upcomingCaption')}
      </Typography>
    );
  }
  if (projection === undefined) {
    return null;
  }
  return (
    <Inline gap="xs" justify="center" canWrap style={styles.projection}>
      <Typography variant="caption" color="textSecondary" isCompact>
        {t('projected')}
      </Typography>
      <Typography variant="labelSmall" isCompact>
        {projection}
      </Typography>
    </Inline>
  );
}

const styles = StyleSheet.create({
  side: { flex: 1, minWidth: 72 },
  projection: { paddingHorizontal: SPACING.md },
  center: { flexShrink: 1, alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.xs },
});
