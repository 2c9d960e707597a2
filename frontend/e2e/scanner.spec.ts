import { expect, test } from './support/fixtures';

test('acceptance 6: a free user sets up, scans once, and then sees the last results', async ({
  page,
  signIn,
}) => {
  await signIn('free');
  await page.goto('/scanner');
  await page.getByText('Trend following').click();
  await page.getByRole('button', { name: 'Save scanner' }).click();
  const matches = page.getByText(/^(Long|Short) · /);
  await expect(matches).toHaveCount(5);
  const matchTexts = await matches.allTextContents();

  await page.reload();

  await expect(page.getByText(/Next scan tomorrow/)).toBeVisible();
  await expect(matches).toHaveText(matchTexts);
});

test('the last results stay after an offline restart', async ({ page, setOffline, signIn }) => {
  const client = await signIn('pro');
  await client.put('/scan/setup', { data: { template: 'trendFollowing' } });
  await page.goto('/scanner');
  await page.waitForFunction(() => localStorage.getItem('persist:responseCache')?.includes('scannedAt'));

  await setOffline(true);
  await page.reload();

  await expect(page.getByText(/You’re offline/)).toBeVisible();
  await expect(page.getByText(/matches for Trend following/)).toBeVisible();
});

test('a match meets the same conditions in the planner', async ({ page, signIn }) => {
  const client = await signIn('pro');
  await client.put('/scan/setup', { data: { template: 'trendFollowing' } });
  await page.goto('/scanner');

  await page
    .getByText(/^(Long|Short) · /)
    .first()
    .click();

  await expect(page.getByLabel(/^Followed: (Daily|1h) /)).toHaveCount(3);
});
