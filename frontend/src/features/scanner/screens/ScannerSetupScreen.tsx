import { Redirect, useLocalSearchParams } from 'expo-router';

import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { SetupEditor } from '@/features/scanner/components/SetupEditor';
import { QueryView } from '@/features/shared/QueryView';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useGetRuleCatalogQuery, useListPlansQuery } from '@/services/api/generated';

/** Edits the template that the route names, or else the current scanner plan. */
export function ScannerSetupScreen() {
  const params = useLocalSearchParams<{ direction?: string; template?: string }>();
  const catalog = useCachedQuery(useGetRuleCatalogQuery());
  const plans = useCachedQuery(useListPlansQuery());
  const setup = params.template
    ? catalog.data?.templates.find(
        ({ direction, template }) => template === params.template && direction === params.direction,
      )
    : plans.data?.items.find(({ isScannerPlan }) => isScannerPlan);

  if (setup) return <SetupEditor initialSetup={setup} />;
  return (
    <Screen title="Scanner rules">
      <QueryView<unknown> query={params.template ? catalog : plans} skeleton={<SkeletonRows />}>
        {() => <Redirect href="/scanner" />}
      </QueryView>
    </Screen>
  );
}
