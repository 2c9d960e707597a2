import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { HistorySection } from '@/features/connections/components/HistorySection';
import { RemoveConnectionSheet } from '@/features/connections/components/RemoveConnectionSheet';
import { StatusNotices } from '@/features/connections/components/StatusNotices';
import { SyncCard } from '@/features/connections/components/SyncCard';
import { openImport, openVenueSetup } from '@/features/connections/navigation';
import { ImportList } from '@/features/imports/components/ImportList';
import { ErrorNotice } from '@/features/shared/ErrorNotice';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useIsOffline } from '@/hooks/useIsOffline';
import {
  useListVenuesQuery,
  useSyncConnectionMutation,
  type ConnectionSummary,
} from '@/services/api/generated';

type ConnectionDetailProps = { connection: ConnectionSummary; onRefresh: () => unknown };

export function ConnectionDetail({ connection, onRefresh }: ConnectionDetailProps) {
  const { id, isPaused, kind, name, tradeCount, venue } = connection;
  const isOffline = useIsOffline();
  const guide = useCachedQuery(useListVenuesQuery()).data?.items.find((item) => item.id === venue);
  const [isRemoving, setIsRemoving] = useState(false);

  return (
    <Screen
      footer={!isPaused && <MainAction connection={connection} />}
      onRefresh={onRefresh}
      subtitle={kind === 'api' ? 'Read-only connection' : 'Imported from files'}
      title={name}
    >
      <SyncCard connection={connection} />
      <StatusNotices connection={connection} />
      <HistorySection connection={connection} guide={guide} />
      <ImportList connectionId={id} />
      <SectionHeader title="Manage" />
      <ListCard>
        {tradeCount > 0 && (
          <ListRow
            leading={<IconCircle name="journal" />}
            onPress={() => router.push({ params: { connectionId: id, title: name }, pathname: '/trades' })}
            title="See its trades"
          />
        )}
        {kind === 'api' && !isPaused && (
          <ListRow
            leading={<IconCircle name="upload" />}
            onPress={() => openImport(id)}
            title="Import a file"
          />
        )}
        {guide && !isPaused && (
          <ListRow
            leading={<IconCircle name="key" />}
            onPress={() => openVenueSetup(venue)}
            subtitle={kind === 'file' ? 'New trades then arrive without files' : undefined}
            title={kind === 'api' ? 'Replace the key' : 'Add a read-only key'}
          />
        )}
        <ListRow
          isDisabled={isOffline}
          leading={<IconCircle name="delete" tone="danger" />}
          onPress={() => setIsRemoving(true)}
          title={`Remove ${name}`}
          titleColor="danger"
        />
      </ListCard>
      <RemoveConnectionSheet
        connection={connection}
        isVisible={isRemoving}
        onClose={() => setIsRemoving(false)}
      />
    </Screen>
  );
}

type MainActionProps = { connection: ConnectionSummary };

function MainAction({ connection: { hasKey, id, kind, status, venue } }: MainActionProps) {
  const isOffline = useIsOffline();
  const [syncConnection, { error, isLoading }] = useSyncConnectionMutation();
  if (kind === 'file') return <Button icon="upload" label="Import a file" onPress={() => openImport(id)} />;

  const isRevoked = status === 'revoked';
  const isSyncing = isLoading || status === 'syncing';
  const idleLabel = isRevoked ? 'Try the same key again' : 'Sync now';
  return (
    <>
      <ErrorNotice error={error} />
      {isRevoked && <Button icon="key" label="Reconnect" onPress={() => openVenueSetup(venue)} />}
      {hasKey && (
        <Button
          icon="sync"
          isDisabled={isOffline}
          isLoading={isSyncing && !isOffline}
          label={isSyncing ? 'Syncing' : idleLabel}
          onPress={() => void syncConnection({ connectionId: id })}
          variant={isRevoked ? 'secondary' : 'primary'}
        />
      )}
    </>
  );
}
