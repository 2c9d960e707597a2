import * as Sentry from '@sentry/react-native';

/** Keeps where an error happened and on what device. Messages, breadcrumbs and requests can quote keys or trades. */
function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const {
    contexts,
    debug_meta,
    dist,
    environment,
    event_id,
    exception,
    level,
    platform,
    release,
    sdk,
    timestamp,
  } = event;
  return {
    contexts: { app: contexts?.app, device: contexts?.device, os: contexts?.os },
    debug_meta,
    dist,
    environment,
    event_id,
    exception: {
      values: exception?.values?.map(({ mechanism, stacktrace, type }) => ({ mechanism, stacktrace, type })),
    },
    level,
    platform,
    release,
    sdk,
    timestamp,
    type: undefined,
  };
}

/** Without a `dsn` nothing is sent. */
export function startCrashReports(dsn: string | undefined): void {
  Sentry.init({
    beforeSend: redactEvent,
    dsn,
    enabled: Boolean(dsn),
    // Native crash reports bypass `beforeSend`, and would carry the breadcrumbs.
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
  });
}

export function reportError(error: unknown): void {
  Sentry.captureException(error);
}
