import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { DataGap, SkippedAssets } from '@/services/api/generated';
import { formatNumber } from '@/utils/numbers';

const MAX_LISTED_SYMBOL_COUNT = 60;

const REASONS: Record<DataGap, { explanation: string; title: string }> = {
  flatPrices: { explanation: 'The price hasn’t moved, so indicators would mislead.', title: 'Flat prices' },
  missingBars: { explanation: 'There are no prices on a timeframe that your rules use.', title: 'No data' },
  noVolume: { explanation: 'One of your rules needs volume, and there is none.', title: 'No volume' },
  shortHistory: { explanation: 'There are too few bars for one of your indicators.', title: 'Short history' },
  staleBars: { explanation: 'The latest bars haven’t arrived.', title: 'Out of date' },
};

type SkippedSheetProps = { groups: readonly SkippedAssets[]; isVisible: boolean; onClose: () => void };

function formatSymbols(symbols: readonly string[]): string {
  const hiddenCount = symbols.length - MAX_LISTED_SYMBOL_COUNT;
  const listed = symbols.slice(0, MAX_LISTED_SYMBOL_COUNT).join(', ');
  return hiddenCount > 0 ? `${listed} and ${formatNumber(hiddenCount)} more` : listed;
}

export function SkippedSheet({ groups, isVisible, onClose }: SkippedSheetProps) {
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title="Skipped assets">
      <Text color="muted">These couldn’t be checked, so they are never listed as matches.</Text>
      {groups.map(({ reason, symbols }) => (
        <Card key={reason}>
          <Row isSpread>
            <Text variant="strong">{REASONS[reason].title}</Text>
            <Badge hasDot={false} label={formatNumber(symbols.length)} />
          </Row>
          <Text color="muted" variant="caption">
            {REASONS[reason].explanation}
          </Text>
          <Text variant="caption">{formatSymbols(symbols)}</Text>
        </Card>
      ))}
    </Sheet>
  );
}
