import * as Sentry from '@sentry/react-native';

import { removePersonalData, startCrashReporting } from './startCrashReporting';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

test('starts Sentry without breadcrumbs, screenshots or default personal data', () => {
  startCrashReporting('https://key@sentry.example/1');

  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({
      sendDefaultPii: false,
      attachScreenshot: false,
      maxBreadcrumbs: 0,
      beforeSend: removePersonalData,
    }),
  );
});

test('an event keeps the error type and stack trace, and no personal data', () => {
  const stacktrace = { frames: [{ function: 'saveJob' }] };

  const event = removePersonalData({
    type: undefined,
    message: 'Dana',
    user: { email: 'dana@northside.example' },
    request: { url: 'https://api.example/photos/1' },
    extra: { customer: 'Harbour Dental' },
    breadcrumbs: [{ message: 'Harbour Dental' }],
    contexts: { device: { name: 'Dana’s phone', model: 'Pixel' } },
    exception: { values: [{ type: 'TypeError', value: 'name Harbour Dental', stacktrace }] },
  });

  expect(event).toEqual({
    contexts: { device: { model: 'Pixel' } },
    exception: { values: [{ type: 'TypeError', stacktrace }] },
  });
});
