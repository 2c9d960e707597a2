import { formatNumber } from '@/utils/numbers';
import { decimalSchema } from '@/utils/validation';

type Bounds = { maxDecimals?: number; maximum: number | null; minimum: number | null };

/** Returns a schema that turns typed text into a number within the catalog's bounds. */
export function buildNumberSchema({ maxDecimals = Infinity, maximum, minimum }: Bounds) {
  return decimalSchema.transform((text, context) => {
    const value = Number(text);
    const decimalCount = text.split('.')[1]?.length ?? 0;
    if (minimum !== null && value < minimum) context.addIssue(`Enter at least ${formatNumber(minimum)}.`);
    else if (maximum !== null && value > maximum) context.addIssue(`Enter at most ${formatNumber(maximum)}.`);
    else if (decimalCount > maxDecimals)
      context.addIssue(
        maxDecimals === 0
          ? 'Enter a whole number.'
          : `Use at most ${maxDecimals} decimals, and no thousands separator.`,
      );
    return value;
  });
}
