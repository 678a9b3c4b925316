import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { IconButton } from '@/components/ui/IconButton';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useIsOwner } from '@/hooks/useIsOwner';
import { useLabels } from '@/hooks/useLabels';
import { useRecords } from '@/hooks/useRecords';

import { CustomerList } from './CustomerList';

export function CustomersScreen(): ReactElement {
  const navigation = useNavigation();
  const labels = useLabels();
  const isOwner = useIsOwner();
  const customers = useRecords('customer');
  const addTitle = `Add ${labels.customer.lower}`;
  const openForm = () => navigation.navigate('CustomerEdit');
  const openImport = () => navigation.navigate('CustomerImport');

  if (customers.length === 0) {
    return (
      <Screen title={labels.customer.plural}>
        <ScrollContent>
          <EmptyState
            icon="person-outline"
            title={`No ${labels.customer.lowerPlural} yet`}
            message={`Keep everyone’s phone, ${labels.address.lower} and past ${labels.job.lowerPlural} in one place.`}
          >
            <Button title={addTitle} icon="add" onPress={openForm} />
            {isOwner && (
              <Button
                title="Import from a file"
                icon="download-outline"
                variant="tinted"
                onPress={openImport}
              />
            )}
          </EmptyState>
        </ScrollContent>
      </Screen>
    );
  }

  const importButton = isOwner && (
    <IconButton
      icon="download-outline"
      accessibilityLabel={`Import ${labels.customer.lowerPlural}`}
      onPress={openImport}
    />
  );
  return (
    <Screen title={labels.customer.plural} headerLeft={importButton}>
      <CustomerList customers={customers} />
      <FloatingButton accessibilityLabel={addTitle} onPress={openForm} />
    </Screen>
  );
}
