import { API_URL } from '../support/addresses';
import { captureScreenshot, expect, test } from '../support/fixtures';

const SCAN_URL = `${API_URL}/scan`;

function buildSetup(comparison: string, value: number, rules: object[] = []) {
  const params = {
    comparison,
    left: { indicator: 'adx', kind: 'indicator' },
    right: { kind: 'number', value },
    timeframe: '1h',
  };
  return { data: { rules: [{ key: 'entryCondition', params }, ...rules], template: 'breakout' } };
}

test('set-up and the free scan', async ({ page, signIn }) => {
  await signIn('free');
  await page.goto('/scanner');
  await expect(page.getByText('Trend following')).toBeVisible();
  await captureScreenshot(page, 'scanner-first-open');
  await page.getByText('Trend following').click();
  await expect(page.getByText('Change template')).toBeVisible();
  await captureScreenshot(page, 'scanner-setup');
  await page.getByRole('button', { name: 'Save scanner' }).click();
  await expect(page.getByText(/Next scan tomorrow/)).toBeVisible();
  await captureScreenshot(page, 'scanner-free', { isFullHeight: true });
});

test('results', async ({ page, setOffline, signIn }) => {
  const client = await signIn('pro');
  await client.patch('/account', { data: { accountSize: '25000' } });
  await client.put('/scan/setup', { data: { template: 'breakout' } });
  await page.goto('/scanner');
  await expect(page.getByText(/^[+−]\d.*%$/).first()).toBeVisible();
  await captureScreenshot(page, 'scanner');
  await page.getByText('Show values').click();
  await captureScreenshot(page, 'scanner-match-values');
  await setOffline(true);
  await page.reload();
  await expect(page.getByText(/You’re offline/)).toBeVisible();
  await captureScreenshot(page, 'scanner-offline');
});

test('a broken rule and skipped assets', async ({ page, signIn }) => {
  const client = await signIn('pro');
  const otherWeekday = ((new Date().getUTCDay() + 2) % 7) + 1;
  const volume = {
    comparison: 'above',
    left: { indicator: 'relativeVolume', kind: 'indicator' },
    right: { kind: 'number', value: 1 },
    timeframe: '15m',
  };
  const rules = [
    { key: 'entryCondition', params: volume },
    { key: 'tradingDays', params: { days: [otherWeekday] } },
  ];
  await client.put('/scan/setup', buildSetup('above', 30, rules));
  await page.goto('/scanner');
  await expect(page.getByText('Entry conditions only')).toBeVisible();
  await captureScreenshot(page, 'scanner-broken-rule');
  await page.getByText(/\d skipped/).click();
  await captureScreenshot(page, 'scanner-skipped');
});

test('loading, failure and no matches', async ({ page, signIn }) => {
  const client = await signIn('pro');
  await client.put('/scan/setup', buildSetup('above', 100));
  await page.route(SCAN_URL, () => {});
  await page.goto('/scanner');
  await expect(page.getByLabel('Loading')).toBeVisible();
  await captureScreenshot(page, 'scanner-loading');
  await page.route(SCAN_URL, (route) => route.fulfill({ json: { code: 'internalError' }, status: 500 }));
  await page.reload();
  await expect(page.getByText('This didn’t load')).toBeVisible();
  await captureScreenshot(page, 'scanner-error');
  await page.unroute(SCAN_URL);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('No matches')).toBeVisible();
  await captureScreenshot(page, 'scanner-no-matches');
});
