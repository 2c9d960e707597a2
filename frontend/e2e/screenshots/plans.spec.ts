import { API_URL } from '../support/addresses';
import { captureScreenshot, expect, test } from '../support/fixtures';

test('plan list and editor', async ({ page, setOffline, signIn }) => {
  await signIn('pro@example.com');
  await page.goto('/plan');
  await expect(page.getByText('Trend reversal long')).toBeVisible();
  await captureScreenshot(page, 'plans-list');

  await page.getByRole('button', { name: /Breakout long/ }).click();
  await expect(page.getByText(/Tested on your/)).toBeVisible();
  await captureScreenshot(page, 'plans-editor-risk');
  await page.getByLabel('Limit', { exact: true }).fill('150');
  await captureScreenshot(page, 'plans-editor-invalid');
  await page.getByLabel('Limit', { exact: true }).fill('2');

  const rulesByTopic = {
    Discipline: 'Pause after a loss',
    Entry: '1h close above Donchian',
    'Stop and target': 'Stop distance',
    Hours: 'Trading days',
  };
  for (const [topic, rule] of Object.entries(rulesByTopic)) {
    await page.getByText(topic, { exact: true }).click();
    if (topic === 'Hours') await captureScreenshot(page, 'plans-editor-window');
    await page.getByRole('button', { name: new RegExp(`^${rule}`) }).click();
    await expect(page.getByText(/Tested on your/)).toBeVisible();
    await captureScreenshot(page, `plans-editor-${topic.split(' ')[0]?.toLowerCase()}`, {
      isFullHeight: true,
    });
  }

  await page.getByRole('button', { name: 'Plan settings' }).click();
  await captureScreenshot(page, 'plans-settings');
  await page.getByRole('button', { name: 'Delete plan' }).click();
  await captureScreenshot(page, 'plans-delete');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await setOffline(true);
  await page.getByText('Discipline', { exact: true }).click();
  await page.getByRole('button', { name: 'Increase Trades a day' }).click();
  await expect(page.getByText(/You’re offline/).last()).toBeVisible();
  await captureScreenshot(page, 'plans-editor-offline');
});

test('first plan', async ({ page, signIn }) => {
  await signIn('free');
  await page.goto('/plan');
  await expect(page.getByText('No plan yet')).toBeVisible();
  await captureScreenshot(page, 'plans-empty');
  await page.getByRole('button', { name: 'Choose a template' }).click();
  await expect(page.getByText('Trend reversal')).toBeVisible();
  await captureScreenshot(page, 'plans-templates');
  await page.getByRole('button', { name: /Trend reversal/ }).click();
  await captureScreenshot(page, 'plans-new-entry');
  await page.getByText('Risk', { exact: true }).click();
  await expect(page.getByText(/No closed trade/)).toBeVisible();
  await captureScreenshot(page, 'plans-new-risk');
});

test('plan list while loading and after a failure', async ({ page, signIn }) => {
  await signIn('free');
  let release = () => {};
  const isReleased = new Promise<void>((resolve) => (release = resolve));
  await page.route(`${API_URL}/plans`, async (route) => {
    await isReleased;
    await route.fulfill({ json: { code: 'internalError', fields: {}, message: '' }, status: 500 });
  });
  await page.goto('/plan');
  await expect(page.getByText('Your rules for every trade')).toBeVisible();
  await captureScreenshot(page, 'plans-loading');
  release();
  await expect(page.getByText('This didn’t load')).toBeVisible();
  await captureScreenshot(page, 'plans-error');
});
