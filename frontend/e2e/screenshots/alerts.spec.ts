import { API_URL } from '../support/addresses';
import { captureScreenshot, expect, test } from '../support/fixtures';

test('inbox, briefing and alerts on Pro', async ({ page, setOffline, signIn }) => {
  await signIn('pro@example.com');
  await page.goto('/inbox');
  await expect(page.getByText(/^Briefing for/).first()).toBeVisible();
  await captureScreenshot(page, 'inbox');
  await page
    .getByText(/^Briefing for/)
    .first()
    .click();
  await expect(page.getByText('Your limits')).toBeVisible();
  await captureScreenshot(page, 'briefing', { isFullHeight: true });

  await page.goto('/alerts/new?symbol=NVDA');
  await page.getByRole('button', { name: '+2%' }).click();
  await captureScreenshot(page, 'alert-new-price');
  await page.getByRole('tab', { name: 'Earnings' }).click();
  await captureScreenshot(page, 'alert-new-earnings');

  await page.goto('/alerts');
  await expect(page.getByText('TSLA earnings')).toBeVisible();
  await captureScreenshot(page, 'alerts', { isFullHeight: true });
  await page.getByText('TSLA earnings').click();
  await captureScreenshot(page, 'alert-options');

  await page.route(`${API_URL}/account`, async (route) => {
    const account = await (await route.fetch()).json();
    await route.fulfill({ json: { ...account, limits: { ...account.limits, hasAlerts: false } } });
  });
  await page.reload();
  await expect(page.getByText(/^Your alerts are paused/)).toBeVisible();
  await captureScreenshot(page, 'alerts-paused');

  await setOffline(true);
  await page.goto('/inbox');
  await expect(page.getByRole('alert').getByText(/You’re offline/)).toBeVisible();
  await captureScreenshot(page, 'inbox-offline');
});

test('alerts that are locked, empty or failing', async ({ page, signIn }) => {
  await signIn('free');
  await page.goto('/alerts');
  await expect(page.getByText('Alerts are part of Pro')).toBeVisible();
  await captureScreenshot(page, 'alerts-locked');

  await signIn('pro');
  await page.route(`${API_URL}/alerts`, (route) => route.fulfill({ status: 500 }));
  await page.goto('/alerts');
  await expect(page.getByText('This didn’t load')).toBeVisible();
  await captureScreenshot(page, 'alerts-error');
  await page.unroute(`${API_URL}/alerts`);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('None yet')).toBeVisible();
  await captureScreenshot(page, 'alerts-empty');

  await page.goto('/inbox');
  await expect(page.getByText('Nothing yet')).toBeVisible();
  await captureScreenshot(page, 'inbox-empty');
});
