import type { Page } from '@playwright/test';

import type { FakeBillingMode } from '../../dev/billing.fake';
import { API_URL } from '../support/addresses';
import { captureScreenshot, expect, test } from '../support/fixtures';

const REASONS = ['reports', 'scans', 'performance', 'connections', 'entryConditions'];

function setBillingMode(page: Page, mode: FakeBillingMode): Promise<void> {
  return page.evaluate((value) => localStorage.setItem('fakeBillingMode', value), mode);
}

test('paywall by reason', async ({ page, signIn }) => {
  await signIn('free');
  for (const reason of REASONS) {
    await page.goto(`/paywall?reason=${reason}`);
    await expect(page.getByText('$4.99')).toBeVisible();
    await captureScreenshot(page, `paywall-${reason}`);
  }
});

test('paywall problems', async ({ page, setOffline, signIn }) => {
  await signIn('free');
  await setBillingMode(page, 'outage');
  await page.goto('/paywall');
  await expect(page.getByText(/store isn’t answering/)).toBeVisible();
  await captureScreenshot(page, 'paywall-store-outage');

  await setBillingMode(page, 'refuse');
  await page.getByRole('button', { name: 'Try again' }).click();
  await page.getByRole('button', { name: 'Subscribe' }).click();
  await expect(page.getByText(/didn’t complete/)).toBeVisible();
  await captureScreenshot(page, 'paywall-refused');

  await setBillingMode(page, 'grant');
  await setOffline(true);
  await page.getByRole('button', { name: 'Subscribe' }).click();
  await expect(page.getByText(/Your purchase is safe/)).toBeVisible();
  await captureScreenshot(page, 'paywall-deferred');
});

test('subscriber', async ({ page, signIn }) => {
  await signIn('pro@example.com');
  await page.goto('/account');
  await expect(page.getByText(/Renews on/)).toBeVisible();
  await captureScreenshot(page, 'subscription-active', { isFullHeight: true });
  await page.getByRole('button', { name: 'Buy more reports' }).click();
  await expect(page.getByText('Add more reports')).toBeVisible();
  await captureScreenshot(page, 'paywall-pro');
});

test('subscription on hold', async ({ page, signIn }) => {
  await signIn('free');
  const subscription = { expiresAt: null, status: 'onHold', store: 'googlePlay', willRenew: true };
  await page.route(`${API_URL}/billing/entitlement`, async (route) =>
    route.fulfill({ json: { subscription, tier: 'free' }, response: await route.fetch() }),
  );
  await page.goto('/account');
  await expect(page.getByText('On hold')).toBeVisible();
  await captureScreenshot(page, 'subscription-on-hold', { isFullHeight: true });
  await page.getByRole('button', { name: 'Get Pro or a report pack' }).click();
  await expect(page.getByText('$4.99', { exact: true })).toBeVisible();
  await captureScreenshot(page, 'paywall-on-hold');
});
