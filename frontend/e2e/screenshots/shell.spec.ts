import { captureScreenshot, expect, test } from '../support/fixtures';

test('not found', async ({ page, signIn }) => {
  await signIn('free');
  await page.goto('/no-such-screen');
  await expect(page.getByText('Nothing here')).toBeVisible();
  await captureScreenshot(page, 'not-found');
});

test('first start while offline', async ({ page, setOffline, signIn }) => {
  await signIn('free');
  await setOffline(true);
  await page.goto('/');
  await expect(page.getByText('No connection')).toBeVisible();
  await captureScreenshot(page, 'start-offline');
  await setOffline(false);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await captureScreenshot(page, 'start-reconnected');
});
