import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { api } from '@/services/api/generated';

import { FREE_ACCOUNT } from '../support/accounts';
import { createFakeApi, renderApp } from '../support/renderApp';

async function enterAccountSize(text: string) {
  const fakeApi = createFakeApi();
  renderApp('/account', fakeApi);
  fireEvent.press(await screen.findByText('Account size'));
  fireEvent.changeText(screen.getByLabelText('Account size'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  return fakeApi;
}

test('the account size accepts a decimal comma', async () => {
  const fakeApi = await enterAccountSize('2500,50');

  await waitFor(() =>
    expect(fakeApi.listRequests(api.endpoints.updateAccount)[0]?.body).toEqual({ accountSize: '2500.50' }),
  );
});

test('the account size refuses a thousands separator', async () => {
  await enterAccountSize('25,000');

  expect(await screen.findByText('Leave out the thousands separator.')).toBeOnTheScreen();
});

test('a failed deletion keeps the user signed in', async () => {
  const fakeApi = createFakeApi();
  fakeApi.setFailure(api.endpoints.deleteAccount, 'serviceUnavailable', 503);
  const app = renderApp('/account', fakeApi);

  fireEvent.press(await screen.findByText('Delete account'));
  fireEvent.press(screen.getByRole('button', { name: 'Delete for good' }));

  expect(await screen.findByText(/briefly unavailable/)).toBeOnTheScreen();
  expect(app.services.tokenStorage.writeToken).not.toHaveBeenCalled();
});

test('a new weekly credit is announced', async () => {
  renderApp(
    '/account',
    createFakeApi({ ...FREE_ACCOUNT, unseenCreditGrants: [{ amount: 1, id: 'grant', kind: 'weekly' }] }),
  );

  expect(await screen.findByText('You got 1 free report')).toBeOnTheScreen();
});

test('deleting the account erases its unsent trades from the phone', async () => {
  const entry = { failureCount: 9, id: 'entry', kind: 'delete', symbol: 'UNSENT', tradeId: 'trade' };
  const outboxes = JSON.stringify({ [FREE_ACCOUNT.id]: [entry] });
  await AsyncStorage.setItem('persist:journal', JSON.stringify({ outboxes }));
  const fakeApi = createFakeApi();
  fakeApi.setReply(api.endpoints.deleteAccount, undefined);
  renderApp('/account', fakeApi);

  fireEvent.press(await screen.findByText('Delete account'));
  fireEvent.press(screen.getByRole('button', { name: 'Delete for good' }));

  await waitFor(async () => expect(await AsyncStorage.getItem('persist:journal')).not.toContain('UNSENT'));
});
