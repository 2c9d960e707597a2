import { captureScreenshot, expect, test } from '../support/fixtures';
import { chooseImportFile, matchUnknownColumns, readImportCase, UNKNOWN_TABLE } from '../support/importFiles';

test.beforeEach(async ({ page, signIn }) => {
  await signIn('free');
  await page.goto('/import');
});

test('choosing a file', async ({ page, setOffline }) => {
  await expect(page.getByText('Which file to export')).toBeVisible();
  await captureScreenshot(page, 'import-start');
  await chooseImportFile(
    page,
    'ledgers.csv',
    'txid,refid,time,type,asset,amount\nA,B,2026-01-01,trade,BTC,1',
  );
  await expect(page.getByText(/Kraken’s ledger/)).toBeVisible();
  await captureScreenshot(page, 'import-wrong-export');
  await setOffline(true);
  await chooseImportFile(page, 'trades.csv', UNKNOWN_TABLE);
  await expect(page.getByRole('button', { name: 'Choose a file' })).toBeDisabled();
  await captureScreenshot(page, 'import-offline');
  await page.getByText('Which file to export').click();
  await captureScreenshot(page, 'import-guides');
});

test('preview, progress and result', async ({ page }) => {
  await chooseImportFile(
    page,
    'transactions-march.csv',
    readImportCase('04_schwab_newest_first_orphan_sell.csv'),
  );
  await expect(page.getByText('Not imported')).toBeVisible();
  await captureScreenshot(page, 'import-preview', { isFullHeight: true });
  await page.getByText('2 other rows left out').click();
  await captureScreenshot(page, 'import-skipped-rows');
  await page.getByRole('button', { name: 'Close' }).click();

  let state = { stage: 'saving', status: 'pending' };
  await page.route(/:\d+\/imports\/[\w-]+$/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ json: { ...(await response.json()), ...state }, response });
  });
  await page.getByRole('button', { name: 'Import 3 trades' }).click();
  await expect(page.getByRole('progressbar', { name: 'Import progress' })).toHaveAttribute(
    'aria-valuenow',
    '83',
  );
  await captureScreenshot(page, 'import-progress');
  state = { ...state, status: 'failed' };
  await expect(page.getByText(/didn’t finish/)).toBeVisible();
  await captureScreenshot(page, 'import-failed');
  await page.unrouteAll({ behavior: 'wait' });
  await page.getByRole('button', { name: 'Import 3 trades' }).click();
  await expect(page.getByText('3 trades added')).toBeVisible();
  await captureScreenshot(page, 'import-done');

  await page.getByText('Import another file').click();
  await chooseImportFile(page, 'orders.csv', readImportCase('07_webull_cancelled_orders.csv'));
  await expect(page.getByText('See Pro')).toBeVisible();
  await captureScreenshot(page, 'import-locked');
});

test('totals beside the broker’s', async ({ page }) => {
  await chooseImportFile(page, 'flex-march.csv', readImportCase('02_ibkr_flex_flip_and_open.csv'));
  await expect(page.getByText(/Matches your broker/).first()).toBeVisible();
  await captureScreenshot(page, 'import-preview-totals');
  await page.getByText('See all 4').click();
  await captureScreenshot(page, 'import-all-trades');
});

test('a long list, and columns corrected afterwards', async ({ page }) => {
  const rows = Array.from(
    { length: 60 },
    (_, index) => `AAPL,long,${index + 1},100,101,2026-03-02,2026-03-03`,
  );
  await chooseImportFile(page, 'log.csv', ['Symbol,Side,Qty,Entry,Exit,Opened,Closed', ...rows].join('\n'));
  await page.getByText('7 of 7 used').click();
  await page.getByRole('button', { name: 'Preview trades' }).click();
  await page.getByText('See all 60').click();
  await captureScreenshot(page, 'import-many-trades');
});

test('undoing an import', async ({ page }) => {
  await chooseImportFile(page, 'flex-march.csv', readImportCase('02_ibkr_flex_flip_and_open.csv'));
  await page.getByRole('button', { name: 'Import 4 trades' }).click();
  await expect(page.getByText('4 trades added')).toBeVisible();
  await page.goto('/connections');
  await page.getByText('Interactive Brokers').first().click();
  await expect(page.getByText('flex-march.csv')).toBeVisible();
  await captureScreenshot(page, 'import-list');
  await page.getByRole('button', { exact: true, name: 'Undo' }).click();
  await captureScreenshot(page, 'import-undo');
});

test('positions left open', async ({ page }) => {
  await chooseImportFile(page, 'orders.csv', readImportCase('07_webull_cancelled_orders.csv'));
  await page.getByText('Positions left open').click();
  await captureScreenshot(page, 'import-first-fills');
});

test('questions', async ({ page }) => {
  await chooseImportFile(page, 'my-log.csv', UNKNOWN_TABLE);
  await page.getByRole('button', { name: 'Preview trades' }).click();
  await captureScreenshot(page, 'import-columns-missing');
  await matchUnknownColumns(page);
  await captureScreenshot(page, 'import-columns');
  await page.getByRole('button', { name: 'Preview trades' }).click();
  await page.getByLabel('Point value of QQQQ').fill('25');
  await captureScreenshot(page, 'import-point-value');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByText('3 April 2026').click();
  await captureScreenshot(page, 'import-date-order');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Point values')).toBeVisible();
  await captureScreenshot(page, 'import-preview-answered');
});
