import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useOpenOverlay } from '@/components/ui/overlays';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLabels } from '@/hooks/useLabels';

import { FilterSheet } from './FilterSheet';
import { FILTER_TITLES, useBoardFilter } from './useBoardFilter';

interface BoardSearchProps {
  query: string;
  onChange: (query: string) => void;
}

/** The search field with the filter button, and the active filter below it. */
export function BoardSearch({ query, onChange }: BoardSearchProps): ReactElement {
  const labels = useLabels();
  const openOverlay = useOpenOverlay();
  const { filter, setFilter } = useBoardFilter();
  return (
    <View style={styles.container}>
      <SearchField
        value={query}
        onChange={onChange}
        placeholder={`Search number, ${labels.customer.lower}, ${labels.item.lower}`}
        trailing={
          <IconButton
            icon={filter === 'all' ? 'options-outline' : 'options'}
            color={filter === 'all' ? 'secondary' : 'primary'}
            accessibilityLabel="Filter"
            onPress={() => openOverlay(<FilterSheet />)}
          />
        }
      />
      {filter !== 'all' && (
        <Touchable
          aria-label={`Clear filter: ${FILTER_TITLES[filter]}`}
          onPress={() => setFilter('all')}
          style={styles.activeFilter}
        >
          <Icon name="funnel-outline" size={18} color="primary" />
          <Text variant="detail" weight="semibold" color="primary" style={styles.filterTitle}>
            Showing only: {FILTER_TITLES[filter]}
          </Text>
          <Icon name="close" color="primary" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { gap: 8, paddingHorizontal: theme.space.gutter },
  activeFilter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 13,
    borderRadius: theme.radius.input,
    backgroundColor: theme.colors.primaryTint,
  },
  filterTitle: { flex: 1 },
}));
