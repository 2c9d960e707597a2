import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useIsOffline } from '@/hooks/useIsOffline';
import { api, useCheckHealthQuery } from '@/services/api/generated';
import { connectivityChanged } from '@/store/connectivity';
import { useAppDispatch } from '@/store/hooks';

const HEALTH_CHECK_INTERVAL_MS = 3000;

// By default NetInfo probes a third party's address. Only the app's own server matters here.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Goes offline with the network, polls the server until it answers, and refreshes queries on return. */
export function useConnectivityMonitor(): void {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const { onFocus, onFocusLost, onOffline, onOnline } = api.internalActions;

  useCheckHealthQuery(undefined, {
    pollingInterval: HEALTH_CHECK_INTERVAL_MS,
    skip: !isOffline,
    skipPollingIfUnfocused: true,
  });

  useEffect(() => {
    dispatch(isOffline ? onOffline() : onOnline());
  }, [dispatch, isOffline, onOffline, onOnline]);

  useEffect(() => {
    return NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) dispatch(connectivityChanged({ isOffline: true }));
    });
  }, [dispatch]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      dispatch(state === 'active' ? onFocus() : onFocusLost()),
    );
    return () => subscription.remove();
  }, [dispatch, onFocus, onFocusLost]);
}
