import * as Sentry from '@sentry/react-native';

import { startCrashReports } from '@/services/crashReports';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

const PRIVATE_TEXT = 'apiSecret=s3cret NVDA 50 @ 176.20';
const FRAME = { filename: 'app:///index.bundle', function: 'saveTrade', lineno: 12 };

function prepareEvent() {
  startCrashReports('https://key@sentry.example.com/1');
  const event: Sentry.ErrorEvent = {
    breadcrumbs: [{ data: { url: PRIVATE_TEXT } }],
    contexts: { state: { state: { type: 'redux', value: { trade: PRIVATE_TEXT } } } },
    exception: { values: [{ stacktrace: { frames: [FRAME] }, type: 'TypeError', value: PRIVATE_TEXT }] },
    extra: { body: PRIVATE_TEXT },
    message: PRIVATE_TEXT,
    request: { data: PRIVATE_TEXT },
    tags: { route: PRIVATE_TEXT },
    type: undefined,
    user: { email: PRIVATE_TEXT },
  };
  return jest.mocked(Sentry.init).mock.lastCall![0].beforeSend!(event, {});
}

test('a crash report carries no keys or trade data', () => {
  expect(JSON.stringify(prepareEvent())).not.toMatch(/s3cret|NVDA/);
});

test('a crash report keeps the error type and the stack', () => {
  expect(prepareEvent()).toMatchObject({
    exception: { values: [{ stacktrace: { frames: [FRAME] }, type: 'TypeError' }] },
  });
});
