import { useForm } from 'react-hook-form';

import { FormTextField } from '@/components/ui/FormTextField';
import { WriteSheet } from '@/features/journal/components/WriteSheet';
import { MAX_NOTE_LENGTH } from '@/features/journal/tradeForm';
import type { JournalTrade } from '@/services/api/generated';

type NoteSheetProps = { onClose: () => void; trade: JournalTrade };

export function NoteSheet({ onClose, trade }: NoteSheetProps) {
  const form = useForm({ defaultValues: { note: trade.note ?? '' } });
  return (
    <WriteSheet
      buildWrite={({ note }) => ({
        kind: 'update',
        symbol: trade.displaySymbol,
        tradeId: trade.id,
        update: { note: note.trim() || null },
      })}
      form={form}
      onClose={onClose}
      successTitle="Note saved"
      title="Note"
    >
      <FormTextField
        autoFocus
        control={form.control}
        isLabelHidden
        label="Your note"
        maxLength={MAX_NOTE_LENGTH}
        multiline
        name="note"
        numberOfLines={6}
        placeholder="What did you see, and how did you feel?"
      />
    </WriteSheet>
  );
}
