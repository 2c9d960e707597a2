import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { api } from '@/services/api/generated';

import { createFakeApi, renderApp } from '../support/renderApp';

const INVITE_LINK = '/sign-up?inviteCode=K7M2QX9A';

test('an invite link starts a signed-in user at Home', async () => {
  renderApp(INVITE_LINK, createFakeApi());

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});

test('an invite link leaves a signed-in user on the current screen', async () => {
  const app = renderApp('/account', createFakeApi());
  await screen.findByText('Delete account');

  act(() => router.navigate(INVITE_LINK));

  expect(app.getPathname()).toBe('/account');
});

test('an invite link fills in the code when sign-in is already open', async () => {
  renderApp('/', createFakeApi(), { token: null });
  await screen.findByText('Forgot password?');

  act(() => router.navigate(INVITE_LINK));

  expect(await screen.findByDisplayValue('K7M2QX9A')).toBeOnTheScreen();
});

test('signing in after a link to a private screen opens the app', async () => {
  const fakeApi = createFakeApi();
  fakeApi.setReply(api.endpoints.signIn, { token: 'token' });
  renderApp('/trade/1', fakeApi, { token: null });

  fireEvent.changeText(await screen.findByLabelText('Email'), 'free@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'password');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('going back from a linked screen opens Home', async () => {
  const app = renderApp('/account', createFakeApi());

  fireEvent.press(await screen.findByRole('button', { name: 'Back' }));

  await waitFor(() => expect(app.getPathname()).toBe('/'));
});

test.each(['/trade/x', '/reports/x', '/reviews/x', '/import/x', '/plans/x', '/connections/x', '/asset/x'])(
  'the link %s to a missing item has a way back',
  async (path) => {
    renderApp(path, createFakeApi());

    expect(await screen.findByRole('button', { name: 'Back' })).toBeOnTheScreen();
  },
);
