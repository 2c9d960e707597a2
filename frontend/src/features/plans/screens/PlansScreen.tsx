import { Screen } from '@/components/ui/Screen';

export function PlansScreen() {
  return (
    <Screen isTab title="Plan">
      {null}
    </Screen>
  );
}
