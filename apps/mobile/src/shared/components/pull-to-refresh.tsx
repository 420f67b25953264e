import type { ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { usePendingAction } from '../hooks/use-pending-action';
import { useColors } from '../theme/theme';

type PullToRefreshProps = Pick<RefreshControlProps, 'children' | 'style'> & {
  onRefresh: () => Promise<unknown>;
};

/** A `refreshControl` that spins for the user's own refresh only, not for background refetches. */
export function PullToRefresh({ onRefresh, ...props }: PullToRefreshProps): ReactNode {
  const colors = useColors();
  const [refresh, isRefreshing] = usePendingAction(onRefresh);
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      // On Android, the scroll view passes itself as `children`.
      {...props}
    />
  );
}
