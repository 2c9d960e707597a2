import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

import { ChatExchange } from '@/features/reports/components/ChatExchange';
import type { ReportPreview } from '@/services/api/generated';

type ChatHistoryProps = {
  onReachOldest: () => void;
  /** Newest first. */
  reports: ReportPreview[];
};

export function ChatHistory({ onReachOldest, reports }: ChatHistoryProps) {
  const list = useRef<FlashListRef<ReportPreview>>(null);
  const latest = reports[0];

  useEffect(() => {
    list.current?.scrollToEnd({ animated: false });
  }, [latest?.id, latest?.status]);

  return (
    <FlashList
      data={[...reports].reverse()}
      getItemType={({ status }) => status}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ autoscrollToBottomThreshold: 0.2, startRenderingFromBottom: true }}
      onStartReached={onReachOldest}
      ref={list}
      renderItem={({ item }) => <ChatExchange isLatest={item.id === latest?.id} report={item} />}
      showsVerticalScrollIndicator={false}
    />
  );
}
