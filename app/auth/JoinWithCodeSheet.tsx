import type { ReactElement } from 'react';

import { FormSheet } from '@/components/FormSheet';
import { OfflineNotice } from '@/components/OfflineNotice';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useForm } from '@/hooks/useForm';

import { useAcceptInvite } from './useAcceptInvite';

const CODE_LENGTH = 12;

function removeSeparators(code: string): string {
  return code.replace(/[^0-9a-z]/gi, '');
}

export function JoinWithCodeSheet(): ReactElement {
  const acceptInvite = useAcceptInvite();
  const form = useForm({
    initialValues: { code: '' },
    // A mistyped length is caught here, so it does not use up one of the limited tries.
    validate: ({ code }) =>
      removeSeparators(code).length === CODE_LENGTH
        ? {}
        : { code: `Enter all ${CODE_LENGTH} letters and digits of the code.` },
    onSubmit: ({ code }) => acceptInvite({ inviteCode: removeSeparators(code) }),
  });

  return (
    <FormSheet title="Join with a code" form={form} submitTitle="Join">
      <Text variant="detail" color="secondary">
        The code is in your invite e-mail. It works with any Apple or Google account.
      </Text>
      <TextField
        label="Invite code"
        kind="code"
        placeholder="XXXX-XXXX-XXXX"
        onSubmitEditing={form.submit}
        {...form.bindField('code')}
      />
      <OfflineNotice action="Joining" />
    </FormSheet>
  );
}
