import { test as base, expect, type APIRequestContext, type Page } from '@playwright/test';

import { API_URL } from './addresses';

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

/** Saves `screenshots/<width>/<name>.png`. `isFullHeight` grows the viewport to show a scrolling screen whole. */
export async function captureScreenshot(
  page: Page,
  name: string,
  { isFullHeight = false } = {},
): Promise<void> {
  const viewport = page.viewportSize()!;
  if (isFullHeight) {
    const overflow = await page.evaluate(() =>
      Math.max(
        ...[...document.querySelectorAll('div')].map(
          (element) => element.scrollHeight - element.clientHeight,
        ),
      ),
    );
    await page.setViewportSize({ ...viewport, height: viewport.height + Math.min(overflow, 2000) });
  }
  await page.evaluate(() => document.fonts.ready);
  // Charts and icons draw one frame after their layout and font arrive.
  await page.waitForTimeout(400);
  await page.screenshot({ animations: 'disabled', path: `screenshots/${viewport.width}/${name}.png` });
  await page.setViewportSize(viewport);
}
