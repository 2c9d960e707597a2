import { Screen } from '@/components/ui/Screen';

export function AssetScreen() {
  return <Screen title="Asset">{null}</Screen>;
}
