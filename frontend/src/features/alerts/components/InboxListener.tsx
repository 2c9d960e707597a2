import { router } from 'expo-router';
import { useEffect } from 'react';

import { showToast } from '@/components/ui/Toasts';
import { ALERT_TYPES } from '@/features/alerts/labels';
import { useOpenInboxItem } from '@/features/alerts/useOpenInboxItem';
import { useReminderSync } from '@/features/alerts/useReminderSync';
import { useLiveMessage } from '@/features/live/useLiveMessage';
import { api, type InboxItem } from '@/services/api/generated';
import { useServices } from '@/services/services';
import { useAppDispatch } from '@/store/hooks';

/** Announces new inbox items, and keeps the phone's notifications. */
export function InboxListener() {
  const { notifications } = useServices();
  const dispatch = useAppDispatch();
  const openItem = useOpenInboxItem();
  useReminderSync();

  useLiveMessage<InboxItem>('inboxItem', (item) => {
    const { icon, tone } = ALERT_TYPES[item.type];
    dispatch(api.util.invalidateTags(['inbox', 'alerts']));
    showToast({ icon, onPress: () => openItem(item), title: item.title, tone });
  });
  // Items may have arrived while the socket was closed.
  useLiveMessage('ready', () => dispatch(api.util.invalidateTags(['inbox'])));
  useEffect(() => notifications.subscribeToTaps(() => router.navigate('/inbox')), [notifications]);

  return null;
}
