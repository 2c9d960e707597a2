import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListCard } from '@/components/ui/ListCard';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonCard } from '@/components/ui/SkeletonCard';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { Text } from '@/components/ui/Text';
import { ConnectionLimitNotice } from '@/features/connections/components/ConnectionLimitNotice';
import { ConnectionRow } from '@/features/connections/components/ConnectionRow';
import { openImport, openVenues } from '@/features/connections/navigation';
import { QueryView } from '@/features/shared/QueryView';
import { useAccount } from '@/hooks/useAccount';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useListConnectionsQuery, type ConnectionSummary } from '@/services/api/generated';
import { formatCount } from '@/utils/numbers';

export function ConnectionsScreen() {
  const connections = useCachedQuery(useListConnectionsQuery());
  const hasConnections = Boolean(connections.data?.items.length);
  return (
    <Screen
      footer={
        hasConnections && (
          <>
            <Button icon="link" label="Connect a broker" onPress={openVenues} />
            <Button icon="upload" label="Import a file" onPress={openImport} variant="secondary" />
          </>
        )
      }
      onRefresh={connections.refetch}
      subtitle="Where your trades come from"
      title="Connections"
    >
      <QueryView
        query={connections}
        skeleton={
          <>
            <SkeletonCard height={86} />
            <SkeletonRows rowCount={3} />
          </>
        }
      >
        {({ items }) =>
          hasConnections ? (
            <ConnectionList connections={items} />
          ) : (
            <EmptyState
              action={{ label: 'Connect a broker', onPress: openVenues }}
              icon="link"
              message="Connect once with a read-only key, or import a file from any broker. Evenkeel can never trade or move your money."
              secondaryAction={{ label: 'Import a file', onPress: openImport }}
              title="Let your journal fill itself"
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

type ConnectionListProps = { connections: ConnectionSummary[] };

function ConnectionList({ connections }: ConnectionListProps) {
  const { limits } = useAccount();
  const activeCount = connections.filter(({ isPaused }) => !isPaused).length;
  const tradeCount = connections.reduce((total, connection) => total + connection.tradeCount, 0);
  return (
    <>
      <Card leadTone="accent">
        <Row gap="md">
          <IconCircle name="sync" size={48} />
          <View style={styles.summary}>
            <Text isNumeric variant="title">
              {formatCount(tradeCount, 'trade')}
            </Text>
            <Text color="muted" variant="caption">
              {activeCount} of {formatCount(limits.connectionCount, 'broker')} ·{' '}
              {limits.hasAutomaticSync ? 'keys sync every 15 min' : 'syncs when you ask'}
            </Text>
          </View>
        </Row>
      </Card>
      <SectionHeader title="Your brokers" />
      <ListCard>
        {connections.map((connection) => (
          <ConnectionRow connection={connection} key={connection.id} />
        ))}
      </ListCard>
      {connections.length >= limits.connectionCount && <ConnectionLimitNotice />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: 2 },
});
