import type { Page } from '@playwright/test';

import { startDrag } from './support/dragging';
import { expect, test } from './support/fixtures';

function getField(page: Page, name: string) {
  return page.getByRole('textbox', { exact: true, name });
}

async function fillFields(page: Page, texts: Record<string, string>) {
  for (const [name, text] of Object.entries(texts)) await getField(page, name).fill(text);
}

test('acceptance 4: the figures are 3.0, 50 and 150, and the trade is saved as planned', async ({
  page,
  signIn,
}) => {
  const client = await signIn('free');
  await page.goto('/planner?symbol=AAPL&side=long');

  await fillFields(page, { Entry: '100', Size: '10', Stop: '95', Target: '115' });

  for (const figure of ['3.0', '$50.00', '$150.00']) {
    await expect(page.getByText(figure, { exact: true })).toBeVisible();
  }
  await page.getByRole('button', { name: 'Save planned trade' }).click();
  await expect(page.getByText('Planned trade saved to your journal')).toBeVisible();
  const { items } = await (await client.get('/trades')).json();
  expect(items).toMatchObject([{ entry: '100', qty: '10', status: 'planned', stop: '95', target: '115' }]);
});

test('acceptance 5: a long with its stop at 105 shows an error and cannot be saved', async ({
  page,
  signIn,
}) => {
  await signIn('free');
  await page.goto('/planner?symbol=AAPL&side=long');

  await fillFields(page, { Entry: '100', Size: '10', Stop: '105', Target: '115' });

  await expect(page.getByText('Must be below entry.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save planned trade' })).toBeDisabled();
});

test('dragging the stop down lowers only the stop', async ({ page, signIn }) => {
  await signIn('free');
  await page.goto('/planner?symbol=AAPL&side=long');
  const entry = await getField(page, 'Entry').inputValue();
  const stop = Number(await getField(page, 'Stop').inputValue());

  await startDrag(page.getByTestId('stopHandle'), 0, 20);
  await page.mouse.up();

  await expect.poll(async () => Number(await getField(page, 'Stop').inputValue())).toBeLessThan(stop);
  await expect(getField(page, 'Entry')).toHaveValue(entry);
});

test('a dragged line snaps to a level', async ({ page, signIn }) => {
  const client = await signIn('free');
  const { chartStart } = await (await client.get('/planner/instrument?symbol=AAPL')).json();
  const price = Number((chartStart.price + 3 * chartStart.atr).toFixed(2));
  await page.route('**/levels?*', (route) =>
    route.fulfill({ json: { items: [{ kind: 'resistance', price }] } }),
  );
  await page.goto('/planner?symbol=AAPL&side=long');
  const levelY = (await page.getByTestId('level').boundingBox())!.y;
  const handle = (await page.getByTestId('targetHandle').boundingBox())!;

  await startDrag(page.getByTestId('targetHandle'), 0, levelY + 4 - (handle.y + handle.height / 2));
  await page.mouse.up();

  await expect(getField(page, 'Target')).toHaveValue(price.toFixed(2));
});

test('panning shows older candles', async ({ page, signIn }) => {
  await signIn('free');
  await page.goto('/planner?symbol=AAPL&side=long');

  await startDrag(page.getByRole('img', { name: /^AAPL/ }), 100, 0);
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'Show the newest candles' })).toBeVisible();
});
