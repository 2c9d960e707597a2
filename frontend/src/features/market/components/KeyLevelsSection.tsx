import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { LevelList } from '@/features/market/components/LevelList';
import { TIMEFRAME_LABELS } from '@/features/market/labels';
import { listNearestLevels } from '@/features/market/nearestLevels';
import { QueryView } from '@/features/shared/QueryView';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useListLevelsQuery, type AssetSummary, type Timeframe } from '@/services/api/generated';

type KeyLevelsSectionProps = { asset: AssetSummary; timeframe: Timeframe };

/** The nearest resistance and the nearest support. A report lists the others. */
export function KeyLevelsSection({ asset, timeframe }: KeyLevelsSectionProps) {
  const levels = useCachedQuery(useListLevelsQuery({ symbol: asset.symbol, timeframe }));

  return (
    <>
      <SectionHeader title={`Nearest levels · ${TIMEFRAME_LABELS[timeframe]}`} />
      <QueryView isCompact query={levels} skeleton={<SkeletonRows rowCount={2} />}>
        {({ items }) => (
          <LevelList
            levels={listNearestLevels(items)}
            pricePrecision={asset.pricePrecision}
            timeframe={timeframe}
          />
        )}
      </QueryView>
    </>
  );
}
