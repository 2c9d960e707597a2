import { test as base, expect, type APIRequestContext, type Page } from '@playwright/test';

import { API_URL } from './addresses';
import { listSelectedScreens, scaleText } from './screens';

const MAX_OVERFLOW = 2000;

/** A seeded login, which tests only read, or a new user of a tier. */
type Login = 'free@example.com' | 'pro@example.com' | 'new@example.com' | 'free' | 'pro';

type Fixtures = {
  /** Makes the API unreachable, or reachable again. The page itself still reloads. */
  setOffline: (isOffline: boolean) => Promise<void>;
  /** Signs the browser in, and returns an API client of the same user. Call `page.goto` afterwards. */
  signIn: (login: Login) => Promise<APIRequestContext>;
};

export const test = base.extend<Fixtures>({
  page: async ({ page }, provide) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await page.addInitScript((apiUrl) => localStorage.setItem('apiUrl', apiUrl), API_URL);
    await provide(page);
    expect(errors).toEqual([]);
  },
  setOffline: async ({ page }, provide) => {
    await provide(async (isOffline) => {
      if (isOffline) await page.route(`${API_URL}/**`, (route) => route.abort());
      else await page.unroute(`${API_URL}/**`);
    });
  },
  signIn: async ({ page, playwright, request }, provide) => {
    await provide(async (login) => {
      const data = login.includes('@') ? { email: login } : { tier: login };
      const { token } = await (
        await request.post(`${API_URL}/dev/sessions`, { data, failOnStatusCode: true })
      ).json();
      await page.goto('/metadata.json');
      await page.evaluate((value) => {
        localStorage.clear();
        localStorage.setItem('sessionToken', value);
      }, token);
      return playwright.request.newContext({
        baseURL: API_URL,
        extraHTTPHeaders: { Authorization: `Bearer ${token}` },
        failOnStatusCode: true,
      });
    });
  },
});

export { expect };

/**
 * Saves `screenshots/<screen>/<name>.png` for each selected screen.
 * `isFullHeight` grows the viewport to show a scrolling screen whole.
 */
export async function captureScreenshot(
  page: Page,
  name: string,
  { isFullHeight = false } = {},
): Promise<void> {
  const viewport = page.viewportSize()!;
  await page.evaluate(() => document.fonts.ready);
  for (const { height, name: screenName, textScale, width } of listSelectedScreens()) {
    const resetTextScale = await scaleText(page, textScale);
    await page.setViewportSize({ height, width });
    if (isFullHeight) await page.setViewportSize({ height: height + (await measureOverflow(page)), width });
    // Charts and icons draw one frame after their layout and font arrive.
    await page.waitForTimeout(400);
    await page.screenshot({ animations: 'disabled', path: `screenshots/${screenName}/${name}.png` });
    await resetTextScale();
  }
  await page.setViewportSize(viewport);
}

async function measureOverflow(page: Page): Promise<number> {
  const overflows = await page
    .locator('div')
    .evaluateAll((elements) => elements.map((element) => element.scrollHeight - element.clientHeight));
  return Math.min(Math.max(...overflows), MAX_OVERFLOW);
}
