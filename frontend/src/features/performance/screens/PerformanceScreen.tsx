import { Screen } from '@/components/ui/Screen';

export function PerformanceScreen() {
  return (
    <Screen isTab title="Performance">
      {null}
    </Screen>
  );
}
