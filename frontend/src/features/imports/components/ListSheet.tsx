import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import { ListCardItem } from '@/components/ui/ListCardItem';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

type ListSheetProps<Item> = {
  footer?: ReactNode;
  introduction?: string;
  items: Item[];
  onClose: () => void;
  renderRow: (item: Item) => ReactNode;
  title: string;
};

/** An open sheet with a list of up to several hundred rows. */
export function ListSheet<Item>({ introduction, items, renderRow, ...sheet }: ListSheetProps<Item>) {
  return (
    <Sheet isScrollable={false} isVisible {...sheet}>
      {introduction ? <Text color="muted">{introduction}</Text> : null}
      <FlashList
        data={items}
        renderItem={({ index, item }) => (
          <ListCardItem isFirst={index === 0} isLast={index === items.length - 1}>
            {renderRow(item)}
          </ListCardItem>
        )}
      />
    </Sheet>
  );
}
