import { Fragment, useState, type ReactNode } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ListSheet } from '@/features/imports/components/ListSheet';
import { formatNumber } from '@/utils/numbers';

const SHOWN_ROW_COUNT = 3;

type PreviewSectionProps<Item> = {
  items: Item[];
  renderRow: (item: Item) => ReactNode;
  title: string;
  /** It exceeds the length of `items` where the server cut the list. */
  totalCount: number;
};

/** The first rows of a list, with the rest in a sheet. */
export function PreviewSection<Item>({ items, renderRow, title, totalCount }: PreviewSectionProps<Item>) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length === 0) return null;
  const isComplete = totalCount === items.length;
  const expandAction = {
    label: isComplete ? `See all ${totalCount}` : `See ${items.length} of ${formatNumber(totalCount)}`,
    onPress: () => setIsExpanded(true),
  };
  return (
    <>
      <SectionHeader action={totalCount > SHOWN_ROW_COUNT ? expandAction : undefined} title={title} />
      <ListCard>
        {items.slice(0, SHOWN_ROW_COUNT).map((item, index) => (
          <Fragment key={index}>{renderRow(item)}</Fragment>
        ))}
      </ListCard>
      {isExpanded && (
        <ListSheet items={items} onClose={() => setIsExpanded(false)} renderRow={renderRow} title={title} />
      )}
    </>
  );
}
