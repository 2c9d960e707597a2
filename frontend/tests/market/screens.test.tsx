import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { api } from '@/services/api/generated';

import { buildAsset, buildQuote, buildWatchlist } from './fixtures';
import { createFakeApi, renderApp } from '../support/renderApp';

const STALE_QUOTE = buildQuote('MSFT', { asOf: '2018-02-07T21:00:00Z', isLive: false, isStale: true });

function createMarketApi(quotes = [buildQuote('AAPL'), buildQuote('MSFT')]) {
  const fakeApi = createFakeApi();
  fakeApi.setReply(api.endpoints.getWatchlist, buildWatchlist(quotes));
  return fakeApi;
}

test('Home shows the date of a stale price in place of its change', async () => {
  renderApp('/', createMarketApi([STALE_QUOTE]));

  expect(await screen.findByText('7 Feb 2018')).toBeOnTheScreen();
  expect(screen.queryByText('+2.00%')).toBeNull();
});

test('Home labels simulated prices', async () => {
  renderApp('/', createMarketApi([buildQuote('AAPL', { isSimulated: true })]));

  expect(await screen.findByText('Simulated data')).toBeOnTheScreen();
});

test('the checklist counts the steps that are done', async () => {
  const fakeApi = createMarketApi();
  const checklist = { hasPlan: true, hasReport: false, hasTrade: false };
  fakeApi.setReply(api.endpoints.getHome, { checklist, isNewYorkOpen: true });

  renderApp('/', fakeApi);

  expect(await screen.findByText('1 of 3 done')).toBeOnTheScreen();
});

test('the asset screen dates a stale price', async () => {
  const fakeApi = createMarketApi();
  fakeApi.setReply(api.endpoints.getAsset, {
    ...buildAsset('MSFT'),
    nextEarningsDate: null,
    timeframes: ['1d'],
  });
  fakeApi.setReply(api.endpoints.listQuotes, { items: [STALE_QUOTE], nextCursor: null });

  renderApp('/asset/MSFT', fakeApi);

  expect(await screen.findByText(/^Out of date, as of 7 Feb 2018/)).toBeOnTheScreen();
});

test('a screen reader can move a watchlist row', async () => {
  const fakeApi = createMarketApi();
  renderApp('/watchlist', fakeApi);

  fireEvent(await screen.findByLabelText('Reorder MSFT'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });

  await waitFor(() =>
    expect(fakeApi.listRequests(api.endpoints.reorderWatchlist)[0]?.body).toEqual({
      symbols: ['MSFT', 'AAPL'],
    }),
  );
});

test('a failed removal is reported and keeps the row', async () => {
  const fakeApi = createMarketApi();
  fakeApi.setFailure(api.endpoints.unwatchAsset, 'internalError', 500);
  renderApp('/watchlist', fakeApi);

  fireEvent.press(await screen.findByLabelText('Remove AAPL'));

  expect(await screen.findByText('Watchlist not changed')).toBeOnTheScreen();
  expect(screen.getByText('AAPL')).toBeOnTheScreen();
});
