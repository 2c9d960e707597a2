import type { APIRequestContext } from '@playwright/test';

import { expect, test } from './support/fixtures';

async function addClosedTrade(client: APIRequestContext, exit: string) {
  const now = new Date().toISOString();
  const data = { closedAt: now, entry: '100', exit, openedAt: now, qty: '10', side: 'long', symbol: 'AAPL' };
  await client.post('/trades', { data });
}

test('acceptance 8: one manual trade replaces the sample', async ({ page, signIn }) => {
  const client = await signIn('free');
  await page.goto('/performance');
  await expect(page.getByText(/^Sample data/)).toBeVisible();

  await addClosedTrade(client, '112.5');
  await page.reload();

  await expect(page.getByText('+$125.00').first()).toBeVisible();
  await expect(page.getByText(/^Sample data/)).toBeHidden();
});

test('acceptance 9: a FOMO tag shows in the table and lowers the score by 5', async ({ page, signIn }) => {
  await addClosedTrade(await signIn('free'), '95');
  await page.goto('/performance');
  await expect(page.getByRole('img', { name: 'Score: 100 out of 100' })).toBeVisible();

  await page.getByRole('tab', { name: 'Journal' }).click();
  await page.getByRole('button', { exact: true, name: 'FOMO' }).click();
  await page.getByRole('tab', { name: 'Performance' }).click();

  await expect(page.getByRole('img', { name: 'Score: 95 out of 100' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^FOMO 1 trade/ })).toBeVisible();
});

test('a longer range is locked on Free', async ({ page, signIn }) => {
  await signIn('free');
  await page.goto('/performance');

  await page.getByRole('tab', { name: 'Month' }).click();
  await page.getByRole('button', { name: 'See Pro' }).click();

  await expect(page).toHaveURL('/paywall?reason=performance');
});

test('scrubbing the curve shows the result at the touched point', async ({ page, signIn }) => {
  const client = await signIn('free');
  for (const exit of ['110', '97', '105']) await addClosedTrade(client, exit);
  await page.goto('/performance');
  const chart = (await page.getByRole('img', { name: /^Equity curve/ }).boundingBox())!;

  await page.mouse.move(chart.x + 10, chart.y + 50);
  await page.mouse.down();
  await page.mouse.move(chart.x + (chart.width * 2) / 3, chart.y + 50, { steps: 10 });

  await expect(page.getByText('+$70.00')).toBeVisible();
});

test('a calendar day opens its trades', async ({ page, signIn }) => {
  await signIn('pro@example.com');
  await page.goto('/performance');
  await page.getByRole('tab', { exact: true, name: 'All' }).click();
  const day = page.getByRole('button', { name: /^\w{3} \d+ \w{3}.*: .*trades?$/ }).last();
  const tradeCount = /\d+ trades?$/.exec((await day.getAttribute('aria-label'))!)![0];

  await day.click();

  await expect(page.getByText(`· ${tradeCount}`).last()).toBeVisible();
});

test('a review gives three focus points that open their trades', async ({ page, signIn }) => {
  await signIn('pro@example.com');
  await page.goto('/performance');

  await page.getByRole('tab', { exact: true, name: 'All' }).click();
  await page.getByRole('button', { name: 'Review my trades' }).click();
  await page.getByRole('button', { name: /^Review \d/ }).click();
  await expect(page.getByRole('button', { name: /^[123] [A-Z]/ })).toHaveCount(3);
  await page.getByRole('button', { name: /^1 [A-Z]/ }).click();

  await expect(page).toHaveURL(/\/trades\?ids=/);
});
