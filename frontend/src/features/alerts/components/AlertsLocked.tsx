import { EmptyState } from '@/components/ui/EmptyState';
import { openPaywall } from '@/utils/navigation';

export function AlertsLocked() {
  return (
    <EmptyState
      action={{ label: 'See Pro', onPress: () => openPaywall('alerts') }}
      icon="lock"
      message="Price and earnings alerts, a warning when you break a rule, a morning briefing and a weekly review. In the app and by email."
      title="Alerts are part of Pro"
    />
  );
}
