import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { journalApi } from '@/features/journal/journalApi';
import { api, type Account } from '@/services/api/generated';

import { PAGE, TRADE } from './fixtures';
import { FREE_ACCOUNT } from '../support/accounts';
import { createFakeApi, renderApp } from '../support/renderApp';

const { listJournalPages } = journalApi.endpoints;
const { updateTrade } = api.endpoints;

function createJournalApi(account: Account = FREE_ACCOUNT) {
  const fakeApi = createFakeApi(account);
  fakeApi.setReply(listJournalPages, PAGE);
  fakeApi.setReply(updateTrade, { ...TRADE, tag: 'fomo' });
  return fakeApi;
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function tagTradeWithExpiredSession() {
  const fakeApi = createJournalApi();
  fakeApi.setFailure(updateTrade, 'unauthorized', 401);
  const app = renderApp('/journal', fakeApi);
  fireEvent.press(await screen.findByText('FOMO'));
  await waitFor(() => expect(app.getPathname()).toBe('/sign-in'));
  await waitFor(async () => expect(await AsyncStorage.getItem('persist:journal')).toContain('fomo'));
  app.unmount();
}

test('a tag set offline shows at once and is sent on reconnection', async () => {
  const fakeApi = createJournalApi();
  renderApp('/journal', fakeApi);
  const chip = await screen.findByText('FOMO');
  fakeApi.setOffline(true);

  fireEvent.press(chip);
  await advanceTime(100);
  expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
  fakeApi.setOffline(false);
  await advanceTime(4000);

  await waitFor(() => expect(screen.queryByText('Waiting to sync')).toBeNull());
  expect(fakeApi.listRequests(updateTrade).map(({ body }) => body)).toEqual([{ tag: 'fomo' }]);
});

test('a write that met a 401 is sent when its user signs in again', async () => {
  await tagTradeWithExpiredSession();
  const fakeApi = createJournalApi();

  renderApp('/journal', fakeApi);

  await waitFor(() => expect(fakeApi.listRequests(updateTrade)).toHaveLength(1), { timeout: 5000 });
});

test('a write is never sent as another user', async () => {
  await tagTradeWithExpiredSession();
  const fakeApi = createJournalApi({ ...FREE_ACCOUNT, id: 'another-user' });

  renderApp('/journal', fakeApi);
  await screen.findByText('FOMO');
  await advanceTime(10_000);

  expect(fakeApi.listRequests(updateTrade)).toEqual([]);
});

test('a refused change stays visible', async () => {
  const fakeApi = createJournalApi();
  fakeApi.setFailure(updateTrade, 'notFound', 404);
  renderApp('/journal', fakeApi);

  fireEvent.press(await screen.findByText('FOMO'));

  expect(await screen.findByText('A change to AAPL wasn’t saved')).toBeOnTheScreen();
});
