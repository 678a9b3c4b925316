import { useQuery } from '@tanstack/react-query';

import { useApiClient } from '@/hooks/useApiClient';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsOwner } from '@/hooks/useIsOwner';
import { useRecords } from '@/hooks/useRecords';
import { type InviteSummary, listInvites } from '@/services/api/generated';

const QUEUED_MAIL_POLL_INTERVAL_MS = 5000;

/** Returns the expiry and mail state of the open invites, which only the owner can read. */
export function useInvites(): InviteSummary[] | undefined {
  const client = useApiClient();
  const isOwner = useIsOwner();
  const isOnline = useIsOnline();
  // Sending an invite raises its member's version, which replaces the query.
  const pendingMemberVersions = useRecords('member')
    .filter(({ inviteState }) => inviteState === 'pending')
    .map(({ version }) => version);

  return useQuery({
    queryKey: ['invites', pendingMemberVersions],
    queryFn: async () => (await listInvites({ client, throwOnError: true })).data,
    enabled: isOwner && isOnline && pendingMemberVersions.length > 0,
    refetchInterval: ({ state }) =>
      state.data?.some(({ mailState }) => mailState === 'queued') && QUEUED_MAIL_POLL_INTERVAL_MS,
  }).data;
}
