import { API_URL } from '../support/addresses';
import { captureScreenshot, expect, test } from '../support/fixtures';
import { createEmail, PASSWORD } from '../support/registration';

test('signed-out screens', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('New here?')).toBeVisible();
  await captureScreenshot(page, 'sign-in');

  await page.getByLabel('Email').fill(createEmail());
  await page.getByLabel('Password').fill(PASSWORD);
  await page.getByRole('button', { exact: true, name: 'Sign in' }).click();
  await expect(page.getByText(/don’t match/)).toBeVisible();
  await captureScreenshot(page, 'sign-in-error');

  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await captureScreenshot(page, 'reset-password');
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByLabel('New password')).toBeVisible();
  await captureScreenshot(page, 'reset-password-code');

  await page.goto('/sign-up?inviteCode=K7M2QX9A');
  await page.getByRole('button', { name: 'Create account' }).click();
  await captureScreenshot(page, 'sign-up-invalid');
});

test('a new account', async ({ page }) => {
  await page.goto('/sign-up');
  await page.getByRole('textbox', { name: 'Email' }).fill(createEmail());
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Create account' }).click();
  await expect(page.getByText('Before you start')).toBeVisible();
  await captureScreenshot(page, 'disclaimer');

  await page.getByRole('button', { name: 'I understand' }).click();
  await expect(page.getByText('You got 1 free report')).toBeVisible();
  await captureScreenshot(page, 'free-report-notice');

  await page.goto('/account');
  await expect(page.getByText('Invite a friend')).toBeVisible();
  await captureScreenshot(page, 'account-free', { isFullHeight: true });

  await page.getByRole('button', { name: 'Verify' }).click();
  await captureScreenshot(page, 'verify-email');
});

test('a Pro account', async ({ page, signIn }) => {
  await signIn('pro@example.com');
  for (const [row, name] of [
    ['Invite a friend', 'invite'],
    ['Time zone', 'account-time-zone'],
    ['Account size', 'account-size'],
    ['Change password', 'change-password'],
    ['Delete account', 'account-delete'],
  ] as const) {
    await page.goto('/account');
    await page.getByText(row).click();
    await captureScreenshot(page, name);
  }
  await page.goto('/account');
  await expect(page.getByText('Invite a friend')).toBeVisible();
  await captureScreenshot(page, 'account-pro', { isFullHeight: true });
});

test('website', async ({ page }) => {
  await page.goto(API_URL);
  await captureScreenshot(page, 'website-sign-in');
  await page.getByRole('link', { name: 'Sign in with Apple' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Membership')).toBeVisible();
  await captureScreenshot(page, 'website-account');
  await page.locator('dd a').click();
  await captureScreenshot(page, 'website-invite');
});
