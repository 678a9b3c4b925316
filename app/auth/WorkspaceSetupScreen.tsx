import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { CompanyProfileFields } from '@/components/CompanyProfileFields';
import { FormScreen } from '@/components/FormScreen';
import { OfflineNotice } from '@/components/OfflineNotice';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { useOpenOverlay } from '@/components/ui/overlays';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useLabels } from '@/hooks/useLabels';
import { useSession } from '@/hooks/useSession';

import { AccountRows } from './AccountRows';
import { InviteCard } from './InviteCard';
import { JoinWithCodeSheet } from './JoinWithCodeSheet';
import { useWorkspaceSetupForm } from './useWorkspaceSetupForm';

const INVITE_POLL_INTERVAL_MS = 15_000;

/** Shows the user's pending invites first, and otherwise the form for a new company. */
export function WorkspaceSetupScreen(): ReactElement {
  const { account, reloadAccount } = useSession();
  const { job } = useLabels();
  const openOverlay = useOpenOverlay();
  const form = useWorkspaceSetupForm();
  const [hasChosenForm, setHasChosenForm] = useState(false);

  useQuery({
    queryKey: ['account'],
    queryFn: () => reloadAccount().then(() => null),
    refetchInterval: INVITE_POLL_INTERVAL_MS,
  });

  const inviteCards = (account?.pendingInvites ?? []).map((invite) => (
    <InviteCard key={invite.id} invite={invite} />
  ));
  const joinRow = (
    <ListRow
      icon="key-outline"
      title="Join with a code"
      description="If your company already uses Jobslip"
      onPress={() => openOverlay(<JoinWithCodeSheet />)}
    />
  );

  if (inviteCards.length > 0 && !hasChosenForm && !form.isDirty) {
    return (
      <Screen title="Welcome to Jobslip">
        <ScrollContent>
          <OfflineNotice action="Joining" />
          <EmptyState
            icon="mail-open-outline"
            title="You’re invited"
            message={`Accept to see the team’s ${job.lowerPlural} and log your work.`}
          />
          {inviteCards}
          <SectionHeading title="Not your team?" />
          <RowGroup>
            <ListRow
              icon="business-outline"
              title="Set up my own company"
              onPress={() => setHasChosenForm(true)}
            />
            {joinRow}
          </RowGroup>
          <AccountRows />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <FormScreen title="Set up your company" form={form} submitTitle="Create company">
      <OfflineNotice action="Setting up" />
      {inviteCards}
      <RowGroup>{joinRow}</RowGroup>
      <SectionHeading title="New company" />
      <CompanyProfileFields form={form} />
      <SectionHeading title="Your account" />
      <AccountRows />
    </FormScreen>
  );
}
