import { Big } from 'big.js';

import { Notice } from '@/components/ui/Notice';
import type { BrokerTotal, ImportDetail } from '@/services/api/generated';
import { formatCount, formatMoney, formatNumber } from '@/utils/numbers';

type PreviewNoticesProps = { detail: ImportDetail };

/** What the import does beyond adding trades, and how its P&L compares with the broker's. */
export function PreviewNotices({ detail }: PreviewNoticesProps) {
  const { brokerTotals, replacedManualCount, unpricedFees, updatedTradeCount } = detail;
  const fees = Object.entries(unpricedFees).map(([asset, qty]) => `${formatNumber(qty)} ${asset}`);
  return (
    <>
      {brokerTotals.map((total) => (
        <BrokerTotalNotice key={total.currency} total={total} />
      ))}
      {updatedTradeCount > 0 && (
        <Notice
          icon="sync"
          message={`Adds fills to ${formatCount(updatedTradeCount, 'trade')} already in your journal.`}
        />
      )}
      {replacedManualCount > 0 && (
        <Notice
          icon="swap"
          message={`Replaces ${formatCount(replacedManualCount, 'trade')} you entered by hand or restored from an export. Tags, notes and stops are kept.`}
        />
      )}
      {fees.length > 0 && (
        <Notice
          message={`Fees of ${fees.join(' and ')} have no price in this file, so they aren’t in the P&L.`}
          tone="warning"
        />
      )}
    </>
  );
}

function BrokerTotalNotice({ total }: { total: BrokerTotal }) {
  const formatPnl = (pnl: string) => formatMoney(pnl, total.currency, { isSigned: true });
  const [computed, stated] = [formatPnl(total.computedPnl), formatPnl(total.statedPnl)];
  const scope = `on ${formatCount(total.tradeCount, 'closed trade')}${total.isBeforeFees ? ', before fees' : ''}`;
  // Two totals on either side of a half cent round apart.
  if (computed === stated || Big(total.computedPnl).minus(total.statedPnl).abs().lt('0.0001')) {
    return <Notice icon="checkCircle" message={`Matches your broker: ${stated} ${scope}.`} tone="success" />;
  }
  return (
    <Notice
      message={`We get ${computed} and your broker ${stated} ${scope}. The file may start in the middle of a position.`}
      tone="warning"
    />
  );
}
