import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { List } from '@/components/ui/List';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useOutbox } from '@/hooks/useOutbox';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import type { RejectedChange, UnsentChange } from '@/services/sync/listUnsentChanges';

import { PendingChangeCard } from './PendingChangeCard';
import { RejectedChangeCard } from './RejectedChangeCard';
import { SyncSummaryCard } from './SyncSummaryCard';

type Row =
  | { type: 'heading'; title: string; count: number }
  | { type: 'rejected'; change: RejectedChange }
  | { type: 'pending'; change: UnsentChange };

function createSection(title: string, rows: Row[]): Row[] {
  return rows.length === 0 ? [] : [{ type: 'heading', title, count: rows.length }, ...rows];
}

function renderRow({ item: row }: { item: Row }): ReactElement {
  if (row.type === 'heading') return <SectionHeading title={row.title} value={String(row.count)} />;
  if (row.type === 'rejected') return <RejectedChangeCard change={row.change} />;
  return <PendingChangeCard change={row.change} />;
}

export function SyncStatusScreen(): ReactElement {
  const { pendingChanges, rejectedChanges } = useOutbox();
  const refreshProps = useSyncRefresh();
  const rows = [
    ...createSection(
      'Needs attention',
      rejectedChanges.map((change) => ({ type: 'rejected', change })),
    ),
    ...createSection(
      'Waiting to be sent',
      pendingChanges.map((change) => ({ type: 'pending', change })),
    ),
  ];
  return (
    <Screen title="Sync">
      <List
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => (row.type === 'heading' ? row.title : row.change.changeId)}
        getItemType={(row) => row.type}
        ListHeaderComponent={SyncSummaryCard}
        {...refreshProps}
      />
    </Screen>
  );
}
