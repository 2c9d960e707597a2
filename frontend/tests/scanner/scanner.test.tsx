import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { api, type ScannerStatus, type ScanResult } from '@/services/api/generated';

import { BROKEN_RULE, READY_STATUS, SCAN_RESULT } from './fixtures';
import { createFakeApi, renderApp } from '../support/renderApp';

function createScannerApi(status: Partial<ScannerStatus> = {}, result: Partial<ScanResult> = {}) {
  const fakeApi = createFakeApi();
  fakeApi.setReply(api.endpoints.getScannerStatus, { ...READY_STATUS, ...status });
  fakeApi.setReply(api.endpoints.runScan, { ...SCAN_RESULT, ...result });
  return fakeApi;
}

test('the first open shows the set-up and does not scan', async () => {
  const fakeApi = createScannerApi({ isSetUp: false });

  renderApp('/scanner', fakeApi);

  expect(await screen.findByText(/Pick a template/)).toBeVisible();
  expect(fakeApi.listRequests(api.endpoints.runScan)).toHaveLength(0);
});

test('opening scans once', async () => {
  const fakeApi = createScannerApi();

  renderApp('/scanner', fakeApi);

  expect(await screen.findByText('NVDA')).toBeVisible();
  expect(fakeApi.listRequests(api.endpoints.runScan)).toHaveLength(1);
});

test('acceptance 6: after the free scan, opening shows the last results and does not scan', async () => {
  const fakeApi = createScannerApi({ lastScan: SCAN_RESULT, nextScanAt: '2999-01-01T00:00:00Z' });

  renderApp('/scanner', fakeApi);

  expect(await screen.findByText(/Next scan tomorrow/)).toBeVisible();
  expect(await screen.findByText('NVDA')).toBeVisible();
  expect(fakeApi.listRequests(api.endpoints.runScan)).toHaveLength(0);
});

test('matches beyond the free cap are counted', async () => {
  renderApp('/scanner', createScannerApi({}, { matchCount: 9 }));

  expect(await screen.findByText('7 more matches')).toBeVisible();
});

test('a direction filters the matches and the funnel', async () => {
  renderApp('/scanner', createScannerApi());

  fireEvent.press(await screen.findByRole('tab', { name: 'Short 1' }));

  expect(screen.getByText('Daily close below SMA 200')).toBeVisible();
  expect(screen.queryByText('NVDA')).toBeNull();
});

test('the matches expand to the values behind them', async () => {
  renderApp('/scanner', createScannerApi());

  fireEvent.press(await screen.findByRole('button', { name: 'Show values' }));

  expect(await screen.findAllByText('close: 187.42 · SMA 200: 180.50')).toHaveLength(2);
});

test('a match opens the planner', async () => {
  const app = renderApp('/scanner', createScannerApi());

  fireEvent.press(await screen.findByText('NVDA'));

  await waitFor(() => expect(app.getPathname()).toBe('/planner'));
});

test('a broken account rule labels the list as entry conditions only', async () => {
  renderApp('/scanner', createScannerApi({}, { accountRules: [BROKEN_RULE] }));

  expect(await screen.findByText('No asset meets every rule now')).toBeVisible();
  expect(screen.getByText('Entry conditions only')).toBeVisible();
  expect(screen.getByText(BROKEN_RULE.sentence)).toBeVisible();
});

test('a failed scan keeps the last results', async () => {
  const fakeApi = createScannerApi({ lastScan: SCAN_RESULT });
  fakeApi.setFailure(api.endpoints.runScan, 'internalError', 500);

  renderApp('/scanner', fakeApi);

  expect(await screen.findByText(/The scan failed/)).toBeVisible();
  expect(await screen.findByText('NVDA')).toBeVisible();
});

test('a scan that checks no asset keeps the last results', async () => {
  const emptyScan = { checkedAssetCount: 0, matchCount: 0, matches: [], scannedAt: '2026-03-05T15:00:00Z' };

  renderApp('/scanner', createScannerApi({ lastScan: SCAN_RESULT }, emptyScan));

  expect(await screen.findByText(/These are your last results/)).toBeVisible();
  expect(await screen.findByText('NVDA')).toBeVisible();
});
