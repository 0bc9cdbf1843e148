import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ListedPlayer, PlayerSort } from '@data/api/types';
import { Badge } from '@ui/shared/components/display/Badge';
import { RowFigure } from '@ui/shared/components/display/RowFigure';
import { Typography } from '@ui/shared/components/display/Typography';
import { ClubShirt } from '@ui/shared/components/football/ClubShirt';
import { FeaturedBadge, PlayerBadges } from '@ui/shared/components/football/PlayerBadges';
import { UpcomingChips } from '@ui/shared/components/football/UpcomingChips';
import { Inline } from '@ui/shared/components/layout/Inline';
import { formatMetric } from '@ui/shared/format/playerMetrics';
import { joinDetails } from '@ui/shared/format/text';
import { SPACING, TOUCH_TARGET_SIZE } from '@ui/shared/theme/tokens';
import { listFreeAgentDetails } from '../format/freeAgent';

export interface FreeAgentSummaryProps {
  player: ListedPlayer;
  sort: PlayerSort;
}

export const FreeAgentSummary = memo(function FreeAgentSummary({
  player,
  sort,
}: FreeAgentSummaryProps) {
  const { t } = useTranslation('freeAgents');

  return (
    <>
      <View style={styles.shirt}>
        <ClubShirt clubShortName={player.clubShortName} size={32} />
      </View>
      <View style={styles.lines}>
        <Inline gap="xs" style={styles.headline}>
          <View style={styles.text}>
            <Inline gap="xs" canWrap>
              <Typography variant="labelLarge" numberOfLines={1}>
                {player.name}
              </Typography>
              <Typography variant="chip" color="textSecondary">
                {joinDetails(player.clubShortName, player.position)}
              </Typography>
              <PlayerBadges player={player} />
            </Inline>
            <Typography variant="footnote" color="textSecondary">
              {joinDetails(...listFreeAgentDetails(player, sort))}
            </Typography>
          </View>
          <RowFigure value={formatMetric(player, sort)} caption={t(`captions.${sort}`)} />
        </Inline>
        <UpcomingChips upcoming={player.upcoming} />
        {player.featuredReason !== null && (
          <BadgeNote badge={<FeaturedBadge />} text={player.featuredReason} />
        )}
        {player.isLocked && (
          <BadgeNote
            badge={<Badge tone="neutral" glyph="lock" label={t('locked')} />}
            text={t('lockedUntil')}
          />
        )}
      </View>
    </>
  );
});

function BadgeNote({ badge, text }: { badge: ReactNode; text: string }) {
  return (
    <Inline style={styles.note}>
      {badge}
      <Typography variant="caption" color="neutral" style={styles.text}>
        {text}
      </Typography>
    </Inline>
  );
}

const styles = StyleSheet.create({
  shirt: { marginTop: SPACING.xs },
  lines: { flex: 1, gap: 6 },
  // The watch star overlays only the headline, which leaves the full width to the fixtures.
  headline: { alignItems: 'flex-start', paddingRight: TOUCH_TARGET_SIZE - SPACING.sm },
  text: { flex: 1 },
  note: { marginTop: SPACING.xxs },
});
