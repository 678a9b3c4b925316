import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { useLabels } from '@/hooks/useLabels';
import type { CustomerField, ImportReport } from '@/services/api/generated';

/** Which columns of the file fill each field, and which are left out. */
export function ImportColumns({ report }: { report: ImportReport }): ReactElement {
  const labels = useLabels();
  const fieldTitles: [CustomerField | null, string][] = [
    ['name', 'Name'],
    ['phone', 'Phone'],
    ['email', 'E-mail'],
    ['address', labels.address.singular],
    ['notes', labels.note.plural],
    [null, 'Ignored'],
  ];

  return (
    <>
      <SectionHeading title="Columns" value={`From row ${report.headerRowNumber}`} />
      <RowGroup>
        {fieldTitles.map(([field, title]) => {
          const headings = report.columns
            .filter((column) => column.field === field)
            .map(({ heading }) => heading);
          if (field === null && headings.length === 0) return null;
          return (
            <View key={field} style={styles.row}>
              <Text
                variant="detail"
                weight="semibold"
                color={field === null ? 'warning' : 'text'}
                style={styles.title}
              >
                {title}
              </Text>
              <Text
                variant="detail"
                color={headings.length > 0 ? 'text' : 'secondary'}
                style={styles.headings}
              >
                {headings.join(', ') || 'Not in this file'}
              </Text>
            </View>
          );
        })}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10, paddingVertical: 9 },
  title: { flex: 1 },
  headings: { flex: 2 },
});
