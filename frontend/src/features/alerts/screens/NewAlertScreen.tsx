import { Screen } from '@/components/ui/Screen';

export function NewAlertScreen() {
  return <Screen title="New alert">{null}</Screen>;
}
