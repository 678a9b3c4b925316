import { getJobAllowance, type JobAllowance } from '@/models/jobLimit';

import { useRecordCount } from './useRecords';
import { useWorkspace } from './useWorkspace';

export function useJobAllowance(): JobAllowance {
  return getJobAllowance(useWorkspace().plan, useRecordCount('job'));
}
