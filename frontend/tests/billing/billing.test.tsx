import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { api, type Account, type Product, type Subscription } from '@/services/api/generated';

import { createFakeBilling, setFakeBillingMode } from '../../dev/billing.fake';
import { FREE_ACCOUNT, PRO_ACCOUNT } from '../support/accounts';
import { createFakeApi, renderApp } from '../support/renderApp';

const PRO: Product = { id: 'pro_monthly', kind: 'subscription', reportCount: 100 };
const PACK: Product = { id: 'reports_10', kind: 'pack', reportCount: 10 };
const SUBSCRIPTION: Subscription = {
  expiresAt: '2026-04-03T15:00:00Z',
  status: 'active',
  store: 'appStore',
  willRenew: true,
};
const { getBillingCatalog, getEntitlement, submitReceipt } = api.endpoints;
// Every fake shares its purchases through AsyncStorage.
const billing = createFakeBilling();

function createBillingApi(account: Account = FREE_ACCOUNT, subscription: Subscription | null = null) {
  const fakeApi = createFakeApi(account);
  fakeApi.setReply(getBillingCatalog, { products: [PRO, PACK], proLimits: PRO_ACCOUNT.limits });
  fakeApi.setReply(getEntitlement, { subscription, tier: account.tier });
  fakeApi.setReply(submitReceipt, { outcome: 'verified', tier: 'pro' });
  return fakeApi;
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

describe('paywall', () => {
  test('it names the limit that opened it', async () => {
    renderApp('/paywall?reason=watchlist', createBillingApi());

    expect(await screen.findByText('Unlimited watchlist')).toBeOnTheScreen();
    expect(screen.getByText('Free watches 3 assets')).toBeOnTheScreen();
  });

  test('a verified subscription is finished in the store', async () => {
    renderApp('/paywall', createBillingApi());

    await pressButton('Subscribe');

    expect(await screen.findByText('Pro is active')).toBeOnTheScreen();
    expect(await billing.listUnfinished()).toEqual([]);
  });

  test('the chosen pack is bought for the signed-in user', async () => {
    const fakeApi = createBillingApi();
    renderApp('/paywall', fakeApi);

    fireEvent.press(await screen.findByText('10 reports'));
    await pressButton('Buy 10 reports');

    await screen.findByText('Reports added');
    expect(fakeApi.listRequests(submitReceipt)[0]?.body).toMatchObject({
      productId: PACK.id,
      receipt: expect.stringContaining(FREE_ACCOUNT.id),
    });
  });

  test.each([
    ['refuse', /didn’t complete the purchase/],
    ['pending', /waiting for approval/],
  ] as const)('store mode %s is explained', async (mode, expected) => {
    await setFakeBillingMode(mode);
    renderApp('/paywall', createBillingApi());

    await pressButton('Subscribe');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('a cancelled purchase leaves the paywall as it was', async () => {
    await setFakeBillingMode('cancel');
    renderApp('/paywall', createBillingApi());

    await pressButton('Subscribe');

    await waitFor(() => expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled());
    expect(screen.getByText(/Renews at \$14.99 a month/)).toBeOnTheScreen();
  });

  test('prices load on a retry after a store outage', async () => {
    await setFakeBillingMode('outage');
    renderApp('/paywall', createBillingApi());
    await screen.findByText(/store isn’t answering/);
    await setFakeBillingMode('grant');

    await pressButton('Try again');

    expect(await screen.findByText('$14.99')).toBeOnTheScreen();
  });

  test.each([
    ['active', PRO_ACCOUNT],
    ['onHold', FREE_ACCOUNT],
  ] as const)('a user whose subscription is %s is offered only the pack', async (status, account) => {
    renderApp('/paywall', createBillingApi(account, { ...SUBSCRIPTION, status }));

    await screen.findByRole('button', { name: 'Buy 10 reports' });

    expect(screen.queryByText('Pro, monthly')).toBeNull();
  });
});

describe('recovery', () => {
  test('a purchase that the server missed is sent again after a restart', async () => {
    const failingApi = createBillingApi(PRO_ACCOUNT);
    failingApi.setFailure(submitReceipt, 'serviceUnavailable', 503);
    const app = renderApp('/paywall', failingApi);
    await pressButton('Buy 10 reports');
    await screen.findByText(/Your purchase is safe/);
    app.unmount();

    renderApp('/account', createBillingApi(PRO_ACCOUNT));

    expect(await screen.findByText('Reports added')).toBeOnTheScreen();
    expect(await billing.listUnfinished()).toEqual([]);
  });

  test('a deferred purchase is sent until the store confirms it', async () => {
    const fakeApi = createBillingApi();
    fakeApi.setReply(submitReceipt, { outcome: 'deferred', tier: 'free' });
    await billing.purchase(PACK, FREE_ACCOUNT.id);
    renderApp('/account', fakeApi);
    await waitFor(() => expect(fakeApi.listRequests(submitReceipt)).toHaveLength(1));
    fakeApi.setReply(submitReceipt, { outcome: 'verified', tier: 'free' });

    await act(() => jest.advanceTimersByTimeAsync(30_000));

    expect(await billing.listUnfinished()).toEqual([]);
  });

  test('a purchase of another account is sent once and left for its owner', async () => {
    const fakeApi = createBillingApi();
    fakeApi.setFailure(submitReceipt, 'purchaseOfAnotherAccount', 409);
    await billing.purchase(PACK, PRO_ACCOUNT.id);
    renderApp('/account', fakeApi);
    await screen.findByText('Restore purchases');

    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(fakeApi.listRequests(submitReceipt)).toHaveLength(1);
    expect(await billing.listUnfinished()).toHaveLength(1);
  });
});

describe('account', () => {
  test('the subscription stays readable while the server is unreachable', async () => {
    const fakeApi = createBillingApi(PRO_ACCOUNT, SUBSCRIPTION);
    const app = renderApp('/account', fakeApi);
    await screen.findByText(/Renews on 3 Apr/);
    await act(() => jest.advanceTimersByTimeAsync(1000));
    app.unmount();
    fakeApi.setOffline(true);

    renderApp('/account', fakeApi);

    expect(await screen.findByText(/Renews on 3 Apr/)).toBeOnTheScreen();
  });

  test('restoring without a purchase says so', async () => {
    renderApp('/account', createBillingApi());

    fireEvent.press(await screen.findByText('Restore purchases'));

    expect(await screen.findByText('The store has no active purchase to restore.')).toBeOnTheScreen();
  });

  test('restoring the subscription of another account says so', async () => {
    const fakeApi = createBillingApi();
    fakeApi.setFailure(submitReceipt, 'purchaseOfAnotherAccount', 409);
    await billing.purchase(PRO, PRO_ACCOUNT.id);
    renderApp('/account', fakeApi);

    fireEvent.press(await screen.findByText('Restore purchases'));

    expect(await screen.findByText(/belongs to another Evenkeel account/)).toBeOnTheScreen();
  });
});
