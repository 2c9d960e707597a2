import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { ListCardItem } from '@/components/ui/ListCardItem';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';

const MAX_OPTIONS_WITHOUT_SEARCH = 12;

export type Option<Value> = { description?: string; label: string; value: Value };

type OptionSheetProps<Value> = {
  isVisible: boolean;
  onClose: () => void;
  onSelect: (value: Value) => void;
  options: readonly Option<Value>[];
  title: string;
  value?: Value;
};

/** Picks one option and closes. A long list gets a search field. */
export function OptionSheet<Value extends string | number | null>({
  onSelect,
  options,
  value,
  ...sheet
}: OptionSheetProps<Value>) {
  const [query, setQuery] = useState('');
  const matches = options.filter(({ description = '', label }) =>
    `${label} ${description}`.toLowerCase().includes(query.trim().toLowerCase()),
  );

  function renderOption(option: Option<Value>) {
    return (
      <ListRow
        key={option.value}
        onPress={() => {
          setQuery('');
          sheet.onClose();
          onSelect(option.value);
        }}
        subtitle={option.description}
        title={option.label}
        titleColor={option.value === value ? 'accent' : 'text'}
        trailing={option.value === value && <Icon color="accent" name="check" />}
      />
    );
  }

  if (options.length <= MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <Sheet {...sheet}>
        <ListCard>{options.map(renderOption)}</ListCard>
      </Sheet>
    );
  }
  return (
    <Sheet isScrollable={false} {...sheet}>
      <TextField
        autoCorrect={false}
        icon="search"
        isLabelHidden
        label="Search"
        onChangeText={setQuery}
        value={query}
      />
      <FlashList
        data={matches}
        keyboardShouldPersistTaps="handled"
        keyExtractor={(option) => String(option.value)}
        ListEmptyComponent={<Text color="muted">Nothing matches “{query}”.</Text>}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ index, item }) => (
          <ListCardItem isFirst={index === 0} isLast={index === matches.length - 1}>
            {renderOption(item)}
          </ListCardItem>
        )}
      />
    </Sheet>
  );
}
