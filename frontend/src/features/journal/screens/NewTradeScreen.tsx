import { Screen } from '@/components/ui/Screen';

export function NewTradeScreen() {
  return <Screen title="Add a trade">{null}</Screen>;
}
