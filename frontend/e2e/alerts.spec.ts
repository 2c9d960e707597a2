import { expect, test } from './support/fixtures';

test('a price alert is created, turned off and deleted', async ({ page, signIn }) => {
  await signIn('pro');
  await page.goto('/alerts');
  await page.getByRole('button', { name: 'New alert' }).click();
  await page.getByRole('button', { name: /NVDA/ }).click();
  await page.getByLabel('Alert price').fill('9000.5');
  await page.getByRole('button', { name: 'Set alert' }).click();

  await page.getByRole('switch', { name: 'NVDA above 9,000.50' }).click();
  await page.getByRole('button', { name: /NVDA above 9,000.50 Off/ }).click();
  await page.getByRole('button', { name: 'Delete alert' }).click();
  await expect(page.getByText('None yet')).toBeVisible();
});

test('the briefing takes a new time', async ({ page, signIn }) => {
  const client = await signIn('pro');
  await page.goto('/alerts');
  await page.getByRole('button', { name: /Morning briefing/ }).click();
  await page.getByRole('button', { name: /Send at/ }).click();
  await page.getByRole('textbox').fill('06:45');
  await page.getByRole('button', { name: 'Done' }).last().click();

  await expect
    .poll(async () => (await (await client.get('/alerts')).json()).items)
    .toContainEqual(expect.objectContaining({ localTime: '06:45', type: 'briefing' }));
});

test('a rule alert reaches the open app and is marked read', async ({ page, signIn }) => {
  const client = await signIn('pro');
  const rules = [{ key: 'dailyLossLimit', params: { unit: 'amount', value: 100 } }];
  await client.post('/plans', { data: { direction: 'long', name: 'Plan', rules, template: 'breakout' } });
  const socketReady = page.waitForEvent('websocket').then((socket) => socket.waitForEvent('framereceived'));
  await page.goto('/');
  await socketReady;

  const now = new Date(Date.now() - 1000).toISOString();
  await client.post('/trades', {
    data: { closedAt: now, entry: '100', exit: '91', openedAt: now, qty: '10', side: 'long', symbol: 'AAPL' },
  });
  await expect(page.getByText('Daily loss limit is 90% used')).toBeVisible();
  await page.getByRole('button', { name: 'Inbox, 1 unread' }).click();
  await page.getByRole('button', { name: 'Mark all as read' }).click();
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(0);
});
