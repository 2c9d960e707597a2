/** The form of an entry condition, built from the catalog's indicators. */
import { Big } from 'big.js';
import { z } from 'zod';

import { buildNumberSchema } from '@/features/plans/numberSchema';
import type {
  CatalogIndicator,
  Comparison,
  ConditionRule,
  IndicatorKey,
  IndicatorScale,
  RuleCatalog,
  Timeframe,
} from '@/services/api/generated';

type Condition = ConditionRule['params'];
type Operand = Condition['right'];

export type OperandSource = IndicatorKey | 'price' | 'number';
export type OperandValues = {
  line: string;
  params: Record<string, string>;
  source: OperandSource;
  value: string;
};
export type ConditionValues = {
  comparison: Comparison;
  left: OperandValues;
  right: OperandValues;
  timeframe: Timeframe;
  withinBars: string;
};

const NEUTRAL_NUMBERS: Record<IndicatorScale, number> = {
  changePercent: 0,
  deviation: 0,
  oscillator: 50,
  price: 100,
  priceDifference: 0,
  rangePercent: 2,
  trendStrength: 20,
  volumeRatio: 1.5,
};

export const NEW_CONDITION: Condition = {
  timeframe: '1h',
  left: { kind: 'indicator', indicator: 'rsi', line: 'value', params: { period: 14 } },
  comparison: 'above',
  right: { kind: 'number', value: 50 },
  withinBars: 1,
};

export function isCross(comparison: Comparison): boolean {
  return comparison === 'crossesAbove' || comparison === 'crossesBelow';
}

export function findIndicator(catalog: RuleCatalog, source: OperandSource): CatalogIndicator | undefined {
  return catalog.indicators.find(({ key }) => key === source);
}

export function getScale(catalog: RuleCatalog, source: OperandSource): IndicatorScale {
  return findIndicator(catalog, source)?.scale ?? 'price';
}

/** Returns the sources that a line from `leftSource` can be compared with. */
export function listComparableSources(catalog: RuleCatalog, leftSource: OperandSource): OperandSource[] {
  const scale = getScale(catalog, leftSource);
  const indicatorKeys = catalog.indicators.filter((item) => item.scale === scale).map(({ key }) => key);
  const canUsePrice = scale === 'price' && leftSource !== 'price';
  return ['number', ...(canUsePrice ? (['price'] as const) : []), ...indicatorKeys];
}

export function buildDefaultOperand(
  catalog: RuleCatalog,
  source: OperandSource,
  scale: IndicatorScale,
): OperandValues {
  const indicator = findIndicator(catalog, source);
  return {
    line: indicator?.lines[0]?.key ?? '',
    params: Object.fromEntries((indicator?.parameters ?? []).map((item) => [item.key, String(item.default)])),
    source,
    value: String(NEUTRAL_NUMBERS[scale]),
  };
}

function buildOperandValues(operand: Operand): OperandValues {
  if (operand.kind !== 'indicator') {
    const value = operand.kind === 'number' ? Big(operand.value).toFixed() : '';
    return { line: '', params: {}, source: operand.kind, value };
  }
  const params = Object.fromEntries(
    Object.entries(operand.params).map(([key, value]) => [key, String(value)]),
  );
  return { line: operand.line, params, source: operand.indicator, value: '' };
}

export function buildConditionValues(condition: Condition): ConditionValues {
  return {
    ...condition,
    left: buildOperandValues(condition.left),
    right: buildOperandValues(condition.right),
    withinBars: String(condition.withinBars),
  };
}

function buildIndicatorSchema({ key: indicator, parameters }: CatalogIndicator) {
  const fields = parameters.map(
    (item) =>
      [item.key, buildNumberSchema({ ...item, maxDecimals: item.isInteger ? 0 : undefined })] as const,
  );
  const params = z.object(Object.fromEntries(fields)).superRefine((values, context) => {
    for (const { key, lessThanKey } of parameters) {
      const higher = parameters.find((item) => item.key === lessThanKey);
      if (higher && Number(values[key]) >= Number(values[higher.key]))
        context.addIssue({ code: 'custom', message: `This must be below “${higher.label}”.`, path: [key] });
    }
  });
  return z
    .object({ line: z.string(), params })
    .transform((operand) => ({ kind: 'indicator' as const, indicator, ...operand }));
}

function buildLineSchema(catalog: RuleCatalog, source: OperandSource) {
  const indicator = findIndicator(catalog, source);
  return indicator
    ? buildIndicatorSchema(indicator)
    : z.object({}).transform(() => ({ kind: 'price' as const }));
}

function buildNumberOperandSchema(catalog: RuleCatalog, scale: IndicatorScale) {
  const bounds = catalog.indicators.find((item) => item.scale === scale);
  const value = buildNumberSchema({
    maximum: bounds?.maximumValue ?? null,
    minimum: bounds?.minimumValue ?? null,
  });
  return z.object({ value }).transform((operand) => ({ kind: 'number' as const, ...operand }));
}

/** The fields depend on the chosen sources, so the schema is built for the current `values`. */
export function buildConditionSchema(catalog: RuleCatalog, values: ConditionValues) {
  return z
    .object({
      timeframe: z.custom<Timeframe>(),
      left: buildLineSchema(catalog, values.left.source),
      comparison: z.custom<Comparison>(),
      right:
        values.right.source === 'number'
          ? buildNumberOperandSchema(catalog, getScale(catalog, values.left.source))
          : buildLineSchema(catalog, values.right.source),
      withinBars: isCross(values.comparison)
        ? buildNumberSchema({ maxDecimals: 0, maximum: catalog.maxWithinBars, minimum: 1 })
        : z.string().transform(() => 1),
    })
    .refine(({ left, right }) => JSON.stringify(left) !== JSON.stringify(right), {
      message: 'Both sides are the same line. Change a period or pick another.',
      path: ['right', 'source'],
    });
}
