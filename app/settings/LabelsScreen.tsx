import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useOpenOverlay } from '@/components/ui/overlays';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useConfirm } from '@/components/ui/useConfirm';
import { DEFAULT_LABELS } from '@/constants/defaultLabels';
import { useAction } from '@/hooks/useAction';
import { useRecords } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import type { Label } from '@/models/records';
import { joinDetails } from '@/models/text';

import { Footnote } from './Footnote';
import { LabelSheet } from './LabelSheet';

/** Its key order is the order of the rows. */
const LABEL_ICONS: Record<Label['key'], IconName> = {
  job: 'clipboard-outline',
  customer: 'person-outline',
  item: 'hardware-chip-outline',
  issue: 'alert-circle-outline',
  address: 'location-outline',
  deadline: 'calendar-outline',
  task: 'checkbox-outline',
  material: 'cube-outline',
  time: 'time-outline',
  trip: 'navigate-outline',
  vehicle: 'car-outline',
  employee: 'people-outline',
  photo: 'images-outline',
  note: 'chatbox-outline',
  trackingNumber: 'barcode-outline',
  signature: 'pencil-outline',
};

function getDefaultFields({ key }: Label): Pick<Label, 'text' | 'pluralText'> {
  const [text, pluralText] = DEFAULT_LABELS[key];
  return { text, pluralText };
}

function isRenamed(label: Label): boolean {
  const { text, pluralText } = getDefaultFields(label);
  return label.text !== text || label.pluralText !== pluralText;
}

export function LabelsScreen(): ReactElement {
  const records = useRecords('label');
  const writer = useRecordWriter();
  const openOverlay = useOpenOverlay();
  const confirm = useConfirm();
  const labels = Object.keys(LABEL_ICONS).flatMap((key) =>
    records.filter((label) => label.key === key),
  );
  const renamedLabels = labels.filter(isRenamed);

  const resetAll = useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Reset all labels?',
      message: 'Your whole team goes back to the standard words.',
      confirmTitle: 'Reset',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await writer.writeRecords(
      renamedLabels.map((label) => ({
        action: 'update',
        entity: 'label',
        id: label.id,
        fields: getDefaultFields(label),
      })),
    );
  });

  return (
    <Screen title="Labels">
      <ScrollContent>
        <Footnote text="Use the words of your trade. They change for the whole team, on every screen and on printed tickets." />
        <RowGroup>
          {labels.map((label) => {
            const defaultText = getDefaultFields(label).text;
            return (
              <ListRow
                key={label.id}
                icon={LABEL_ICONS[label.key]}
                title={label.text}
                description={joinDetails(
                  label.pluralText,
                  label.text !== defaultText && `Instead of “${defaultText}”`,
                )}
                onPress={() => openOverlay(<LabelSheet label={label} />)}
              />
            );
          })}
        </RowGroup>
        {renamedLabels.length > 0 && (
          <Button title="Reset all labels" variant="plain" tone="danger" onPress={resetAll.run} />
        )}
      </ScrollContent>
    </Screen>
  );
}
