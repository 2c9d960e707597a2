import type { Page } from '@playwright/test';

import { API_URL } from './support/addresses';
import { expect, test } from './support/fixtures';

const OPEN_TRADE = { entry: '100', qty: '10', side: 'long', stop: '95', symbol: 'AAPL' };

async function addTrade(page: Page, symbol: string) {
  await page.getByRole('button', { exact: true, name: 'Add a trade' }).click();
  await page.getByLabel('Symbol').fill(symbol);
  await page.getByLabel('Quantity').fill('10');
  await page.getByLabel('Entry price').fill('100,125');
  await page.getByLabel('Exit price').fill('110.125');
  await page.getByRole('button', { name: 'Save trade' }).click();
}

test('a trade is added, tagged with one tap, edited and deleted', async ({ page, signIn }) => {
  const api = await signIn('free');
  await page.goto('/journal');

  await addTrade(page, 'aapl');
  await expect(page.getByText('10 · 100.125 → 110.125')).toBeVisible();
  await page.getByRole('button', { exact: true, name: 'FOMO' }).click();
  await expect.poll(async () => (await (await api.get('/trades')).json()).items[0].tag).toBe('fomo');

  await page.getByText('10 · 100.125 → 110.125').click();
  await page.getByRole('button', { name: 'Edit trade' }).click();
  await page.getByLabel('Quantity').fill('20');
  await page.getByRole('button', { name: 'Save trade' }).click();
  await expect(page.getByText('Sold 20 at 110.125')).toBeVisible();

  await page.getByRole('button', { name: 'Delete trade' }).click();
  await page.getByRole('button', { exact: true, name: 'Delete' }).click();
  await expect(page.getByText('Your journal starts here')).toBeVisible();
});

test('an open trade is closed from its screen', async ({ page, signIn }) => {
  const api = await signIn('free');
  const { id } = await (await api.post('/trades', { data: OPEN_TRADE })).json();
  await page.goto(`/trade/${id}`);

  await page.getByRole('button', { name: 'Close trade' }).click();
  await page.getByLabel('Exit price').fill('110');
  await page.getByRole('button', { exact: true, name: 'Save' }).click();

  await expect(page.getByText('+2.0R')).toBeVisible();
});

test('acceptance 11: offline after a restart, the journal shows its cached list', async ({
  page,
  setOffline,
  signIn,
}) => {
  const api = await signIn('free');
  await api.post('/trades', { data: OPEN_TRADE });
  await page.goto('/journal');
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('persist:responseCache')))
    .toContain('AAPL');

  await setOffline(true);
  await page.reload();

  await expect(page.getByText(/You’re offline/)).toBeVisible();
  await expect(page.getByText('10 · 100.00')).toBeVisible();
});

test('a trade queued offline is stored once, after a restart and a lost reply', async ({
  page,
  setOffline,
  signIn,
}) => {
  const api = await signIn('free');
  await page.goto('/journal');
  await expect(page.getByText('Your journal starts here')).toBeVisible();
  await setOffline(true);
  await addTrade(page, 'MSFT');
  await expect(page.getByText('Not synced yet')).toBeVisible();
  await page.goto('/metadata.json');
  await setOffline(false);
  let postCount = 0;
  await page.route(`${API_URL}/trades`, async (route) => {
    const response = await route.fetch();
    postCount += 1;
    await (postCount === 1 ? route.abort() : route.fulfill({ response }));
  });

  await page.goto('/journal');

  await expect(page.getByText('+$100.00').first()).toBeVisible({ timeout: 15_000 });
  await expect(page.getByText('Not synced yet')).toBeHidden();
  expect(postCount).toBe(2);
  expect((await (await api.get('/trades')).json()).items).toHaveLength(1);
});

test('a queued trade that the server refuses can be fixed', async ({ page, setOffline, signIn }) => {
  await signIn('free');
  await page.goto('/journal');
  await expect(page.getByText('Your journal starts here')).toBeVisible();
  await setOffline(true);
  await addTrade(page, 'QQZZ6');
  await expect(page.getByText('Not synced yet')).toBeVisible();
  await setOffline(false);

  await page.getByText('Needs a fix').click();
  await page.getByLabel('Multiplier').fill('5');
  await page.getByRole('button', { name: 'Save trade' }).click();

  await expect(page.getByText('+$500.00').first()).toBeVisible();
  await expect(page.getByText('Not synced yet')).toBeHidden();
});

test('scrolling loads older trades', async ({ page, signIn }) => {
  await signIn('pro@example.com');
  await page.goto('/journal');
  await page
    .getByText(/of \d+ rules/)
    .first()
    .hover();
  const nextPage = page.waitForResponse(/\/trades\?.*cursor=/);

  await page.mouse.wheel(0, 5000);

  expect((await nextPage).status()).toBe(200);
});
