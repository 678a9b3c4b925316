import type { ReminderContent, Reminders } from '@/services/reminders/Reminders';
import { listWeeklyTriggers, type WeeklyTrigger } from '@/services/reminders/weeklyTriggers';

export interface FakeReminders extends Reminders {
  /** The answer to every permission request and check. */
  isPermitted: boolean;
  scheduledReminders: (WeeklyTrigger & ReminderContent)[];
  settingsOpenCount: number;
  /** Without a subscriber the tap is kept for the next one, as on a cold start. */
  tapReminder(): void;
}

export function createFakeReminders(): FakeReminders {
  const listeners = new Set<() => void>();
  let hasPendingTap = false;

  const reminders: FakeReminders = {
    isPermitted: true,
    scheduledReminders: [],
    settingsOpenCount: 0,
    requestPermission: async () => reminders.isPermitted,
    hasPermission: async () => reminders.isPermitted,
    async openPermissionSettings() {
      reminders.settingsOpenCount += 1;
    },
    async schedule(time, includeWeekends, content) {
      const triggers = listWeeklyTriggers(time, includeWeekends);
      reminders.scheduledReminders = triggers.map((trigger) => ({ ...trigger, ...content }));
    },
    async cancelAll() {
      reminders.scheduledReminders = [];
    },
    subscribeToTaps(listener) {
      listeners.add(listener);
      if (hasPendingTap) reminders.tapReminder();
      return () => listeners.delete(listener);
    },
    tapReminder() {
      hasPendingTap = listeners.size === 0;
      listeners.forEach((listener) => listener());
    },
  };
  return reminders;
}
