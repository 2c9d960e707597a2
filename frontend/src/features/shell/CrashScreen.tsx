import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Colors } from '@/constants/theme';
import { useServices } from '@/services/services';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { reportError } = useServices();
  useEffect(() => reportError(error), [error, reportError]);

  return (
    <View style={styles.screen}>
      <EmptyState
        action={{ label: 'Try again', onPress: () => void retry() }}
        icon="warning"
        message="Your trades and plans are safe."
        title="Something went wrong"
        tone="warning"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: Colors.background, flex: 1 },
});
