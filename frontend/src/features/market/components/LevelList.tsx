import { View } from 'react-native';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { getBarDate } from '@/features/market/barTimes';
import { LEVEL_TITLES, LEVEL_TONES } from '@/features/market/labels';
import { useAccount } from '@/hooks/useAccount';
import type { PriceLevel, Timeframe } from '@/services/api/generated';
import { formatDate } from '@/utils/dates';
import { formatPercent, formatPrice } from '@/utils/numbers';

type LevelListProps = { levels: PriceLevel[]; pricePrecision: number; timeframe: Timeframe };

export function LevelList({ levels, pricePrecision, timeframe }: LevelListProps) {
  const { timezone } = useAccount();
  return (
    <ListCard>
      {levels.length === 0 && (
        <ListRow subtitle="Price hasn’t turned clearly on this chart." title="No clear levels" />
      )}
      {levels.map(({ distancePct, kind, lastTouchAt, price, touchCount }) => {
        const date = formatDate(getBarDate(lastTouchAt, timeframe, timezone));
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
