import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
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

/** To confirm from within a sheet, pass the result to that same `Sheet` in place of nesting a second one. */
export function buildConfirmationProps({
  cancelLabel = 'Cancel',
  children,
  confirmLabel,
  isLoading,
  message,
  onConfirm,
  ...sheet
}: ConfirmSheetProps): SheetProps {
  return {
    ...sheet,
    children: (
      <>
        <Text color="muted" variant="bodyLarge">
          {message}
        </Text>
        {children}
      </>
    ),
    footer: (
      <>
        <Button isLoading={isLoading} label={confirmLabel} onPress={onConfirm} variant="danger" />
        <Button label={cancelLabel} onPress={sheet.onClose} variant="secondary" />
      </>
    ),
  };
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet(props: ConfirmSheetProps) {
  return <Sheet {...buildConfirmationProps(props)} />;
}
