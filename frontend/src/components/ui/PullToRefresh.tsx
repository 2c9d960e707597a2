import { useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { Colors } from '@/constants/theme';

type PullToRefreshProps = Omit<RefreshControlProps, 'onRefresh' | 'refreshing'> & {
  onRefresh: () => unknown;
};

/** A `refreshControl` that spins until the promise of `onRefresh` settles. */
export function PullToRefresh({ onRefresh, ...props }: PullToRefreshProps) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    void Promise.resolve(onRefresh()).finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      colors={[Colors.accent]}
      onRefresh={handleRefresh}
      progressBackgroundColor={Colors.elevated}
      refreshing={isRefreshing}
      tintColor={Colors.muted}
      {...props}
    />
  );
}
