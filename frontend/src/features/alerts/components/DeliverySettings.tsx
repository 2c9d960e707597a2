import { IconCircle } from '@/components/ui/IconCircle';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { Toggle } from '@/components/ui/Toggle';
import {
  useGetNotificationPermissionQuery,
  useRequestNotificationPermissionMutation,
} from '@/features/alerts/alertsApi';
import { useAlertActions } from '@/features/alerts/useAlertActions';
import { useEmailVerification } from '@/features/alerts/useEmailVerification';
import { useAccount } from '@/hooks/useAccount';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useServices } from '@/services/services';

type DeliverySettingsProps = { isEmailEnabled: boolean };

export function DeliverySettings({ isEmailEnabled }: DeliverySettingsProps) {
  const { email, isEmailVerified } = useAccount();
  const { notifications } = useServices();
  const isOffline = useIsOffline();
  const { setEmailEnabled } = useAlertActions();
  const startVerification = useEmailVerification();
  const permission = useGetNotificationPermissionQuery().data;
  const [requestPermission] = useRequestNotificationPermissionMutation();

  return (
    <>
      <SectionHeader title="How they reach you" />
      {isEmailEnabled && !isEmailVerified && (
        <Notice
          action={{ label: 'Verify', onPress: () => startVerification('push') }}
          icon="mail"
          message="Verify your address to get alerts by email."
          tone="warning"
        />
      )}
      <ListCard>
        <ListRow
          leading={<IconCircle name="mail" />}
          subtitle={email}
          title="Email"
          trailing={
            <Toggle isDisabled={isOffline} isOn={isEmailEnabled} label="Email" onChange={setEmailEnabled} />
          }
        />
        <ListRow
          leading={<IconCircle name="bell" />}
          subtitle="Briefing, weekly review and earnings"
          title="Notifications"
          trailing={
            permission === 'undetermined' && (
              <TextButton label="Turn on" onPress={() => requestPermission()} />
            )
          }
          value={permission && { denied: 'Off', granted: 'On', undetermined: undefined }[permission]}
        />
      </ListCard>
      {permission === 'denied' && (
        <Notice
          action={{ label: 'Settings', onPress: () => void notifications.openSettings() }}
          message="Notifications are off for Evenkeel on this phone. Alerts still reach your inbox."
          tone="warning"
        />
      )}
      <Text color="muted" variant="caption">
        Every alert goes to your inbox. While the app is closed, price and rule alerts reach you by email
        only.
      </Text>
    </>
  );
}
