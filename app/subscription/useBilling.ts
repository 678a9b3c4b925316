import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from '@/hooks/useApiClient';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsOwner } from '@/hooks/useIsOwner';
import { useServices } from '@/hooks/useServices';
import { useSyncActions } from '@/hooks/useSyncActions';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { PlanDetails } from '@/services/api/generated';

interface BillingState {
  planQuery: UseQueryResult<PlanDetails>;
  purchase: () => Promise<PlanDetails>;
  restore: () => Promise<PlanDetails>;
}

/** `purchase` and `restore` resolve once the workspace's record on the phone has the new plan. */
export function useBilling(): BillingState {
  const { createBilling, foregroundState } = useServices();
  const client = useApiClient();
  const { id: workspaceId, plan } = useWorkspace();
  const isOnline = useIsOnline();
  const isOwner = useIsOwner();
  const { syncNow } = useSyncActions();
  const queryClient = useQueryClient();
  const billing = createBilling({ client, workspaceId, foregroundState });

  const planQuery = useQuery({
    queryKey: ['billing', plan],
    queryFn: () => billing.getPlan(),
    enabled: isOwner && isOnline,
  });

  async function applyPlan(details: PlanDetails): Promise<PlanDetails> {
    queryClient.setQueryData(['billing', details.plan], details);
    await syncNow();
    return details;
  }

  return {
    planQuery,
    purchase: async () => applyPlan(await billing.purchase()),
    restore: async () => applyPlan(await billing.restore()),
  };
}
