import { Screen } from '@/components/ui/Screen';

export function PlannerScreen() {
  return <Screen title="Plan a trade">{null}</Screen>;
}
