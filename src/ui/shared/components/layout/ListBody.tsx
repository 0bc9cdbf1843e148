import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { GUTTER } from '@ui/shared/theme/tokens';
import { PullToRefresh, type Refreshable } from '../controls/PullToRefresh';
import { useBottomPadding } from './ScrollBody';

// By default FlashList scrolls after the first visible item when the data is reordered.
const FIXED_SCROLL_OFFSET = { disabled: true };

interface ListBodyProps<Item> extends FlashListProps<Item> {
  /** Enables pull to refresh. */
  resource?: Refreshable;
  ref?: Ref<FlashListRef<Item>>;
}

/** The virtualised counterpart of `ScrollBody`. */
export function ListBody<Item>({ resource, ...listProps }: ListBodyProps<Item>) {
  const paddingBottom = useBottomPadding();

  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      refreshControl={resource && <PullToRefresh resource={resource} />}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
      {...listProps}
    />
  );
}
