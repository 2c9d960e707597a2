import { Notice } from '@/components/ui/Notice';
import { useAccount } from '@/hooks/useAccount';
import { openPaywall } from '@/utils/navigation';

/** For a user who has as many brokers as the tier allows. */
export function ConnectionLimitNotice() {
  const { limits, tier } = useAccount();
  return tier === 'pro' ? (
    <Notice
      icon="lock"
      message={`You have all ${limits.connectionCount} brokers. Remove one to add another.`}
      tone="muted"
    />
  ) : (
    <Notice
      action={{ label: 'See Pro', onPress: () => openPaywall('connections') }}
      icon="lock"
      message="Free includes 1 broker. Pro has up to 10, synced every 15 minutes."
    />
  );
}
