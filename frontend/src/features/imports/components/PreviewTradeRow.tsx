import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { PreviewTrade } from '@/services/api/generated';
import { formatDate, getLocalDate } from '@/utils/dates';
import { formatCount, formatMoney, formatNumber, getSignTone } from '@/utils/numbers';

type PreviewTradeRowProps = { timezone: string; trade: PreviewTrade };

export function PreviewTradeRow({ timezone, trade }: PreviewTradeRowProps) {
  const { currency, fees, fillCount, kind, listedAt, openQty, pnl, side, symbol } = trade;
  const holding = kind === 'equity' ? formatCount(Number(openQty), 'share') : `size ${formatNumber(openQty)}`;
  return (
    <ListRow
      leading={<Avatar name={symbol} />}
      subtitle={`${formatCount(fillCount, 'fill')} · ${formatDate(getLocalDate(listedAt, timezone))}`}
      title={
        <>
          {symbol}{' '}
          <Text color="muted" variant="caption">
            {side === 'long' ? 'Long' : 'Short'}
          </Text>
        </>
      }
      trailing={
        <View>
          <Text align="right" color={pnl === null ? 'text' : getSignTone(pnl)} isNumeric variant="strong">
            {pnl === null ? 'Open' : formatMoney(pnl, currency, { isSigned: true })}
          </Text>
          <Text align="right" color="muted" isNumeric variant="caption">
            {pnl === null ? holding : `fees ${formatMoney(fees, currency)}`}
          </Text>
        </View>
      }
    />
  );
}
