/** The trade form's values, its validation, and its conversion to and from the API's bodies. */
import { Big } from 'big.js';
import { z } from 'zod';

import type {
  InstrumentKind,
  JournalTrade,
  Side,
  TradeCreation,
  TradeTag,
  TradeUpdate,
} from '@/services/api/generated';
import { convertToUpdate } from '@/store/journal';
import { decimalSchema, positiveDecimalSchema } from '@/utils/validation';

export const MAX_NOTE_LENGTH = 5000;
const MAX_DECIMAL_COUNT = 18;
const MAX_INTEGER_DIGIT_COUNT = 15;
// Minutes are typed, so a time slightly ahead of the phone's clock is not a mistake.
const FUTURE_TOLERANCE_MS = 5 * 60_000;

function limitDigits(schema: typeof decimalSchema) {
  return schema.refine((value) => {
    const [integer = '', fraction = ''] = value.split('.');
    return integer.length <= MAX_INTEGER_DIGIT_COUNT && fraction.length <= MAX_DECIMAL_COUNT;
  }, 'That has too many digits.');
}

/** Makes an empty field null. */
export function allowEmpty(schema: typeof decimalSchema) {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable());
}

export const amountSchema = limitDigits(positiveDecimalSchema);
export const costSchema = limitDigits(
  decimalSchema.refine((value) => Number(value) >= 0, 'Enter 0 or more.'),
);

export const pastTimeSchema = z
  .date()
  .refine((time) => time.getTime() <= Date.now() + FUTURE_TOLERANCE_MS, 'That is in the future.');

/** Returns why `price` cannot be the first stop or the target of a trade, if it cannot. */
export function findLevelProblem(level: 'stop' | 'target', price: string | null, side: Side, entry: string) {
  const isBelow = (side === 'long') === (level === 'stop');
  if (price === null || Big(price).cmp(entry) === (isBelow ? -1 : 1)) return undefined;
  return `A ${side}’s ${level} goes ${isBelow ? 'below' : 'above'} the entry.`;
}

const fieldsSchema = z.object({
  closedAt: z.date(),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^([A-Z0-9]{2,12})?$/, 'Use a code, like USD.'),
  entry: amountSchema,
  exit: z.string(),
  fees: allowEmpty(costSchema),
  kind: z.custom<InstrumentKind | null>(),
  multiplier: allowEmpty(amountSchema),
  note: z.string().max(MAX_NOTE_LENGTH),
  openedAt: pastTimeSchema,
  qty: amountSchema,
  setupPlanId: z.string().nullable(),
  side: z.enum(['long', 'short']),
  status: z.enum(['closed', 'open', 'planned']),
  stop: allowEmpty(amountSchema),
  symbol: z
    .string()
    .trim()
    .toUpperCase()
    .min(1, 'Enter a symbol.')
    .max(40, 'That is too long for a symbol.')
    .regex(/^[ -~]*$/, 'Use Latin letters and digits.'),
  tag: z.custom<TradeTag | null>(),
  target: allowEmpty(amountSchema),
});

export type TradeFormValues = z.input<typeof fieldsSchema>;

/**
 * Rules that depend on another field read it from `typed`, so that every field reports its error at once.
 * `isMultiplierRequired` is set for a futures symbol whose contract size the server does not know.
 */
export function buildTradeSchema(typed: TradeFormValues, isMultiplierRequired: boolean) {
  const isClosed = typed.status === 'closed';
  const entry = amountSchema.safeParse(typed.entry).data;
  const buildLevelSchema = (level: 'stop' | 'target') =>
    allowEmpty(amountSchema).superRefine((price, context) => {
      const problem = entry && findLevelProblem(level, price, typed.side, entry);
      if (problem) context.addIssue(problem);
    });

  return fieldsSchema
    .extend({
      closedAt: isClosed
        ? pastTimeSchema.min(typed.openedAt, 'The exit can’t be before the entry.')
        : z.date().transform(() => null),
      exit: isClosed ? costSchema : z.string().transform(() => null),
      multiplier: allowEmpty(amountSchema).refine(
        (multiplier) => multiplier !== null || !isMultiplierRequired,
        'Enter what one point is worth per contract.',
      ),
      stop: buildLevelSchema('stop'),
      target: buildLevelSchema('target'),
    })
    .transform(({ closedAt, currency, fees, note, openedAt, ...values }): TradeCreation => ({
      ...values,
      closedAt: closedAt?.toISOString() ?? null,
      currency: currency || null,
      fees: fees ?? '0',
      note: note.trim() || null,
      openedAt: openedAt.toISOString(),
    }));
}

export function buildFormValues(creation: Partial<TradeCreation> = {}): TradeFormValues {
  const now = Date.now();
  return {
    closedAt: new Date(creation.closedAt ?? now),
    currency: creation.currency ?? '',
    entry: creation.entry ?? '',
    exit: creation.exit ?? '',
    fees: Number(creation.fees ?? 0) === 0 ? '' : (creation.fees ?? ''),
    kind: creation.kind ?? null,
    multiplier: creation.multiplier ?? '',
    note: creation.note ?? '',
    openedAt: new Date(creation.openedAt ?? now),
    qty: creation.qty ?? '',
    setupPlanId: creation.setupPlanId ?? null,
    side: creation.side ?? 'long',
    status: creation.status ?? 'closed',
    stop: creation.stop ?? '',
    symbol: creation.symbol ?? '',
    tag: creation.tag ?? null,
    target: creation.target ?? '',
  };
}

/** Returns `trade` as the form would submit it if nothing were changed. */
export function convertToCreation(trade: JournalTrade): TradeCreation {
  const { currency, kind, multiplier, note, qty, setupPlanId, side, status, symbol, tag, target } = trade;
  const limitDecimals = (price: string) =>
    /\.\d{19}/.test(price) ? Big(price).round(MAX_DECIMAL_COUNT).toFixed() : price;
  return {
    closedAt: trade.closedAt && new Date(trade.closedAt).toISOString(),
    currency,
    entry: limitDecimals(trade.entry),
    exit: trade.closedAt && trade.exit && limitDecimals(trade.exit),
    fees: trade.fees,
    kind,
    multiplier,
    note,
    openedAt: new Date(trade.openedAt).toISOString(),
    qty,
    setupPlanId,
    side,
    status,
    stop: trade.initialStop,
    symbol,
    tag,
    target,
  };
}

/** Sends only what changed, because a new size, price or time replaces the trade's fills. */
export function buildUpdate(original: TradeCreation, edited: TradeCreation): TradeUpdate {
  const before: Record<string, unknown> = convertToUpdate(original);
  const changes = Object.entries(convertToUpdate(edited)).filter(([field, value]) => value !== before[field]);
  // With another symbol, the server takes that symbol's defaults for any of these that is absent.
  const { currency, kind, multiplier } = edited;
  return {
    ...Object.fromEntries(changes),
    ...(edited.symbol !== original.symbol && { currency, kind, multiplier }),
  };
}
