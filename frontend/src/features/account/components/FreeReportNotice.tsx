import { useEffect } from 'react';

import { showToast } from '@/components/ui/Toasts';
import { useAccount } from '@/hooks/useAccount';
import { useMarkCreditGrantsSeenMutation } from '@/services/api/generated';
import { formatCount } from '@/utils/numbers';

/** Announces each weekly or referral grant once. */
export function FreeReportNotice() {
  const grants = useAccount().unseenCreditGrants;
  const [markSeen] = useMarkCreditGrantsSeenMutation();
  // Primitives, so that a refetched account with the same grants does not repeat the notice.
  const grantIds = grants.map(({ id }) => id).join();
  const creditCount = grants.reduce((sum, { amount }) => sum + amount, 0);
  const hasReferral = grants.some(({ kind }) => kind === 'referral');

  useEffect(() => {
    if (!grantIds) return;
    showToast({
      icon: 'gift',
      message: hasReferral ? 'Thanks to an invite.' : 'You get one every Monday.',
      title: `You got ${formatCount(creditCount, 'free report')}`,
      tone: 'analysis',
    });
    void markSeen({ seenGrants: { ids: grantIds.split(',') } });
  }, [creditCount, grantIds, hasReferral, markSeen]);

  return null;
}
