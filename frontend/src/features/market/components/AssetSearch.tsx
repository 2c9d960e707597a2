import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListCardItem } from '@/components/ui/ListCardItem';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { TextField } from '@/components/ui/TextField';
import { Spacing } from '@/constants/theme';
import { AssetRow } from '@/features/market/components/AssetRow';
import { ASSET_CLASS_LABELS } from '@/features/market/labels';
import { QueryView } from '@/features/shared/QueryView';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useSearchAssetsQuery, type AssetClass, type AssetSummary } from '@/services/api/generated';

const MAX_QUERY_LENGTH = 100;
const MAX_RESULT_COUNT = 500;
const DEBOUNCE_MS = 150;
const ASSET_CLASSES = Object.keys(ASSET_CLASS_LABELS) as AssetClass[];

type AssetSearchProps = {
  onSelect: (asset: AssetSummary) => void;
  /** A control beside each result. */
  renderAction?: (asset: AssetSummary) => ReactNode;
};

/** A search field, a class filter and the results. It fills its parent's height. */
export function AssetSearch({ onSelect, renderAction }: AssetSearchProps) {
  const [text, setText] = useState('');
  const [assetClass, setAssetClass] = useState<AssetClass>();
  const query = useDebouncedValue(text.trim(), DEBOUNCE_MS);
  const { currentData, data, error, refetch } = useSearchAssetsQuery({
    assetClass,
    limit: MAX_RESULT_COUNT,
    query,
  });
  // The previous results stay while the next load, but not in place of a failure.
  const results = error ? currentData : data;

  return (
    <>
      <TextField
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        icon="search"
        isLabelHidden
        label="Ticker or name"
        maxLength={MAX_QUERY_LENGTH}
        onChangeText={setText}
        returnKeyType="search"
        trailing={
          text !== '' && (
            <IconButton
              color="muted"
              icon="closeCircle"
              label="Clear"
              onPress={() => setText('')}
              variant="plain"
            />
          )
        }
        value={text}
      />
      <ChipRow>
        <Chip
          isSelected={!assetClass}
          label={query ? 'All' : 'Popular'}
          onPress={() => setAssetClass(undefined)}
        />
        {ASSET_CLASSES.map((value) => (
          <Chip
            isSelected={value === assetClass}
            key={value}
            label={ASSET_CLASS_LABELS[value]}
            onPress={() => setAssetClass(value)}
          />
        ))}
      </ChipRow>
      <QueryView query={{ data: results, error, refetch }} skeleton={<SkeletonRows rowCount={7} />}>
        {({ items }) => (
          <FlashList
            contentContainerStyle={styles.list}
            data={items}
            extraData={renderAction}
            key={`${assetClass}:${items[0]?.symbol}`}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            keyExtractor={(asset) => asset.symbol}
            ListEmptyComponent={
              <EmptyState
                action={assetClass && { label: 'Search all assets', onPress: () => setAssetClass(undefined) }}
                icon="search"
                message="Check the spelling, or try a ticker such as AAPL, BTC or EUR/USD."
                title="No asset found"
                tone="muted"
              />
            }
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={({ index, item }) => (
              <ListCardItem isFirst={index === 0} isLast={index === items.length - 1}>
                <AssetRow action={renderAction?.(item)} asset={item} onPress={() => onSelect(item)} />
              </ListCardItem>
            )}
          />
        )}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: Spacing.lg },
});
