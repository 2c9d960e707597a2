import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

export const TWO_TRADES_AND_A_BAD_ROW = `Symbol,Side,Quantity,Entry price,Exit price,Opened at,Closed at,Fees
AAPL,long,10,100,110,2026-03-02 09:40,2026-03-02 15:00,1
AMD,long,30,,120,2026-03-03 10:04,2026-03-03 11:00,1
NVDA,short,5,200,190,2026-03-04 09:40,2026-03-04 15:00,0`;

/** It raises three questions in turn: the columns, the contract's point value and the date order. */
export const UNKNOWN_TABLE = `When,What,How many,At
03/04/2026 10:00,/QQQQ,1,100
03/04/2026 11:00,/QQQQ,-1,102`;

export function readImportCase(name: string): Buffer {
  return readFileSync(`../backend/tests/imports/cases/${name}`);
}

export async function chooseImportFile(page: Page, name: string, content: string | Buffer): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await chooser).setFiles({ buffer: Buffer.from(content), mimeType: 'text/csv', name });
}

export async function matchUnknownColumns(page: Page): Promise<void> {
  for (const [label, column] of Object.entries({
    Date: 'When',
    Price: 'At',
    Quantity: 'How many',
    Symbol: 'What',
  })) {
    await page.getByRole('button', { name: new RegExp(`^${label}`) }).click();
    await page.getByRole('dialog').getByText(column, { exact: true }).click();
  }
}
