import { router } from 'expo-router';

import { IconButton } from '@/components/ui/IconButton';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useGetInboxStatusQuery } from '@/services/api/generated';

export function InboxButton() {
  const unreadCount = useCachedQuery(useGetInboxStatusQuery()).data?.unreadCount ?? 0;

  return (
    <IconButton
      hasDot={unreadCount > 0}
      icon="bell"
      label={unreadCount > 0 ? `Inbox, ${unreadCount} unread` : 'Inbox'}
      onPress={() => router.push('/inbox')}
    />
  );
}
