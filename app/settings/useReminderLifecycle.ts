import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { showToast } from '@/components/ui/toasts';
import { useDeviceSettings } from '@/hooks/useDeviceSettings';
import { useLabels } from '@/hooks/useLabels';
import { useServices } from '@/hooks/useServices';
import { createReminderContent, PERMISSION_REFUSED_MESSAGE } from '@/models/reminder';

/**
 * Keeps the phone's schedule equal to the reminder setting and the labels, turns the setting off
 * when the permission is withdrawn, and opens Close out the day on a tap.
 */
export function useReminderLifecycle(): void {
  const { reminders, foregroundState, reportError } = useServices();
  const navigation = useNavigation();
  const { settings, isLoaded, updateSettings } = useDeviceSettings();
  const { enabled, time, includeWeekends } = settings.reminder;
  const { title, body } = createReminderContent(useLabels());

  const disableReminder = useEffectEvent(async (message: string) => {
    showToast({ message, isError: true });
    await updateSettings({ reminder: { ...settings.reminder, enabled: false } });
  });

  useEffect(() => {
    if (!isLoaded) return;
    if (!enabled) return void reminders.cancelAll().catch(reportError);
    reminders.schedule(time, includeWeekends, { title, body }).catch((error) => {
      reportError(error);
      disableReminder('The reminder couldn’t be set. Turn it on again in Settings.').catch(
        reportError,
      );
    });
  }, [reminders, reportError, isLoaded, enabled, time, includeWeekends, title, body]);

  useEffect(() => {
    if (!enabled) return;
    async function checkPermission(): Promise<void> {
      if (await reminders.hasPermission()) return;
      await disableReminder(PERMISSION_REFUSED_MESSAGE);
    }
    checkPermission().catch(reportError);
    return foregroundState.subscribe((isForeground) => {
      if (isForeground) checkPermission().catch(reportError);
    });
  }, [reminders, foregroundState, reportError, enabled]);

  useEffect(
    () => reminders.subscribeToTaps(() => navigation.navigate('CloseOutDay')),
    [reminders, navigation],
  );
}
