import { type ReactElement, useMemo } from 'react';

import { LabelsContext } from '@/hooks/useLabels';
import { useRecords } from '@/hooks/useRecords';
import { createLabels } from '@/models/labels';

import { NavigationRoot } from './navigation/NavigationRoot';
import { WorkspaceNavigator } from './navigation/WorkspaceNavigator';

export function WorkspaceRoot(): ReactElement {
  const labelRecords = useRecords('label');
  const labels = useMemo(() => createLabels(labelRecords), [labelRecords]);
  return (
    <LabelsContext value={labels}>
      <NavigationRoot>
        <WorkspaceNavigator />
      </NavigationRoot>
    </LabelsContext>
  );
}
