import { type ReactElement, useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { CompanyLogo } from '@/components/CompanyLogo';
import { Screen } from '@/components/Screen';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { useJobAllowance } from '@/hooks/useJobAllowance';
import { useLabels } from '@/hooks/useLabels';
import { useStartNewJob } from '@/hooks/useStartNewJob';

import { BoardColumns } from './BoardColumns';
import { BoardSearch } from './BoardSearch';
import { EmptyBoard } from './EmptyBoard';
import { FreePlanBanner } from './FreePlanBanner';

export function JobBoardScreen(): ReactElement {
  const labels = useLabels();
  const startNewJob = useStartNewJob();
  const hasJobs = useJobAllowance().jobCount > 0;
  const logo = (
    <View style={styles.logo}>
      <CompanyLogo size={36} />
    </View>
  );
  return (
    <Screen title={labels.job.plural} headerLeft={logo}>
      <View style={styles.content}>
        <FreePlanBanner />
        {hasJobs ? <SearchableBoard /> : <EmptyBoard onCreateJob={() => startNewJob()} />}
      </View>
      <FloatingButton accessibilityLabel={`New ${labels.job.lower}`} onPress={startNewJob} />
    </Screen>
  );
}

function SearchableBoard(): ReactElement {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  return (
    <>
      <BoardSearch query={query} onChange={setQuery} />
      <BoardColumns query={deferredQuery} />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  logo: { marginLeft: 8 },
  content: { flex: 1, gap: 8, paddingTop: theme.space.gutter },
}));
