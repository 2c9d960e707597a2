import { readFileSync } from 'node:fs';

import { expect, test } from './support/fixtures';
import { attachImage, getHeading, renderChartImage, sendQuestion } from './support/reports';

test('acceptance 1: a question gives a report with three trends and uses the credit', async ({
  page,
  signIn,
}) => {
  await signIn('free');
  await page.goto('/analyse');

  await sendQuestion(page, 'Where are the key levels on NVDA?');

  await expect(getHeading(page, 'NVDA report')).toBeVisible();
  await expect(page.getByText(/^(Between .* for 20 bars|.*, (above|below) the 50 .*averages?)$/)).toHaveCount(
    3,
  );
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Open full report')).toBeVisible();
  await expect(page.getByText('0 left')).toBeVisible();
});

test('acceptance 2: sending without a credit opens the paywall and creates no report', async ({
  page,
  signIn,
}) => {
  const api = await signIn('free');
  await api.post('/reports', { multipart: { symbol: 'BTCUSDT' } });
  await page.goto('/analyse');

  await sendQuestion(page, 'SPY trend');

  await expect(page).toHaveURL(/\/paywall\?reason=reports/);
  expect((await (await api.get('/reports')).json()).items).toHaveLength(1);
});

test('acceptance 11: offline, a report stays readable and sending is disabled', async ({
  page,
  setOffline,
  signIn,
}) => {
  await signIn('pro@example.com');
  await page.goto('/analyse');
  await page.getByText('Open full report').last().waitFor();
  await page.waitForFunction(() =>
    localStorage.getItem('persist:responseCache')?.includes('listReportPages'),
  );

  await setOffline(true);
  await page.reload();
  await page.getByLabel('Your question').fill('SPY trend');

  await expect(page.getByText(/You’re offline/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send' })).toBeDisabled();
  await page.getByRole('button', { name: /^NVDA/ }).click();
  await expect(getHeading(page, 'NVDA report')).toBeVisible();
});

test('acceptance 12: sharing a report produces a PNG', async ({ page, signIn }) => {
  await signIn('free');
  await page.goto('/analyse?symbol=XAUUSD');
  await page.getByRole('button', { name: 'Send' }).click();
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Share' }).click();

  expect(readFileSync(await (await download).path()).toString('latin1', 1, 4)).toBe('PNG');
});

test('a misspelt asset is free, and its suggestion gives the report', async ({ page, signIn }) => {
  await signIn('free');
  await page.goto('/analyse');
  await sendQuestion(page, 'Is nvidea trending?');
  await getHeading(page, 'Report').waitFor();

  await page.getByRole('button', { name: 'NVDA · Nvidia' }).click();

  await expect(getHeading(page, 'NVDA report')).toBeVisible();
});

test('a chart image gives a report that can be corrected without a credit', async ({ page, signIn }) => {
  const api = await signIn('free');
  await page.goto('/analyse');
  await attachImage(page, await renderChartImage(api, 'AAPL'));
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText(/Read as AAPL/)).toBeVisible();

  await page.getByRole('button', { exact: true, name: 'Change' }).click();
  await page.getByRole('button', { name: /Microsoft/ }).click();

  await expect(getHeading(page, 'MSFT report')).toBeVisible();
  await expect(page.getByText(/Read as/)).toBeHidden();
});
