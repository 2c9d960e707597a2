import { readFileSync } from 'node:fs';

import { expect, test } from './support/fixtures';
import {
  chooseImportFile,
  matchUnknownColumns,
  readImportCase,
  TWO_TRADES_AND_A_BAD_ROW,
  UNKNOWN_TABLE,
} from './support/importFiles';

test('acceptance 7: the preview lists the bad row, 2 trades are added and a reimport adds none', async ({
  page,
  signIn,
}) => {
  const client = await signIn('free');
  await page.goto('/import');
  await chooseImportFile(page, 'trades.csv', TWO_TRADES_AND_A_BAD_ROW);
  await expect(page.getByText('Row 3: the entry price is empty')).toBeVisible();
  await page.getByRole('button', { name: 'Import 2 trades' }).click();
  await expect(page.getByText('2 trades added')).toBeVisible();

  await page.getByText('Import another file').click();
  await chooseImportFile(page, 'trades.csv', TWO_TRADES_AND_A_BAD_ROW);

  await expect(page.getByText('There’s nothing new to import from this file.')).toBeVisible();
  expect((await (await client.get('/trades')).json()).items).toHaveLength(2);
});

test('an unknown table is imported once its questions are answered', async ({ page, signIn }) => {
  await signIn('free');
  await page.goto('/import');
  await chooseImportFile(page, 'log.csv', UNKNOWN_TABLE);
  await matchUnknownColumns(page);
  await page.getByRole('button', { name: 'Preview trades' }).click();
  await page.getByLabel('Point value of QQQQ').fill('25');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByText('3 April 2026').click();
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText('+$50.00')).toBeVisible();
  await expect(page.getByText(/2 fills · 3 Apr/)).toBeVisible();
});

test('imported trades show in the journal, and undo removes them', async ({ page, signIn }) => {
  const client = await signIn('free');
  await page.goto('/import');
  await chooseImportFile(page, 'flex.csv', readImportCase('02_ibkr_flex_flip_and_open.csv'));
  await page.getByRole('button', { name: 'Import 4 trades' }).click();
  await page.getByRole('button', { name: 'Open journal' }).click();
  await expect(page.getByText('+$448.65').first()).toBeVisible();

  const [connection] = (await (await client.get('/connections')).json()).items;
  await page.goto(`/connections/${connection.id}`);
  await page.getByRole('button', { exact: true, name: 'Undo' }).click();
  await page.getByRole('button', { name: 'Undo import' }).click();

  await expect(page.getByText('Import undone')).toBeVisible();
  expect((await (await client.get('/trades')).json()).items).toEqual([]);
});

test('the export is shared as a CSV file', async ({ page, signIn }) => {
  await signIn('pro@example.com');
  await page.goto('/import');
  const download = page.waitForEvent('download');
  await page.getByText('Export trades as CSV').click();

  const lines = readFileSync(await (await download).path(), 'utf8').split('\n');
  expect(lines[0]).toMatch(/^\uFEFFSymbol,Side,Quantity/);
  expect(lines.length).toBeGreaterThan(30);
});
