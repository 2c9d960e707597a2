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
