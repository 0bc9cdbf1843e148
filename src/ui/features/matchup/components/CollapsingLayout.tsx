import { useRef, useState, type ReactNode } from 'react';
import { View, type ScrollView } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { PullToRefresh, type Refreshable } from '@ui/shared/components/controls/PullToRefresh';
import { useBottomPadding } from '@ui/shared/components/layout/ScrollBody';
import { defineStyles } from '@ui/shared/theme/defineStyles';
import { DURATIONS_MS, GUTTER, SPACING } from '@ui/shared/theme/tokens';
import { useChangeEffect } from '../hooks/useChangeEffect';

const PINNED_HEIGHT = 50;
const COLLAPSE_THRESHOLD_HEIGHT = 120;
/** Hides the hairline of the header that a fractional scroll offset leaves uncovered. */
const ROUNDING_OVERLAP = 1;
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
 * The sticky block overlaps the bottom of `header`. As the header scrolls away, `collapsedHeader`
 * covers its visible part and shrinks with it, then stays pinned with `toolbar`.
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
  const [headerHeight, setHeaderHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const scrollOffset = useSharedValue(0);
  const trackScroll = useAnimatedScrollHandler(event => scrollOffset.set(event.contentOffset.y));

  const collapseStyle = useAnimatedStyle(() => {
    const height = Math.max(headerHeight - scrollOffset.get() + ROUNDING_OVERLAP, PINNED_HEIGHT);
    const isCollapsed = isScrolled && height < COLLAPSE_THRESHOLD_HEIGHT;
    return { height, opacity: withTiming(isCollapsed ? 1 : 0, { duration: DURATIONS_MS.fast }) };
  });

  useAnimatedReaction(
    () => scrollOffset.get() > 0,
    (current, previous) => {
      if (current !== previous) {
        scheduleOnRN(setIsScrolled, current);
      }
    },
  );

  useChangeEffect(contentKey, () => {
    const pinOffset = headerHeight - PINNED_HEIGHT;
    if (isScrolled && scrollOffset.get() > pinOffset) {
      scrollRef.current?.scrollTo({ y: pinOffset, animated: false });
    }
  });

  return (
    <Animated.ScrollView
      ref={scrollRef}
      refreshControl={<PullToRefresh resource={resource} />}
      stickyHeaderIndices={STICKY_INDICES}
      contentContainerStyle={[styles.scrollContent, { paddingBottom }]}
      onScroll={trackScroll}
    >
      <View
        style={styles.header}
        onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
      >
        {header}
      </View>
      <View>
        <View aria-hidden style={styles.collapsedSlot}>
          <Animated.View style={[styles.collapsedHeader, collapseStyle]}>
            {isScrolled && collapsedHeader}
          </Animated.View>
        </View>
        <View style={styles.toolbar}>{toolbar}</View>
      </View>
      <View style={styles.content}>{children}</View>
    </Animated.ScrollView>
  );
}

const useStyles = defineStyles(palette => ({
  scrollContent: { flexGrow: 1, paddingHorizontal: GUTTER },
  header: { gap: SPACING.md, marginBottom: -PINNED_HEIGHT },
  collapsedSlot: { height: PINNED_HEIGHT, justifyContent: 'flex-end' },
  collapsedHeader: { backgroundColor: palette.background },
  toolbar: { paddingVertical: SPACING.md, backgroundColor: palette.background },
  content: { flexGrow: 1, gap: SPACING.md },
}));
