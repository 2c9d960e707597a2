import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { Text } from '@/components/ui/Text';
import { TIMEFRAME_LABELS } from '@/features/market/labels';
import { QueryView } from '@/features/shared/QueryView';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useListLevelsQuery, type AssetSummary, type Timeframe } from '@/services/api/generated';
import { formatCount, formatPrice } from '@/utils/numbers';

type KeyLevelsSectionProps = { asset: AssetSummary; timeframe: Timeframe };

/** The nearest resistance and the nearest support. A report lists the others. */
export function KeyLevelsSection({ asset, timeframe }: KeyLevelsSectionProps) {
  const levels = useCachedQuery(useListLevelsQuery({ symbol: asset.symbol, timeframe }));

  return (
    <>
      <SectionHeader title={`Nearest levels · ${TIMEFRAME_LABELS[timeframe]}`} />
      <QueryView isCompact query={levels} skeleton={<SkeletonRows rowCount={2} />}>
        {({ items }) => (
          <ListCard>
            {[
              { level: items.filter(({ kind }) => kind === 'resistance').at(-1), title: 'Resistance' },
              { level: items.find(({ kind }) => kind === 'support'), title: 'Support' },
            ].map(({ level, title }) => (
              <ListRow
                key={title}
                subtitle={level ? formatCount(level.touchCount, 'touch', 'touches') : 'None in recent prices'}
                title={title}
                trailing={
                  <Text color={level ? 'text' : 'muted'} isNumeric variant="strong">
                    {level ? formatPrice(level.price, asset.pricePrecision) : '—'}
                  </Text>
                }
              />
            ))}
          </ListCard>
        )}
      </QueryView>
    </>
  );
}
