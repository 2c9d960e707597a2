import { useController, type Control } from 'react-hook-form';

import { Chip } from '@/components/ui/Chip';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { formatThreshold } from '@/features/alerts/labels';
import { getDirection, priceFormSchema, type PriceFormValues } from '@/features/alerts/priceForm';
import type { AssetSummary } from '@/services/api/generated';
import { formatPercent, formatPrice } from '@/utils/numbers';

const SHORTCUT_PERCENTS = [-5, -2, 2, 5];

type PriceFieldsProps = {
  asset: AssetSummary;
  control: Control<PriceFormValues, unknown, { threshold: number }>;
  price: number;
};

export function PriceFields({ asset, control, price }: PriceFieldsProps) {
  const { field } = useController({ control, name: 'threshold' });
  const threshold = priceFormSchema.safeParse({ threshold: field.value }).data?.threshold;

  return (
    <>
      <FormTextField
        control={control}
        keyboardType="decimal-pad"
        label="Alert price"
        name="threshold"
        placeholder={formatPrice(price, asset.pricePrecision)}
        trailing={<Text color="muted">{asset.currency}</Text>}
      />
      <Row>
        {SHORTCUT_PERCENTS.map((percent) => (
          <Chip
            isStretched
            key={percent}
            label={formatPercent(percent, { decimals: 0, isSigned: true })}
            onPress={() => field.onChange((price * (1 + percent / 100)).toFixed(asset.pricePrecision))}
          />
        ))}
      </Row>
      {threshold !== undefined && <Notice icon="bell" message={describeThreshold(asset, threshold, price)} />}
    </>
  );
}

function describeThreshold(asset: AssetSummary, threshold: number, price: number): string {
  const direction = getDirection(threshold, price);
  const move = `${direction === 'above' ? 'rises' : 'falls'} to ${formatThreshold(threshold, asset.pricePrecision)}`;
  const distance = formatPercent(Math.abs(threshold / price - 1) * 100);
  return `You’ll hear once, when ${asset.displaySymbol} ${move}. That is ${distance} ${direction} the last price.`;
}
