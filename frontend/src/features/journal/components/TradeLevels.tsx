import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { formatTradePrice } from '@/features/journal/tradeFormat';
import type { LoadedTrade } from '@/features/journal/useTrade';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { useAccount } from '@/hooks/useAccount';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useUnlinkTradeMutation } from '@/services/api/generated';
import { formatDateTime } from '@/utils/dates';
import { formatMoney } from '@/utils/numbers';

type TradeLevelsProps = { trade: LoadedTrade };

/** The stop with its history, the target, and the planned trade that they may have come from. */
export function TradeLevels({ trade }: TradeLevelsProps) {
  const { timezone } = useAccount();
  const isOffline = useIsOffline();
  const [unlinkTrade, { error, isLoading }] = useUnlinkTradeMutation();
  const { currency, initialRisk, initialStop, plannedAt, stop, stopChanges = [], target } = trade;
  const formatLevel = (price: string | null) =>
    price ? formatTradePrice(price, trade.pricePrecision) : 'None';
  const riskText = initialRisk ? `1R is ${formatMoney(initialRisk, currency)}` : undefined;

  return (
    <>
      <ListCard>
        <ListRow
          subtitle={initialStop ? riskText : 'Add it to see this trade in R'}
          title="Initial stop"
          value={formatLevel(initialStop)}
        />
        {stopChanges.map((change, index) => (
          <ListRow
            key={index}
            subtitle={formatDateTime(change.changedAt, timezone)}
            title={change.stop ? 'Stop moved' : 'Stop removed'}
            value={`${formatLevel(change.previousStop)} → ${formatLevel(change.stop)}`}
          />
        ))}
        {stopChanges.length === 0 && stop !== initialStop && (
          <ListRow title="Last stop" value={formatLevel(stop)} />
        )}
        <ListRow title="Target" value={formatLevel(target)} />
      </ListCard>
      {plannedAt !== null && (
        <Notice
          action={
            isOffline || isLoading
              ? undefined
              : { label: 'Unlink', onPress: () => void unlinkTrade({ tradeId: trade.id }) }
          }
          icon="link"
          message={`Linked to the trade you planned on ${formatDateTime(plannedAt, timezone)}.`}
        />
      )}
      <ErrorNotice error={error} />
    </>
  );
}
