import { execFileSync } from 'node:child_process';

import type { APIRequestContext, Page } from '@playwright/test';

// Draws candles from stdin with the renderer of the chart reader's benchmark.
const RENDER_SCRIPT = `
import json, sys
import numpy as np
from app.engines.market.types import BarSeries
from benchmarks.chart_samples.rendering import render_chart_png
rows, symbol = json.load(sys.stdin)
sys.stdout.buffer.write(render_chart_png(BarSeries.from_matrix(np.array(rows).T), symbol))
`;

type Candle = { close: number; high: number; low: number; open: number; time: string; volume: number };

/** Returns a screenshot of the stored daily bars of `symbol`, as another app would show them. */
export async function renderChartImage(api: APIRequestContext, symbol: string, { hasSymbol = true } = {}) {
  const { items }: { items: Candle[] } = await (
    await api.get('/bars', { params: { limit: 80, symbol } })
  ).json();
  const rows = items.map((bar) => [
    Date.parse(bar.time) / 1000,
    bar.open,
    bar.high,
    bar.low,
    bar.close,
    bar.volume,
  ]);
  return execFileSync('poetry', ['run', 'python', '-c', RENDER_SCRIPT], {
    cwd: '../backend',
    input: JSON.stringify([rows, hasSymbol ? symbol : null]),
  });
}

export async function attachImage(page: Page, buffer: Buffer): Promise<void> {
  await page.getByRole('button', { name: 'Add a chart' }).click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a screenshot' }).click();
  await (await chooser).setFiles({ buffer, mimeType: 'image/png', name: 'chart.png' });
  await page.getByText('Chart added').waitFor();
}

export async function sendQuestion(page: Page, question: string): Promise<void> {
  await page.getByLabel('Your question').fill(question);
  await page.getByRole('button', { name: 'Send' }).click();
}

export function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { exact: true, name });
}
