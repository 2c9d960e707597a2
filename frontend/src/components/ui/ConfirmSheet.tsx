import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

type ConfirmSheetProps = {
  cancelLabel?: string;
  children?: ReactNode;
  confirmLabel: string;
  isLoading?: boolean;
  isVisible: boolean;
  message: string;
  onClose: () => void;
  onConfirm: () => void;
  title: string;
};

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
  cancelLabel = 'Cancel',
  children,
  confirmLabel,
  isLoading,
  message,
  onConfirm,
  ...sheet
}: ConfirmSheetProps) {
  return (
    <Sheet
      footer={
        <>
          <Button isLoading={isLoading} label={confirmLabel} onPress={onConfirm} variant="danger" />
          <Button label={cancelLabel} onPress={sheet.onClose} variant="secondary" />
        </>
      }
      {...sheet}
    >
      <Text color="muted" variant="bodyLarge">
        {message}
      </Text>
      {children}
    </Sheet>
  );
}
