import { RefreshControl, type ViewProps } from 'react-native';
import { usePalette } from '@ui/shared/theme/usePalette';

export interface Refreshable {
  isRefreshing: boolean;
  refresh: () => void;
}

/** Android's scroll view passes its own content and style through `viewProps`. */
export function PullToRefresh({ resource, ...viewProps }: ViewProps & { resource: Refreshable }) {
  const palette = usePalette();

  return (
    <RefreshControl
      refreshing={resource.isRefreshing}
      onRefresh={resource.refresh}
      tintColor={palette.primary}
      colors={[palette.primary]}
      progressBackgroundColor={palette.surface}
      {...viewProps}
    />
  );
}
