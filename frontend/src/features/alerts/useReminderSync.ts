import { addListener } from '@reduxjs/toolkit';
import { useEffect } from 'react';

import { useGetNotificationPermissionQuery } from '@/features/alerts/alertsApi';
import { useAccount } from '@/hooks/useAccount';
import { useGetAlertsQuery } from '@/services/api/generated';
import { useServices } from '@/services/services';
import { useAppDispatch } from '@/store/hooks';
import { signedOut } from '@/store/session';

/** Keeps the phone's scheduled notifications equal to the server's reminders. */
export function useReminderSync(): void {
  const { notifications, reportError } = useServices();
  const { hasAlerts } = useAccount().limits;
  const dispatch = useAppDispatch();
  const options = { refetchOnMountOrArgChange: true, skip: !hasAlerts };
  const reminders = useGetAlertsQuery(undefined, options).data?.reminders;
  const permission = useGetNotificationPermissionQuery(undefined, options).data;

  useEffect(() => {
    if (!hasAlerts) notifications.replaceReminders([]).catch(reportError);
    else if (reminders && permission === 'granted')
      notifications.replaceReminders(reminders).catch(reportError);
  }, [hasAlerts, notifications, permission, reminders, reportError]);

  // Not on unmount, which also happens when Android closes the activity.
  useEffect(() => {
    const effect = () => notifications.replaceReminders([]).catch(reportError);
    const removeListener = dispatch(addListener({ actionCreator: signedOut, effect }));
    return () => removeListener();
  }, [dispatch, notifications, reportError]);
}
