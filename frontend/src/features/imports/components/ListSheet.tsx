import { FlashList } from '@shopify/flash-list';
import { Fragment, type ReactNode } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ListCardItem } from '@/components/ui/ListCardItem';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

// A short list sizes the sheet. A longer one is virtualized and fills the screen.
const MAX_SHORT_LIST_LENGTH = 8;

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
  const isShort = items.length <= MAX_SHORT_LIST_LENGTH;
  const renderItem = ({ index, item }: { index: number; item: Item }) => (
    <ListCardItem isFirst={index === 0} isLast={index === items.length - 1}>
      {renderRow(item)}
    </ListCardItem>
  );
  return (
    <Sheet isScrollable={isShort} isVisible {...sheet}>
      {introduction ? <Text color="muted">{introduction}</Text> : null}
      {isShort ? (
        <ListCard>
          {items.map((item, index) => (
            <Fragment key={index}>{renderRow(item)}</Fragment>
          ))}
        </ListCard>
      ) : (
        <FlashList data={items} renderItem={renderItem} />
      )}
    </Sheet>
  );
}
