import { expect, test } from './support/fixtures';

test('subscribing makes the account Pro with 100 reports', async ({ page, signIn }) => {
  const client = await signIn('free');
  await page.goto('/account');
  await page.getByRole('button', { name: 'Get Pro or a report pack' }).click();

  await page.getByRole('button', { name: 'Subscribe' }).click();

  await expect(page.getByText(/Renews on/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Buy more reports' })).toBeVisible();
  expect(await (await client.get('/account')).json()).toMatchObject({
    credits: { monthly: 100 },
    tier: 'pro',
  });
});

test('a pack bought while the server is unreachable arrives once it is back', async ({
  page,
  setOffline,
  signIn,
}) => {
  const client = await signIn('free');
  await page.goto('/paywall?reason=reports');
  await page.getByRole('radio', { name: /10 reports/ }).click();
  await page.waitForLoadState('networkidle');
  await setOffline(true);
  await page.getByRole('button', { name: 'Buy 10 reports' }).click();
  await expect(page.getByText(/Your purchase is safe/)).toBeVisible();

  await setOffline(false);

  await expect(page.getByText('Reports added')).toBeVisible();
  expect(await (await client.get('/account')).json()).toMatchObject({ credits: { pack: 10 }, tier: 'free' });
});
