import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SubmitButton } from '@/components/SubmitButton';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { useCloseOverlay } from '@/components/ui/overlays';
import { Sheet } from '@/components/ui/Sheet';
import { FieldRow } from '@/components/ui/Field';
import { TextField } from '@/components/ui/TextField';
import { useForm } from '@/hooks/useForm';
import { getFieldErrors } from '@/models/formErrors';
import { CreateInviteRequestSchema } from '@/services/api/generated/schemas.gen';

import { DEMO_LOGINS, type Login } from './demoLogins';

/** Takes the place of Apple's and Google's account choosers. */
export function LoginSheet({ onSelect }: { onSelect: (login: Login) => void }): ReactElement {
  const closeOverlay = useCloseOverlay();

  async function selectLogin({ name, email }: Login): Promise<void> {
    closeOverlay();
    onSelect({ name, email: email.trim() });
  }

  const form = useForm<Login>({
    initialValues: { name: '', email: '' },
    validate: ({ name, email }) =>
      getFieldErrors(CreateInviteRequestSchema, { name, email: email.trim() }),
    onSubmit: selectLogin,
  });

  return (
    <Sheet title="Choose a test login">
      <View>
        {DEMO_LOGINS.map((login) => (
          <ListRow
            key={login.email}
            title={login.name}
            description={login.description}
            leading={<Avatar name={login.name} />}
            onPress={() => selectLogin(login)}
          />
        ))}
      </View>
      <FieldRow>
        <TextField label="Name" kind="name" {...form.bindField('name')} />
        <TextField
          label="E-mail"
          kind="email"
          onSubmitEditing={form.submit}
          {...form.bindField('email')}
        />
      </FieldRow>
      <SubmitButton form={form} title="Continue" />
    </Sheet>
  );
}
