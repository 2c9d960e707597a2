import { Sheet } from '@/components/ui/Sheet';
import { AssetSearch } from '@/features/market/components/AssetSearch';
import type { AssetSummary } from '@/services/api/generated';

type AssetPickerSheetProps = {
  isVisible: boolean;
  onClose: () => void;
  onSelect: (asset: AssetSummary) => void;
  title?: string;
};

/** Picks one asset and closes. */
export function AssetPickerSheet({ onSelect, title = 'Choose an asset', ...sheet }: AssetPickerSheetProps) {
  return (
    <Sheet isScrollable={false} title={title} {...sheet}>
      <AssetSearch
        onSelect={(asset) => {
          sheet.onClose();
          onSelect(asset);
        }}
      />
    </Sheet>
  );
}
