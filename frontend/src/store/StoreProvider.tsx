import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { persistStore, type Persistor } from 'redux-persist';
import { PersistGate } from 'redux-persist/integration/react';

import { api } from '@/services/api/generated';
import { useServices, type Services } from '@/services/services';
import { sessionRestored } from '@/store/session';
import { createStore } from '@/store/store';

const PersistorContext = createContext<Persistor | null>(null);

/** `await persistor.flush()` returns once the current state is on disk. */
export function usePersistor(): Persistor {
  const persistor = use(PersistorContext);
  if (!persistor) throw new Error('usePersistor requires a StoreProvider');
  return persistor;
}

function createPersistedStore(services: Services) {
  const store = createStore(services);
  return { persistor: persistStore(store), store };
}

export function StoreProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [{ persistor, store }] = useState(() => createPersistedStore(services));

  useEffect(() => {
    // Secure storage is unreadable after a restore onto another phone; the user then signs in again.
    void services.tokenStorage
      .readToken()
      .catch(() => null)
      .then((token) => store.dispatch(sessionRestored(token)));
    return () => void store.dispatch(api.util.resetApiState());
  }, [services, store]);

  return (
    <Provider store={store}>
      <PersistorContext value={persistor}>
        <PersistGate persistor={persistor}>{children}</PersistGate>
      </PersistorContext>
    </Provider>
  );
}
