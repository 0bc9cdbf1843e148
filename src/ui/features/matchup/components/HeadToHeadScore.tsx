import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Matchup, MatchupTeam } from '@data/api/types';
import { Typography } from '@ui/shared/components/display/Typography';
import { Inline } from '@ui/shared/components/layout/Inline';
import { isForecastVisible } from '../format/scoreVisibility';
import { ScoreLine, type HeadToHeadProps } from './ScoreLine';
import { WinChances } from './WinChances';

export function HeadToHeadScore({ opponent, ...scoreProps }: HeadToHeadProps) {
  const { team, state, winChance } = scoreProps.matchup;

  return (
    <>
      <Inline style={styles.names}>
        <Typography variant="label" isCompact numberOfLines={2} style={styles.side}>
          {team.teamName}
        </Typography>
        <Typography variant="label" isCompact align="right" numberOfLines={2} style={styles.side}>
          {opponent.teamName}
        </Typography>
      </Inline>
      <ScoreLine opponent={opponent} {...scoreProps} />
      <Inline gap="md">
        <SideCaption side={team} state={state} align="left" />
        <SideCaption side={opponent} state={state} align="right" />
      </Inline>
      {isForecastVisible(scoreProps) && winChance && <WinChances winChance={winChance} />}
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

const styles = StyleSheet.create({
  names: { alignItems: 'flex-end' },
  side: { flex: 1 },
});
