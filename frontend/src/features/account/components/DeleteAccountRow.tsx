import { useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/Toasts';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { useAccount } from '@/hooks/useAccount';
import { useDeleteAccountMutation } from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { outboxDeleted } from '@/store/journal';
import { signedOut } from '@/store/session';

export function DeleteAccountRow() {
  const { email, id, tier } = useAccount();
  const dispatch = useAppDispatch();
  const [deleteAccount, { error, isLoading }] = useDeleteAccountMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion() {
    if ((await deleteAccount()).error) return;
    dispatch(outboxDeleted(id));
    dispatch(signedOut());
    showToast({ title: 'Your account is deleted' });
  }

  return (
    <>
      <ListRow onPress={() => setIsConfirming(true)} title="Delete account" titleColor="danger" />
      <ConfirmSheet
        confirmLabel="Delete for good"
        isLoading={isLoading}
        isVisible={isConfirming}
        message={`This erases ${email} for good, with its trades, plans, reports, images, credits and broker keys.`}
        onClose={() => setIsConfirming(false)}
        onConfirm={confirmDeletion}
        title="Delete your account?"
      >
        {tier === 'pro' && (
          <Notice
            message="This doesn’t cancel Pro. Cancel it in the App Store or Google Play."
            tone="warning"
          />
        )}
        <ErrorNotice error={error} />
      </ConfirmSheet>
    </>
  );
}
