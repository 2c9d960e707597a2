import type { Page } from '@playwright/test';

import { MAX_FONT_SCALE } from '@/constants/theme';

const SCREENS = {
  '320': { height: 568, textScale: 1, width: 320 },
  '320-large-text': { height: 568, textScale: MAX_FONT_SCALE, width: 320 },
  '393': { height: 852, textScale: 1, width: 393 },
  '430': { height: 932, textScale: 1, width: 430 },
  '430-large-text': { height: 932, textScale: MAX_FONT_SCALE, width: 430 },
};
const MAX_SCALED_PIXELS = 40;
const INPUT_FONT_SIZE = 15;
// Icons, avatars and the labels of charts and of the tab bar keep their size on a phone.
const UNSCALED_TEXT = '[aria-hidden="true"] *, [role="img"] *, [role="tab"][aria-label] *';

/** Returns the screens that the comma-separated `SCREENS` variable names. */
export function listSelectedScreens() {
  return (process.env.SCREENS ?? '393').split(',').map((name) => {
    if (!(name in SCREENS)) throw new Error(`SCREENS has "${name}"; expected ${Object.keys(SCREENS)}.`);
    return { name, ...SCREENS[name as keyof typeof SCREENS] };
  });
}

/** Emulates the phone's text size setting, which a browser lacks. Returns a function that resets it. */
export async function scaleText(page: Page, scale: number): Promise<() => Promise<void>> {
  const rules = ['font-size', 'line-height'].flatMap((property) =>
    Array.from(
      { length: MAX_SCALED_PIXELS },
      (_, pixels) =>
        `[style*="${property}: ${pixels}px"]:not(${UNSCALED_TEXT}) { ${property}: ${pixels * scale}px !important }`,
    ),
  );
  const inputRule = `:is(input, textarea):not([style*="font-size"]) { font-size: ${INPUT_FONT_SIZE * scale}px !important }`;
  const style = await page.addStyleTag({ content: [...rules, inputRule].join('\n') });
  await reportFontScale(page, scale);
  return async () => {
    await style.evaluate((element: HTMLStyleElement) => element.remove());
    await reportFontScale(page, 1);
  };
}

async function reportFontScale(page: Page, scale: number): Promise<void> {
  await page.evaluate((value) => {
    localStorage.setItem('fontScale', String(value));
    visualViewport?.dispatchEvent(new Event('resize'));
  }, scale);
}
