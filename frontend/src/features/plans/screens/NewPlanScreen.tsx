import { Screen } from '@/components/ui/Screen';

export function NewPlanScreen() {
  return <Screen title="New plan">{null}</Screen>;
}
