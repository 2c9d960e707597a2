import { Screen } from '@/components/ui/Screen';

export function InboxScreen() {
  return <Screen title="Inbox">{null}</Screen>;
}
