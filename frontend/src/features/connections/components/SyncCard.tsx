import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { FittedText } from '@/components/ui/FittedText';
import { MetricGrid } from '@/components/ui/MetricGrid';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { getStatusBadge } from '@/features/connections/status';
import { useAccount } from '@/hooks/useAccount';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { ConnectionSummary } from '@/services/api/generated';
import { formatAge, formatTime } from '@/utils/dates';
import { formatCount } from '@/utils/numbers';

type SyncCardProps = { connection: ConnectionSummary };

export function SyncCard({ connection }: SyncCardProps) {
  const { timezone } = useAccount();
  const now = useCurrentTime();
  const { kind, lastSyncAt, name, status, syncProgress, tradeCount } = connection;
  const badge = getStatusBadge(connection);
  return (
    <Card leadTone={badge.tone}>
      <Row gap="md">
        <Avatar name={name} size={44} />
        <View style={styles.count}>
          <FittedText isNumeric variant="title">
            {formatCount(tradeCount, 'trade')}
          </FittedText>
          <Text color="muted" variant="caption">
            in your journal
          </Text>
        </View>
        <Badge {...badge} />
      </Row>
      {status === 'syncing' && (
        <>
          <ProgressBar fraction={syncProgress} label="Sync progress" />
          <Text color="muted" variant="caption">
            Reading your trades. You can leave this screen.
          </Text>
        </>
      )}
      {kind === 'api' && status !== 'syncing' && (
        <MetricGrid
          metrics={[
            { label: 'Last sync', value: lastSyncAt ? formatAge(lastSyncAt, timezone, now) : 'Not yet' },
            {
              label: status === 'error' ? 'Next try' : 'Next sync',
              value: describeNextSync(connection, timezone),
            },
          ]}
        />
      )}
    </Card>
  );
}

function describeNextSync({ isPaused, nextSyncAt, status }: ConnectionSummary, timezone: string): string {
  if (isPaused || status === 'revoked') return 'Stopped';
  return nextSyncAt ? formatTime(nextSyncAt, timezone) : 'When you ask';
}

const styles = StyleSheet.create({
  count: { flex: 1 },
});
