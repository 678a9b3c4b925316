import type { ReactElement } from 'react';

import { OfflineNotice } from '@/components/OfflineNotice';
import { Screen } from '@/components/Screen';
import { SubmitButton } from '@/components/SubmitButton';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { TextField } from '@/components/ui/TextField';
import { useConfirm } from '@/components/ui/useConfirm';
import { useDeleteAccount } from '@/hooks/useDeleteAccount';
import { useExportWorkspace } from '@/hooks/useExportWorkspace';
import { useForm } from '@/hooks/useForm';
import { useIsOwner } from '@/hooks/useIsOwner';
import { useLabels } from '@/hooks/useLabels';
import { useRecordCount } from '@/hooks/useRecords';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useWorkspace } from '@/hooks/useWorkspace';
import { CHANGE_NOUN, formatCount } from '@/models/labels';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountScreen(): ReactElement {
  const isOwner = useIsOwner();
  return (
    <Screen title="Delete account">
      <ScrollContent>{isOwner ? <OwnerDeletion /> : <MemberDeletion />}</ScrollContent>
    </Screen>
  );
}

function OwnerDeletion(): ReactElement {
  const { name, plan } = useWorkspace();
  const { job, customer, photo } = useLabels();
  const jobCount = formatCount(useRecordCount('job'), job);
  const customerCount = formatCount(useRecordCount('customer'), customer);
  const { exportWorkspace, isExporting } = useExportWorkspace();
  const form = useForm({
    initialValues: { confirmation: '' },
    validate: ({ confirmation }) =>
      confirmation.trim().toUpperCase() === CONFIRMATION_WORD
        ? {}
        : { confirmation: `Type the word ${CONFIRMATION_WORD}.` },
    onSubmit: useDeleteAccount(),
  });

  return (
    <>
      <RowGroup>
        <ListRow
          icon="business-outline"
          tone="danger"
          title={`${name} is deleted too`}
          description={`${jobCount}, ${customerCount}, all logged work and all ${photo.lowerPlural} are erased for good.`}
        />
        <ListRow
          icon="people-outline"
          title="Your team loses access"
          description="Each phone is locked out as soon as it connects."
        />
        {plan !== 'free' && (
          <ListRow
            icon="card-outline"
            title="Billing doesn’t stop by itself"
            description="Cancel your plan where you bought it."
          />
        )}
      </RowGroup>
      <SectionHeading title="Keep a copy first" />
      <Button
        title="Export everything"
        icon="download-outline"
        variant="tinted"
        isLoading={isExporting}
        onPress={exportWorkspace}
      />
      <SectionHeading title="This can’t be undone" />
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        kind="code"
        {...form.bindField('confirmation')}
      />
      <OfflineNotice action="Deleting your account" />
      <SubmitButton form={form} title="Delete company and account" tone="danger" />
    </>
  );
}

function MemberDeletion(): ReactElement {
  const { name } = useWorkspace();
  const { pendingChangeCount } = useSyncStatus();
  const confirm = useConfirm();
  const deleteAccount = useDeleteAccount();
  const form = useForm({
    initialValues: {},
    async onSubmit() {
      const isConfirmed = await confirm({
        title: 'Delete your account?',
        message: 'This can’t be undone.',
        confirmTitle: 'Delete',
        isDestructive: true,
      });
      return isConfirmed && deleteAccount();
    },
  });

  return (
    <>
      <RowGroup>
        <ListRow
          icon="person-remove-outline"
          tone="danger"
          title="Your login and e-mail are erased"
          description={`You leave ${name}, and need a new invite to come back.`}
        />
        <ListRow
          icon="documents-outline"
          title="Your work stays"
          description="What you logged remains with the company, under your name."
        />
      </RowGroup>
      {pendingChangeCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(pendingChangeCount, CHANGE_NOUN)} on this phone would be lost. Let it finish syncing first.`}
        />
      )}
      <OfflineNotice action="Deleting your account" />
      <SubmitButton form={form} title="Delete my account" tone="danger" />
    </>
  );
}
