import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Matchup, MatchupTeam, WinChance } from '@data/api/types';
import { Typography } from '@ui/shared/components/display/Typography';
import { ResultBadge } from '@ui/shared/components/football/ResultBadge';
import { WinChanceBar } from '@ui/shared/components/football/WinChanceBar';
import { Inline } from '@ui/shared/components/layout/Inline';
import { formatScorePair } from '@ui/shared/format/numbers';
import { joinPhrases } from '@ui/shared/format/text';
import { describeScore } from '../format/outlook';
import { getVisibleResult, isForecastVisible, type ScoreProps } from '../format/scoreVisibility';
import { CountingScore } from './CountingScore';
import { MatchupStatePill } from './MatchupStatePill';

const MAX_TWO_DIGIT_SCORE = 99;
/** A longer name needs half the card, so the state pill moves below the scores. */
const MAX_NAME_LENGTH_BESIDE_PILL = 17;

function formatProjectedScores({ team, opponent }: Matchup): string | undefined {
  const opponentScore = opponent?.projectedScore ?? null;
  return team.projectedScore === null || opponentScore === null
    ? undefined
    : formatScorePair(team.projectedScore, opponentScore);
}

export function HeadToHeadScore({
  opponent,
  ...scoreProps
}: ScoreProps & { opponent: MatchupTeam }) {
  const { t } = useTranslation(['matchup', 'common']);
  const { matchup } = scoreProps;
  const { team, state, isSettled, winChance } = matchup;
  const scoreVariant =
    Math.max(team.score, opponent.score) > MAX_TWO_DIGIT_SCORE ? 'scoreCompact' : 'score';
  const hasLongName = [team, opponent].some(
    side => side.teamName.length > MAX_NAME_LENGTH_BESIDE_PILL,
  );
  const hasForecast = isForecastVisible(scoreProps);
  const projection = hasForecast ? formatProjectedScores(matchup) : undefined;
  const result = getVisibleResult(scoreProps);
  const scoreLabel = joinPhrases(describeScore(matchup), result && t(`common:result.${result}`));

  return (
    <>
      <Inline gap="xs" style={styles.names}>
        <Typography variant="label" numberOfLines={2} style={styles.side}>
          {team.teamName}
        </Typography>
        {!hasLongName && <MatchupStatePill {...scoreProps} />}
        <Typography variant="label" align="right" numberOfLines={2} style={styles.side}>
          {opponent.teamName}
        </Typography>
      </Inline>
      <Inline
        accessible
        role="group"
        aria-label={scoreLabel}
        accessibilityHint={projection && t('card.projectedScore', { score: projection })}
        gap="xxs"
        justify="space-between"
      >
        <Inline gap="xs" style={styles.score}>
          <CountingScore score={team.score} variant={scoreVariant} />
          {result && <ResultBadge result={result} />}
        </Inline>
        {projection !== undefined && <ProjectedScore projection={projection} />}
        {state === 'final' && (
          <Typography
            variant="caption"
            color={isSettled ? 'textSecondary' : 'warning'}
            numberOfLines={1}
          >
            {t(isSettled ? 'card.fullTime' : 'card.provisional')}
          </Typography>
        )}
        <Inline justify="flex-end" style={styles.score}>
          <CountingScore score={opponent.score} variant={scoreVariant} />
        </Inline>
      </Inline>
      <Inline gap="xxs">
        <SideCaption side={team} state={state} align="left" />
        {hasLongName && <MatchupStatePill {...scoreProps} />}
        <SideCaption side={opponent} state={state} align="right" />
      </Inline>
      {hasForecast && winChance && <Chances winChance={winChance} />}
    </>
  );
}

interface SideCaptionProps {
  side: MatchupTeam;
  state: Matchup['state'];
  align: 'left' | 'right';
}

function SideCaption({ side, state, align }: SideCaptionProps) {
  const { t } = useTranslation('matchup');
  const caption =
    state === 'live' ? t('card.playersLeft', { count: side.playersLeft }) : side.managerName;

  return (
    <Typography
      variant="caption"
      color="textSecondary"
      align={align}
      numberOfLines={2}
      style={styles.side}
    >
      {!side.isAverage && caption}
    </Typography>
  );
}

function ProjectedScore({ projection }: { projection: string }) {
  const { t } = useTranslation('matchup');

  return (
    <View style={styles.projection}>
      <Typography variant="caption" color="textSecondary" align="center" numberOfLines={1}>
        {t('card.projected')}
      </Typography>
      <Typography variant="figureSmall" align="center">
        {projection}
      </Typography>
    </View>
  );
}

function Chances({ winChance }: { winChance: WinChance }) {
  const { t } = useTranslation('matchup');

  return (
    <View
      accessible
      role="group"
      aria-label={t('card.chanceLabel', winChance)}
      style={styles.chances}
    >
      <WinChanceBar winChance={winChance} />
      <Inline justify="space-between">
        <Typography variant="caption" color="primary">
          {t('card.winChance', { percent: winChance.win })}
        </Typography>
        <Typography variant="caption" color="opponent">
          {t('card.lossChance', { percent: winChance.loss })}
        </Typography>
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  names: { minHeight: 22 },
  side: { flex: 1 },
  score: { minWidth: 88 },
  projection: { flexShrink: 1 },
  chances: { gap: 6, marginTop: 6 },
});
