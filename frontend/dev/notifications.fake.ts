import type { Reminder } from '@/services/api/generated';
import type { NotificationPermission, Notifications } from '@/services/notifications';

type FakeNotifications = Notifications & {
  listReminders: () => readonly Reminder[];
  tapNotification: () => void;
};

/** Keeps reminders in memory and shows none. `answer` is the reply to the permission prompt. */
export function createFakeNotifications(answer: 'granted' | 'denied' = 'granted'): FakeNotifications {
  const tapHandlers = new Set<() => void>();
  let permission: NotificationPermission = 'undetermined';
  let scheduledReminders: readonly Reminder[] = [];

  return {
    getPermission: async () => permission,
    listReminders: () => scheduledReminders,
    async openSettings() {
      permission = 'granted';
    },
    async replaceReminders(reminders) {
      scheduledReminders = reminders;
    },
    async requestPermission() {
      if (permission === 'undetermined') permission = answer;
    },
    subscribeToTaps(onTap) {
      tapHandlers.add(onTap);
      return () => void tapHandlers.delete(onTap);
    },
    tapNotification: () => tapHandlers.forEach((onTap) => onTap()),
  };
}
