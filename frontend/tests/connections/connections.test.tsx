import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { api, type ConnectionSummary } from '@/services/api/generated';

import { OKX_CONNECTION, VENUES } from './fixtures';
import { createFakeApi, renderApp } from '../support/renderApp';

const DETAIL_PATH = `/connections/${OKX_CONNECTION.id}`;
const SETUP_PATH = '/connections/setup/okx';

function createApi(items: ConnectionSummary[]) {
  const fakeApi = createFakeApi();
  fakeApi.setReply(api.endpoints.listVenues, VENUES);
  fakeApi.setReply(api.endpoints.listConnections, { items, nextCursor: null });
  fakeApi.setReply(api.endpoints.listImports, { items: [], nextCursor: null });
  return fakeApi;
}

async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function submitKey() {
  fireEvent.changeText(await screen.findByLabelText('API key'), ' my-key ');
  fireEvent.changeText(screen.getByLabelText('Secret key'), 'my-secret');
  await pressButton('Connect OKX');
}

describe('set-up', () => {
  test('an empty form names its required fields and sends nothing', async () => {
    const fakeApi = createApi([]);
    renderApp(SETUP_PATH, fakeApi);

    await pressButton('Connect OKX');

    expect(await screen.findAllByText('Fill this in to connect.')).toHaveLength(2);
    expect(fakeApi.listRequests(api.endpoints.connectVenue)).toEqual([]);
  });

  test('an accepted key is sent trimmed and opens its connection', async () => {
    const fakeApi = createApi([]);
    fakeApi.setReply(api.endpoints.connectVenue, OKX_CONNECTION);
    const app = renderApp(SETUP_PATH, fakeApi);

    await submitKey();

    await waitFor(() => expect(app.getPathname()).toBe(DETAIL_PATH));
    expect(fakeApi.listRequests(api.endpoints.connectVenue)[0]?.body).toEqual({
      apiKey: 'my-key',
      apiSecret: 'my-secret',
      region: 'www.okx.com',
      venue: 'okx',
    });
  });

  test('a key that can trade is explained, and what was typed is kept', async () => {
    const fakeApi = createApi([]);
    fakeApi.setFailure(api.endpoints.connectVenue, 'keyNotReadOnly', 422);
    renderApp(SETUP_PATH, fakeApi);

    await submitKey();

    expect(await screen.findByText(/This key can trade or move money/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Secret key')).toHaveDisplayValue('my-secret');
  });

  test('a second broker is locked on Free', async () => {
    renderApp(SETUP_PATH, createApi([{ ...OKX_CONNECTION, venue: 'schwab' }]));

    expect(await screen.findByText(/Free includes 1 broker/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Connect OKX' })).toBeDisabled();
  });
});

describe('detail', () => {
  test('a running sync is polled until it ends', async () => {
    const fakeApi = createApi([{ ...OKX_CONNECTION, status: 'syncing', tradeCount: 3 }]);
    renderApp(DETAIL_PATH, fakeApi);
    await screen.findByText('3 trades');
    fakeApi.setReply(api.endpoints.listConnections, { items: [OKX_CONNECTION], nextCursor: null });

    await act(() => jest.advanceTimersByTimeAsync(2000));

    expect(await screen.findByText('12 trades')).toBeOnTheScreen();
  });

  test('sync is disabled offline', async () => {
    const fakeApi = createApi([OKX_CONNECTION]);
    renderApp(DETAIL_PATH, fakeApi);
    await screen.findByText('12 trades');
    fakeApi.setOffline(true);

    await pressButton('Sync now');

    expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sync now' })).toBeDisabled();
  });

  test('an expired key leads to the set-up', async () => {
    const app = renderApp(
      DETAIL_PATH,
      createApi([{ ...OKX_CONNECTION, problem: 'keyExpired', status: 'revoked' }]),
    );
    await screen.findByText(/This key has expired/);

    await pressButton('Reconnect');

    expect(app.getPathname()).toBe(SETUP_PATH);
  });

  test('a gap leads to the import', async () => {
    const historyGaps = [{ endAt: '2025-11-20T15:00:00Z', startAt: '2025-11-02T15:00:00Z' }];
    const app = renderApp(DETAIL_PATH, createApi([{ ...OKX_CONNECTION, historyGaps }]));

    await pressButton(/Gap: 2 – 20 Nov 2025/);

    expect(app.getPathname()).toBe('/import');
  });

  test('removal keeps the trades by default', async () => {
    const fakeApi = createApi([OKX_CONNECTION]);
    fakeApi.setReply(api.endpoints.removeConnection, undefined);
    renderApp(DETAIL_PATH, fakeApi);

    await pressButton('Remove OKX');
    await pressButton('Remove');

    expect(await screen.findByText('OKX removed')).toBeOnTheScreen();
    expect(fakeApi.listRequests(api.endpoints.removeConnection)[0]?.params).toEqual({ keepTrades: true });
  });
});
