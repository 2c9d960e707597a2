import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { GUTTER, Spacing } from '@/constants/theme';

export const OfflineContext = createContext(false);

export function OfflineBanner() {
  const isOffline = use(OfflineContext);
  if (!isOffline) return null;
  return (
    <View style={styles.banner}>
      <Notice icon="offline" message="You’re offline. Reconnecting…" tone="warning" />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingBottom: Spacing.md, paddingHorizontal: GUTTER },
});
