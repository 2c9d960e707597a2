import { zodResolver } from '@hookform/resolvers/zod';
import { Big } from 'big.js';
import { randomUUID } from 'expo-crypto';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormTextField } from '@/components/ui/FormTextField';
import { FieldPair } from '@/features/journal/components/FieldPair';
import { FormInstantField } from '@/features/journal/components/FormInstantField';
import { WriteSheet } from '@/features/journal/components/WriteSheet';
import { allowEmpty, amountSchema, costSchema, pastTimeSchema } from '@/features/journal/tradeForm';
import { formatQty } from '@/features/journal/tradeFormat';
import type { LoadedTrade } from '@/features/journal/useTrade';

function buildFillSchema(trade: LoadedTrade, isEntry: boolean) {
  const lastFillTime = new Date(trade.fills?.at(-1)?.executedAt ?? trade.openedAt);
  return z.object({
    executedAt: pastTimeSchema.min(lastFillTime, 'That is before the last fill.'),
    fee: allowEmpty(costSchema),
    price: isEntry ? amountSchema : costSchema,
    qty: amountSchema.refine(
      (qty) => isEntry || Big(qty).lte(trade.openQty),
      `Only ${formatQty(trade.openQty, trade)} open.`,
    ),
  });
}

type FillSheetProps = { isEntry: boolean; onClose: () => void; trade: LoadedTrade };

/** Adds to an open manual trade, or closes some or all of it. */
export function FillSheet({ isEntry, onClose, trade }: FillSheetProps) {
  const form = useForm({
    defaultValues: { executedAt: new Date(), fee: '', price: '', qty: isEntry ? '' : trade.openQty },
    resolver: zodResolver(buildFillSchema(trade, isEntry)),
  });
  const field = { control: form.control, inputMode: 'decimal' } as const;
  return (
    <WriteSheet
      buildWrite={({ executedAt, fee, price, qty }) => ({
        fill: {
          executedAt: executedAt.toISOString(),
          externalId: randomUUID(),
          fee: fee ?? '0',
          isEntry,
          price,
          qty,
        },
        kind: 'fill',
        symbol: trade.displaySymbol,
        tradeId: trade.id,
      })}
      form={form}
      onClose={onClose}
      successTitle={isEntry ? 'Entry added' : 'Exit saved'}
      title={`${isEntry ? 'Add to' : 'Close'} ${trade.displaySymbol}`}
    >
      <FormTextField autoFocus label={isEntry ? 'Entry price' : 'Exit price'} name="price" {...field} />
      <FieldPair>
        <FormTextField
          hint={isEntry ? undefined : 'Enter less to close a part'}
          label="Quantity"
          name="qty"
          {...field}
        />
        <FormTextField label="Fee" name="fee" placeholder="0" {...field} />
      </FieldPair>
      <FormInstantField control={form.control} label={isEntry ? 'Entry' : 'Exit'} name="executedAt" />
    </WriteSheet>
  );
}
