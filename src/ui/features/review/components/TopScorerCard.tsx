import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ReviewPlayer } from '@data/api/types';
import { Typography } from '@ui/shared/components/display/Typography';
import { ClubShirt } from '@ui/shared/components/football/ClubShirt';
import { PlayerBadges } from '@ui/shared/components/football/PlayerBadges';
import { ListCard } from '@ui/shared/components/layout/Card';
import { Inline } from '@ui/shared/components/layout/Inline';
import { RowFrame } from '@ui/shared/components/layout/RowFrame';
import { describePlayer, describeStat } from '@ui/shared/format/players';
import { joinDetails, joinPhrases, preventLineBreaks } from '@ui/shared/format/text';

/** The stats that earned points; minutes only when nothing else did. */
function listHighlights({ breakdown }: ReviewPlayer): string[] {
  const earningLines = breakdown.filter(line => line.points > 0);
  const notableLines = earningLines.filter(line => line.stat !== 'minutes');
  return (notableLines.length > 0 ? notableLines : earningLines).map(describeStat);
}

interface TopScorerCardProps {
  player: ReviewPlayer;
  onSelectPlayer: (playerId: number) => void;
}

export function TopScorerCard({ player, onSelectPlayer }: TopScorerCardProps) {
  const { t } = useTranslation(['review', 'common']);
  const highlights = listHighlights(player);
  const points = t('common:points', { count: player.points });

  return (
    <ListCard>
      <RowFrame
        aria-label={joinPhrases(t('topScorer'), describePlayer(player), points, ...highlights)}
        onPress={() => onSelectPlayer(player.id)}
      >
        <ClubShirt clubShortName={player.clubShortName} size={46} />
        <View style={styles.details}>
          <Typography variant="overline" color="textSecondary">
            {t('topScorer')}
          </Typography>
          <Inline gap="xs">
            <Typography variant="heading" numberOfLines={1}>
              {player.name}
            </Typography>
            <PlayerBadges player={player} />
          </Inline>
          <Typography variant="caption" color="textSecondary">
            {joinDetails(...highlights.map(preventLineBreaks))}
          </Typography>
        </View>
        <Typography variant="figureHuge" color="primary">
          {player.points}
        </Typography>
      </RowFrame>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1 },
});
