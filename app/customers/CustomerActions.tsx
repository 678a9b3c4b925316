import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { showToast } from '@/components/ui/toasts';
import { useConfirm } from '@/components/ui/useConfirm';
import { useAction } from '@/hooks/useAction';
import { useLabels } from '@/hooks/useLabels';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { formatCount } from '@/models/labels';
import type { Customer } from '@/models/records';

interface CustomerActionsProps {
  customer: Customer;
  jobCount: number;
}

/** The header's Edit and Delete buttons. */
export function CustomerActions({ customer, jobCount }: CustomerActionsProps): ReactElement {
  const navigation = useNavigation();
  const labels = useLabels();
  const confirm = useConfirm();
  const writer = useRecordWriter();

  const deletion = useAction(async () => {
    if (jobCount > 0) {
      await confirm({
        title: `This ${labels.customer.lower} can’t be deleted`,
        message: `${customer.name} has ${formatCount(jobCount, labels.job)}. Delete ${jobCount === 1 ? 'it' : 'them'} first, or change the ${labels.customer.lower} there.`,
        confirmTitle: 'OK',
        cancelTitle: null,
      });
      return;
    }
    const isConfirmed = await confirm({
      title: `Delete ${customer.name}?`,
      message: 'Their details are removed for the whole team.',
      confirmTitle: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await writer.deleteRecord('customer', customer.id);
    navigation.goBack();
    showToast({ message: `${labels.customer.singular} deleted` });
  });

  return (
    <>
      <IconButton
        icon="create-outline"
        accessibilityLabel={`Edit ${labels.customer.lower}`}
        onPress={() => navigation.navigate('CustomerEdit', { customerId: customer.id })}
      />
      <IconButton
        icon="trash-outline"
        accessibilityLabel={`Delete ${labels.customer.lower}`}
        onPress={deletion.run}
      />
    </>
  );
}
