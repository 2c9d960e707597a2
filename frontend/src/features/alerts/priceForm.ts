import { z } from 'zod';

import type { PriceDirection } from '@/services/api/generated';
import { positiveDecimalSchema } from '@/utils/validation';

const MAX_THRESHOLD = 1e12;

export const priceFormSchema = z.object({
  threshold: positiveDecimalSchema
    .transform(Number)
    .pipe(z.number().max(MAX_THRESHOLD, 'Enter a lower price.')),
});

export type PriceFormValues = z.input<typeof priceFormSchema>;

export function getDirection(threshold: number, price: number): PriceDirection {
  return threshold >= price ? 'above' : 'below';
}
