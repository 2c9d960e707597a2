import { API_URL } from '../support/addresses';
import { captureScreenshot, expect, test } from '../support/fixtures';

const TRADES_URL = `${API_URL}/trades?*`;

test('journal, filters and trades', async ({ page, signIn }) => {
  const api = await signIn('pro@example.com');
  await page.goto('/journal');
  await expect(page.getByText(/of \d+ rules/).first()).toBeVisible();
  await captureScreenshot(page, 'journal');
  await page.getByRole('button', { name: 'Search and filter' }).click();
  await page.getByLabel('Search symbols and notes').fill('nothing like this');
  await expect(page.getByText('No trades match')).toBeVisible();
  await captureScreenshot(page, 'journal-no-match');
  await page.getByRole('button', { exact: true, name: 'Filters' }).click();
  await captureScreenshot(page, 'journal-filters');

  for (const [name, filter] of Object.entries({
    broken: 'hasBrokenRule=true',
    planned: 'status=planned',
    open: 'status=open',
  })) {
    const { items } = await (await api.get(`/trades?${filter}`)).json();
    await page.goto(`/trade/${items[0].id}`);
    await expect(page.getByText(/candles/)).toBeVisible();
    await captureScreenshot(page, `trade-${name}`, { isFullHeight: name === 'broken' });
  }
  await page.getByRole('button', { name: 'Close trade' }).click();
  await captureScreenshot(page, 'trade-close');
  await page.getByRole('button', { exact: true, name: 'Close' }).click();
  await page.getByRole('button', { name: 'Change' }).click();
  await captureScreenshot(page, 'trade-levels');
  await page.getByRole('button', { exact: true, name: 'Close' }).click();
  await page.getByRole('button', { name: 'Delete trade' }).click();
  await captureScreenshot(page, 'trade-delete');
});

test('free limit', async ({ page, signIn }) => {
  await signIn('free@example.com');
  await page.goto('/trades?title=Long trades&side=long');
  await page
    .getByText(/ · \d+ trades?$/)
    .first()
    .hover();
  await page.mouse.wheel(0, 9000);
  await expect(page.getByText(/Pro adds/)).toBeVisible();
  await captureScreenshot(page, 'journal-locked');
});

test('loading, error and empty', async ({ page, signIn }) => {
  await signIn('free');
  await page.route(TRADES_URL, () => undefined);
  await page.goto('/journal');
  await expect(page.getByText('No broker connected')).toBeVisible();
  await captureScreenshot(page, 'journal-loading');
  await page.route(TRADES_URL, (route) => route.fulfill({ json: { code: 'internalError' }, status: 500 }));
  await page.reload();
  await expect(page.getByText('This didn’t load')).toBeVisible();
  await captureScreenshot(page, 'journal-error');
  await page.unroute(TRADES_URL);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('Your journal starts here')).toBeVisible();
  await captureScreenshot(page, 'journal-empty');
});

test('form and outbox', async ({ page, setOffline, signIn }) => {
  await signIn('free');
  await page.goto('/journal');
  await expect(page.getByText('Your journal starts here')).toBeVisible();
  await setOffline(true);
  await page.getByRole('button', { exact: true, name: 'Add a trade' }).click();
  await page.getByLabel('Symbol').fill('QQZZ6');
  await page.getByRole('button', { name: 'Save trade' }).click();
  await captureScreenshot(page, 'trade-form-errors', { isFullHeight: true });
  await page.getByLabel('Quantity').fill('2');
  await page.getByLabel('Entry price').fill('5600,25');
  await page.getByLabel('Exit price').fill('5611.75');
  await page.getByRole('button', { name: 'Save trade' }).click();
  await expect(page.getByText('Waiting', { exact: true })).toBeVisible();
  await captureScreenshot(page, 'journal-offline');
  await setOffline(false);
  await expect(page.getByText('Needs a fix')).toBeVisible();
  await captureScreenshot(page, 'journal-rejected');
  await page.getByText('Needs a fix').click();
  await expect(page.getByText('Futures · USD')).toBeVisible();
  await captureScreenshot(page, 'trade-form-fix');
});
