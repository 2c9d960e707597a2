import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { AlertRow } from '@/features/alerts/components/AlertRow';
import { AlertSheet } from '@/features/alerts/components/AlertSheet';
import { AlertsLocked } from '@/features/alerts/components/AlertsLocked';
import { DeliverySettings } from '@/features/alerts/components/DeliverySettings';
import { useAlertActions } from '@/features/alerts/useAlertActions';
import { QueryView } from '@/features/shared/QueryView';
import { useAccount } from '@/hooks/useAccount';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useGetAlertsQuery, type AlertOverview, type AlertSummary } from '@/services/api/generated';
import { openPaywall } from '@/utils/navigation';

const ACCOUNT_ALERT_TYPES = ['rule', 'briefing', 'weeklyReview'] as const;

export function AlertsScreen() {
  const { hasAlerts } = useAccount().limits;
  const isOffline = useIsOffline();
  const alerts = useCachedQuery(useGetAlertsQuery());

  return (
    <Screen
      footer={
        hasAlerts && (
          <Button
            icon="add"
            isDisabled={isOffline}
            label="New alert"
            onPress={() => router.push('/alerts/new')}
          />
        )
      }
      onRefresh={alerts.refetch}
      title="Alerts"
    >
      <QueryView query={alerts} skeleton={<SkeletonRows rowCount={6} />}>
        {(overview) =>
          hasAlerts || overview.items.length > 0 ? <AlertLists {...overview} /> : <AlertsLocked />
        }
      </QueryView>
    </Screen>
  );
}

function AlertLists({ isEmailEnabled, items }: AlertOverview) {
  const { hasAlerts } = useAccount().limits;
  const { updateAlert } = useAlertActions();
  const [selectedId, setSelectedId] = useState<string>();
  const selectedAlert = items.find(({ id }) => id === selectedId);
  const assetAlerts = items.filter(({ asset }) => asset);

  function renderRow(alert: AlertSummary) {
    const hasOptions = alert.asset !== null || (hasAlerts && alert.localTime !== null);
    return (
      <AlertRow
        alert={alert}
        key={alert.id}
        onPress={hasOptions ? () => setSelectedId(alert.id) : undefined}
        onToggle={(active) => void updateAlert(alert, { active })}
      />
    );
  }

  return (
    <>
      {!hasAlerts && (
        <Notice
          action={{ label: 'See Pro', onPress: () => openPaywall('alerts') }}
          icon="pause"
          message="Your alerts are paused. They resume when you’re back on Pro."
          tone="warning"
        />
      )}
      <ListCard leadTone={hasAlerts ? 'accent' : undefined}>
        {ACCOUNT_ALERT_TYPES.flatMap((type) => items.filter((alert) => alert.type === type)).map(renderRow)}
      </ListCard>
      {(hasAlerts || assetAlerts.length > 0) && (
        <>
          <SectionHeader title="Prices and earnings" />
          <ListCard>
            {assetAlerts.length > 0 ? (
              assetAlerts.map(renderRow)
            ) : (
              <ListRow
                leading={<IconCircle name="target" tone="muted" />}
                subtitle="Add an alert to hear when a price is reached, or earnings are a day away."
                title="None yet"
              />
            )}
          </ListCard>
        </>
      )}
      {hasAlerts && <DeliverySettings isEmailEnabled={isEmailEnabled} />}
      {selectedAlert && <AlertSheet alert={selectedAlert} onClose={() => setSelectedId(undefined)} />}
    </>
  );
}
