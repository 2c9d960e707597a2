import { View } from 'react-native';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { LEVEL_TONES } from '@/features/reports/components/LevelChart';
import { LEVEL_TITLES } from '@/features/reports/wording';
import type { PriceLevel } from '@/services/api/generated';
import { formatDate, getLocalDate } from '@/utils/dates';
import { formatPercent, formatPrice } from '@/utils/numbers';

type LevelListProps = { levels: PriceLevel[]; pricePrecision: number; timezone: string };

export function LevelList({ levels, pricePrecision, timezone }: LevelListProps) {
  return (
    <ListCard>
      {levels.length === 0 && (
        <ListRow subtitle="Price hasn’t turned clearly on this chart." title="No clear levels" />
      )}
      {levels.map(({ distancePct, kind, lastTouchAt, price, touchCount }) => {
        const date = formatDate(getLocalDate(lastTouchAt, timezone));
        const distance = Math.abs(distancePct);
        return (
          <ListRow
            key={price}
            subtitle={
              touchCount === 1 ? `Turned once, on ${date}` : `Turned ${touchCount} times, last on ${date}`
            }
            title={LEVEL_TITLES[kind]}
            trailing={
              <View>
                <Text align="right" color={LEVEL_TONES[kind]} isNumeric variant="strong">
                  {formatPrice(price, pricePrecision)}
                </Text>
                <Text align="right" color="muted" isNumeric variant="caption">
                  {formatPercent(distance, { decimals: distance < 1 ? 2 : 1 })}{' '}
                  {kind === 'support' ? 'below' : 'above'}
                </Text>
              </View>
            }
          />
        );
      })}
    </ListCard>
  );
}
