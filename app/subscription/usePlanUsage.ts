import { useJobAllowance } from '@/hooks/useJobAllowance';
import { useRecords } from '@/hooks/useRecords';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { PlanUsage } from '@/models/plans';
import { countUsedSeats } from '@/models/team';

/** Reads the plan and its usage from the phone's records, so it works offline. */
export function usePlanUsage(): PlanUsage {
  const { plan, seatLimit } = useWorkspace();
  const { jobCount, jobLimit } = useJobAllowance();
  const seatCount = countUsedSeats(useRecords('member'));
  return { plan, jobCount, jobLimit, seatCount, seatLimit };
}
