import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function NotFoundScreen() {
  return (
    <Screen>
      <EmptyState
        action={{ label: 'Go to Home', onPress: () => router.replace('/') }}
        icon="search"
        message="The link may be old or mistyped."
        title="Nothing here"
      />
    </Screen>
  );
}
