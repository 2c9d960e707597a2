import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { importApi } from '@/features/imports/importApi';
import { api, type ImportDetail } from '@/services/api/generated';

import { createFakeApi, renderApp } from '../support/renderApp';

const PREVIEW: ImportDetail = {
  addedTradeCount: 0,
  answers: {
    closingFillKeys: [],
    columns: null,
    currency: 'USD',
    dateOrder: null,
    decimalMark: null,
    multipliers: {},
    timezone: 'America/New_York',
  },
  assumedDateOrder: null,
  brokerTotals: [],
  connectionName: 'Schwab',
  createdAt: '2026-03-04T15:00:00Z',
  endAt: null,
  existingTradeCount: 0,
  fileName: 'march.csv',
  firstFills: [],
  formatName: 'Schwab transactions',
  hasNewActivity: true,
  hasTimeOfDay: true,
  id: 'import-1',
  invalidRowCount: 0,
  invalidRows: [],
  mapping: null,
  newTradeCount: 2,
  newTrades: [],
  question: null,
  replacedManualCount: 0,
  rowCount: 4,
  skippedRows: [],
  stage: null,
  startAt: null,
  status: 'preview',
  unpricedFees: {},
  updatedTradeCount: 0,
  usesCurrency: false,
  usesTimezone: true,
};

function openImport(overrides: Partial<ImportDetail> = {}) {
  const fakeApi = createFakeApi();
  fakeApi.setReply(api.endpoints.getImport, { ...PREVIEW, ...overrides });
  fakeApi.setReply(importApi.endpoints.sendImportAnswers, PREVIEW);
  renderApp('/import/import-1', fakeApi);
  return fakeApi;
}

test('a file over the size limit is refused without an upload', async () => {
  const fakeApi = createFakeApi();
  const file = {
    name: 'all.csv',
    sizeBytes: 26 * 1024 * 1024,
    uploadPart: new Blob(),
    uri: 'file:///all.csv',
  };
  const filePicker = { openSettings: jest.fn(), pickDocument: async () => file, pickImage: jest.fn() };
  renderApp('/import', fakeApi, { services: { filePicker } });

  fireEvent.press(await screen.findByText('Choose a file'));

  expect(await screen.findByText(/all.csv is larger than 25 MB/)).toBeOnTheScreen();
  expect(fakeApi.listRequests(importApi.endpoints.sendImportFile)).toEqual([]);
});

test('a total that differs from the broker’s shows both', async () => {
  openImport({
    brokerTotals: [
      { computedPnl: '10', currency: 'USD', isBeforeFees: false, statedPnl: '12.5', tradeCount: 2 },
    ],
  });

  expect(await screen.findByText(/We get \+\$10.00 and your broker \+\$12.50/)).toBeOnTheScreen();
});

test('a pending import is polled until it is done', async () => {
  const fakeApi = openImport({ stage: 'reading', status: 'pending' });
  await screen.findByText('Reading 4 rows');

  fakeApi.setReply(api.endpoints.getImport, { ...PREVIEW, addedTradeCount: 2, status: 'done' });

  expect(await screen.findByText('2 trades added', {}, { timeout: 3000 })).toBeOnTheScreen();
});

test('a failed import says that nothing was saved and can be started again', async () => {
  const fakeApi = openImport({ status: 'failed' });
  await screen.findByText(/nothing was saved/);

  fireEvent.press(screen.getByText('Import 2 trades'));

  await waitFor(() => expect(fakeApi.listRequests(api.endpoints.commitImport)).toHaveLength(1));
});

test('reading 1,234 as thousands answers that the point is the decimal mark', async () => {
  const fakeApi = openImport({ question: { example: '1,234', kind: 'decimalMark' } });

  fireEvent.press(await screen.findByText('1234'));
  fireEvent.press(screen.getByText('Continue'));

  await screen.findByText('Import 2 trades');
  expect(fakeApi.listRequests(importApi.endpoints.sendImportAnswers)[0]?.body).toMatchObject({
    decimalMark: 'point',
  });
});

test('a point value of zero is not sent', async () => {
  const fakeApi = openImport({ question: { contracts: ['QQQQ'], kind: 'multipliers' } });

  fireEvent.changeText(await screen.findByLabelText('Point value of QQQQ'), '0');
  fireEvent.press(screen.getByText('Continue'));

  expect(await screen.findByText('Enter more than 0.')).toBeOnTheScreen();
  expect(fakeApi.listRequests(importApi.endpoints.sendImportAnswers)).toEqual([]);
});
