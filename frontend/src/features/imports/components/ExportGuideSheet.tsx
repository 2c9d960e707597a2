import { Avatar } from '@/components/ui/Avatar';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { EXPORT_GUIDES } from '@/features/imports/exportGuides';

type ExportGuideSheetProps = { isVisible: boolean; onClose: () => void };

export function ExportGuideSheet(props: ExportGuideSheetProps) {
  return (
    <Sheet title="Which file to export" {...props}>
      <ListCard>
        {Object.entries(EXPORT_GUIDES).map(([broker, guide]) => (
          <ListRow key={broker} leading={<Avatar name={broker} />} subtitle={guide} title={broker} />
        ))}
      </ListCard>
    </Sheet>
  );
}
