import { Screen } from '@/components/ui/Screen';

export function AnalyseScreen() {
  return (
    <Screen isTab title="Analyse">
      {null}
    </Screen>
  );
}
