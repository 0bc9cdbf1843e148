import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PlayerSummary } from '@data/api/types';
import { Touchable } from '@ui/shared/components/controls/Touchable';
import { Glyph } from '@ui/shared/components/display/Glyph';
import { Typography } from '@ui/shared/components/display/Typography';
import { ClubShirt } from '@ui/shared/components/football/ClubShirt';
import { PlayerBadges } from '@ui/shared/components/football/PlayerBadges';
import { Inline } from '@ui/shared/components/layout/Inline';
import { describePlayer } from '@ui/shared/format/players';
import { joinPhrases } from '@ui/shared/format/text';
import { useOpenPlayer } from '@ui/shared/navigation/useOpenPlayer';
import { SPACING } from '@ui/shared/theme/tokens';

const ARROWS = {
  in: { name: 'arrow-up-bold', color: 'primary' },
  out: { name: 'arrow-down-bold', color: 'danger' },
} as const;

interface MovedPlayerProps {
  player: PlayerSummary | undefined;
  direction: keyof typeof ARROWS;
  /** Replaces the position below the name. */
  caption?: string;
  /** The move did not happen, so this team did not gain the player. */
  isDenied: boolean;
}

export function MovedPlayer({ player, direction, caption, isDenied }: MovedPlayerProps) {
  const { t } = useTranslation('waivers');
  const openPlayer = useOpenPlayer();
  const { name, color } = ARROWS[direction];
  const arrow = <Glyph name={name} size={13} color={isDenied ? 'textSecondary' : color} />;
  if (!player) {
    return (
      <View style={styles.cell}>
        {arrow}
        <Typography variant="bodySmall" color="textSecondary" numberOfLines={1}>
          {t('unknownPlayer')}
        </Typography>
      </View>
    );
  }
  const badgedPlayer = {
    ...player,
    viaWaiver: player.viaWaiver && direction === 'in' && !isDenied,
  };

  return (
    <Touchable
      role="button"
      aria-label={joinPhrases(t(`move.${direction}`), describePlayer(badgedPlayer), caption)}
      onPress={() => openPlayer(player.id)}
      style={styles.cell}
    >
      {arrow}
      <ClubShirt clubShortName={player.clubShortName} size={22} />
      <View style={styles.lines}>
        <Typography variant="bodySmall" numberOfLines={1}>
          {player.name}
        </Typography>
        <Inline gap="xs">
          <Typography variant="footnote" color="textSecondary" numberOfLines={1}>
            {caption ?? player.position}
          </Typography>
          <PlayerBadges player={badgedPlayer} />
        </Inline>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  lines: { flex: 1 },
});
