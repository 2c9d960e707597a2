import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { api } from '@/services/api/generated';

import { FREE_ACCOUNT } from '../support/accounts';
import { createFakeApi, renderApp } from '../support/renderApp';

const OFFLINE_BANNER = /You’re offline/;

async function startAndQuitApp() {
  const { unmount } = renderApp('/', createFakeApi());
  await screen.findByRole('tab', { name: 'Home' });
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('persist:account')).toContain(FREE_ACCOUNT.email),
  );
  unmount();
}

test('a signed-out user is sent to sign-in', async () => {
  const app = renderApp('/journal', createFakeApi(), { token: null });

  await waitFor(() => expect(app.getPathname()).toBe('/sign-in'));
});

test('a 401 signs out and deletes the token', async () => {
  const fakeApi = createFakeApi();
  fakeApi.setFailure(api.endpoints.getAccount, 'unauthorized', 401);

  const app = renderApp('/', fakeApi);

  await waitFor(() => expect(app.getPathname()).toBe('/sign-in'));
  expect(app.services.tokenStorage.writeToken).toHaveBeenCalledWith(null);
});

test('signing out clears the cached account', async () => {
  await startAndQuitApp();
  const fakeApi = createFakeApi();
  fakeApi.setFailure(api.endpoints.getAccount, 'unauthorized', 401);

  renderApp('/', fakeApi);

  await waitFor(async () =>
    expect(await AsyncStorage.getItem('persist:account')).not.toContain(FREE_ACCOUNT.email),
  );
});

test('the app opens offline after a restart, with the banner', async () => {
  await startAndQuitApp();
  const fakeApi = createFakeApi();
  fakeApi.setOffline(true);

  renderApp('/', fakeApi);

  expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('the banner disappears when the server answers again', async () => {
  const fakeApi = createFakeApi();
  fakeApi.setOffline(true);
  renderApp('/', fakeApi);
  await screen.findByText(OFFLINE_BANNER);

  fakeApi.setOffline(false);
  await act(() => jest.advanceTimersByTimeAsync(3500));

  expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
});
