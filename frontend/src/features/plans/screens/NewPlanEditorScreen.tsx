import { Redirect, useLocalSearchParams } from 'expo-router';

import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { PlanEditor } from '@/features/plans/components/PlanEditor';
import { QueryView } from '@/features/shared/QueryView';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useGetRuleCatalogQuery } from '@/services/api/generated';

export function NewPlanEditorScreen() {
  const params = useLocalSearchParams<{ direction: string; template: string }>();
  const catalog = useCachedQuery(useGetRuleCatalogQuery());
  const template = catalog.data?.templates.find(
    (item) => item.template === params.template && item.direction === params.direction,
  );

  if (template) {
    const name = `${template.name} ${template.direction}`;
    return <PlanEditor initialValues={{ ...template, isDefault: false, isScannerPlan: false, name }} />;
  }
  return (
    <Screen title="New plan">
      <QueryView query={catalog} skeleton={<SkeletonRows />}>
        {() => <Redirect href="/plans/new" />}
      </QueryView>
    </Screen>
  );
}
