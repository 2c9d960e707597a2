import { startDrag } from '../support/dragging';
import { captureScreenshot, expect, test } from '../support/fixtures';

test('a trade with a setup', async ({ page, signIn }) => {
  await signIn('pro@example.com');
  await page.goto('/planner?symbol=NVDA');
  await expect(page.getByText('Sized to your risk rule')).toBeVisible();
  await captureScreenshot(page, 'planner');
  await captureScreenshot(page, 'planner-checklist', { isFullHeight: true });
  await startDrag(page.getByTestId('stopHandle'), 0, 18);
  await captureScreenshot(page, 'planner-dragging');
  await page.mouse.up();
  await page.getByRole('textbox', { name: 'Stop' }).fill('9999');
  await captureScreenshot(page, 'planner-wrong-side');
});

test('a short forex trade, then offline', async ({ page, setOffline, signIn }) => {
  await signIn('pro@example.com');
  await page.goto('/planner?symbol=EURUSD&side=short');
  await expect(page.getByTestId('stopHandle')).toBeVisible();
  await page.getByRole('textbox', { name: 'Size' }).fill('100000');
  await captureScreenshot(page, 'planner-short');
  await setOffline(true);
  await page.getByRole('textbox', { name: 'Size' }).fill('50000');
  await expect(page.getByText(/You’re offline/).last()).toBeVisible();
  await captureScreenshot(page, 'planner-offline', { isFullHeight: true });
});

test('no asset, no chart, loading and failure', async ({ page, signIn }) => {
  await signIn('free');
  await page.goto('/planner');
  await expect(page.getByText('NVDA')).toBeVisible();
  await captureScreenshot(page, 'planner-asset-choice');
  await page.goto('/planner?symbol=ESM6');
  await expect(page.getByText(/There is no chart/)).toBeVisible();
  await captureScreenshot(page, 'planner-no-chart');
  await page.route('**/planner/instrument?*', () => {});
  await page.goto('/planner?symbol=AAPL');
  await expect(page.getByLabel('Loading').last()).toBeVisible();
  await captureScreenshot(page, 'planner-loading');
  await page.route('**/planner/instrument?*', (route) =>
    route.fulfill({ json: { code: 'internalError' }, status: 500 }),
  );
  await page.reload();
  await expect(page.getByText('This didn’t load').last()).toBeVisible();
  await captureScreenshot(page, 'planner-error');
});
