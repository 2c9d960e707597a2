import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { captureScreenshot, expect, test } from '../support/fixtures';
import { attachImage, getHeading, renderChartImage, sendQuestion } from '../support/reports';

const LIST_URL = `${API_URL}/reports`;
const REPORT_URL = `${API_URL}/reports/*`;

/** Overrides fields of every report that the app polls. */
async function overrideReport(page: Page, fields: object): Promise<void> {
  await page.route(REPORT_URL, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ json: { ...(await response.json()), ...fields }, response });
  });
}

test('chat and report', async ({ page, setOffline, signIn }) => {
  await signIn('pro@example.com');
  await page.goto('/analyse');
  await expect(page.getByText(/key levels on NVDA before/)).toBeVisible();
  await captureScreenshot(page, 'analyse-chat');

  await page.getByRole('button', { name: /^NVDA/ }).click();
  await expect(getHeading(page, 'NVDA report')).toBeVisible();
  await captureScreenshot(page, 'report');
  await captureScreenshot(page, 'report-full', { isFullHeight: true });
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share' }).click();
  await (await download).saveAs('screenshots/report-share-card.png');
  await page.getByRole('button', { name: 'Delete report' }).click();
  await captureScreenshot(page, 'report-delete');

  await setOffline(true);
  await page.goto('/analyse');
  await expect(page.getByText(/You’re offline/)).toBeVisible();
  await captureScreenshot(page, 'analyse-offline');
  await page.getByRole('button', { name: /^EUR\/USD/ }).click();
  await expect(getHeading(page, 'EUR/USD report')).toBeVisible();
  await captureScreenshot(page, 'report-offline');
});

test('chat while loading and after an error', async ({ page, signIn }) => {
  await signIn('free');
  await page.route(LIST_URL, () => {});
  await page.goto('/analyse');
  await expect(getHeading(page, 'Analyse')).toBeVisible();
  await captureScreenshot(page, 'analyse-loading');

  await page.route(LIST_URL, (route) => route.fulfill({ json: { code: 'internalError' }, status: 500 }));
  await page.reload();
  await expect(page.getByText('This didn’t load')).toBeVisible();
  await captureScreenshot(page, 'analyse-error');
});

test('composer', async ({ page, signIn }) => {
  await signIn('free');
  await page.goto('/analyse');
  await expect(page.getByText('Ask about any chart')).toBeVisible();
  await captureScreenshot(page, 'analyse-empty');

  await page.getByRole('button', { name: 'Ticker' }).click();
  await page.getByRole('button', { name: /Tesla/ }).click();
  await page.evaluate(() => localStorage.setItem('isCameraDenied', 'true'));
  await page.getByRole('button', { name: 'Add a chart' }).click();
  await captureScreenshot(page, 'analyse-image-source');
  await page.getByRole('button', { name: 'Take a photo' }).click();
  await captureScreenshot(page, 'analyse-camera-denied');
});

test('progress and failure', async ({ page, signIn }) => {
  await signIn('free');
  await overrideReport(page, { stage: 'measuring', status: 'pending' });
  await page.goto('/analyse');
  await sendQuestion(page, 'How volatile is gold?');
  await expect(getHeading(page, 'Analysing')).toBeVisible();
  await captureScreenshot(page, 'report-progress');

  await overrideReport(page, { failure: 'analysisError', status: 'failed' });
  await expect(getHeading(page, 'The report failed')).toBeVisible();
  await captureScreenshot(page, 'report-failed');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('unknown asset and non-chart', async ({ page, signIn }) => {
  await signIn('free');
  await page.goto('/analyse');
  await sendQuestion(page, 'Should I buy?');
  await getHeading(page, 'Report').waitFor();
  await captureScreenshot(page, 'report-unknown-asset');

  await page.getByRole('button', { name: 'Back' }).click();
  await attachImage(page, readFileSync('assets/icon.png'));
  await page.getByRole('button', { name: 'Send' }).click();
  await getHeading(page, 'Report').waitFor();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getHeading(page, 'That doesn’t look like a chart')).toBeVisible();
  await captureScreenshot(page, 'analyse-failures');
});

test('chart images', async ({ page, signIn }) => {
  const api = await signIn('free');
  await page.goto('/analyse');
  await attachImage(page, await renderChartImage(api, 'TSLA', { hasSymbol: false }));
  await captureScreenshot(page, 'analyse-attachment');
  await sendQuestion(page, 'What does this chart show?');
  await getHeading(page, 'Report').waitFor();
  await captureScreenshot(page, 'report-unrecognised-chart');
  await page.getByRole('button', { name: 'Use the picture alone' }).click();
  await expect(getHeading(page, 'Chart report')).toBeVisible();
  await captureScreenshot(page, 'report-picture-only');

  await page.getByRole('button', { name: 'Back' }).click();
  await attachImage(page, await renderChartImage(api, 'AAPL'));
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText(/Read as AAPL/)).toBeVisible();
  await captureScreenshot(page, 'report-from-image');
  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreenshot(page, 'analyse-no-credits');
});
