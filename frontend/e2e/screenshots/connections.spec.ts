import type { Page } from '@playwright/test';

import type { ConnectionSummary } from '@/services/api/generated';

import { OKX_CONNECTION } from '../../tests/connections/fixtures';
import { API_URL } from '../support/addresses';
import { captureScreenshot, expect, test } from '../support/fixtures';

const LIST_URL = `${API_URL}/connections`;
const getTimeFromNow = (minutes: number) => new Date(Date.now() + minutes * 60_000).toISOString();
const SYNCED = { ...OKX_CONNECTION, lastSyncAt: getTimeFromNow(-4), nextSyncAt: getTimeFromNow(11) };

const STATES: Record<string, Partial<ConnectionSummary>> = {
  error: {
    name: 'Kraken',
    problem: 'venueUnavailable',
    status: 'error',
    venue: 'kraken',
    historyStartAt: null,
  },
  file: { hasKey: false, kind: 'file', lastSyncAt: null, name: 'Schwab', tradeCount: 1240, venue: 'schwab' },
  gaps: {
    historyGaps: [{ endAt: '2026-05-20T15:00:00Z', startAt: '2026-04-02T15:00:00Z' }],
    keyExpiresAt: getTimeFromNow(5000),
    name: 'Binance',
    orphanCloseCount: 2,
    venue: 'binance',
    warnings: ['futuresUnavailable'],
  },
  paused: { isPaused: true },
  revoked: { name: 'Interactive Brokers', problem: 'keyExpired', status: 'revoked', venue: 'ibkr' },
  syncing: { name: 'Bybit', status: 'syncing', syncProgress: 0.4, venue: 'bybit' },
};
const CONNECTIONS = Object.values(STATES).map((state, index) => ({
  ...SYNCED,
  ...state,
  id: `00000000-0000-4000-8000-00000000000${index}`,
}));

async function serveConnections(page: Page) {
  const file = {
    addedTradeCount: 64,
    createdAt: getTimeFromNow(-90),
    fileName: 'activity-december.csv',
    id: '1',
  };
  await page.route(`${API_URL}/imports?*`, async (route) => {
    const items = route.request().url().includes(CONNECTIONS[1]!.id) ? [file] : [];
    await route.fulfill({ json: { items, nextCursor: null }, response: await route.fetch(), status: 200 });
  });
  await page.route(LIST_URL, async (route) =>
    route.fulfill({ json: { items: CONNECTIONS, nextCursor: null }, response: await route.fetch() }),
  );
}

test('list and detail in every status', async ({ page, signIn }) => {
  await signIn('pro');
  await serveConnections(page);
  await page.goto('/connections');
  await expect(page.getByText('Your brokers')).toBeVisible();
  await captureScreenshot(page, 'connections');
  for (const [index, name] of Object.keys(STATES).entries()) {
    await page.goto(`/connections/${CONNECTIONS[index]?.id}`);
    await expect(page.getByText('Manage', { exact: true })).toBeVisible();
    await captureScreenshot(page, `connection-${name}`, { isFullHeight: true });
  }
  await page.goto(`/connections/${CONNECTIONS[2]?.id}`);
  await page.getByRole('button', { name: /Missing a coin/ }).click();
  await captureScreenshot(page, 'connection-symbols');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('loading and error', async ({ page, signIn }) => {
  await signIn('free');
  await page.route(LIST_URL, () => undefined);
  await page.goto('/connections');
  await expect(page.getByText('Where your trades come from')).toBeVisible();
  await captureScreenshot(page, 'connections-loading');
  await page.route(LIST_URL, async (route) => route.fulfill({ response: await route.fetch(), status: 503 }));
  await page.reload();
  await expect(page.getByText('This didn’t load')).toBeVisible();
  await captureScreenshot(page, 'connections-error');
});

test('from empty to connected, locked and offline', async ({ page, setOffline, signIn }) => {
  await signIn('free');
  await page.goto('/connections');
  await expect(page.getByText('Let your journal fill itself')).toBeVisible();
  await captureScreenshot(page, 'connections-empty');
  await page.getByRole('button', { name: 'Connect a broker' }).click();
  await expect(page.getByText('Any other broker')).toBeVisible();
  await captureScreenshot(page, 'venues');

  await page.getByRole('button', { name: /Interactive Brokers/ }).click();
  await expect(page.getByLabel('Flex token')).toBeVisible();
  await captureScreenshot(page, 'venue-setup', { isFullHeight: true });
  await page.getByLabel('Flex token').fill('trade-rights');
  await page.getByLabel('Activity query ID').fill('800001');
  await page.getByRole('button', { name: 'Connect Interactive Brokers' }).click();
  await expect(page.getByText('This key can trade')).toBeVisible();
  await captureScreenshot(page, 'venue-setup-refused');

  await page.getByLabel('Flex token').fill('read-only');
  await page.getByRole('button', { name: 'Connect Interactive Brokers' }).click();
  await expect(page.getByRole('button', { name: 'Sync now' })).toBeEnabled({ timeout: 20_000 });
  await captureScreenshot(page, 'connection');
  await page.getByRole('button', { name: 'Remove Interactive Brokers' }).click();
  await captureScreenshot(page, 'connection-remove');

  const detailUrl = page.url();
  await page.goto('/connections/venues');
  await expect(page.getByText('Free includes 1 broker')).toBeVisible();
  await captureScreenshot(page, 'venues-locked');
  await setOffline(true);
  await page.goto(detailUrl);
  await expect(page.getByRole('button', { name: 'Sync now' })).toBeDisabled();
  await captureScreenshot(page, 'connection-offline');
});
