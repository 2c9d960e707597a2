import { EmptyState } from '@/components/ui/EmptyState';
import { openPaywall } from '@/utils/navigation';

export function ReviewsLocked() {
  return (
    <EmptyState
      action={{ label: 'See Pro', onPress: () => openPaywall('review') }}
      icon="lock"
      message="Pro finds your strengths and the 3 things that cost you most. Past reviews are kept for you."
      title="Reviews are part of Pro"
      tone="analysis"
    />
  );
}
