import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PlayerDetail } from '@data/api/types';
import { Badge } from '@ui/shared/components/display/Badge';
import { Glyph } from '@ui/shared/components/display/Glyph';
import { Typography } from '@ui/shared/components/display/Typography';
import { ClubShirt } from '@ui/shared/components/football/ClubShirt';
import { FeaturedBadge } from '@ui/shared/components/football/PlayerBadges';
import { Inline } from '@ui/shared/components/layout/Inline';
import { describeOwnership } from '@ui/shared/format/ownership';
import { joinDetails } from '@ui/shared/format/text';
import { useActiveTeam } from '@ui/shared/hooks/useActiveTeam';
import { RADII, SPACING } from '@ui/shared/theme/tokens';
import { usePalette } from '@ui/shared/theme/usePalette';

export function PlayerIdentity({ player }: { player: PlayerDetail }) {
  const { t } = useTranslation();
  const { tints } = usePalette();
  const ownership = describeOwnership(player, useActiveTeam().entryId);

  return (
    <Inline gap="lg">
      <ClubShirt clubShortName={player.clubShortName} size={72} />
      <View style={styles.lines}>
        <Typography role="heading" variant="title">
          {player.fullName}
        </Typography>
        <Typography color="textSecondary">
          {joinDetails(player.clubName, t(`position.${player.position}`))}
        </Typography>
        <Inline style={styles.badges}>
          <View style={[styles.ownership, { backgroundColor: tints[ownership.tone] }]}>
            <Typography variant="labelSmall" color={ownership.tone} numberOfLines={2}>
              {ownership.label}
            </Typography>
          </View>
          {player.viaWaiver && <Badge tone="info" label={t('badges.waiver')} />}
          {player.featured && <FeaturedBadge />}
          {player.status === 'available' && (
            <Inline gap="xxs">
              <Glyph name="check-circle" size={14} color="primary" />
              <Typography variant="caption" color="textSecondary">
                {t('playerStatus.available')}
              </Typography>
            </Inline>
          )}
        </Inline>
      </View>
    </Inline>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1 },
  badges: { flexWrap: 'wrap', rowGap: SPACING.xs, marginTop: SPACING.xs },
  ownership: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.control,
  },
});
