import { tz } from '@date-fns/tz';
import { parse } from 'date-fns';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { getAlertTitle } from '@/features/alerts/labels';
import { useAlertActions } from '@/features/alerts/useAlertActions';
import { openAsset } from '@/features/market/navigation';
import { DateTimeField } from '@/features/shared/DateTimeField';
import { useAccount } from '@/hooks/useAccount';
import type { AlertSummary } from '@/services/api/generated';
import { formatTime, formatTimezone } from '@/utils/dates';

// The picker edits a time of day in UTC, where no daylight-saving change can shift it.
const PICKER_TIMEZONE = 'UTC';

type AlertSheetProps = { alert: AlertSummary; onClose: () => void };

export function AlertSheet({ alert, onClose }: AlertSheetProps) {
  const { limits, timezone } = useAccount();
  const { deleteAlert, updateAlert } = useAlertActions();
  const { asset, localTime } = alert;

  return (
    <Sheet isVisible onClose={onClose} title={getAlertTitle(alert)}>
      {localTime && limits.hasAlerts && (
        <DateTimeField
          hint={`${formatTimezone(timezone)} time. You can change the time zone in Account.`}
          label="Send at"
          mode="time"
          onChange={(date) => void updateAlert(alert, { localTime: formatTime(date, PICKER_TIMEZONE) })}
          timezone={PICKER_TIMEZONE}
          value={parse(localTime, 'HH:mm', new Date(), { in: tz(PICKER_TIMEZONE) })}
        />
      )}
      {asset ? (
        <>
          <Button
            label={`Open ${asset.displaySymbol}`}
            onPress={() => {
              onClose();
              openAsset(asset.symbol);
            }}
            variant="secondary"
          />
          <Button
            icon="delete"
            label="Delete alert"
            onPress={() => {
              onClose();
              void deleteAlert(alert);
            }}
            variant="danger"
          />
        </>
      ) : (
        <Button label="Done" onPress={onClose} />
      )}
    </Sheet>
  );
}
