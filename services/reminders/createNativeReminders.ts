import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { SerialQueue } from '@/services/sync/SerialQueue';

import type { Reminders } from './Reminders';
import { listWeeklyTriggers } from './weeklyTriggers';

const CHANNEL_ID = 'end-of-shift';

/** Android 13 shows no permission prompt until a channel exists. On iOS this does nothing. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'End-of-shift reminder',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Reminders are the app's only notifications, so every tap and every schedule entry is theirs. */
export function createNativeReminders(): Reminders {
  // A schedule takes several calls, which must not interleave with another change.
  const queue = new SerialQueue();

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async requestPermission() {
      await createChannel();
      const { granted } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return granted;
    },

    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

    openPermissionSettings: () => Linking.openSettings(),

    schedule: (time, includeWeekends, content) =>
      queue.run(async () => {
        const triggers = listWeeklyTriggers(time, includeWeekends);
        await createChannel();
        await Notifications.cancelAllScheduledNotificationsAsync();
        for (const trigger of triggers) {
          await Notifications.scheduleNotificationAsync({
            content: { ...content, sound: true },
            trigger: {
              type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
              channelId: CHANNEL_ID,
              ...trigger,
            },
          });
        }
      }),

    cancelAll: () => queue.run(() => Notifications.cancelAllScheduledNotificationsAsync()),

    subscribeToTaps(listener) {
      function handleTap(): void {
        // The system keeps the last response, which the next subscriber would otherwise repeat.
        Notifications.clearLastNotificationResponse();
        listener();
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
      if (Notifications.getLastNotificationResponse()) handleTap();
      return () => subscription.remove();
    },
  };
}
