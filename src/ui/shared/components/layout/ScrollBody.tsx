import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use, type Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SPACING } from '@ui/shared/theme/tokens';
import { PullToRefresh, type Refreshable } from '../controls/PullToRefresh';

interface ScrollBodyProps extends ScrollViewProps {
  /** Enables pull to refresh. */
  resource?: Refreshable;
  ref?: Ref<ScrollView>;
}

/** Keeps scrolled content clear of the home indicator, unless the tab bar already does. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(TabBarLayoutContext) !== undefined;
  return GUTTER + (isAboveTabBar ? 0 : insets.bottom);
}

export function ScrollBody({ resource, contentContainerStyle, ...scrollProps }: ScrollBodyProps) {
  const paddingBottom = useBottomPadding();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={resource && <PullToRefresh resource={resource} />}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: GUTTER },
});
