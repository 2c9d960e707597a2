import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { api, type Account, type AlertSummary } from '@/services/api/generated';

import { createFakeNotifications } from '../../dev/notifications.fake';
import { FREE_ACCOUNT, PRO_ACCOUNT } from '../support/accounts';
import { createFakeApi, renderApp } from '../support/renderApp';

const BRIEFING: AlertSummary = {
  active: true,
  asset: null,
  direction: null,
  id: 'briefing',
  isAwaitingReturn: false,
  lastFiredAt: null,
  localTime: '08:00',
  nextEarningsDate: null,
  threshold: null,
  type: 'briefing',
};
const REMINDERS = [{ body: 'Body', time: '2030-01-01T13:00:00Z', title: 'Your morning briefing' }];

function renderAlerts(path: string, account: Account, notifications = createFakeNotifications()) {
  const fakeApi = createFakeApi(account);
  const overview = { isEmailEnabled: true, items: [BRIEFING], reminders: REMINDERS };
  fakeApi.setReply(api.endpoints.getAlerts, overview);
  fakeApi.setReply(api.endpoints.createAlert, overview);
  fakeApi.setReply(api.endpoints.listQuotes, { items: [], nextCursor: null });
  fakeApi.setReply(api.endpoints.getAsset, {
    assetClass: 'stock',
    currency: 'USD',
    displaySymbol: 'AAPL',
    name: 'Apple',
    nextEarningsDate: null,
    pricePrecision: 2,
    symbol: 'AAPL',
    timeframes: [],
  });
  return { ...renderApp(path, fakeApi, { services: { notifications } }), fakeApi, notifications };
}

test('reminders are scheduled once permission is granted', async () => {
  const { notifications } = renderAlerts('/alerts', PRO_ACCOUNT);
  const button = await screen.findByText('Turn on');
  expect(notifications.listReminders()).toEqual([]);
  fireEvent.press(button);
  await waitFor(() => expect(notifications.listReminders()).toEqual(REMINDERS));
});

test('a denied permission is explained', async () => {
  renderAlerts('/alerts', PRO_ACCOUNT, createFakeNotifications('denied'));
  fireEvent.press(await screen.findByText('Turn on'));
  expect(await screen.findByText(/^Notifications are off for Evenkeel/)).toBeOnTheScreen();
});

test('a downgrade cancels reminders and shows alerts as paused', async () => {
  const notifications = createFakeNotifications();
  await notifications.replaceReminders(REMINDERS);
  renderAlerts('/alerts', FREE_ACCOUNT, notifications);
  await screen.findByText('Paused');
  expect(notifications.listReminders()).toEqual([]);
});

test('signing out cancels reminders', async () => {
  const notifications = createFakeNotifications();
  await notifications.requestPermission();
  renderAlerts('/account', PRO_ACCOUNT, notifications);
  await waitFor(() => expect(notifications.listReminders()).toEqual(REMINDERS));
  fireEvent.press(screen.getByText('Sign out'));
  await waitFor(() => expect(notifications.listReminders()).toEqual([]));
});

test('tapping a notification opens the inbox', async () => {
  const { getPathname, notifications } = renderAlerts('/alerts', PRO_ACCOUNT);
  await screen.findByText('Morning briefing');
  act(() => notifications.tapNotification());
  await waitFor(() => expect(getPathname()).toBe('/inbox'));
});

test('a failed change is reported and undone', async () => {
  const { fakeApi } = renderAlerts('/alerts', PRO_ACCOUNT);
  fakeApi.setFailure(api.endpoints.updateAlert, 'internalError', 500);
  fireEvent.press(await screen.findByRole('switch', { name: 'Morning briefing' }));
  await screen.findByText('Not saved');
  expect(screen.getByRole('switch', { name: 'Morning briefing' })).toBeChecked();
});

test('creating an alert asks to verify an unverified address', async () => {
  const { getPathname } = renderAlerts('/alerts/new?symbol=AAPL', { ...PRO_ACCOUNT, isEmailVerified: false });
  fireEvent.press(await screen.findByText('Earnings'));
  fireEvent.press(screen.getByText('Set alert'));
  await waitFor(() => expect(getPathname()).toBe('/verify-email'));
});
