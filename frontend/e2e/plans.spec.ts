import type { APIRequestContext } from '@playwright/test';

import { expect, test } from './support/fixtures';

const BREAKOUT = { direction: 'long', name: 'Breakout long', template: 'breakout' };

async function readPlans(api: APIRequestContext) {
  return (await (await api.get('/plans')).json()).items;
}

test('a template is adjusted, tested on past trades and saved', async ({ page, signIn }) => {
  const api = await signIn('free');
  const trade = { entry: '100', qty: '10', side: 'long', symbol: 'AAPL' };
  const times = { closedAt: '2026-03-02T16:00:00Z', openedAt: '2026-03-02T15:00:00Z' };
  await api.post('/trades', { data: { ...trade, ...times, exit: '112', stop: '95' } });
  await api.post('/trades', { data: { ...trade, ...times, exit: '85', stop: '85' } });
  await page.goto('/plan');

  await page.getByRole('button', { name: 'Choose a template' }).click();
  await page.getByRole('button', { name: /Breakout/ }).click();
  await page.getByText('Risk', { exact: true }).click();
  await page.getByRole('button', { name: 'Set size' }).click();
  await page.getByLabel('Account size', { exact: true }).fill('10000');
  await page.getByRole('button', { exact: true, name: 'Save' }).click();
  await expect(page.getByText('1 broken · 0% won')).toBeVisible();
  await expect(page.getByText('−$150')).toBeVisible();
  await page.getByLabel('Limit', { exact: true }).fill('1,5');
  await expect(page.getByText('Risk at most 1.5% on one trade')).toBeVisible();
  await expect(page.getByText('2 followed · 50% won')).toBeVisible();
  await page.getByRole('button', { name: 'Save plan' }).click();

  await expect(page.getByText('8 rules on · default')).toBeVisible();
  const [plan] = await readPlans(api);
  expect(plan.rules[3].params).toEqual({ unit: 'percent', value: 1.5 });
});

test('a condition is added from the catalog', async ({ page, signIn }) => {
  const api = await signIn('free');
  const plan = await (await api.post('/plans', { data: BREAKOUT })).json();
  await page.goto(`/plans/${plan.id}`);

  await page.getByText('Entry', { exact: true }).click();
  await page.getByRole('button', { name: 'Add condition' }).click();
  await page.getByRole('button', { name: /^When/ }).click();
  await page.getByText('MACD', { exact: true }).click();
  await page.getByRole('button', { name: /^Comparison/ }).click();
  await page.getByText('Crossed above', { exact: true }).click();
  await page.getByRole('button', { name: 'Increase Within the last' }).click();
  await page.getByRole('button', { name: 'Save plan' }).click();

  await expect(page.getByText('9 rules on · default')).toBeVisible();
  const [saved] = await readPlans(api);
  expect(saved.rules[3].sentence).toBe('1h MACD (12, 26, 9) crossed above 0 within 2 bars');
});

test('leaving with unsaved changes asks first', async ({ page, signIn }) => {
  const api = await signIn('free');
  await api.post('/plans', { data: BREAKOUT });
  await page.goto('/plan');
  await page.getByRole('button', { name: /Breakout long/ }).click();
  await page.getByRole('switch', { name: 'Drawdown limit' }).click();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Discard changes' }).click();

  await expect(page.getByText('8 rules on · default')).toBeVisible();
});

test('a plan is deleted', async ({ page, signIn }) => {
  const api = await signIn('free');
  await api.post('/plans', { data: BREAKOUT });
  await page.goto('/plan');
  await page.getByRole('button', { name: /Breakout long/ }).click();

  await page.getByRole('button', { name: 'Plan settings' }).click();
  await page.getByRole('button', { name: 'Delete plan' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByText('No plan yet')).toBeVisible();
});

test('plans are readable offline', async ({ page, setOffline, signIn }) => {
  await signIn('pro@example.com');
  await page.goto('/plan');
  await expect(page.getByText('Trend reversal long')).toBeVisible();
  await page.waitForFunction(() =>
    localStorage.getItem('persist:responseCache')?.includes('Trend reversal long'),
  );
  await setOffline(true);
  await page.reload();

  await page.getByRole('button', { name: /Trend reversal long/ }).click();

  await expect(page.getByText('Risk at most 1% on one trade')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save plan' })).toBeDisabled();
});
