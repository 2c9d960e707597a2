import { act, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import * as liveQuoteModule from '@/features/live/useLiveQuote';
import { api } from '@/services/api/generated';

import { buildQuote, buildWatchlist } from './fixtures';
import { createFakeApi, renderApp } from '../support/renderApp';

let sockets: FakeSocket[];

class FakeSocket {
  isClosed = false;
  onclose?: () => void;
  onmessage?: (event: { data: string }) => void;
  onopen?: () => void;
  sentMessages: unknown[] = [];

  constructor(readonly url: string) {
    sockets.push(this);
  }

  close() {
    this.isClosed = true;
  }

  send(text: string) {
    this.sentMessages.push(JSON.parse(text));
  }

  accept() {
    this.onopen?.();
    this.receive('ready', null);
  }

  receive(type: string, payload: unknown) {
    act(() => this.onmessage?.({ data: JSON.stringify({ payload, type }) }));
  }
}

const HANDSHAKE = [
  { token: 'token', type: 'authenticate' },
  { symbols: ['AAPL', 'MSFT'], type: 'subscribe' },
];

async function openHome() {
  const fakeApi = createFakeApi();
  fakeApi.setReply(api.endpoints.getWatchlist, buildWatchlist([buildQuote('AAPL'), buildQuote('MSFT')]));
  renderApp('/', fakeApi);
  await screen.findByText('MSFT');
  sockets[0]!.accept();
  return sockets[0]!;
}

function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  act(() => {
    for (const [type, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (type === 'change') listener(state);
    }
  });
}

beforeEach(() => {
  sockets = [];
  globalThis.WebSocket = FakeSocket as unknown as typeof WebSocket;
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockClear();
});

test('the socket sends the token, then the symbols on screen', async () => {
  const socket = await openHome();

  expect(socket.url).toBe('ws://localhost/live');
  expect(socket.sentMessages).toEqual(HANDSHAKE);
});

test('a tick renders its own row and no other', async () => {
  const useLiveQuote = jest.spyOn(liveQuoteModule, 'useLiveQuote');
  const socket = await openHome();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  useLiveQuote.mockClear();

  socket.receive('quotes', [buildQuote('AAPL', { price: 103.5 })]);

  expect(screen.getByText('103.50')).toBeOnTheScreen();
  expect(useLiveQuote.mock.calls.map(([symbol]) => symbol)).toEqual(['AAPL']);
});

test('a dropped socket reconnects and subscribes again', async () => {
  (await openHome()).onclose?.();

  await act(() => jest.advanceTimersByTimeAsync(1000));
  sockets[1]!.accept();

  expect(sockets[1]!.sentMessages).toEqual(HANDSHAKE);
});

test('the socket closes in the background and opens again on return', async () => {
  const socket = await openHome();

  setAppState('background');
  expect(socket.isClosed).toBe(true);
  setAppState('active');
  sockets[1]!.accept();

  expect(sockets[1]!.sentMessages).toEqual(HANDSHAKE);
});
