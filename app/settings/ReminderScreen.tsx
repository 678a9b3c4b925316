import type { ReactElement } from 'react';

import { TimeField } from '@/components/DateTimeFields';
import { Screen } from '@/components/Screen';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useRunAction } from '@/hooks/useAction';
import { useDeviceSettings } from '@/hooks/useDeviceSettings';
import { useLabels } from '@/hooks/useLabels';
import { createReminderContent } from '@/models/reminder';

import { Footnote } from './Footnote';
import { ReminderSwitch } from './ReminderSwitch';

export function ReminderScreen(): ReactElement {
  const { settings, updateSettings } = useDeviceSettings();
  const { title, body } = createReminderContent(useLabels());
  const runAction = useRunAction();
  const { reminder } = settings;

  function updateReminder(changes: Partial<typeof reminder>): Promise<void> {
    return runAction(() => updateSettings({ reminder: { ...reminder, ...changes } }));
  }

  return (
    <Screen title="Reminder">
      <ScrollContent>
        <RowGroup>
          <ReminderSwitch />
          <SwitchRow
            icon="calendar-outline"
            title="Include weekends"
            description="Also on Saturday and Sunday"
            value={reminder.includeWeekends}
            onChange={(includeWeekends) => updateReminder({ includeWeekends })}
          />
        </RowGroup>
        <TimeField
          label="Remind me at"
          value={reminder.time}
          onChange={(time) => updateReminder({ time })}
        />
        <SectionHeading title="What you’ll see" />
        <RowGroup>
          <ListRow icon="notifications-outline" title={title} description={body} />
        </RowGroup>
        <Footnote text="Tap it to check what you logged that day. The reminder is yours alone: it’s set on this phone and works without signal." />
      </ScrollContent>
    </Screen>
  );
}
