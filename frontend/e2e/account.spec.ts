import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';
import { createEmail, PASSWORD, readEmailedCode, registerUser } from './support/registration';

test('an invite link leads through sign-up and verification to both notices', async ({
  page,
  request,
  signIn,
}) => {
  const inviter = await signIn('free');
  const inviterToken = await page.evaluate(() => localStorage.getItem('sessionToken')!);
  await page.evaluate(() => localStorage.clear());
  const email = createEmail();

  await page.goto((await (await inviter.get('/referrals')).json()).inviteUrl);
  const appLink = await page.getByRole('link', { name: 'Open in Evenkeel' }).getAttribute('href');
  await page.goto(appLink!.replace('evenkeel:/', ''));
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByRole('button', { name: 'I understand' }).click();
  await expect(page.getByText('You got 1 free report')).toBeVisible();
  await page.goto('/verify-email');
  await page.getByLabel('Code').fill(await readEmailedCode(request, email, 'verify your email'));
  await page.getByRole('button', { exact: true, name: 'Verify' }).click();

  await expect(page.getByText(/You got [34] free reports/)).toBeVisible();
  await page.evaluate((token) => localStorage.setItem('sessionToken', token), inviterToken);
  await page.goto('/account');
  await expect(page.getByText('You got 3 free reports')).toBeVisible();
});

test('a forgotten password is reset with an emailed code', async ({ page, request }) => {
  const email = await registerUser(request);

  await page.goto('/');
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByRole('button', { name: 'Send code' }).click();
  await page
    .getByLabel('Code', { exact: true })
    .fill(await readEmailedCode(request, email, 'reset your password'));
  await page.getByLabel('New password').fill('another horse');
  await page.getByRole('button', { name: 'Save and sign in' }).click();

  await expect(page.getByText('Before you start')).toBeVisible();
});

test('the time zone is changed in Account', async ({ page, signIn }) => {
  await signIn('free');

  await page.goto('/account');
  await page.getByRole('button', { name: /Time zone/ }).click();
  await page.getByRole('textbox', { name: 'Search' }).fill('tokyo');
  await page.getByRole('button', { name: /Tokyo/ }).click();

  await expect(page.getByRole('button', { name: /Time zone/ })).toContainText('Tokyo');
});

test('the export is shared as a file', async ({ page, signIn }) => {
  await signIn('pro@example.com');
  await page.goto('/account');

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /Export everything/ }).click();

  const exported = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(exported.users).toMatchObject([{ email: 'pro@example.com' }]);
});

test('deleting the account signs out and ends its token', async ({ page, signIn }) => {
  const client = await signIn('free');

  await page.goto('/account');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByRole('button', { exact: true, name: 'Sign in' })).toBeVisible();
  expect((await client.get('/account', { failOnStatusCode: false })).status()).toBe(401);
});
