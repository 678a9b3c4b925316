import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAction, useRunAction } from '@/hooks/useAction';
import { useDeviceSettings } from '@/hooks/useDeviceSettings';
import { useLocale } from '@/hooks/useLocale';
import { useServices } from '@/hooks/useServices';
import { describeSchedule } from '@/models/reminder';

/** Turns the reminder on after asking for permission, and explains a refusal. */
export function ReminderSwitch(): ReactElement {
  const { reminders } = useServices();
  const { settings, updateSettings } = useDeviceSettings();
  const locale = useLocale();
  const runAction = useRunAction();
  const [wasRefused, setWasRefused] = useState(false);
  const { reminder } = settings;

  const toggle = useAction(async (shouldEnable: boolean) => {
    const enabled = shouldEnable && (await reminders.requestPermission());
    setWasRefused(shouldEnable && !enabled);
    await updateSettings({ reminder: { ...reminder, enabled } });
  });

  return (
    <View>
      <SwitchRow
        icon="alarm-outline"
        title="End-of-shift reminder"
        description={reminder.enabled ? describeSchedule(reminder, locale) : 'Off'}
        value={reminder.enabled}
        onChange={toggle.run}
      />
      {wasRefused && !reminder.enabled && (
        <View style={styles.notice}>
          <Notice
            tone="warning"
            icon="notifications-off-outline"
            message="The reminder needs notifications. Allow them for Jobslip in your phone’s settings, then turn it on again."
          >
            <Button
              title="Open phone settings"
              variant="plain"
              tone="warning"
              isCompact
              onPress={() => runAction(() => reminders.openPermissionSettings())}
            />
          </Notice>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  notice: { paddingBottom: theme.space.gap },
}));
