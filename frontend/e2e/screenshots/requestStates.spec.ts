/** The loading, error and offline states of the screens whose own specs do not capture them. */
import { API_URL } from '../support/addresses';
import { captureScreenshot, expect, test } from '../support/fixtures';

const ID = '00000000-0000-4000-8000-000000000000';
const SCREENS = {
  briefing: `/briefing/${ID}`,
  connection: `/connections/${ID}`,
  import: `/import/${ID}`,
  inbox: '/inbox',
  invite: '/invite',
  'plan-editor': `/plans/${ID}`,
  report: `/reports/${ID}`,
  review: `/reviews/${ID}`,
  reviews: '/reviews',
  templates: '/plans/new',
  trade: `/trade/${ID}`,
  venues: '/connections/venues',
};
const CONTENT_ROUTES = new RegExp(`^${API_URL}/(?!account$|health$)`);

for (const [name, path] of Object.entries(SCREENS)) {
  test(`${name} while loading, after a failure and offline`, async ({ page, setOffline, signIn }) => {
    await signIn('pro');
    await page.route(CONTENT_ROUTES, () => undefined);
    await page.goto(path);
    await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
    await captureScreenshot(page, `state-${name}-loading`);

    await page.route(CONTENT_ROUTES, (route) =>
      route.fulfill({ json: { code: 'internalError' }, status: 500 }),
    );
    await page.reload();
    await expect(page.getByText('This didn’t load').last()).toBeVisible();
    await captureScreenshot(page, `state-${name}-error`);

    await setOffline(true);
    await page.getByRole('button', { name: 'Try again' }).last().click();
    await expect(page.getByText('No connection').last()).toBeVisible();
    await captureScreenshot(page, `state-${name}-offline`);
  });
}
