import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { OfflineNotice } from '@/components/OfflineNotice';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLabels } from '@/hooks/useLabels';
import { formatCount } from '@/models/labels';

import type { CustomerImport } from './useCustomerImport';

/** The button that leads to the next step, below the reason why it cannot. */
export function ImportButton({ customerImport }: { customerImport: CustomerImport }): ReactElement {
  const navigation = useNavigation();
  const labels = useLabels();
  const isOnline = useIsOnline();
  const { fileName, report, failure, isReading, isSaving } = customerImport;

  if (report?.isSaved) return <Button title="Done" onPress={navigation.goBack} />;

  function chooseAction(): { title: string; onPress: () => void } {
    if (report && report.newCount > 0) {
      const title = `Import ${formatCount(report.newCount, labels.customer)}`;
      return { title, onPress: customerImport.saveCustomers };
    }
    if (failure?.canRetry) return { title: 'Try again', onPress: customerImport.retryPreview };
    const title = fileName === undefined ? 'Choose a file' : 'Choose another file';
    return { title, onPress: customerImport.pickFile };
  }

  return (
    <>
      <OfflineNotice action="Importing" />
      {isOnline && report && failure && <Notice tone="danger" message={failure.message} />}
      <Button {...chooseAction()} isLoading={isSaving} isDisabled={!isOnline || isReading} />
    </>
  );
}
