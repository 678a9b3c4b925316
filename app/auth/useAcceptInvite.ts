import { useApiClient } from '@/hooks/useApiClient';
import { acceptInvite, type AcceptInviteRequest } from '@/services/api/generated';

import { useEnterWorkspace } from './useEnterWorkspace';

export function useAcceptInvite(): (body: AcceptInviteRequest) => Promise<void> {
  const client = useApiClient();
  const enterWorkspace = useEnterWorkspace();
  return (body) => enterWorkspace(acceptInvite({ client, body, throwOnError: true }));
}
