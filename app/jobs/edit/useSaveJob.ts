import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useCheckJobLimit } from '@/hooks/useCheckJobLimit';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { pickEditedFields } from '@/models/formErrors';
import { type JobFormValues, toJobFields, toNewCustomerFields } from '@/models/jobForm';
import type { RecordWrite } from '@/services/sync/RecordWriter';

type SaveJob = (values: JobFormValues, initialValues: JobFormValues) => Promise<void | false>;

/** Returns the form's submit handler. It updates the job with `jobId`, or else creates one. */
export function useSaveJob(jobId: string | undefined): SaveJob {
  const navigation = useNavigation();
  const writer = useRecordWriter();
  const checkJobLimit = useCheckJobLimit();
  const [newIds] = useState(() => ({ job: writer.createId(), customer: writer.createId() }));

  return async (values, initialValues) => {
    // A teammate can take the last free slot while the form is open.
    if (!jobId && !checkJobLimit()) return false;

    const fields = toJobFields({ ...values, customerId: values.customerId || newIds.customer });
    const writes: RecordWrite[] = [];
    if (values.customerId === '') {
      const customer = toNewCustomerFields(values);
      writes.push({ action: 'create', entity: 'customer', id: newIds.customer, fields: customer });
    }
    if (jobId) {
      const editedFields = pickEditedFields(fields, toJobFields(initialValues));
      writes.push({ action: 'update', entity: 'job', id: jobId, fields: editedFields });
    } else {
      writes.push({ action: 'create', entity: 'job', id: newIds.job, fields });
    }
    await writer.writeRecords(writes);

    if (jobId) navigation.goBack();
    else navigation.dispatch(StackActions.replace('JobDetail', { jobId: newIds.job }));
  };
}
