import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { openConnection } from '@/features/connections/navigation';
import { getStatusBadge } from '@/features/connections/status';
import { useAccount } from '@/hooks/useAccount';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { ConnectionSummary } from '@/services/api/generated';
import { formatAge } from '@/utils/dates';
import { formatCount } from '@/utils/numbers';

type ConnectionRowProps = { connection: ConnectionSummary };

export function ConnectionRow({ connection }: ConnectionRowProps) {
  const { timezone } = useAccount();
  const now = useCurrentTime();
  const { id, lastSyncAt, name, tradeCount } = connection;
  const trades = formatCount(tradeCount, 'trade');
  return (
    <ListRow
      leading={<Avatar name={name} />}
      onPress={() => openConnection(id)}
      subtitle={lastSyncAt ? `${trades} · ${formatAge(lastSyncAt, timezone, now)}` : trades}
      title={name}
      trailing={<Badge {...getStatusBadge(connection)} />}
    />
  );
}
