/** zod schemas for the text of number fields. Each outputs a decimal string with every typed digit. */
import { z } from 'zod';

import { parseDecimal } from '@/utils/numbers';

export const decimalSchema = z.string().transform((text, context) => {
  const value = parseDecimal(text);
  if (value !== null) return value;
  context.addIssue(text.trim() ? 'Use digits and one point or comma.' : 'Enter a number.');
  return z.NEVER;
});

export const positiveDecimalSchema = decimalSchema.refine((value) => Number(value) > 0, 'Enter more than 0.');
