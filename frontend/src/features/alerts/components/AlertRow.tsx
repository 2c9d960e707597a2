import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Toggle } from '@/components/ui/Toggle';
import { ALERT_TYPES, describeAlert, getAlertTitle } from '@/features/alerts/labels';
import { useAccount } from '@/hooks/useAccount';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { AlertSummary } from '@/services/api/generated';

type AlertRowProps = { alert: AlertSummary; onPress?: () => void; onToggle: (isOn: boolean) => void };

export function AlertRow({ alert, onPress, onToggle }: AlertRowProps) {
  const { limits, timezone } = useAccount();
  const isOffline = useIsOffline();
  const { icon, tone } = ALERT_TYPES[alert.type];
  const title = getAlertTitle(alert);

  return (
    <Row>
      <View style={styles.content}>
        <ListRow
          isDisabled={isOffline}
          leading={
            alert.asset ? <Avatar name={alert.asset.displaySymbol} /> : <IconCircle name={icon} tone={tone} />
          }
          onPress={onPress}
          subtitle={describeAlert(alert, timezone)}
          title={title}
          // An asset's title needs the chevron's width.
          trailing={alert.asset ? false : undefined}
        />
      </View>
      <View>
        {limits.hasAlerts ? (
          <Toggle isDisabled={isOffline} isOn={alert.active} label={title} onChange={onToggle} />
        ) : (
          <Badge label={alert.active ? 'Paused' : 'Off'} tone={alert.active ? 'warning' : 'muted'} />
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
