import { api } from '@/services/api/generated';
import type { ApiResult, Transport } from '@/services/api/transport';
import type { Services } from '@/services/services';
import { selectToken, signedIn, signedOut } from '@/store/session';
import { createStore } from '@/store/store';

import { FREE_ACCOUNT } from '../support/accounts';

const UNAUTHORIZED: ApiResult = { error: { code: 'unauthorized', fields: {}, message: '', status: 401 } };
const PASSWORD_CHANGE = { passwordChange: { currentPassword: 'old', newPassword: 'new' } };

function replyAfter(delayMs: number, result: ApiResult): Promise<ApiResult> {
  return new Promise((resolve) => setTimeout(() => resolve(result), delayMs));
}

function createSignedInStore(transport: Transport) {
  const tokenStorage = { readToken: jest.fn(), writeToken: jest.fn() };
  const store = createStore({ tokenStorage, transport } as Partial<Services> as Services);
  store.dispatch(signedIn('oldToken'));
  return store;
}

/** The password change replies after 100 ms, and a request with the old token is refused. */
async function fetchAccountDuringPasswordChange(refusalDelayMs: number) {
  const store = createSignedInStore(({ endpointName, token }) => {
    if (endpointName === 'changePassword') return replyAfter(100, { data: { token: 'newToken' } });
    return replyAfter(refusalDelayMs, token === 'newToken' ? { data: FREE_ACCOUNT } : UNAUTHORIZED);
  });
  void store.dispatch(api.endpoints.changePassword.initiate(PASSWORD_CHANGE));
  const request = store.dispatch(api.endpoints.getAccount.initiate());
  await jest.advanceTimersByTimeAsync(1000);
  return { account: (await request).data, token: selectToken(store.getState()) };
}

beforeEach(() => jest.useFakeTimers());

test.each([
  ['before', 50],
  ['after', 150],
])('a 401 that arrives %s the reply to a password change is retried', async (_order, refusalDelayMs) => {
  expect(await fetchAccountDuringPasswordChange(refusalDelayMs)).toEqual({
    account: FREE_ACCOUNT,
    token: 'newToken',
  });
});

test('a password change that is itself refused with 401 signs out', async () => {
  const store = createSignedInStore(async () => UNAUTHORIZED);

  await store.dispatch(api.endpoints.changePassword.initiate(PASSWORD_CHANGE));

  expect(selectToken(store.getState())).toBeNull();
});

test('a reply from an ended session does not reach the next user', async () => {
  const store = createSignedInStore(() => replyAfter(100, { data: FREE_ACCOUNT }));
  void store.dispatch(api.endpoints.updateAccount.initiate({ accountUpdate: {} }));
  await jest.advanceTimersByTimeAsync(50);

  store.dispatch(signedOut());
  store.dispatch(signedIn('otherToken'));
  await jest.advanceTimersByTimeAsync(100);

  expect(store.getState().account.current).toBeNull();
});
