import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useRunAction } from '@/hooks/useAction';
import { useLabels } from '@/hooks/useLabels';
import { useRecordCount } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useWorkspace } from '@/hooks/useWorkspace';
import { formatCount } from '@/models/labels';
import type { FieldsByEntity } from '@/models/records';

/** The owner's settings for the whole team. */
export function WorkflowSection(): ReactElement {
  const navigation = useNavigation();
  const { customer, item, job, material, signature, trackingNumber } = useLabels();
  const workspace = useWorkspace();
  const statusCount = useRecordCount('status');
  const writer = useRecordWriter();
  const runAction = useRunAction();

  function updateWorkspace(fields: FieldsByEntity['workspace']): Promise<void> {
    return runAction(() => writer.updateRecord('workspace', workspace.id, fields));
  }

  return (
    <>
      <SectionHeading title="Your words and workflow" />
      <RowGroup>
        <ListRow
          icon="text-outline"
          title="Labels"
          description={`${[customer, item, job, material].map((label) => label.singular).join(', ')}…`}
          onPress={() => navigation.navigate('Labels')}
        />
        <ListRow
          icon="albums-outline"
          title="Statuses"
          description={formatCount(statusCount, { lower: 'column', lowerPlural: 'columns' })}
          onPress={() => navigation.navigate('Statuses')}
        />
        <SwitchRow
          icon="barcode-outline"
          title={trackingNumber.singular}
          description="For shipped repairs"
          value={workspace.trackingEnabled}
          onChange={(trackingEnabled) => updateWorkspace({ trackingEnabled })}
        />
        <SwitchRow
          icon="pencil-outline"
          title={`${customer.singular} ${signature.lower}`}
          description="On printed tickets"
          value={workspace.signatureEnabled}
          onChange={(signatureEnabled) => updateWorkspace({ signatureEnabled })}
        />
      </RowGroup>
    </>
  );
}
