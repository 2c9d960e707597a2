import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { ConnectionLimitNotice } from '@/features/connections/components/ConnectionLimitNotice';
import { openConnection, openImport, openVenueSetup } from '@/features/connections/navigation';
import { getStatusBadge } from '@/features/connections/status';
import { useVenueAccess } from '@/features/connections/useVenueAccess';
import { QueryView } from '@/features/shared/QueryView';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useListVenuesQuery, type VenueGuide } from '@/services/api/generated';

export function VenuesScreen() {
  const venues = useCachedQuery(useListVenuesQuery());
  const { isAtLimit } = useVenueAccess();
  return (
    <Screen subtitle="Connect once, and your journal fills itself" title="Connect a broker">
      {isAtLimit ? (
        <ConnectionLimitNotice />
      ) : (
        <Notice
          icon="shield"
          message="We take read-only keys only. Evenkeel can never trade or move money."
        />
      )}
      <QueryView query={venues} skeleton={<SkeletonRows rowCount={6} />}>
        {({ fileBrokerNames, items }) => (
          <>
            <ListCard leadTone="accent">
              {items.map((guide) => (
                <VenueRow guide={guide} key={guide.id} />
              ))}
            </ListCard>
            <SectionHeader title="Any other broker" />
            <ListCard>
              <ListRow
                leading={<IconCircle name="upload" />}
                onPress={openImport}
                subtitle={`${fileBrokerNames.join(', ')}, or any table of trades`}
                title="Import a file"
              />
            </ListCard>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

type VenueRowProps = { guide: VenueGuide };

function VenueRow({ guide }: VenueRowProps) {
  const { findConnection, isVenueLocked } = useVenueAccess();
  const connection = findConnection(guide.id);
  const row = { leading: <Avatar name={guide.name} />, subtitle: guide.markets, title: guide.name };
  return connection?.kind === 'api' ? (
    <ListRow
      {...row}
      onPress={() => openConnection(connection.id)}
      trailing={<Badge {...getStatusBadge(connection)} />}
    />
  ) : (
    <ListRow
      {...row}
      onPress={() => openVenueSetup(guide.id)}
      trailing={isVenueLocked(guide.id) ? <Icon color="muted" name="lock" size={18} /> : undefined}
    />
  );
}
