import { type ReactElement, useMemo } from 'react';

import { JobRecordsGate } from '@/app/jobs/JobRecordsGate';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { List } from '@/components/ui/List';
import { useOpenOverlay } from '@/components/ui/overlays';
import { useJobRecords } from '@/hooks/useJobRecords';
import { useLabels } from '@/hooks/useLabels';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import { sortByField } from '@/models/sorting';

import { NoteCard } from './NoteCard';
import { NoteSheet } from './NoteSheet';
import { PinnedNote } from './PinnedNote';

export function NotesTab({ jobId }: { jobId: string }): ReactElement {
  const labels = useLabels();
  const openOverlay = useOpenOverlay();
  const refreshProps = useSyncRefresh();
  const { note: notes } = useJobRecords(jobId);
  const newestFirst = useMemo(() => sortByField(notes, 'createdAt').reverse(), [notes]);

  return (
    <JobRecordsGate jobId={jobId}>
      <List
        {...refreshProps}
        hasFloatingButton
        data={newestFirst}
        keyExtractor={(note) => note.id}
        renderItem={({ item }) => <NoteCard note={item} />}
        ListHeaderComponent={<PinnedNote jobId={jobId} />}
        ListEmptyComponent={
          <EmptyState
            icon="chatbox-outline"
            title={`No ${labels.note.lowerPlural} yet`}
            message="Write down what you found and what’s left, for whoever comes next."
          />
        }
      />
      <FloatingButton
        accessibilityLabel={`Add ${labels.note.lower}`}
        onPress={() => openOverlay(<NoteSheet jobId={jobId} />)}
      />
    </JobRecordsGate>
  );
}
