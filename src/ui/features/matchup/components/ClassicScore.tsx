import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LabelledFigure } from '@ui/shared/components/display/LabelledFigure';
import { Typography } from '@ui/shared/components/display/Typography';
import { RankChange } from '@ui/shared/components/football/RankChange';
import { Inline } from '@ui/shared/components/layout/Inline';
import { formatOrdinal } from '@ui/shared/format/numbers';
import { joinDetails } from '@ui/shared/format/text';
import { isForecastVisible, type ScoreProps } from '../format/scoreVisibility';
import { findOwnStanding, hasProjectedStandings } from '../format/standings';
import { CountingScore } from './CountingScore';
import { MatchupStatePill } from './MatchupStatePill';

export function ClassicScore({ matchup, freshnessStatus }: ScoreProps) {
  const { t } = useTranslation('matchup');
  const { team, state } = matchup;
  const standing = findOwnStanding(matchup);
  const hasForecast = isForecastVisible({ matchup, freshnessStatus });

  return (
    <>
      <Inline justify="space-between">
        <Typography variant="label" numberOfLines={1}>
          {team.teamName}
        </Typography>
        <MatchupStatePill matchup={matchup} freshnessStatus={freshnessStatus} />
      </Inline>
      <Inline justify="space-between">
        <CountingScore score={team.score} />
        {standing && (
          <Inline gap="xxs" style={styles.ranks}>
            <LabelledFigure
              value={state === 'upcoming' ? '–' : formatOrdinal(standing.gameweekRank)}
              label={t('card.gameweekRank')}
            />
            <LabelledFigure
              value={formatOrdinal(standing.rank)}
              valueTrailing={<RankChange standing={standing} />}
              label={t(hasProjectedStandings(matchup) ? 'card.projectedRank' : 'card.leagueRank')}
            />
          </Inline>
        )}
      </Inline>
      <Typography variant="caption" color="textSecondary">
        {joinDetails(
          state === 'live' ? t('card.playersLeft', { count: team.playersLeft }) : team.managerName,
          hasForecast &&
            team.projectedScore !== null &&
            t('card.projectedScore', { score: team.projectedScore }),
        )}
      </Typography>
    </>
  );
}

const styles = StyleSheet.create({
  ranks: { flex: 1, maxWidth: 210, alignItems: 'flex-start' },
});
