import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { type MenuItem, MenuSheet } from '@/components/ui/MenuSheet';
import { useOpenOverlay } from '@/components/ui/overlays';
import { useCurrentMember } from '@/hooks/useCurrentMember';
import { useLabels } from '@/hooks/useLabels';
import { useWorkspace } from '@/hooks/useWorkspace';
import { formatJobNumber } from '@/models/jobNumber';
import { canDeleteJob } from '@/models/jobPermissions';
import type { Job } from '@/models/records';

import { useDeleteJob } from './useDeleteJob';
import { useDuplicateJob } from './useDuplicateJob';

export function JobToolbar({ job }: { job: Job }): ReactElement {
  const navigation = useNavigation();
  const labels = useLabels();
  const openOverlay = useOpenOverlay();
  const member = useCurrentMember();
  const { signatureEnabled } = useWorkspace();
  const duplicateJob = useDuplicateJob(job);
  const deleteJob = useDeleteJob(job);
  const params = { jobId: job.id };

  function openMenu(): void {
    const items: MenuItem[] = [
      {
        title: 'Edit',
        icon: 'create-outline',
        onPress: () => navigation.navigate('JobEdit', params),
      },
      {
        title: 'Duplicate',
        description: `New ${labels.job.lower} with the same details and ${labels.task.lowerPlural}`,
        icon: 'copy-outline',
        onPress: duplicateJob,
      },
    ];
    if (canDeleteJob(job, member)) {
      items.push({ title: 'Delete', icon: 'trash-outline', tone: 'danger', onPress: deleteJob });
    }
    const title = `${labels.job.singular} ${formatJobNumber(job.number)}`;
    openOverlay(<MenuSheet title={title} items={items} />);
  }

  return (
    <>
      <IconButton
        icon="print-outline"
        accessibilityLabel="Print PDF"
        onPress={() => navigation.navigate('PdfPreview', params)}
      />
      {signatureEnabled && (
        <IconButton
          icon="pencil"
          accessibilityLabel={labels.signature.singular}
          onPress={() => navigation.navigate('Signature', params)}
        />
      )}
      <IconButton icon="ellipsis-horizontal" accessibilityLabel="More" onPress={openMenu} />
    </>
  );
}
