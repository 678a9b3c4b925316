import type { ReactElement } from 'react';

import { BottomBar } from '@/components/BottomBar';
import { Screen } from '@/components/Screen';
import { useLabels } from '@/hooks/useLabels';

import { ImportButton } from './import/ImportButton';
import { ImportContent } from './import/ImportContent';
import { useCustomerImport } from './import/useCustomerImport';

export function CustomerImportScreen(): ReactElement {
  const labels = useLabels();
  const customerImport = useCustomerImport();
  return (
    <Screen
      title={`Import ${labels.customer.lowerPlural}`}
      bottomBar={
        <BottomBar>
          <ImportButton customerImport={customerImport} />
        </BottomBar>
      }
    >
      <ImportContent customerImport={customerImport} />
    </Screen>
  );
}
