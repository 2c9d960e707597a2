import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Spacing } from '@/constants/theme';
import type { QueryState } from '@/hooks/useCachedQuery';
import { getErrorCode, getErrorMessage } from '@/services/api/errors';

type QueryViewProps<Data> = {
  children: (data: Data) => ReactNode;
  /** Shows a failure as one line, for a section of a screen. */
  isCompact?: boolean;
  query: QueryState<Data>;
  skeleton: ReactNode;
};

/** Shows a skeleton, an error with a retry, or the data. A failed refresh keeps the data and marks it. */
export function QueryView<Data>({ children, isCompact, query, skeleton }: QueryViewProps<Data>) {
  const { data, error, refetch } = query;
  const retry = { label: 'Try again', onPress: () => void refetch() };
  const isOffline = getErrorCode(error) === 'offline';

  if (data !== undefined) {
    // Offline, the screen's banner already says so.
    const isStale = error !== undefined && !isOffline && !isCompact;
    return (
      <>
        {isStale && (
          <Notice action={retry} message="Couldn’t refresh. This may be out of date." tone="warning" />
        )}
        {children(data)}
      </>
    );
  }
  if (error === undefined) {
    return (
      <View accessible aria-busy aria-label="Loading" style={styles.skeleton}>
        {skeleton}
      </View>
    );
  }
  if (isCompact) return <Notice action={retry} message={getErrorMessage(error)} tone="muted" />;
  return (
    <EmptyState
      action={retry}
      icon={isOffline ? 'offline' : 'warning'}
      message={getErrorMessage(error)}
      title={isOffline ? 'No connection' : 'This didn’t load'}
      tone="warning"
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: Spacing.md },
});
