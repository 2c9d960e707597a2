import { useEffect, useRef, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { LiveSocket } from '@/features/live/LiveSocket';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useServices } from '@/services/services';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { liveMessageReceived, selectSubscribedSymbols } from '@/store/liveQuotes';
import { selectToken } from '@/store/session';

function subscribeToAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Holds the live socket open while the app is online and not in the background. */
export function LiveConnection() {
  const { apiUrl } = useServices();
  const dispatch = useAppDispatch();
  const token = useAppSelector(selectToken);
  const symbols = useAppSelector(selectSubscribedSymbols);
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );
  const isOffline = useIsOffline();
  const socketRef = useRef<LiveSocket>(null);
  const activeToken = isInBackground || isOffline ? null : token;

  useEffect(() => {
    if (activeToken === null) return;
    const socket = new LiveSocket({
      apiUrl,
      onMessage: (message) => dispatch(liveMessageReceived(message)),
      token: activeToken,
    });
    socketRef.current = socket;
    return () => socket.close();
  }, [activeToken, apiUrl, dispatch]);

  // `activeToken` is a dependency so that each new socket receives the symbols.
  useEffect(() => socketRef.current?.setSymbols(symbols), [activeToken, symbols]);

  return null;
}
