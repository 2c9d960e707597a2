import { Screen } from '@/components/ui/Screen';

export function ScannerScreen() {
  return (
    <Screen isTab title="Scanner">
      {null}
    </Screen>
  );
}
