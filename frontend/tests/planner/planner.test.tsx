import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { api } from '@/services/api/generated';

import { CANDLES, CHECK, INSTRUMENT } from './fixtures';
import { createFakeApi, renderApp } from '../support/renderApp';

async function openPlanner() {
  const fakeApi = createFakeApi();
  fakeApi.setReply(api.endpoints.getPlannerInstrument, INSTRUMENT);
  fakeApi.setReply(api.endpoints.listPlans, { items: [], nextCursor: null });
  fakeApi.setReply(api.endpoints.listBars, CANDLES);
  fakeApi.setReply(api.endpoints.checkPlannedTrade, CHECK);
  renderApp('/planner?symbol=AAPL&side=long', fakeApi);
  await screen.findByText('Sized to your risk rule');
  return fakeApi;
}

async function typeFields(texts: Record<string, string>) {
  for (const [label, text] of Object.entries(texts)) {
    await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
  }
}

function getSaveButton() {
  return screen.getByRole('button', { name: 'Save planned trade' });
}

test('acceptance 4: entry 100, stop 95, target 115 and size 10 give 3.0, $50 and $150', async () => {
  await openPlanner();

  await typeFields({ Entry: '100', Size: '10', Stop: '95', Target: '115' });

  expect(screen.getByText('3.0')).toBeVisible();
  expect(screen.getByText('$50.00')).toBeVisible();
  expect(screen.getByText('$150.00')).toBeVisible();
});

test('acceptance 5: a long with its stop at 105 shows an error and cannot be saved', async () => {
  await openPlanner();

  await typeFields({ Stop: '105' });

  expect(screen.getByText('Must be below entry.')).toBeVisible();
  expect(getSaveButton()).toBeDisabled();
});

test('risk/reward just under a round number is not rounded up to it', async () => {
  await openPlanner();

  await typeFields({ Target: '109,99' });

  expect(screen.getByText('1.99')).toBeVisible();
});

test('a typed size can be returned to the risk rule', async () => {
  await openPlanner();
  await typeFields({ Size: '7' });

  await act(async () => fireEvent.press(screen.getByText('Size to my risk rule')));

  expect(screen.getByLabelText('Size')).toHaveDisplayValue('50');
});

test('switching to short mirrors the stop and the target', async () => {
  await openPlanner();

  await act(async () => fireEvent.press(screen.getByText('Long')));

  expect(screen.getByLabelText('Stop')).toHaveDisplayValue('105');
  expect(screen.getByLabelText('Target')).toHaveDisplayValue('90');
});

test('a pinch zooms the chart', async () => {
  await openPlanner();
  const chart = await screen.findByLabelText(/AAPL, 36 candles/);
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 340 } } });

  await act(async () => fireGestureHandler(getByGestureTestId('chartPinch'), [{ scale: 1 }, { scale: 2 }]));

  expect(await screen.findByLabelText(/AAPL, 18 candles/)).toBeVisible();
});

test('saving sends a planned trade with the size from the risk rule', async () => {
  const fakeApi = await openPlanner();

  fireEvent.press(getSaveButton());

  await waitFor(() => expect(fakeApi.listRequests(api.endpoints.createTrade)).toHaveLength(1));
  expect(fakeApi.listRequests(api.endpoints.createTrade)[0]?.body).toMatchObject({
    savedAt: expect.stringMatching(/^\d{4}-.+Z$/),
    entry: '100.00',
    qty: '50',
    status: 'planned',
    stop: '95.00',
    target: '110.00',
  });
});

test('a refused save keeps what was typed', async () => {
  const fakeApi = await openPlanner();
  fakeApi.setFailure(api.endpoints.createTrade, 'invalidRequest', 422);
  await typeFields({ Size: '7' });

  fireEvent.press(getSaveButton());

  expect(await screen.findByText(/isn’t valid/)).toBeVisible();
  expect(screen.getByLabelText('Size')).toHaveDisplayValue('7');
});
