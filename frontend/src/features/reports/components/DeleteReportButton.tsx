import { useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { TextButton } from '@/components/ui/TextButton';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useDeleteReportMutation } from '@/services/api/generated';

type DeleteReportButtonProps = { onDeleted?: () => void; reportId: string; variant: 'icon' | 'text' };

export function DeleteReportButton({ onDeleted, reportId, variant }: DeleteReportButtonProps) {
  const isOffline = useIsOffline();
  const [deleteReport, { error, isLoading }] = useDeleteReportMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion() {
    if ((await deleteReport({ reportId })).error) return;
    setIsConfirming(false);
    onDeleted?.();
  }

  const button = { isDisabled: isOffline, label: 'Delete report', onPress: () => setIsConfirming(true) };
  return (
    <>
      {variant === 'icon' ? (
        <IconButton {...button} color="muted" icon="delete" variant="plain" />
      ) : (
        <TextButton {...button} tone="danger" />
      )}
      <ConfirmSheet
        confirmLabel="Delete"
        isLoading={isLoading}
        isVisible={isConfirming}
        message="Your question, the report and any chart you sent are deleted for good."
        onClose={() => setIsConfirming(false)}
        onConfirm={() => void confirmDeletion()}
        title="Delete this report?"
      >
        <ErrorNotice error={error} />
      </ConfirmSheet>
    </>
  );
}
