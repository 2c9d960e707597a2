import { useWatch } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormTextField } from '@/components/ui/FormTextField';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { estimateTextWidth, useFontScale, useIsVeryNarrow } from '@/components/ui/textMetrics';
import { Spacing } from '@/constants/theme';
import type { LineDrag } from '@/features/planner/components/DraggableLines';
import {
  PRICE_NAMES,
  PRICE_STYLES,
  type Prices,
  type Terms,
  type TermsInput,
} from '@/features/planner/tradeTerms';
import type { PlannerInstrument } from '@/services/api/generated';

const FIELD_PADDING = 20;

type TermsControl = Control<TermsInput, unknown, Terms>;

type PriceFieldsProps = { control: TermsControl; drag: LineDrag | null; sideErrors: Partial<Prices> };

export function PriceFields({ control, drag, sideErrors }: PriceFieldsProps) {
  const prices = useWatch({ control, name: PRICE_NAMES });
  const fontScale = useFontScale();
  // The fields wrap before any of them hides a digit.
  const minWidth =
    Math.max(...prices.map((price) => estimateTextWidth(price, 'bodyLarge', fontScale))) + FIELD_PADDING;
  return (
    <Row isWrapping style={styles.fields}>
      {PRICE_NAMES.map((name) => (
        <FormTextField
          control={control}
          inputMode="decimal"
          key={name}
          label={PRICE_STYLES[name].label}
          name={name}
          selectTextOnFocus
          style={[styles.narrow, { minWidth }]}
          {...(sideErrors[name] && { error: sideErrors[name] })}
          {...(drag?.name === name && { value: drag.price })}
        />
      ))}
    </Row>
  );
}

type SizeFieldsProps = {
  control: TermsControl;
  instrument: PlannerInstrument;
  isSizeTyped: boolean;
  onUseRiskRule: () => void;
  qtyText: string;
  /** Null or undefined while the risk rule gives no size. */
  riskRuleQty: string | null | undefined;
};

export function SizeFields({
  control,
  instrument,
  isSizeTyped,
  onUseRiskRule,
  qtyText,
  riskRuleQty,
}: SizeFieldsProps) {
  const isVeryNarrow = useIsVeryNarrow();
  const isRuleTooTight = riskRuleQty === '0';
  const hasRuleSize = Boolean(riskRuleQty) && !isRuleTooTight;

  function getHint(): string | undefined {
    if (isRuleTooTight) return 'Even the smallest size risks more than your rule allows.';
    return hasRuleSize && !isSizeTyped ? 'Sized to your risk rule' : undefined;
  }

  return (
    <>
      <View style={isVeryNarrow ? styles.stackedFields : styles.sizeFields}>
        <FormTextField
          control={control}
          hint={getHint()}
          inputMode="decimal"
          label="Size"
          name="qty"
          selectTextOnFocus
          style={!isVeryNarrow && styles.wide}
          trailing={<Text color="muted">{instrument.sizeUnit}</Text>}
          value={qtyText}
        />
        <FormTextField
          control={control}
          inputMode="decimal"
          label={`Fees in ${instrument.currency}`}
          name="fees"
          placeholder="0"
          style={!isVeryNarrow && styles.narrow}
        />
      </View>
      {hasRuleSize && isSizeTyped && (
        <Row style={styles.action}>
          <TextButton label="Size to my risk rule" onPress={onUseRiskRule} />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin offsets the height of the touch target.
  action: { marginVertical: -10 },
  fields: { alignItems: 'flex-start' },
  narrow: { flex: 1 },
  sizeFields: { flexDirection: 'row', gap: Spacing.sm },
  stackedFields: { gap: Spacing.md },
  wide: { flex: 2.07 },
});
