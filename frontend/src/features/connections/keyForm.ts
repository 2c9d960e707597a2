/** The defaults and the validation of a venue's form, both built from the server's description of it. */
import { z } from 'zod';

import type { KeyField } from '@/services/api/generated';

/** Keyed by `KeyField['name']`. */
export type KeyValues = Record<string, string>;

export function buildDefaultValues(fields: KeyField[]): KeyValues {
  return Object.fromEntries(fields.map(({ name, options }) => [name, options[0]?.value ?? '']));
}

function buildFieldSchema({ inputType, isRequired }: KeyField) {
  const text = z
    .string()
    .trim()
    .min(isRequired ? 1 : 0, 'Fill this in to connect.');
  return inputType === 'digits' ? text.regex(/^\d*$/, 'Use digits only.') : text;
}

export function buildKeySchema(fields: KeyField[]) {
  return z.object(Object.fromEntries(fields.map((field) => [field.name, buildFieldSchema(field)])));
}
