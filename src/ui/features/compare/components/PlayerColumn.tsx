import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PlayerDetail } from '@data/api/types';
import { Button } from '@ui/shared/components/controls/Button';
import { Touchable } from '@ui/shared/components/controls/Touchable';
import { Typography } from '@ui/shared/components/display/Typography';
import { ClubShirt } from '@ui/shared/components/football/ClubShirt';
import { PlayerBadges } from '@ui/shared/components/football/PlayerBadges';
import { Card } from '@ui/shared/components/layout/Card';
import { Inline } from '@ui/shared/components/layout/Inline';
import { describeOwnership } from '@ui/shared/format/ownership';
import { describePlayer } from '@ui/shared/format/players';
import { joinDetails, joinPhrases } from '@ui/shared/format/text';
import { useActiveTeam } from '@ui/shared/hooks/useActiveTeam';
import { useOpenPlayer } from '@ui/shared/navigation/useOpenPlayer';
import type { Tone } from '@ui/shared/theme/palette';
import { SPACING } from '@ui/shared/theme/tokens';
import { usePalette } from '@ui/shared/theme/usePalette';
import { FixtureStrip } from './FixtureStrip';

const UPCOMING_GAMEWEEK_COUNT = 3;

interface PlayerColumnProps {
  player: PlayerDetail;
  tone: Tone;
  onSwap: () => void;
}

export function PlayerColumn({ player, tone, onSwap }: PlayerColumnProps) {
  const { t } = useTranslation('compare');
  const palette = usePalette();
  const openPlayer = useOpenPlayer();
  const ownership = describeOwnership(player, useActiveTeam().entryId);
  const details = [player.clubShortName, player.position, ownership.label];

  return (
    <Card style={styles.card}>
      <View style={[styles.accent, { backgroundColor: palette[tone] }]} />
      <Touchable
        role="button"
        aria-label={joinPhrases(describePlayer(player), ...details)}
        onPress={() => openPlayer(player.id)}
        style={styles.identity}
      >
        <ClubShirt clubShortName={player.clubShortName} size={44} />
        <Inline gap="xs" justify="center" style={styles.name}>
          <Typography variant="heading" align="center" numberOfLines={2}>
            {player.name}
          </Typography>
          <PlayerBadges player={player} />
        </Inline>
        <Typography variant="caption" color="textSecondary" align="center">
          {joinDetails(player.clubShortName, player.position)}
        </Typography>
        <Typography variant="caption" color="neutral" align="center" numberOfLines={2}>
          {ownership.label}
        </Typography>
      </Touchable>
      <FixtureStrip upcoming={player.upcoming.slice(0, UPCOMING_GAMEWEEK_COUNT)} />
      <Button
        variant="secondary"
        glyph="swap-horizontal"
        label={t('swap')}
        aria-label={t('swapLabel', { name: player.name })}
        onPress={onSwap}
        style={styles.swap}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
  accent: { position: 'absolute', top: 0, left: 0, right: 0, height: 3 },
  identity: { alignItems: 'center' },
  name: { alignSelf: 'stretch', flexWrap: 'wrap' },
  swap: { marginTop: 'auto' },
});
