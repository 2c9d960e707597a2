import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { GENERAL_ERROR_MESSAGES } from '@/services/api/errorMessages/general';
import { api } from '@/services/api/generated';

import { CATALOG, PLAN } from './fixtures';
import { createFakeApi, renderApp } from '../support/renderApp';

async function openEditor() {
  const fakeApi = createFakeApi();
  fakeApi.setReply(api.endpoints.listPlans, { items: [PLAN], nextCursor: null });
  fakeApi.setReply(api.endpoints.getRuleCatalog, CATALOG);
  fakeApi.setReply(api.endpoints.updatePlan, PLAN);
  const app = renderApp(`/plans/${PLAN.id}`, fakeApi);
  return { app, fakeApi, limitField: await screen.findByDisplayValue('1') };
}

function getSaveButton() {
  return screen.getByRole('button', { name: 'Save plan' });
}

test('an impossible limit shows an error and cannot be saved', async () => {
  const { limitField } = await openEditor();

  fireEvent.changeText(limitField, '15');
  fireEvent.changeText(limitField, '150');

  expect(await screen.findByText('Enter at most 100%.')).toBeOnTheScreen();
  expect(getSaveButton()).toBeDisabled();
});

test('a limit keeps its size when it changes from a percent to an amount', async () => {
  const { app, fakeApi } = await openEditor();

  fireEvent.press(screen.getByText('Amount'));
  fireEvent.press(getSaveButton());

  await waitFor(() => expect(app.getPathname()).toBe('/plan'));
  expect(fakeApi.listRequests(api.endpoints.updatePlan)[0]?.body).toMatchObject({
    rules: [{ params: { unit: 'amount', value: 100 } }],
  });
});

test('a failed save is shown and keeps the edit', async () => {
  const { fakeApi } = await openEditor();
  fakeApi.setFailure(api.endpoints.updatePlan, 'internalError', 500);

  fireEvent.press(screen.getByRole('button', { name: 'Increase Limit' }));
  fireEvent.press(getSaveButton());

  expect(await screen.findByText(GENERAL_ERROR_MESSAGES.internalError)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('1.25')).toBeOnTheScreen();
});
