import type { Page } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { captureScreenshot, expect, test } from '../support/fixtures';

const MARKET_ROUTES = new RegExp(`^${API_URL}/(assets|bars|home/news|news|quotes|watchlist)`);
const SCREENS = {
  asset: '/asset/NVDA',
  home: '/',
  news: '/news',
  search: '/search',
  watchlist: '/watchlist',
};

async function captureScreen(page: Page, path: string, expectedText: string | RegExp, name: string) {
  await page.goto(path);
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  await expect(page.getByLabel('Loading').filter({ visible: true })).toHaveCount(0);
  await captureScreenshot(page, name);
}

test('market screens with data', async ({ page, setOffline, signIn }) => {
  await signIn('pro@example.com');
  await captureScreen(page, '/', 'NVDA', 'home');
  await captureScreenshot(page, 'home-full', { isFullHeight: true });
  await captureScreen(page, '/asset/NVDA', 'Resistance', 'asset');
  await captureScreenshot(page, 'asset-full', { isFullHeight: true });
  await captureScreen(page, '/watchlist', 'NVDA', 'watchlist');
  await captureScreen(page, '/news', 'Simulated data', 'news');
  await captureScreen(page, '/search', 'Apple', 'search');
  await page.getByLabel('Ticker or name').fill('zzzzz');
  await expect(page.getByText('No asset found')).toBeVisible();
  await captureScreenshot(page, 'search-empty');

  await captureScreen(page, '/asset/BTCUSDT', 'Resistance', 'asset-live');
  await page.getByRole('tab', { name: '15 min' }).click();
  await page.getByRole('img', { name: /15 min/ }).hover();
  await page.mouse.down();
  await expect(page.getByText(/^High /)).toBeVisible();
  await captureScreenshot(page, 'asset-candle');
  await page.mouse.up();

  await setOffline(true);
  await captureScreen(page, '/', /You’re offline/, 'home-offline');
  await captureScreen(page, '/watchlist', /You’re offline/, 'watchlist-offline');
});

test('market screens of a new user', async ({ page, signIn }) => {
  await signIn('free');
  await captureScreen(page, '/', 'Get started', 'home-first-run');
  await captureScreen(page, '/asset/NOPE', 'Asset not found', 'asset-not-found');
  await captureScreen(page, '/watchlist', 'Nothing watched yet', 'watchlist-empty');
  await page.getByRole('button', { name: 'Add an asset' }).click();
  await page.getByLabel('Ticker or name').fill('euro');
  await expect(page.getByText('EUR/GBP')).toBeVisible();
  await captureScreenshot(page, 'asset-picker');
});

test('a full Free watchlist', async ({ page, signIn }) => {
  await signIn('free@example.com');
  await captureScreen(page, '/watchlist', 'Watch more with Pro', 'watchlist-locked');
});

test('an asset without prices, and an empty news list', async ({ page, signIn }) => {
  await signIn('free');
  await page.route(`${API_URL}/assets/*`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ json: { ...(await response.json()), timeframes: [] }, response });
  });
  await page.route(`${API_URL}/news*`, (route) => route.fulfill({ json: { items: [], nextCursor: null } }));
  await captureScreen(page, '/asset/KO', 'No prices yet', 'asset-empty');
  await captureScreen(page, '/news', 'No news yet', 'news-empty');
});

test('market screens while loading and after a failure', async ({ page, signIn }) => {
  await signIn('free');
  await page.route(MARKET_ROUTES, () => {});
  for (const [name, path] of Object.entries(SCREENS)) {
    await page.goto(path);
    await expect(page.getByRole('heading').first()).not.toHaveText('Evenkeel');
    await captureScreenshot(page, `${name}-loading`);
  }
  await page.route(MARKET_ROUTES, (route) => route.fulfill({ json: { code: 'internalError' }, status: 500 }));
  for (const [name, path] of Object.entries(SCREENS))
    await captureScreen(page, path, 'Try again', `${name}-error`);
});

test('prices from a feed that has stopped', async ({ page, signIn }) => {
  await signIn('free@example.com');
  const staleFields = { asOf: '2024-02-07T21:00:00Z', isLive: false, isStale: true };
  await page.routeWebSocket(/\/live$/, () => {});
  await page.route(MARKET_ROUTES, async (route) => {
    const response = await route.fetch();
    const json = JSON.parse(await response.text(), (_key, value) =>
      value?.asOf ? { ...value, ...staleFields } : value,
    );
    await route.fulfill({ json, response });
  });
  await captureScreen(page, '/', '7 Feb 2024', 'home-stale');
  await captureScreen(page, '/asset/EURUSD', /^Out of date/, 'asset-stale');
});
