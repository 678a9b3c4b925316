import * as Sentry from '@sentry/react-native';

/** Removes every part of `event` that can hold text typed by a user or identify one. */
export function removePersonalData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  delete event.user;
  delete event.request;
  delete event.extra;
  delete event.breadcrumbs;
  delete event.message;
  delete event.contexts?.device?.name;
  for (const exception of event.exception?.values ?? []) delete exception.value;
  return event;
}

/** Starts Sentry, which sends nothing without a `dsn`. Returns the error reporter. */
export function startCrashReporting(dsn: string | undefined): (error: unknown) => void {
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableCaptureFailedRequests: false,
    enableLogs: false,
    // Only this option reaches the native SDK; the callbacks cover JavaScript events.
    maxBreadcrumbs: 0,
    beforeBreadcrumb: () => null,
    beforeSend: removePersonalData,
  });
  return (error) => void Sentry.captureException(error);
}
