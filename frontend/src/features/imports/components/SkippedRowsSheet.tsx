import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { SKIP_REASON_LABELS } from '@/features/imports/wording';
import type { SkippedRowGroup } from '@/services/api/generated';
import { formatNumber } from '@/utils/numbers';

type SkippedRowsSheetProps = { groups: SkippedRowGroup[]; isVisible: boolean; onClose: () => void };

export function SkippedRowsSheet({ groups, ...sheet }: SkippedRowsSheetProps) {
  return (
    <Sheet title="Rows left out" {...sheet}>
      <Text color="muted">These rows aren’t trades, so they stay out of your journal.</Text>
      <ListCard>
        {groups.map(({ lines, reason, rowCount }) => (
          <ListRow
            key={reason}
            subtitle={`${rowCount === 1 ? 'Row' : 'Rows'} ${lines.join(', ')}${rowCount > lines.length ? ' and more' : ''}`}
            title={SKIP_REASON_LABELS[reason]}
            value={formatNumber(rowCount)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
