import { Screen } from '@/components/ui/Screen';

export function JournalScreen() {
  return (
    <Screen isTab title="Journal">
      {null}
    </Screen>
  );
}
