import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { ListedPlayer, PlayerSort } from '@data/api/types';
import { Badge } from '@ui/shared/components/display/Badge';
import { RowFigure } from '@ui/shared/components/display/RowFigure';
import { Typography } from '@ui/shared/components/display/Typography';
import { ClubShirt } from '@ui/shared/components/football/ClubShirt';
import { FeaturedBadge, PlayerBadges } from '@ui/shared/components/football/PlayerBadges';
import { UpcomingChips } from '@ui/shared/components/football/UpcomingChips';
import { WatchToggle } from '@ui/shared/components/football/WatchToggle';
import { Inline } from '@ui/shared/components/layout/Inline';
import { RowFrame } from '@ui/shared/components/layout/RowFrame';
import { formatMetric } from '@ui/shared/format/playerMetrics';
import { joinDetails } from '@ui/shared/format/text';
import { SPACING, TOUCH_TARGET_SIZE } from '@ui/shared/theme/tokens';
import { describeFreeAgent, listFreeAgentDetails } from '../format/freeAgent';
import { useRowGestures } from '../hooks/useRowGestures';

const SHIRT_SIZE = 32;

interface FreeAgentRowProps {
  player: ListedPlayer;
  sort: PlayerSort;
  isSelected: boolean;
  isWatched: boolean;
  onPress: (playerId: number) => void;
  onToggleSelection: (playerId: number) => void;
  onToggleWatch: (player: ListedPlayer) => void;
}

export const FreeAgentRow = memo(function FreeAgentRow({
  player,
  sort,
  isSelected,
  isWatched,
  onPress,
  onToggleSelection,
  onToggleWatch,
}: FreeAgentRowProps) {
  const { t } = useTranslation(['freeAgents', 'player']);
  const { longPress, pressHandlers } = useRowGestures(player.id, onPress, onToggleSelection);
  const selectionLabel = t(isSelected ? 'selection.remove' : 'selection.add');

  return (
    <View>
      <GestureDetector gesture={longPress} touchAction="pan-y">
        <View collapsable={false}>
          <RowFrame
            aria-label={describeFreeAgent(player, sort)}
            accessibilityState={{ selected: isSelected }}
            accessibilityActions={[{ name: 'compare', label: selectionLabel }]}
            onAccessibilityAction={() => onToggleSelection(player.id)}
            isHighlighted={isSelected}
            style={styles.row}
            {...pressHandlers}
          >
            <View style={styles.shirt}>
              <ClubShirt clubShortName={player.clubShortName} size={SHIRT_SIZE} />
            </View>
            <View style={styles.lines}>
              <Inline gap="xs" style={styles.summary}>
                <View style={styles.text}>
                  <Inline gap="xs">
                    <Typography variant="labelLarge" numberOfLines={1}>
                      {player.name}
                    </Typography>
                    <Typography variant="chip" color="textSecondary">
                      {player.position}
                    </Typography>
                    <PlayerBadges player={player} />
                  </Inline>
                  <Typography variant="caption" color="textSecondary">
                    {joinDetails(...listFreeAgentDetails(player, sort))}
                  </Typography>
                </View>
                <RowFigure
                  value={formatMetric(player, sort)}
                  caption={t(`player:metrics.${sort}`)}
                />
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
          </RowFrame>
        </View>
      </GestureDetector>
      <View style={styles.watchToggle}>
        <WatchToggle
          name={player.name}
          isWatched={isWatched}
          onPress={() => onToggleWatch(player)}
        />
      </View>
    </View>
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

// The star overlays the first line only, which leaves the row's full width to the fixtures.
const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', gap: 10, paddingRight: SPACING.xs },
  shirt: { marginTop: SPACING.xs },
  lines: { flex: 1, gap: SPACING.xxs },
  summary: { alignItems: 'flex-start', paddingRight: TOUCH_TARGET_SIZE - SPACING.xs },
  text: { flex: 1 },
  note: { marginTop: SPACING.xs },
  watchToggle: { position: 'absolute', top: SPACING.sm, right: 0 },
});
