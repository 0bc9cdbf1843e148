import { useRef, useState, type ReactNode } from 'react';
import { View, type ScrollView } from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedReaction,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { PullToRefresh, type Refreshable } from '@ui/shared/components/controls/PullToRefresh';
import { useBottomPadding } from '@ui/shared/components/layout/ScrollBody';
import { defineStyles } from '@ui/shared/theme/defineStyles';
import { GUTTER, SPACING } from '@ui/shared/theme/tokens';
import { useChangeEffect } from '../hooks/useChangeEffect';
import { COLLAPSED_CARD_HEIGHT } from './CollapsedScoreCard';

const FADE_DISTANCE = 32;
const STICKY_INDICES = [1];

interface CollapsingLayoutProps {
  resource: Refreshable;
  header: ReactNode;
  collapsedHeader: ReactNode;
  toolbar: ReactNode;
  /** Identifies `children`; when it changes, the new content is shown from its top. */
  contentKey: string;
  children: ReactNode;
}

/**
 * The sticky block overlaps the bottom of `header`. As the header scrolls away,
 * `collapsedHeader` fades in over it, then stays pinned with `toolbar`.
 */
export function CollapsingLayout({
  resource,
  header,
  collapsedHeader,
  toolbar,
  contentKey,
  children,
}: CollapsingLayoutProps) {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const scrollRef = useRef<ScrollView>(null);
  const scrollOffset = useSharedValue(0);
  const trackScroll = useAnimatedScrollHandler(event => scrollOffset.set(event.contentOffset.y));
  const [headerHeight, setHeaderHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const pinOffset = Math.max(headerHeight - COLLAPSED_CARD_HEIGHT, FADE_DISTANCE);

  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      [pinOffset - FADE_DISTANCE, pinOffset],
      [0, 1],
      Extrapolation.CLAMP,
    ),
  }));

  useAnimatedReaction(
    () => scrollOffset.get() > 0,
    (current, previous) => {
      if (current !== previous) {
        scheduleOnRN(setIsScrolled, current);
      }
    },
  );

  useChangeEffect(contentKey, () => {
    if (scrollOffset.get() > pinOffset) {
      scrollRef.current?.scrollTo({ y: pinOffset, animated: false });
    }
  });

  return (
    <Animated.ScrollView
      ref={scrollRef}
      refreshControl={<PullToRefresh resource={resource} />}
      onScroll={trackScroll}
      stickyHeaderIndices={STICKY_INDICES}
      contentContainerStyle={[styles.scrollContent, { paddingBottom }]}
    >
      <View
        style={styles.header}
        onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
      >
        {header}
      </View>
      <View>
        <Animated.View aria-hidden style={[styles.collapsedHeader, fadeStyle]}>
          {isScrolled && collapsedHeader}
        </Animated.View>
        <View style={styles.toolbar}>{toolbar}</View>
      </View>
      <View style={styles.content}>{children}</View>
    </Animated.ScrollView>
  );
}

const useStyles = defineStyles(palette => ({
  scrollContent: { flexGrow: 1, paddingHorizontal: GUTTER },
  header: { gap: SPACING.md, marginBottom: -COLLAPSED_CARD_HEIGHT },
  collapsedHeader: { height: COLLAPSED_CARD_HEIGHT, backgroundColor: palette.background },
  toolbar: { paddingVertical: SPACING.md, backgroundColor: palette.background },
  content: { flexGrow: 1, gap: SPACING.md },
}));
