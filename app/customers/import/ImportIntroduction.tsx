import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useLabels } from '@/hooks/useLabels';

export function ImportIntroduction(): ReactElement {
  const labels = useLabels();
  return (
    <>
      <EmptyState
        icon="download-outline"
        title={`Bring your ${labels.customer.lowerPlural} in`}
        message="From a spreadsheet, Google Contacts, Outlook, Jobber or QuickBooks."
      />
      <RowGroup>
        <ListRow
          icon="document-text-outline"
          title="CSV or Excel (.xlsx)"
          description="Up to 10 MB and 50,000 rows."
        />
        <ListRow
          icon="grid-outline"
          title="Headings above the columns"
          description={`Name is required. Phone, e-mail, ${labels.address.lower} and ${labels.note.lowerPlural} are optional.`}
        />
        <ListRow
          icon="eye-outline"
          title="You check it first"
          description="Nothing is saved until you say so, and duplicates are left out."
        />
      </RowGroup>
    </>
  );
}
