import { expect, test } from './support/fixtures';

test('a searched asset is watched and appears on Home', async ({ page, signIn }) => {
  await signIn('free');
  await page.goto('/');
  await page.getByRole('button', { name: 'Search assets' }).click();
  await page.getByLabel('Ticker or name').fill('gold');
  await page.getByRole('button', { name: 'XAU/USD Gold' }).click();
  await expect(page.getByRole('img', { name: /XAU\/USD, Daily: 80 candles/ })).toBeVisible();
  await page.getByRole('button', { name: 'Watch XAU/USD' }).click();
  await expect(page.getByRole('button', { name: 'Stop watching XAU/USD' })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: /^XAU\/USD Gold [\d,.]+/ })).toBeVisible();
});

test('a price ticks over the socket', async ({ page, signIn }) => {
  await signIn('free');
  await page.goto('/asset/BTCUSDT');
  const price = page.getByText(/^[\d,]+\.\d\d$/).first();
  await expect(page.getByText('Live · Simulated data')).toBeVisible();

  await expect(price).not.toHaveText(await price.innerText(), { timeout: 20_000 });
});

test('a fourth asset opens the paywall for a Free user', async ({ page, signIn }) => {
  await signIn('free@example.com');
  await page.goto('/asset/MSFT');

  await page.getByRole('button', { name: 'Watch MSFT' }).click();

  await expect(page).toHaveURL(/paywall\?reason=watchlist/);
});

test('dragging a row saves the new order', async ({ page, signIn }) => {
  const client = await signIn('free');
  for (const symbol of ['AAPL', 'MSFT', 'SPY']) await client.post('/watchlist', { data: { symbol } });
  await page.goto('/watchlist');
  await page.getByLabel('Reorder AAPL').hover();
  const target = (await page.getByLabel('Reorder SPY').boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 20 });
  await page.mouse.up();

  await expect
    .poll(async () => {
      const { items } = await (await client.get('/watchlist')).json();
      return items.map((item: { asset: { symbol: string } }) => item.asset.symbol);
    })
    .toEqual(['MSFT', 'SPY', 'AAPL']);
});

test('the watchlist stays readable offline', async ({ page, setOffline, signIn }) => {
  await signIn('free@example.com');
  await page.goto('/');
  await page.waitForFunction(() => localStorage.getItem('persist:responseCache')?.includes('getWatchlist'));

  await setOffline(true);
  await page.reload();

  await expect(page.getByText(/You’re offline/)).toBeVisible();
  await expect(page.getByRole('button', { name: /^AAPL Apple [\d,.]+/ })).toBeVisible();
});

test('Analyse on an asset opens the chat with its ticker', async ({ page, signIn }) => {
  await signIn('free');
  await page.goto('/asset/KO');

  await page.getByRole('button', { exact: true, name: 'Analyse' }).click();

  await expect(page).toHaveURL(/analyse/);
  await expect(page.getByRole('button', { name: /\bKO\b/ })).toBeVisible();
});
