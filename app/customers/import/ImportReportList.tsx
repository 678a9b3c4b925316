import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { List } from '@/components/ui/List';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useLabels } from '@/hooks/useLabels';
import { chooseInitialOutcome, groupImportRows } from '@/models/customerImport';
import type { ImportReport } from '@/services/api/generated';

import { ImportRowCard } from './ImportRowCard';

const EMPTY_MESSAGES = {
  new: 'Nothing in this file is new.',
  duplicate: 'No duplicates.',
  skipped: 'No rows were skipped.',
};

interface ImportReportListProps {
  report: ImportReport;
  /** Shown above the rows. */
  children: ReactNode;
}

/** The new, duplicate and skipped rows of a file. */
export function ImportReportList({ report, children }: ImportReportListProps): ReactElement {
  const groups = groupImportRows(report, useLabels());
  const [outcome, setOutcome] = useState(chooseInitialOutcome(report));
  const { rows, totalCount } = groups[outcome];
  const footerText =
    totalCount === 0
      ? EMPTY_MESSAGES[outcome]
      : totalCount > rows.length && `Showing the first ${rows.length} of ${totalCount}.`;

  return (
    <List
      data={rows}
      keyExtractor={(row) => String(row.rowNumber)}
      renderItem={({ item }) => <ImportRowCard row={item} isSkipped={outcome === 'skipped'} />}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <SectionHeading title="Rows" />
          <SegmentedControl
            value={outcome}
            onChange={setOutcome}
            options={[
              { value: 'new', title: `${report.isSaved ? 'Added' : 'New'} ${report.newCount}` },
              { value: 'duplicate', title: `Duplicates ${report.duplicateCount}` },
              { value: 'skipped', title: `Skipped ${report.skippedCount}` },
            ]}
          />
        </View>
      }
      ListFooterComponent={
        footerText ? (
          <Text variant="detail" color="secondary" isCentered style={styles.footer}>
            {footerText}
          </Text>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { gap: theme.space.gap, paddingBottom: theme.space.gap },
  footer: { paddingVertical: 16 },
}));
