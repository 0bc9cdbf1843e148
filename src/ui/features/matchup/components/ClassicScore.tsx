import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { LabelledFigure } from '@ui/shared/components/display/LabelledFigure';
import { Typography } from '@ui/shared/components/display/Typography';
import { RankChange } from '@ui/shared/components/football/RankChange';
import { Inline } from '@ui/shared/components/layout/Inline';
import { formatOrdinal } from '@ui/shared/format/numbers';
import { joinDetails, joinPhrases } from '@ui/shared/format/text';
import { describeMatchupStatus } from '../format/matchupStatus';
import { isForecastVisible, type ScoreProps } from '../format/scoreVisibility';
import { findOwnStanding, hasProjectedStandings } from '../format/standings';
import { MatchupStatePill } from './MatchupStatePill';
import { SideScore } from './SideScore';

function formatCaption(scoreProps: ScoreProps): string | null {
  const { state, team } = scoreProps.matchup;
  switch (state) {
    case 'upcoming':
      return t('matchup:card.upcomingCaption');
    case 'live':
      return joinDetails(
        t('matchup:card.playersLeft', { count: team.playersLeft }),
        isForecastVisible(scoreProps) &&
          team.projectedScore !== null &&
          t('matchup:card.projectedScore', { score: team.projectedScore }),
      );
    case 'final':
      return team.managerName;
  }
}

export function ClassicScore(scoreProps: ScoreProps) {
  const { matchup } = scoreProps;
  const { team, state } = matchup;
  const standing = findOwnStanding(matchup);

  return (
    <>
      <Inline
        accessible
        role="group"
        aria-label={joinPhrases(team.teamName, describeMatchupStatus(scoreProps))}
        justify="space-between"
      >
        <Typography variant="label" numberOfLines={1}>
          {team.teamName}
        </Typography>
        <MatchupStatePill {...scoreProps} />
      </Inline>
      <Inline justify="space-between">
        <SideScore side={team} state={state} variant="score" />
        {standing && (
          <Inline gap="xxs" style={[styles.ranks, state === 'upcoming' && styles.singleRank]}>
            {state !== 'upcoming' && (
              <LabelledFigure
                value={formatOrdinal(standing.gameweekRank)}
                label={t('matchup:card.gameweekRank')}
              />
            )}
            <LabelledFigure
              value={formatOrdinal(standing.rank)}
              valueTrailing={<RankChange standing={standing} />}
              label={t(
                hasProjectedStandings(matchup)
                  ? 'matchup:card.projectedRank'
                  : 'matchup:card.leagueRank',
              )}
            />
          </Inline>
        )}
      </Inline>
      <Typography variant="caption" color="textSecondary">
        {formatCaption(scoreProps)}
      </Typography>
    </>
  );
}

const styles = StyleSheet.create({
  ranks: { flex: 1, maxWidth: 210, alignItems: 'flex-start' },
  singleRank: { maxWidth: 88 },
});
