import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  isAnyOf,
  type Slice,
} from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';

import { api } from '@/services/api/generated';
import type { Services } from '@/services/services';
import { accountSlice } from '@/store/account';
import { connectivitySlice } from '@/store/connectivity';
import { journalSlice } from '@/store/journal';
import { liveQuotesSlice } from '@/store/liveQuotes';
import { responseCacheSlice } from '@/store/responseCache';
import { selectToken, sessionSlice, signedIn, signedOut, tokenReplaced } from '@/store/session';

/** Each slice has its own storage key, so that a full cache cannot endanger queued trades. */
function persistSlice<State>({ name, reducer }: Pick<Slice<State>, 'name' | 'reducer'>) {
  // With a timeout, a slow read would start the slice empty and then overwrite what is stored.
  return persistReducer({ key: name, storage: AsyncStorage, timeout: 0, version: 1 }, reducer);
}

function createRootReducer() {
  return combineReducers({
    account: persistSlice(accountSlice),
    [api.reducerPath]: api.reducer,
    connectivity: connectivitySlice.reducer,
    journal: persistSlice(journalSlice),
    liveQuotes: liveQuotesSlice.reducer,
    responseCache: persistSlice(responseCacheSlice),
    session: sessionSlice.reducer,
  });
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;

function createSessionListener({ tokenStorage }: Services) {
  const listener = createListenerMiddleware<RootState>();
  listener.startListening({
    effect: (_action, { getState }) => tokenStorage.writeToken(selectToken(getState())),
    matcher: isAnyOf(signedIn, signedOut, tokenReplaced),
  });
  listener.startListening({
    effect: (_action, { dispatch }) => void dispatch(api.util.resetApiState()),
    matcher: isAnyOf(signedIn, signedOut),
  });
  listener.startListening({
    effect: ({ payload }, { dispatch }) => void dispatch(tokenReplaced(payload.token)),
    matcher: api.endpoints.changePassword.matchFulfilled,
  });
  return listener.middleware;
}

export function createStore(services: Services) {
  return configureStore({
    middleware: (getDefaultMiddleware) =>
      // Both checks walk the whole state on every action, which quotes dispatch many times a second.
      getDefaultMiddleware({
        immutableCheck: false,
        serializableCheck: false,
        thunk: { extraArgument: services },
      })
        .prepend(createSessionListener(services))
        .concat(api.middleware),
    reducer: createRootReducer(),
  });
}

export type AppStore = ReturnType<typeof createStore>;
