import type { ReactElement } from 'react';

import { FormSheet } from '@/components/FormSheet';
import { OfflineNotice } from '@/components/OfflineNotice';
import { useCloseOverlay } from '@/components/ui/overlays';
import { TextField } from '@/components/ui/TextField';
import { useForm } from '@/hooks/useForm';
import { getFieldErrors } from '@/models/formErrors';
import type { Member } from '@/models/records';
import { CreateInviteRequestSchema } from '@/services/api/generated/schemas.gen';

import { useSendInvite } from './useSendInvite';

/** Invites an existing employee, or resends their invite. */
export function InviteSheet({ member }: { member: Member }): ReactElement {
  const sendInvite = useSendInvite();
  const closeOverlay = useCloseOverlay();
  const form = useForm({
    initialValues: { email: member.email ?? '' },
    validate: ({ email }) => getFieldErrors(CreateInviteRequestSchema, { email: email.trim() }),
    async onSubmit({ email }) {
      await sendInvite({ memberId: member.id, name: member.name, email: email.trim() });
      closeOverlay();
    },
  });
  const hint =
    member.inviteState === 'pending'
      ? 'They get a new code, and the earlier one stops working.'
      : 'They get a code that works for 14 days.';

  return (
    <FormSheet title={`Invite ${member.name}`} form={form} submitTitle="Send invite">
      <TextField
        label="E-mail"
        kind="email"
        hint={hint}
        onSubmitEditing={form.submit}
        {...form.bindField('email')}
      />
      <OfflineNotice action="Sending an invite" />
    </FormSheet>
  );
}
