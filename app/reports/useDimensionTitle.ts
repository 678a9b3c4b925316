import { useRecordMap } from '@/hooks/useRecords';
import { describeJob } from '@/models/describeJob';
import type { Dimension } from '@/models/reports/report';

/** Returns a function that names the employee, job or vehicle with `id`. */
export function useDimensionTitle(): (dimension: Dimension, id: string) => string {
  const members = useRecordMap('member');
  const jobs = useRecordMap('job');
  const customers = useRecordMap('customer');
  const vehicles = useRecordMap('vehicle');
  return (dimension, id) => {
    if (dimension === 'memberId') return members.get(id)?.name ?? '';
    if (dimension === 'vehicleId') return vehicles.get(id)?.name ?? '';
    const job = jobs.get(id);
    return job ? describeJob(job, customers.get(job.customerId)) : '';
  };
}
