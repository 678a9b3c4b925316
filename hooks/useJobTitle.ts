import { describeJob } from '@/models/describeJob';

import { useRecord } from './useRecord';

/** Returns "#42 Alder Street Bakery", or the empty string while the job is unknown. */
export function useJobTitle(jobId: string | null | undefined): string {
  const job = useRecord('job', jobId);
  const customer = useRecord('customer', job?.customerId);
  return job ? describeJob(job, customer) : '';
}
