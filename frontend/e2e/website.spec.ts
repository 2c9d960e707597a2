import type { Page } from '@playwright/test';

import { API_URL, APP_URL } from './support/addresses';
import { expect, test } from './support/fixtures';
import { PASSWORD, readEmailedCode, registerUser } from './support/registration';

test.use({ baseURL: API_URL });

async function submitSignIn(page: Page, email: string, password = PASSWORD) {
  await page.goto('/');
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

test('the account of the app signs in and out', async ({ page, request }) => {
  const email = await registerUser(request);

  await submitSignIn(page, email);
  await expect(page.getByText(email)).toBeVisible();
  await page.getByRole('button', { name: 'Sign out' }).click();

  await page.goto('/web/account');
  await expect(page).toHaveURL('/web/sign-in');
});

test('a wrong password is refused', async ({ page, request }) => {
  await submitSignIn(page, await registerUser(request), 'wrong horse');

  await expect(page.getByRole('alert')).toHaveText('That email and password don’t match.');
});

test('Apple sign-in returns to the account page', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('link', { name: 'Sign in with Apple' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('heading', { name: 'Your account' })).toBeVisible();
});

test('an Apple callback that this browser did not start signs nobody in', async ({ page }) => {
  await page.goto('/dev/apple');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page).toHaveURL('/web/sign-in');
});

test('the email is verified with its code', async ({ page, request }) => {
  const email = await registerUser(request);
  await submitSignIn(page, email);

  await page.getByRole('link', { name: 'Verify your email' }).click();
  await page.getByLabel('Code').fill(await readEmailedCode(request, email, 'verify your email'));
  await page.getByRole('button', { name: 'Verify' }).click();

  await expect(page).toHaveURL('/web/account');
  await expect(page.getByRole('link', { name: 'Verify your email' })).toBeHidden();
});

test('the password is reset with its code', async ({ page, request }) => {
  const email = await registerUser(request);

  await page.goto('/web/forgot-password');
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Code').fill(await readEmailedCode(request, email, 'reset your password'));
  await page.getByLabel('New password').fill('another horse');
  await page.getByRole('button', { name: 'Save password' }).click();

  await expect(page).toHaveURL('/web/account');
});

test('the export downloads', async ({ page, request }) => {
  await submitSignIn(page, await registerUser(request));

  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Export everything' }).click();

  expect((await download).suggestedFilename()).toBe('evenkeel-export.json');
});

test('a deleted account cannot sign in', async ({ page, request }) => {
  const email = await registerUser(request);
  await submitSignIn(page, email);

  await page.getByRole('link', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();

  await submitSignIn(page, email);
  await expect(page.getByRole('alert')).toBeVisible();
});

test('a form on another origin cannot delete the account', async ({ page, request }) => {
  const email = await registerUser(request);
  await submitSignIn(page, email);

  // The preview's origin shares the host, so the browser does send the session cookie.
  await page.goto(`${APP_URL}/metadata.json`);
  await page.evaluate((action) => {
    document.body
      .appendChild(Object.assign(document.createElement('form'), { action, method: 'post' }))
      .submit();
  }, `${API_URL}/web/delete`);

  await expect(page.getByRole('alert')).toContainText('another website');
  await page.goto('/web/account');
  await expect(page.getByText(email)).toBeVisible();
});
