import { Big } from 'big.js';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Stepper } from '@/features/plans/components/Stepper';
import { TimezoneField } from '@/features/plans/components/TimezoneField';
import { WeekdayPicker } from '@/features/plans/components/WeekdayPicker';
import {
  buildParameterSchema,
  buildParameterValues,
  type Parameters,
  type ParameterValues,
} from '@/features/plans/parameterForm';
import { useLiveForm } from '@/features/plans/useLiveForm';
import { DateTimeField } from '@/features/shared/DateTimeField';
import { useAccount } from '@/hooks/useAccount';
import type { CatalogParameter } from '@/services/api/generated';
import { formatInstant } from '@/utils/dates';
import { formatMoney, parseDecimal } from '@/utils/numbers';

const AMOUNT_STEP = 50;

type ParameterFieldsProps = {
  maxPercent: number;
  onEdit: (params: Parameters | null) => void;
  parameters: CatalogParameter[];
  params: Parameters;
};

/** The form of one optional rule. */
export function ParameterFields({ maxPercent, onEdit, parameters, params }: ParameterFieldsProps) {
  const { accountSize, baseCurrency } = useAccount();
  const { getError, setValue, values } = useLiveForm<ParameterValues, Parameters>({
    buildSchema: () => buildParameterSchema(parameters, maxPercent),
    defaultValues: buildParameterValues(params),
    onEdit,
  });
  const isPercent = values.unit === 'percent';
  const limit = parseDecimal(String(values.value));

  /** A limit keeps its size when its unit changes. */
  function changeChoice(key: string, choice: string) {
    if (key === 'unit' && choice !== values.unit && accountSize !== null && limit !== null) {
      const converted = isPercent
        ? Big(limit).times(accountSize).div(100)
        : Big(limit).times(100).div(accountSize);
      setValue('value', converted.round(2).toFixed());
    }
    setValue(key, choice);
  }

  function describeLimitAmount() {
    if (!isPercent || accountSize === null || limit === null) return undefined;
    const amount = Big(limit).times(accountSize).div(100);
    return `That is ${formatMoney(amount.toFixed(), baseCurrency, { isWhole: amount.mod(1).eq(0) })}`;
  }

  return parameters.map((parameter) => {
    const { key, kind, label, maximum, minimum, options, step, suffix } = parameter;
    const value = values[key] ?? '';
    const error = getError(key);
    if (Array.isArray(value))
      return <WeekdayPicker days={value} error={error} key={key} onChange={(days) => setValue(key, days)} />;

    const onChange = (text: string) => setValue(key, text);
    switch (kind) {
      case 'choice':
        return (
          <SegmentedControl
            key={key}
            label={label}
            onChange={(choice) => changeChoice(key, choice)}
            options={options}
            value={value}
          />
        );
      case 'time':
        // A time of day has no date, so the picker edits it on an arbitrary day in UTC.
        return (
          <DateTimeField
            error={error}
            key={key}
            label={label}
            mode="time"
            onChange={(date) => onChange(formatInstant(date, 'HH:mm', 'UTC'))}
            timezone="UTC"
            value={new Date(`2000-01-01T${value}:00Z`)}
          />
        );
      case 'timezone':
        return <TimezoneField key={key} label={label} onChange={onChange} value={value} />;
      case 'limit':
        return (
          <Stepper
            error={error}
            hint={describeLimitAmount()}
            isLabelHidden
            key={key}
            label={label}
            maximum={isPercent ? maxPercent : maximum}
            minimum={minimum}
            onChange={onChange}
            step={isPercent ? (step ?? 1) : AMOUNT_STEP}
            suffix={isPercent ? '%' : baseCurrency}
            text={value}
          />
        );
      default:
        return (
          <Stepper
            error={error}
            isInteger={kind === 'integer'}
            key={key}
            label={label}
            maximum={maximum}
            minimum={minimum}
            onChange={onChange}
            step={step ?? 1}
            suffix={suffix}
            text={value}
          />
        );
    }
  });
}
