import { addListener } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent } from 'react';

import { useAppDispatch } from '@/store/hooks';
import { liveMessageReceived } from '@/store/liveQuotes';

/** Calls `onPayload` for each socket message of `type`. A "ready" message follows every connection. */
export function useLiveMessage<Payload>(type: string, onPayload: (payload: Payload) => void): void {
  const dispatch = useAppDispatch();
  const handlePayload = useEffectEvent(onPayload);

  useEffect(() => {
    const removeListener = dispatch(
      addListener({
        actionCreator: liveMessageReceived,
        effect: ({ payload: message }) => {
          if (message.type === type) handlePayload(message.payload as Payload);
        },
      }),
    );
    return () => removeListener();
  }, [dispatch, type]);
}
