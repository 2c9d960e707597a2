import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { reportsApi } from '@/features/reports/reportsApi';
import type { ReportDetail } from '@/services/api/generated';
import type { FilePicker } from '@/services/filePicker';

import { DONE_REPORT, FAILED_REPORT, NVDA, PENDING_REPORT } from './reportFixtures';
import { createFakeApi, renderApp } from '../support/renderApp';

jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'file:///report.png' }));

const { createReport, deleteReport, getReport, listReportPages, retryReport } = reportsApi.endpoints;
const REPORT_PATH = `/reports/${DONE_REPORT.id}`;

function createReportsApi(report?: ReportDetail) {
  const fakeApi = createFakeApi();
  // The fake answers with one page, which RTK Query wraps into the endpoint's result type.
  fakeApi.setReply(
    { name: listReportPages.name, Types: { ResultType: {} } },
    { items: report ? [report] : [], nextCursor: null },
  );
  fakeApi.setReply(createReport, PENDING_REPORT);
  fakeApi.setReply(getReport, report ?? PENDING_REPORT);
  return fakeApi;
}

function createPicker(result: Awaited<ReturnType<FilePicker['pickImage']>>) {
  return { filePicker: { openSettings: jest.fn(), pickDocument: jest.fn(), pickImage: async () => result } };
}

async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function sendQuestion() {
  fireEvent.changeText(await screen.findByLabelText('Your question'), 'Key levels on NVDA?');
  await pressButton('Send');
}

test('sending shows the progress, then the report', async () => {
  const fakeApi = createReportsApi();
  renderApp('/analyse', fakeApi);

  await sendQuestion();
  await screen.findByText('Measuring trend and levels');
  fakeApi.setReply(getReport, DONE_REPORT);

  expect(await screen.findByText('NVDA report')).toBeOnTheScreen();
});

test('a double tap sends one report', async () => {
  const fakeApi = createReportsApi();
  renderApp('/analyse?symbol=NVDA', fakeApi);
  const sendButton = await screen.findByRole('button', { name: 'Send' });

  fireEvent.press(sendButton);
  fireEvent.press(sendButton);

  await screen.findByText('Analysing');
  expect(fakeApi.listRequests(createReport)).toHaveLength(1);
});

test('acceptance 2: sending without a credit opens the paywall', async () => {
  const fakeApi = createReportsApi();
  fakeApi.setFailure(createReport, 'noCredits', 402);
  const app = renderApp('/analyse', fakeApi);

  await sendQuestion();

  await waitFor(() => expect(app.getPathname()).toBe('/paywall'));
});

test('a failed send keeps the question', async () => {
  const fakeApi = createReportsApi();
  fakeApi.setFailure(createReport, 'timeout', null);
  renderApp('/analyse', fakeApi);

  await sendQuestion();

  await screen.findByText('That took too long. Try again.');
  expect(screen.getByLabelText('Your question')).toHaveDisplayValue('Key levels on NVDA?');
});

test('acceptance 3: a failed report offers a retry', async () => {
  const fakeApi = createReportsApi(FAILED_REPORT);
  fakeApi.setReply(retryReport, PENDING_REPORT);
  renderApp(REPORT_PATH, fakeApi);
  await screen.findByText(/This didn’t use up a report/);
  fakeApi.setReply(getReport, DONE_REPORT);

  await pressButton('Try again');

  expect(await screen.findByText('NVDA report')).toBeOnTheScreen();
});

test('a suggestion retries with its ticker', async () => {
  const fakeApi = createReportsApi({ ...FAILED_REPORT, failure: 'unknownAsset', suggestions: [NVDA] });
  fakeApi.setReply(retryReport, PENDING_REPORT);
  renderApp('/analyse', fakeApi);

  await pressButton('NVDA · Nvidia');

  await waitFor(() => expect(fakeApi.listRequests(retryReport)[0]?.body).toEqual({ symbol: 'NVDA' }));
});

test('acceptance 12: sharing hands a PNG to the share sheet', async () => {
  const app = renderApp(REPORT_PATH, createReportsApi(DONE_REPORT));

  await pressButton('Share');

  await waitFor(() =>
    expect(app.services.sharing.shareImage).toHaveBeenCalledWith('file:///report.png', 'NVDA report'),
  );
});

test('the levels follow the chosen timeframe', async () => {
  renderApp(REPORT_PATH, createReportsApi(DONE_REPORT));
  await screen.findByText('2.4% above');

  fireEvent.press(screen.getByRole('tab', { name: '1 hour' }));

  expect(screen.getByText('No clear levels')).toBeOnTheScreen();
});

test('a report that was never opened is readable offline', async () => {
  const fakeApi = createReportsApi(DONE_REPORT);
  renderApp('/analyse', fakeApi);
  await screen.findByText('Open full report');
  fakeApi.setOffline(true);

  await pressButton(/Open full report/);

  expect(await screen.findByText('Higher highs, above the 50 average')).toBeOnTheScreen();
});

test('a report is deleted after a confirmation', async () => {
  const fakeApi = createReportsApi(FAILED_REPORT);
  fakeApi.setReply(deleteReport, undefined);
  renderApp('/analyse', fakeApi);
  await pressButton('Delete report');
  expect(fakeApi.listRequests(deleteReport)).toHaveLength(0);

  await pressButton('Delete');

  await waitFor(() => expect(fakeApi.listRequests(deleteReport)).toHaveLength(1));
});

describe('with the camera denied', () => {
  async function tryCamera() {
    const app = renderApp('/analyse', createReportsApi(), { services: createPicker('denied') });
    await pressButton('Add a chart');
    await pressButton('Take a photo');
    await screen.findByText(/isn’t allowed to use the camera/);
    return app;
  }

  test('the notice opens the settings', async () => {
    const app = await tryCamera();

    await pressButton('Settings');

    expect(app.services.filePicker.openSettings).toHaveBeenCalled();
  });

  test('text still works', async () => {
    const app = await tryCamera();

    await sendQuestion();

    await waitFor(() => expect(app.getPathname()).toBe(REPORT_PATH));
  });
});

test('an image over 15 MB is refused before the upload', async () => {
  const file = {
    name: 'chart.png',
    sizeBytes: 16 * 1024 * 1024,
    uploadPart: new Blob(),
    uri: 'file:///chart.png',
  };
  renderApp('/analyse', createReportsApi(), { services: createPicker(file) });

  await pressButton('Add a chart');
  await pressButton('Choose a screenshot');

  await screen.findByText(/up to 15 MB/);
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});
