import { useState } from 'react';

import { IconCircle } from '@/components/ui/IconCircle';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { formatQty, formatTradePrice, formatTradeTime } from '@/features/journal/tradeFormat';
import type { LoadedTrade } from '@/features/journal/useTrade';
import { useAccount } from '@/hooks/useAccount';
import type { TradeFill } from '@/services/api/generated';
import { formatMoney, formatNumber, getSignTone } from '@/utils/numbers';

const FILLS_PER_STEP = 20;

type TradeFillsProps = { trade: LoadedTrade };

export function TradeFills({ trade }: TradeFillsProps) {
  const { timezone } = useAccount();
  const [visibleCount, setVisibleCount] = useState(FILLS_PER_STEP);
  const { currency, fills, funding = '0', unpricedFees = {} } = trade;
  if (!fills) return null;

  function renderFill({ executedAt, fee, isEntry, pnl, price, qty }: TradeFill, index: number) {
    const isBuy = isEntry === (trade.side === 'long');
    const time =
      isEntry && !trade.hasOpenTime ? 'Time not stated' : formatTradeTime(executedAt, trade, timezone);
    return (
      <ListRow
        key={index}
        leading={
          <IconCircle
            name={isBuy ? 'arrowUp' : 'arrowDown'}
            size={32}
            tone={isEntry ? 'accent' : 'warning'}
          />
        }
        subtitle={Number(fee) === 0 ? time : `${time} · ${formatMoney(fee, currency)} fee`}
        title={`${isBuy ? 'Bought' : 'Sold'} ${formatQty(qty, trade)} at ${formatTradePrice(price, trade.pricePrecision)}`}
        trailing={
          pnl !== null && (
            <Text color={getSignTone(pnl)} isNumeric variant="control">
              {formatMoney(pnl, currency, { isSigned: true })}
            </Text>
          )
        }
      />
    );
  }

  return (
    <>
      <SectionHeader title="Fills" />
      <ListCard>
        {fills.slice(0, visibleCount).map(renderFill)}
        {fills.length > visibleCount && (
          <TextButton
            label={`Show more (${formatNumber(fills.length - visibleCount)} left)`}
            onPress={() => setVisibleCount(visibleCount + FILLS_PER_STEP)}
          />
        )}
        {Number(funding) !== 0 && (
          <ListRow
            subtitle="Counted in the fees"
            title="Funding cost"
            value={formatMoney(funding, currency)}
          />
        )}
        {Object.entries(unpricedFees).map(([asset, qty]) => (
          <ListRow
            key={asset}
            subtitle="Your broker gave no price, so it isn’t in the P&L"
            title={`Fee in ${asset}`}
            value={formatQty(qty, { isQtyInLots: false })}
          />
        ))}
      </ListCard>
    </>
  );
}
