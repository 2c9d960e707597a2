/** Long names, and huge and tiny figures. */
import type { APIRequestContext, Page } from '@playwright/test';

import { captureScreenshot, expect, test } from '../support/fixtures';
import { getHeading, sendQuestion } from '../support/reports';

const LONG_PLAN_NAME = 'Opening range breakout on large caps after an earnings gap';
const WATCHED_SYMBOLS = ['PEPEUSDT', 'FETUSDT', 'BTCUSDT', 'DJI', 'GBPUSD'];
const TRADES = {
  huge: { entry: '712345.67', exit: '798765.43', qty: '1250', stop: '700000', symbol: 'BRK.A' },
  tiny: {
    entry: '0.00001234',
    exit: '0.00001187',
    qty: '125000000000',
    stop: '0.0000118',
    symbol: 'PEPEUSDT',
  },
  option: { entry: '12.35', exit: '3.1', qty: '400', symbol: 'GOOGL 270618C01850000' },
};

async function captureLoadedScreen(page: Page, path: string, name: string) {
  await page.goto(path);
  await expect(page.getByRole('heading').first()).not.toHaveText('Evenkeel');
  await expect(page.getByLabel('Loading').filter({ visible: true })).toHaveCount(0);
  await captureScreenshot(page, `extreme-${name}`, { isFullHeight: true });
}

async function createLongNamedPlan(api: APIRequestContext): Promise<string> {
  await api.patch('/account', { data: { accountSize: '125000000' } });
  const { templates } = await (await api.get('/rules/catalog')).json();
  const { direction, rules, template } = templates[0];
  const data = { direction, name: LONG_PLAN_NAME, rules, template };
  return (await (await api.post('/plans', { data })).json()).id;
}

test('prices and asset names', async ({ page, signIn }) => {
  const api = await signIn('pro');
  await createLongNamedPlan(api);
  for (const symbol of WATCHED_SYMBOLS) await api.post('/watchlist', { data: { symbol } });
  await captureLoadedScreen(page, '/', 'home');
  await captureLoadedScreen(page, '/watchlist', 'watchlist');
  await captureLoadedScreen(page, '/asset/PEPEUSDT', 'asset-tiny');
  await captureLoadedScreen(page, '/asset/FETUSDT', 'asset-long-name');
  await captureLoadedScreen(page, '/planner?symbol=PEPEUSDT', 'planner-tiny');
  await captureLoadedScreen(page, '/planner?symbol=BTCUSDT', 'planner-huge');

  await page.goto('/analyse');
  await sendQuestion(page, 'Where are the key levels on PEPEUSDT?');
  await expect(getHeading(page, 'PEPE/USDT report')).toBeVisible();
  await captureScreenshot(page, 'extreme-report', { isFullHeight: true });
  await captureLoadedScreen(page, '/analyse', 'analyse');
});

test('trades and plan names', async ({ page, signIn }) => {
  const api = await signIn('pro');
  const setupPlanId = await createLongNamedPlan(api);
  await captureLoadedScreen(page, '/plan', 'plans');
  await captureLoadedScreen(page, `/plans/${setupPlanId}`, 'plan-editor');

  const now = new Date().toISOString();
  for (const [name, terms] of Object.entries(TRADES)) {
    const data = { ...terms, closedAt: now, openedAt: now, setupPlanId, side: 'long' };
    const { id } = await (await api.post('/trades', { data })).json();
    await captureLoadedScreen(page, `/trade/${id}`, `trade-${name}`);
  }
  await captureLoadedScreen(page, '/journal', 'journal');
  await captureLoadedScreen(page, '/performance', 'performance');
});
