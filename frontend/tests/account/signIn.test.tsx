import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { api } from '@/services/api/generated';

import type { FakeApi } from '../../dev/api.fake';
import { FREE_ACCOUNT } from '../support/accounts';
import { createFakeApi, renderApp } from '../support/renderApp';

async function submitForm(path: string, fakeApi: FakeApi, buttonName: string, password = 'correct horse') {
  const app = renderApp(path, fakeApi, { token: null });
  fireEvent.changeText(await screen.findByLabelText('Email'), ' trader@example.com ');
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  return app;
}

test('signing in stores the token', async () => {
  const fakeApi = createFakeApi();
  fakeApi.setReply(api.endpoints.signIn, { token: 'new-token' });

  const app = await submitForm('/sign-in', fakeApi, 'Sign in');

  await waitFor(() => expect(app.services.tokenStorage.writeToken).toHaveBeenCalledWith('new-token'));
});

test('a refused sign-in says why and keeps what was typed', async () => {
  const fakeApi = createFakeApi();
  fakeApi.setFailure(api.endpoints.signIn, 'invalidCredentials', 401);

  await submitForm('/sign-in', fakeApi, 'Sign in');

  expect(await screen.findByText('That email and password don’t match.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('correct horse');
});

test('a short password is refused before it is sent', async () => {
  const fakeApi = createFakeApi();

  await submitForm('/sign-up', fakeApi, 'Create account', 'short');

  expect(await screen.findByText('Use 8 characters or more.')).toBeOnTheScreen();
  expect(fakeApi.listRequests(api.endpoints.signUp)).toEqual([]);
});

test('sign-up sends the invite code of the link', async () => {
  const fakeApi = createFakeApi();

  await submitForm('/sign-up?inviteCode=K7M2QX9A', fakeApi, 'Create account');

  await waitFor(() =>
    expect(fakeApi.listRequests(api.endpoints.signUp)[0]?.body).toMatchObject({ inviteCode: 'K7M2QX9A' }),
  );
});

test('the tabs stay hidden until the disclaimer is accepted', async () => {
  renderApp('/', createFakeApi({ ...FREE_ACCOUNT, disclaimerAccepted: false }));

  expect(await screen.findByRole('button', { name: 'I understand' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();
});
