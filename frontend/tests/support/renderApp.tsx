import { getMockContext, renderRouter } from 'expo-router/testing-library';

import { api, type Account } from '@/services/api/generated';
import { ServicesContext, type Services } from '@/services/services';

import { FREE_ACCOUNT } from './accounts';
import { FakeApi } from '../../dev/api.fake';
import { fakeAppleSignIn } from '../../dev/appleSignIn.fake';
import { createFakeBilling } from '../../dev/billing.fake';
import { TypedDateTimePicker } from '../../dev/dateTimePicker.fake';
import { createFakeNotifications } from '../../dev/notifications.fake';

// The router's testing library installs Reanimated's mock, which lacks this hook and has no arithmetic.
Object.assign(jest.requireMock('react-native-reanimated'), {
  clamp: (value: number, min: number, max: number) => Math.min(Math.max(value, min), max),
  useReducedMotion: () => true,
});

// Loaded at import, so that compiling the app on a cold cache does not count against a test's timeout.
const routes = getMockContext('src/app');
routes.keys().forEach(routes);

export function createFakeApi(account: Account = FREE_ACCOUNT): FakeApi {
  const fakeApi = new FakeApi();
  fakeApi.setReply(api.endpoints.getAccount, account);
  fakeApi.setReply(api.endpoints.checkHealth, undefined);
  return fakeApi;
}

type RenderOptions = { services?: Partial<Services>; token?: string | null };

/** Starts the whole app at `path`, with fake timers. To restart it, call `unmount` and render again. */
export function renderApp(
  path: string,
  fakeApi: FakeApi,
  { services: overrides, token = 'token' }: RenderOptions = {},
) {
  const services: Services = {
    apiUrl: 'http://localhost',
    appleSignIn: fakeAppleSignIn,
    billing: createFakeBilling(),
    DateTimePicker: TypedDateTimePicker,
    filePicker: { openSettings: jest.fn(), pickDocument: jest.fn(), pickImage: jest.fn() },
    notifications: createFakeNotifications(),
    reportError: console.error,
    sharing: { shareFile: jest.fn(), shareImage: jest.fn(), shareText: jest.fn() },
    tokenStorage: { readToken: async () => token, writeToken: jest.fn() },
    transport: fakeApi.transport,
    ...overrides,
  };
  const result = renderRouter('src/app', {
    initialUrl: path,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  return { getPathname: () => result.getPathname(), services, unmount: result.unmount };
}
