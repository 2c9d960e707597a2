import * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { Reminder } from '@/services/api/generated';

/** `denied` means that only the phone's settings can grant it. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** Local notifications. */
export type Notifications = {
  getPermission: () => Promise<NotificationPermission>;
  openSettings: () => Promise<void>;
  /** Cancels every scheduled notification, then schedules the future ones of `reminders`. */
  replaceReminders: (reminders: readonly Reminder[]) => Promise<void>;
  requestPermission: () => Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that unsubscribes. */
  subscribeToTaps: (onTap: () => void) => () => void;
};

const CHANNEL_ID = 'alerts';

let lastReplacement: Promise<unknown> = Promise.resolve();

/** Android shows its permission prompt only once a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
    name: 'Briefings and earnings',
  });
}

async function rescheduleReminders(reminders: readonly Reminder[]): Promise<void> {
  await ExpoNotifications.cancelAllScheduledNotificationsAsync();
  await createChannel();
  for (const { body, time, title } of reminders) {
    const date = new Date(time);
    if (date.getTime() <= Date.now()) continue;
    await ExpoNotifications.scheduleNotificationAsync({
      content: { body, title },
      trigger: { channelId: CHANNEL_ID, date, type: ExpoNotifications.SchedulableTriggerInputTypes.DATE },
    });
  }
}

export const deviceNotifications: Notifications = {
  async getPermission() {
    const { canAskAgain, granted } = await ExpoNotifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },
  openSettings: () => Linking.openSettings(),
  replaceReminders(reminders) {
    // Overlapping calls would leave the notifications of both scheduled.
    const replacement = Promise.allSettled([lastReplacement]).then(() => rescheduleReminders(reminders));
    lastReplacement = replacement;
    return replacement;
  },
  async requestPermission() {
    await createChannel();
    await ExpoNotifications.requestPermissionsAsync();
  },
  subscribeToTaps(onTap) {
    function handleTap() {
      ExpoNotifications.clearLastNotificationResponse();
      onTap();
    }
    if (ExpoNotifications.getLastNotificationResponse()) handleTap();
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleTap);
    return () => subscription.remove();
  },
};
