import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/toasts';
import { useAction } from '@/hooks/useAction';
import { useDeviceSettings } from '@/hooks/useDeviceSettings';
import { useLocale } from '@/hooks/useLocale';
import { useServices } from '@/hooks/useServices';
import { describeSchedule, PERMISSION_REFUSED_MESSAGE } from '@/models/reminder';

/** Offers the reminder, which starts off because it needs a permission. Shown until answered. */
export function ReminderOffer(): ReactElement | null {
  const { reminders } = useServices();
  const { settings, updateSettings } = useDeviceSettings();
  const locale = useLocale();
  const { reminder } = settings;

  const declineOffer = useAction(() => updateSettings({ isReminderOfferAnswered: true }));
  const acceptOffer = useAction(async () => {
    const enabled = await reminders.requestPermission();
    await updateSettings({ isReminderOfferAnswered: true, reminder: { ...reminder, enabled } });
    const message = enabled
      ? `${describeSchedule(reminder, locale)}. You can change that in Settings.`
      : PERMISSION_REFUSED_MESSAGE;
    showToast({ message, isError: !enabled });
  });

  if (reminder.enabled || settings.isReminderOfferAnswered) return null;
  return (
    <View style={styles.container}>
      <Notice icon="alarm-outline" message="Want a reminder to log your work when the shift ends?">
        <View style={styles.actions}>
          <Button title="No thanks" variant="plain" isCompact onPress={declineOffer.run} />
          <Button title="Set reminder" isCompact onPress={acceptOffer.run} />
        </View>
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { paddingTop: theme.space.card },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8 },
}));
