import { API_URL } from '../support/addresses';
import { captureScreenshot, expect, test } from '../support/fixtures';

test('performance and reviews on Pro', async ({ page, setOffline, signIn }) => {
  await signIn('pro@example.com');
  await page.goto('/performance');
  await page.getByRole('tab', { exact: true, name: 'All' }).click();
  await expect(page.getByRole('button', { name: 'Previous month' })).toBeVisible();
  await page.getByRole('button', { name: 'Previous month' }).click();
  await captureScreenshot(page, 'performance-all', { isFullHeight: true });

  await page.getByRole('button', { name: 'Review my trades' }).click();
  await captureScreenshot(page, 'review-start');
  await page.getByRole('button', { name: /^Review \d/ }).click();
  await expect(page.getByText('3 things to focus on')).toBeVisible();
  await captureScreenshot(page, 'review', { isFullHeight: true });

  await page.goto('/reviews');
  await expect(page.getByText(/· score/).first()).toBeVisible();
  await captureScreenshot(page, 'reviews');

  await page.goto('/performance');
  await expect(page.getByText('Win rate')).toBeVisible();
  await captureScreenshot(page, 'performance');
  await page.getByRole('button', { name: 'Filters' }).click();
  await captureScreenshot(page, 'performance-filter');

  await setOffline(true);
  await page.reload();
  await expect(page.getByText(/You’re offline/)).toBeVisible();
  await captureScreenshot(page, 'performance-offline');
});

test('performance on Free', async ({ page, signIn }) => {
  const client = await signIn('free');
  await page.goto('/performance');
  await expect(page.getByText(/^Sample data/)).toBeVisible();
  await captureScreenshot(page, 'performance-sample');

  await page.getByRole('tab', { name: 'Year' }).click();
  await expect(page.getByText('Your full history')).toBeVisible();
  await captureScreenshot(page, 'performance-locked');

  const trade = { entry: '100', exit: '12345.67', qty: '1000', side: 'long', symbol: 'AAPL' };
  await client.post('/trades', {
    data: { ...trade, closedAt: '2025-01-02T16:00:00Z', openedAt: '2025-01-02T15:00:00Z' },
  });
  await page.reload();
  await expect(page.getByText('No closed trades here')).toBeVisible();
  await captureScreenshot(page, 'performance-empty');

  const now = new Date().toISOString();
  for (const currency of ['USD', 'XYZ'])
    await client.post('/trades', { data: { ...trade, closedAt: now, currency, openedAt: now } });
  await page.reload();
  await expect(page.getByText(/no exchange rate/)).toBeVisible();
  await captureScreenshot(page, 'performance-currencies');

  await page.goto('/reviews');
  await expect(page.getByText('Reviews are part of Pro')).toBeVisible();
  await captureScreenshot(page, 'reviews-locked');
});

test('performance while loading and after a failure', async ({ page, signIn }) => {
  await signIn('pro');
  await page.route(`${API_URL}/performance*`, () => undefined);
  await page.goto('/performance');
  await expect(page.getByRole('tab', { name: 'Month' })).toBeVisible();
  await captureScreenshot(page, 'performance-loading');

  await page.route(`${API_URL}/performance*`, (route) => route.fulfill({ status: 503 }));
  await page.reload();
  await expect(page.getByText('This didn’t load')).toBeVisible();
  await captureScreenshot(page, 'performance-error');
});
