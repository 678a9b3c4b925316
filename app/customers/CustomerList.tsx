import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { useLabels } from '@/hooks/useLabels';
import { useRecords } from '@/hooks/useRecords';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import {
  countJobsByCustomer,
  filterCustomers,
  getInitial,
  sortCustomers,
} from '@/models/customers';
import { formatCount } from '@/models/labels';
import type { Customer } from '@/models/records';

import { CustomerCard } from './CustomerCard';

export function CustomerList({ customers }: { customers: Customer[] }): ReactElement {
  const labels = useLabels();
  const refreshProps = useSyncRefresh();
  const jobs = useRecords('job');
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDeferredValue(typedQuery).trim();

  const jobCounts = useMemo(() => countJobsByCustomer(jobs), [jobs]);
  const sortedCustomers = useMemo(() => sortCustomers(customers), [customers]);
  const matches = useMemo(() => filterCustomers(sortedCustomers, query), [sortedCustomers, query]);

  function findHeading(customer: Customer, index: number): string | undefined {
    const previous = matches[index - 1];
    const initial = getInitial(customer);
    return query === '' && (!previous || getInitial(previous) !== initial) ? initial : undefined;
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField
          value={typedQuery}
          onChange={setTypedQuery}
          placeholder={`Search name, phone, ${labels.address.lower}`}
        />
      </View>
      <List
        scrollResetKey={query}
        data={matches}
        extraData={jobCounts}
        keyExtractor={(customer) => customer.id}
        renderItem={({ item, index }) => {
          const heading = findHeading(item, index);
          return (
            <View style={styles.item}>
              {heading && <SectionHeading title={heading} />}
              <CustomerCard customer={item} jobCount={jobCounts.get(item.id) ?? 0} />
            </View>
          );
        }}
        contentContainerStyle={{ paddingTop: 2 }}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={`No matching ${labels.customer.lowerPlural}`}
            message="Check the spelling, or try part of the name or phone number."
          />
        }
        ListFooterComponent={
          matches.length > 0 ? (
            <Text variant="detail" color="secondary" isCentered style={styles.count}>
              {formatCount(matches.length, labels.customer)}
            </Text>
          ) : null
        }
        hasFloatingButton
        {...refreshProps}
      />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  search: {
    width: '100%',
    maxWidth: theme.maxContentWidth,
    alignSelf: 'center',
    padding: theme.space.gutter,
    paddingBottom: 8,
  },
  item: { gap: 8 },
  count: { paddingTop: 16 },
}));
