import { Screen } from '@/components/ui/Screen';

export function ConnectionsScreen() {
  return <Screen title="Connections">{null}</Screen>;
}
