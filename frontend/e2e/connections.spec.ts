import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

async function submitKrakenKey(page: Page, apiKey: string) {
  await page.goto('/connections');
  await page.getByRole('button', { name: 'Connect a broker' }).click();
  await page.getByRole('button', { name: /Kraken/ }).click();
  await page.getByLabel('API key').fill(apiKey);
  await page.getByLabel('Private key').fill('secret');
  await page.getByRole('button', { name: 'Connect Kraken' }).click();
}

test('a read-only key fills the journal', async ({ page, signIn }) => {
  const api = await signIn('free');

  await submitKrakenKey(page, 'read-only');

  await expect(page.getByRole('button', { name: 'Sync now' })).toBeEnabled({ timeout: 20_000 });
  const { items } = await (await api.get('/trades')).json();
  expect(items.length).toBeGreaterThan(10);
  await expect(page.getByText(`${items.length} trades`, { exact: true }).last()).toBeVisible();
});

test('a key with trade rights is refused and not stored', async ({ page, signIn }) => {
  const api = await signIn('free');

  await submitKrakenKey(page, 'trade-rights');

  await expect(page.getByText('This key can trade or move money')).toBeVisible();
  expect((await (await api.get('/connections')).json()).items).toEqual([]);
});

test('removal can delete the trades too', async ({ page, signIn }) => {
  const api = await signIn('free');
  await submitKrakenKey(page, 'read-only');
  await expect(page.getByRole('button', { name: 'Sync now' })).toBeEnabled({ timeout: 20_000 });

  await page.getByRole('button', { name: 'Remove Kraken' }).click();
  await page.getByRole('switch', { name: 'Keep its trades' }).click();
  await page.getByRole('button', { name: /Remove and delete/ }).click();

  await expect(page.getByText('Let your journal fill itself')).toBeVisible();
  expect((await (await api.get('/trades')).json()).items).toEqual([]);
});

test('an imported file is listed under its broker and can be undone', async ({ page, signIn }) => {
  const api = await signIn('free');
  const rows = [
    'Date,Symbol,Side,Quantity,Price',
    '2026-03-02,AAPL,Buy,10,100',
    '2026-03-03,AAPL,Sell,10,110',
  ];
  const file = { buffer: Buffer.from(rows.join('\n')), mimeType: 'text/csv', name: 'march.csv' };
  const { id } = await (await api.post('/imports', { multipart: { file, timezone: 'UTC' } })).json();
  await api.post(`/imports/${id}/commit`);
  await expect.poll(async () => (await (await api.get(`/imports/${id}`)).json()).status).toBe('done');
  await page.goto('/connections');
  await page.getByRole('button', { name: /Other broker/ }).click();

  await page.getByRole('button', { name: 'Undo' }).click();
  await page.getByRole('button', { name: 'Undo import' }).click();

  await expect(page.getByText('Import undone')).toBeVisible();
  expect((await (await api.get('/trades')).json()).items).toEqual([]);
});
