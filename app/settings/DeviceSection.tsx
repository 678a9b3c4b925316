import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { useOpenOverlay } from '@/components/ui/overlays';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useRunAction } from '@/hooks/useAction';
import { useDeviceSettings } from '@/hooks/useDeviceSettings';
import type { DeviceSettings } from '@/stores/deviceSettings';

import { ReminderSwitch } from './ReminderSwitch';

const APPEARANCES: { value: DeviceSettings['appearance']; title: string; icon: IconName }[] = [
  { value: 'system', title: 'Same as system', icon: 'phone-portrait-outline' },
  { value: 'light', title: 'Light', icon: 'sunny-outline' },
  { value: 'dark', title: 'Dark', icon: 'moon-outline' },
];

export function DeviceSection(): ReactElement {
  const navigation = useNavigation();
  const { settings, updateSettings } = useDeviceSettings();
  const openOverlay = useOpenOverlay();
  const runAction = useRunAction();

  const appearanceItems = APPEARANCES.map(({ value, title, icon }) => ({
    title,
    icon,
    isSelected: value === settings.appearance,
    onPress: () => runAction(() => updateSettings({ appearance: value })),
  }));

  return (
    <>
      <SectionHeading title="On this phone" />
      <RowGroup>
        <ReminderSwitch />
        <ListRow
          icon="time-outline"
          title="Reminder schedule"
          description="Hour and weekends"
          onPress={() => navigation.navigate('Reminder')}
        />
        <ListRow
          icon="moon-outline"
          title="Appearance"
          description={appearanceItems.find((item) => item.isSelected)?.title}
          onPress={() => openOverlay(<MenuSheet title="Appearance" items={appearanceItems} />)}
        />
      </RowGroup>
    </>
  );
}
