import { Screen } from '@/components/ui/Screen';

export function HomeScreen() {
  return (
    <Screen isTab title="Home">
      {null}
    </Screen>
  );
}
