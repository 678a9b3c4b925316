import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { JobRecordsGate } from '@/app/jobs/JobRecordsGate';
import { TotalCard } from '@/app/jobs/TotalCard';
import { Badge } from '@/components/ui/Badge';
import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { List } from '@/components/ui/List';
import { useOpenOverlay } from '@/components/ui/overlays';
import { useJobRecords } from '@/hooks/useJobRecords';
import { useLabels } from '@/hooks/useLabels';
import { useLocale } from '@/hooks/useLocale';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import { useWorkspace } from '@/hooks/useWorkspace';
import { formatCount } from '@/models/labels';
import { formatMoney } from '@/models/money';
import { sortByField } from '@/models/sorting';
import { calculateMaterialCost } from '@/models/totals';

import { MaterialLineRow } from './MaterialLineRow';
import { MaterialSheet } from './MaterialSheet';

export function MaterialsTab({ jobId }: { jobId: string }): ReactElement {
  const labels = useLabels();
  const locale = useLocale();
  const { currency } = useWorkspace();
  const openOverlay = useOpenOverlay();
  const refreshProps = useSyncRefresh();
  const { materialLine } = useJobRecords(jobId);
  const lines = useMemo(() => sortByField(materialLine, 'createdAt'), [materialLine]);
  const total = useMemo(() => calculateMaterialCost(lines, currency), [lines, currency]);

  return (
    <JobRecordsGate jobId={jobId}>
      <List
        {...refreshProps}
        hasFloatingButton
        data={lines}
        keyExtractor={(line) => line.id}
        renderItem={({ item, index }) => (
          <View style={styles.cell(index === 0, index === lines.length - 1)}>
            {index > 0 && <Divider />}
            <MaterialLineRow line={item} />
          </View>
        )}
        ItemSeparatorComponent={null}
        ListHeaderComponent={
          lines.length === 0 ? null : (
            <TotalCard title="Total" value={formatMoney(total, currency, locale)}>
              <Badge text={formatCount(lines.length, labels.material)} />
            </TotalCard>
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon="cube-outline"
            title={`No ${labels.material.lowerPlural} yet`}
            message="Add what you use as you go, so all of it gets billed."
          />
        }
      />
      <FloatingButton
        accessibilityLabel={`Add ${labels.material.lower}`}
        onPress={() => openOverlay(<MaterialSheet jobId={jobId} />)}
      />
    </JobRecordsGate>
  );
}

// The cells of the virtualised list join up to look like one card.
const styles = StyleSheet.create((theme) => ({
  cell: (isFirst: boolean, isLast: boolean) => ({
    paddingHorizontal: theme.space.card,
    borderTopLeftRadius: isFirst ? theme.radius.card : 0,
    borderTopRightRadius: isFirst ? theme.radius.card : 0,
    borderBottomLeftRadius: isLast ? theme.radius.card : 0,
    borderBottomRightRadius: isLast ? theme.radius.card : 0,
    backgroundColor: theme.colors.surface,
    boxShadow: isLast ? theme.shadow : 'none',
  }),
}));
