import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Spinner } from '@/components/ui/Spinner';
import { useExportWorkspace } from '@/hooks/useExportWorkspace';
import { useIsOwner } from '@/hooks/useIsOwner';
import { useLabels } from '@/hooks/useLabels';

export function RecordsSection(): ReactElement {
  const navigation = useNavigation();
  const labels = useLabels();
  const isOwner = useIsOwner();
  return (
    <>
      <SectionHeading title="Your records" />
      <RowGroup>
        <ListRow
          icon="checkmark-done-outline"
          title="Close out the day"
          description="Check what you logged today"
          onPress={() => navigation.navigate('CloseOutDay')}
        />
        <ListRow
          icon="arrow-undo-outline"
          title="Recently deleted"
          description={`Bring back deleted ${labels.job.lowerPlural}`}
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
        {isOwner && (
          <ListRow
            icon="download-outline"
            title={`Import ${labels.customer.lowerPlural}`}
            description="From a CSV or Excel file"
            onPress={() => navigation.navigate('CustomerImport')}
          />
        )}
        {isOwner && <ExportRow />}
      </RowGroup>
    </>
  );
}

function ExportRow(): ReactElement {
  const labels = useLabels();
  const { exportWorkspace, isExporting, isOnline } = useExportWorkspace();
  const idleDescription = isOnline
    ? `Spreadsheets and ${labels.photo.lowerPlural} in one ZIP`
    : 'Needs a connection';
  return (
    <ListRow
      icon="share-outline"
      title="Export everything"
      description={isExporting ? 'Preparing your file…' : idleDescription}
      trailing={isExporting ? <Spinner /> : null}
      onPress={exportWorkspace}
    />
  );
}
