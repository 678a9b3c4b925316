import { type ReactElement, useRef } from 'react';
import type { TextInput } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { FormScreen } from '@/components/FormScreen';
import { OfflineNotice } from '@/components/OfflineNotice';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { useForm } from '@/hooks/useForm';
import { useLabels } from '@/hooks/useLabels';
import { useLocale } from '@/hooks/useLocale';
import { useRecord } from '@/hooks/useRecord';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useWorkspace } from '@/hooks/useWorkspace';
import { createEmployeeValues, toEmployeeFields, validateEmployee } from '@/models/employeeForm';
import { pickEditedFields } from '@/models/formErrors';

import { useSendInvite } from './useSendInvite';

export function EmployeeEditScreen({
  navigation,
  route,
}: ScreenProps<'EmployeeEdit'>): ReactElement {
  const member = useRecord('member', route.params?.memberId);
  const { currency } = useWorkspace();
  const { employee, job, time } = useLabels();
  const locale = useLocale();
  const writer = useRecordWriter();
  const sendInvite = useSendInvite();
  const emailRef = useRef<TextInput>(null);
  const rateRef = useRef<TextInput>(null);

  const storedValues = createEmployeeValues(member, locale);
  const form = useForm({
    initialValues: storedValues,
    validate: (values) => validateEmployee(values, locale),
    async onSubmit(values, initialValues) {
      const fields = toEmployeeFields(values, locale);
      if (member) {
        const editedFields = pickEditedFields(fields, toEmployeeFields(initialValues, locale));
        await writer.updateRecord('member', member.id, editedFields);
      } else if (values.sendsInvite && fields.email) {
        if (!(await sendInvite({ ...fields, email: fields.email }))) return false;
      } else {
        await writer.createRecord('member', fields);
      }
      navigation.goBack();
    },
  });
  const { sendsInvite, hourlyRate } = form.values;
  const hasLogin = Boolean(member?.userId);
  const isInvited = member?.inviteState === 'pending';

  return (
    <FormScreen
      title={`${member ? 'Edit' : 'New'} ${employee.lower}`}
      form={form}
      submitTitle={sendsInvite ? 'Send invite' : 'Save'}
    >
      <TextField
        label="Name"
        kind="name"
        returnKeyType="next"
        onSubmitEditing={() => (hasLogin ? rateRef : emailRef).current?.focus()}
        {...form.bindField('name')}
      />
      {!hasLogin && (
        <TextField
          ref={emailRef}
          label="E-mail"
          kind="email"
          placeholder={sendsInvite ? undefined : 'Optional'}
          hint={isInvited ? 'If you change this, resend the invite.' : undefined}
          returnKeyType="next"
          onSubmitEditing={() => rateRef.current?.focus()}
          {...form.bindField('email')}
        />
      )}
      <TextField
        ref={rateRef}
        label={`Hourly rate (${currency})`}
        kind="decimal"
        placeholder="Optional"
        hint="Used for labour cost. It never prints on a ticket."
        {...form.bindField('hourlyRate')}
      />
      {member && hourlyRate !== storedValues.hourlyRate && (
        <Notice
          tone="warning"
          message={`This rate also reprices the hours that ${member.name} logged on past ${job.lowerPlural}.`}
        />
      )}
      {!member && (
        <RowGroup>
          <SwitchRow
            icon="mail-outline"
            title="Invite to the app"
            description={
              sendsInvite
                ? 'They get an e-mail and can log their own work.'
                : `Others log ${time.lower} for them. You can invite them later.`
            }
            {...form.bindField('sendsInvite')}
          />
        </RowGroup>
      )}
      {sendsInvite && <OfflineNotice action="Sending an invite" />}
    </FormScreen>
  );
}
