import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Row';
import { SelectField } from '@/components/ui/SelectField';
import { TextField } from '@/components/ui/TextField';
import { Stepper } from '@/features/plans/components/Stepper';
import {
  buildDefaultOperand,
  findIndicator,
  type OperandSource,
  type OperandValues,
} from '@/features/plans/conditionForm';
import type { IndicatorScale, RuleCatalog } from '@/services/api/generated';

const NUMBER_FORMATS: Partial<Record<IndicatorScale, { step: number; suffix: string }>> = {
  changePercent: { step: 0.5, suffix: '%' },
  rangePercent: { step: 0.25, suffix: '%' },
  volumeRatio: { step: 0.1, suffix: '×' },
};

type OperandFieldsProps = {
  catalog: RuleCatalog;
  /** Takes a path within the operand, such as "params.period". */
  getError: (path: string) => string | undefined;
  label: string;
  onChange: (operand: OperandValues) => void;
  operand: OperandValues;
  /** The scale of the condition's first line. */
  scale: IndicatorScale;
  sources: OperandSource[];
};

/** One side of a condition: the price, a number, or an indicator's line with its parameters. */
export function OperandFields({
  catalog,
  getError,
  label,
  onChange,
  operand,
  scale,
  sources,
}: OperandFieldsProps) {
  const indicator = findIndicator(catalog, operand.source);
  const bounds = catalog.indicators.find((item) => item.scale === scale);
  const options = sources.map((source) => {
    const item = findIndicator(catalog, source);
    if (item) return { description: item.description, label: item.label, value: source };
    return source === 'price'
      ? { description: 'The close of the last finished bar', label: 'Price', value: source }
      : { description: 'A fixed value', label: 'A number', value: source };
  });

  return (
    <>
      <SelectField
        error={getError('source')}
        hint={indicator?.needsVolume ? 'Needs volume, which forex and indices may lack.' : undefined}
        label={label}
        onChange={(source) =>
          source !== operand.source && onChange(buildDefaultOperand(catalog, source, scale))
        }
        options={options}
        value={operand.source}
      />
      {operand.source === 'number' && (
        <Stepper
          error={getError('value')}
          isLabelHidden
          label="Value"
          maximum={bounds?.maximumValue ?? null}
          minimum={bounds?.minimumValue ?? null}
          onChange={(value) => onChange({ ...operand, value })}
          step={NUMBER_FORMATS[scale]?.step ?? 1}
          suffix={NUMBER_FORMATS[scale]?.suffix}
          text={operand.value}
        />
      )}
      {indicator && (indicator.lines.length > 1 || indicator.parameters.length > 0) && (
        <Row isWrapping style={styles.parameters}>
          {indicator.lines.length > 1 && (
            <SelectField
              label="Line"
              onChange={(line) => onChange({ ...operand, line })}
              options={indicator.lines.map((line) => ({ label: line.label, value: line.key }))}
              style={styles.parameter}
              value={operand.line}
            />
          )}
          {indicator.parameters.map(({ isInteger, key, label: parameterLabel }) => (
            <TextField
              error={getError(`params.${key}`)}
              inputMode={isInteger ? 'numeric' : 'decimal'}
              key={key}
              label={parameterLabel}
              maxLength={8}
              onChangeText={(text) => onChange({ ...operand, params: { ...operand.params, [key]: text } })}
              selectTextOnFocus
              style={styles.parameter}
              value={operand.params[key]}
            />
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  parameter: { flexBasis: '40%', flexGrow: 1 },
  parameters: { alignItems: 'flex-start' },
});
