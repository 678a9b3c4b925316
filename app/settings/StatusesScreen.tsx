import { type ReactElement, useMemo } from 'react';

import { OrderedList } from '@/components/OrderedList';
import { Screen } from '@/components/Screen';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { useOpenOverlay } from '@/components/ui/overlays';
import { useLabels } from '@/hooks/useLabels';
import { useRecords } from '@/hooks/useRecords';
import { formatCount } from '@/models/labels';
import { joinDetails } from '@/models/text';

import { Footnote } from './Footnote';
import { StatusSheet } from './StatusSheet';

export function StatusesScreen(): ReactElement {
  const labels = useLabels();
  const statuses = useRecords('status');
  const jobs = useRecords('job');
  const openOverlay = useOpenOverlay();

  const jobCounts = useMemo(() => {
    const counts = new Map<string, number>();
    for (const { statusId } of jobs) counts.set(statusId, (counts.get(statusId) ?? 0) + 1);
    return counts;
  }, [jobs]);

  return (
    <Screen title="Statuses">
      <OrderedList
        entity="status"
        items={statuses}
        getTitle={(status) => status.name}
        header={
          <Footnote
            text={`Each status is a column on the board. New ${labels.job.lowerPlural} start in the first. Drag a handle to reorder.`}
          />
        }
        renderContent={(status) => (
          <ListRow
            icon={status.isClosed ? 'checkmark-done-outline' : 'ellipse-outline'}
            tone={status.isClosed ? 'success' : 'primary'}
            title={status.name}
            description={joinDetails(
              formatCount(jobCounts.get(status.id) ?? 0, labels.job),
              status.isClosed && 'Closed',
            )}
            trailing={null}
            onPress={() => openOverlay(<StatusSheet status={status} />)}
          />
        )}
        footer={
          <Button
            title="Add status"
            icon="add"
            variant="tinted"
            onPress={() => openOverlay(<StatusSheet />)}
          />
        }
      />
    </Screen>
  );
}
