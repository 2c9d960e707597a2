import { useState, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { buildConfirmationProps } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { describeRejection } from '@/features/journal/tradeFormat';
import { useOutboxWriter } from '@/features/journal/useOutbox';
import { DISCARD_PROMPT } from '@/features/shared/discardPrompt';
import type { ApiError } from '@/services/api/transport';
import type { OutboxWrite } from '@/store/journal';

type WriteSheetProps<Values extends FieldValues, Output> = {
  buildWrite: (values: Output) => OutboxWrite;
  children: ReactNode;
  form: UseFormReturn<Values, unknown, Output>;
  onClose: () => void;
  successTitle: string;
  title: string;
};

/** A short form that sends one write through the outbox. It asks before discarding what was typed. */
export function WriteSheet<Values extends FieldValues, Output>({
  buildWrite,
  children,
  form,
  onClose,
  successTitle,
  title,
}: WriteSheetProps<Values, Output>) {
  const { submitWrite } = useOutboxWriter();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [rejection, setRejection] = useState<ApiError | null>(null);
  const [isAsking, setIsAsking] = useState(false);

  async function saveWrite(values: Output) {
    const result = await submitWrite(buildWrite(values), { successTitle });
    if (result) setRejection(result);
    else onClose();
  }

  if (isAsking) {
    const confirmation = buildConfirmationProps({
      ...DISCARD_PROMPT,
      isVisible: true,
      onClose: () => setIsAsking(false),
      onConfirm: onClose,
    });
    return <Sheet {...confirmation} />;
  }

  return (
    <Sheet
      footer={<Button isLoading={isSubmitting} label="Save" onPress={form.handleSubmit(saveWrite)} />}
      isVisible
      onClose={() => (isDirty ? setIsAsking(true) : onClose())}
      title={title}
    >
      {children}
      {rejection && <Notice message={describeRejection(rejection)} tone="danger" />}
    </Sheet>
  );
}
