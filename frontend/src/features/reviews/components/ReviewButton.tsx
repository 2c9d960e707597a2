import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { formatPeriod } from '@/features/performance/format';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { useAccount } from '@/hooks/useAccount';
import { useCreateReviewMutation, type Performance, type PerformanceFilter } from '@/services/api/generated';
import { openPaywall } from '@/utils/navigation';

type ReviewButtonProps = { filter: PerformanceFilter; performance: Performance | undefined };

/** Offers a review of the range that Performance shows. */
export function ReviewButton({ filter, performance }: ReviewButtonProps) {
  const { hasReviews } = useAccount().limits;
  const [createReview, { error, isLoading, reset }] = useCreateReviewMutation();
  const [isOpen, setIsOpen] = useState(false);

  function closeSheet() {
    setIsOpen(false);
    reset();
  }

  async function startReview() {
    const { data } = await createReview({ performanceFilter: filter });
    if (!data) return;
    closeSheet();
    router.push({ params: { id: data.id }, pathname: '/reviews/[id]' });
  }

  function openPastReviews() {
    closeSheet();
    router.push('/reviews');
  }

  return (
    <>
      <IconButton
        color="analysis"
        icon="analyse"
        label="Review my trades"
        onPress={() => (hasReviews ? setIsOpen(true) : openPaywall('review'))}
      />
      <Sheet
        footer={
          <>
            <Button
              isLoading={isLoading}
              label={`Review ${performance ? formatPeriod(performance) : 'this range'}`}
              onPress={startReview}
              variant="analysis"
            />
            <Button label="Past reviews" onPress={openPastReviews} variant="secondary" />
          </>
        }
        isVisible={isOpen}
        onClose={closeSheet}
        title="Review your trades"
      >
        <Text color="muted" variant="bodyLarge">
          See your strengths and the 3 things that cost you most, with the trades behind each.
        </Text>
        <ErrorNotice error={error} />
      </Sheet>
    </>
  );
}
