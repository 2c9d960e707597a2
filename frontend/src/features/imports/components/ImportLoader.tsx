import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { QueryView } from '@/features/shared/QueryView';
import { api, useGetImportQuery, type ImportDetail } from '@/services/api/generated';

const POLL_INTERVAL_MS = 600;

type ImportLoaderProps = { children: (detail: ImportDetail) => ReactNode };

/** Loads the import that the route names, and polls it while its job runs. */
export function ImportLoader({ children }: ImportLoaderProps) {
  const { id: importId } = useLocalSearchParams<{ id: string }>();
  const isPending = api.endpoints.getImport.useQueryState({ importId }).currentData?.status === 'pending';
  const { currentData, error, refetch } = useGetImportQuery(
    { importId },
    { pollingInterval: isPending ? POLL_INTERVAL_MS : 0 },
  );
  if (currentData) return children(currentData);
  return (
    <Screen title="Check your import">
      <QueryView query={{ error, refetch }} skeleton={<SkeletonRows />}>
        {children}
      </QueryView>
    </Screen>
  );
}
