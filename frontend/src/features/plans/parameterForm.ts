/** The form of an optional rule, built from its entry in the catalog. */
import { z } from 'zod';

import { buildNumberSchema } from '@/features/plans/numberSchema';
import type { CatalogParameter, OptionalRule } from '@/services/api/generated';

export type ParameterValues = Record<string, string | number[]>;
export type Parameters = OptionalRule['params'];

export function buildParameterValues(params: Parameters): ParameterValues {
  return Object.fromEntries(
    Object.entries(params).map(([key, value]) => [key, Array.isArray(value) ? value : String(value)]),
  );
}

function buildFieldSchema(parameter: CatalogParameter) {
  switch (parameter.kind) {
    case 'integer':
      return buildNumberSchema({ ...parameter, maxDecimals: 0 });
    case 'limit':
      // This also keeps "1,000" from being read as 1 with a decimal comma.
      return buildNumberSchema({ ...parameter, maxDecimals: 2 });
    case 'number':
      return buildNumberSchema({ ...parameter, maxDecimals: 4 });
    case 'weekdays':
      return z.array(z.number()).min(1, 'Choose at least one day.');
    default:
      return z.string();
  }
}

export function buildParameterSchema(
  parameters: CatalogParameter[],
  maxPercent: number,
): z.ZodType<Parameters, ParameterValues> {
  const getLabel = (key: string) => parameters.find((parameter) => parameter.key === key)?.label;
  return z
    .object(Object.fromEntries(parameters.map((parameter) => [parameter.key, buildFieldSchema(parameter)])))
    .superRefine((values, context) => {
      for (const { atLeastKey, differentKey, key, kind } of parameters) {
        const addIssue = (message: string) => context.addIssue({ code: 'custom', message, path: [key] });
        if (kind === 'limit' && values.unit === 'percent' && Number(values[key]) > maxPercent)
          addIssue(`Enter at most ${maxPercent}%.`);
        if (atLeastKey && Number(values[key]) < Number(values[atLeastKey]))
          addIssue(`This can’t be below “${getLabel(atLeastKey)}”.`);
        if (differentKey && values[key] === values[differentKey])
          addIssue(`This can’t be the same as “${getLabel(differentKey)}”.`);
      }
    });
}
