import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { TIMEFRAME_OPTIONS } from '@/features/market/labels';
import { OperandFields } from '@/features/plans/components/OperandFields';
import { Stepper } from '@/features/plans/components/Stepper';
import {
  buildConditionSchema,
  buildConditionValues,
  buildDefaultOperand,
  type ConditionValues,
  getScale,
  isCross,
  listComparableSources,
  type OperandValues,
} from '@/features/plans/conditionForm';
import { useLiveForm } from '@/features/plans/useLiveForm';
import type { ConditionRule, RuleCatalog } from '@/services/api/generated';

type Condition = ConditionRule['params'];

const COMPARISONS = [
  { label: 'Is above', value: 'above' },
  { label: 'Is below', value: 'below' },
  { label: 'Crossed above', value: 'crossesAbove' },
  { label: 'Crossed below', value: 'crossesBelow' },
] as const;

type ConditionFieldsProps = {
  catalog: RuleCatalog;
  condition: Condition;
  onEdit: (condition: Condition | null) => void;
};

/** The form of one entry condition. */
export function ConditionFields({ catalog, condition, onEdit }: ConditionFieldsProps) {
  const { getError, setValue, values } = useLiveForm<ConditionValues, Condition>({
    buildSchema: (editedValues) => buildConditionSchema(catalog, editedValues),
    defaultValues: buildConditionValues(condition),
    onEdit,
  });
  const scale = getScale(catalog, values.left.source);

  /** The other side starts afresh when it can no longer be compared with this one. */
  function changeLeft(left: OperandValues) {
    const newScale = getScale(catalog, left.source);
    setValue('left', left);
    if (newScale === scale && listComparableSources(catalog, left.source).includes(values.right.source))
      return;
    const priceScaleSource = left.source === 'price' ? 'sma' : 'price';
    setValue(
      'right',
      buildDefaultOperand(catalog, newScale === 'price' ? priceScaleSource : 'number', newScale),
    );
  }

  return (
    <>
      <SegmentedControl
        label="Timeframe"
        onChange={(timeframe) => setValue('timeframe', timeframe)}
        options={TIMEFRAME_OPTIONS}
        value={values.timeframe}
      />
      <OperandFields
        catalog={catalog}
        getError={(path) => getError(`left.${path}`)}
        label="When"
        onChange={changeLeft}
        operand={values.left}
        scale={scale}
        sources={['price', ...catalog.indicators.map(({ key }) => key)]}
      />
      <SelectField
        label="Comparison"
        onChange={(comparison) => setValue('comparison', comparison)}
        options={COMPARISONS}
        value={values.comparison}
      />
      <OperandFields
        catalog={catalog}
        getError={(path) => getError(`right.${path}`)}
        label="Compared with"
        onChange={(right) => setValue('right', right)}
        operand={values.right}
        scale={scale}
        sources={listComparableSources(catalog, values.left.source)}
      />
      {isCross(values.comparison) && (
        <Stepper
          error={getError('withinBars')}
          isInteger
          label="Within the last"
          maximum={catalog.maxWithinBars}
          minimum={1}
          onChange={(text) => setValue('withinBars', text)}
          step={1}
          suffix="bars"
          text={values.withinBars}
        />
      )}
    </>
  );
}
