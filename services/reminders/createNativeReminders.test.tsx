import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { createNativeReminders } from './createNativeReminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { WEEKLY: 'weekly' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const CONTENT = { title: 'Title', body: 'Body' };

let scheduledRequests;
let lastResponse;
let responseListeners;

beforeEach(() => {
  jest.clearAllMocks();
  scheduledRequests = [];
  lastResponse = null;
  responseListeners = new Set();
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
    scheduledRequests.push(request),
  );
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => {
    scheduledRequests = [];
  });
  Notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
  Notifications.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
  Notifications.addNotificationResponseReceivedListener.mockImplementation((listener) => {
    responseListeners.add(listener);
    return { remove: () => responseListeners.delete(listener) };
  });
});

function tapNotification() {
  lastResponse = { actionIdentifier: 'expo.modules.notifications.actions.DEFAULT' };
  responseListeners.forEach((listener) => listener(lastResponse));
}

describe('schedule', () => {
  test('creates a weekly trigger from Monday to Friday', async () => {
    await createNativeReminders().schedule('17:05', false, CONTENT);

    expect(scheduledRequests).toEqual(
      [2, 3, 4, 5, 6].map((weekday) => ({
        content: { ...CONTENT, sound: true },
        trigger: { type: 'weekly', channelId: 'end-of-shift', weekday, hour: 17, minute: 5 },
      })),
    );
  });

  test('adds Sunday and Saturday with weekends', async () => {
    await createNativeReminders().schedule('17:00', true, CONTENT);

    expect(scheduledRequests.map(({ trigger }) => trigger.weekday)).toEqual([1, 2, 3, 4, 5, 6, 7]);
  });

  test('leaves only the later of two overlapping schedules', async () => {
    const reminders = createNativeReminders();

    await Promise.all([
      reminders.schedule('17:00', true, CONTENT),
      reminders.schedule('18:00', false, CONTENT),
    ]);

    expect(scheduledRequests.map(({ trigger }) => trigger.hour)).toEqual([18, 18, 18, 18, 18]);
  });

  test('keeps the schedule when time is invalid', async () => {
    const reminders = createNativeReminders();
    await reminders.schedule('17:00', false, CONTENT);

    await expect(reminders.schedule('25:00', false, CONTENT)).rejects.toThrow('time "25:00"');

    expect(scheduledRequests).toHaveLength(5);
  });
});

test('cancelAll also cancels a schedule in progress', async () => {
  const reminders = createNativeReminders();

  await Promise.all([reminders.schedule('17:00', false, CONTENT), reminders.cancelAll()]);

  expect(scheduledRequests).toEqual([]);
});

describe('permission', () => {
  test.each([true, false])('requestPermission resolves to granted %s', async (granted) => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted });

    expect(await createNativeReminders().requestPermission()).toBe(granted);
  });

  test('requestPermission creates the Android channel first', async () => {
    Notifications.requestPermissionsAsync.mockImplementation(async () => ({
      granted: Notifications.setNotificationChannelAsync.mock.calls.length > 0,
    }));

    expect(await createNativeReminders().requestPermission()).toBe(true);
  });

  test('hasPermission shows no prompt', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await createNativeReminders().hasPermission()).toBe(false);
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('openPermissionSettings opens the system settings', async () => {
    await createNativeReminders().openPermissionSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

test('a reminder shows while the app is open', async () => {
  createNativeReminders();
  const [handler] = Notifications.setNotificationHandler.mock.calls[0];

  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

describe('subscribeToTaps', () => {
  test('reports a tap', () => {
    const listener = jest.fn();
    createNativeReminders().subscribeToTaps(listener);

    tapNotification();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports the tap that started the app to the first subscription only', () => {
    const listener = jest.fn();
    const reminders = createNativeReminders();
    tapNotification();

    reminders.subscribeToTaps(listener)();
    reminders.subscribeToTaps(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports nothing after the subscription ends', () => {
    const listener = jest.fn();
    createNativeReminders().subscribeToTaps(listener)();

    tapNotification();

    expect(listener).not.toHaveBeenCalled();
  });
});
