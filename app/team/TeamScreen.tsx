import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLabels } from '@/hooks/useLabels';

import { EmployeeList } from './EmployeeList';
import { VehicleList } from './VehicleList';

export function TeamScreen(): ReactElement {
  const labels = useLabels();
  const [section, setSection] = useState<'employee' | 'vehicle'>('employee');
  const options = [
    { value: 'employee', title: labels.employee.plural },
    { value: 'vehicle', title: labels.vehicle.plural },
  ] as const;

  return (
    <Screen title="Team">
      <View style={styles.sections}>
        <SegmentedControl options={options} value={section} onChange={setSection} />
      </View>
      {section === 'employee' ? <EmployeeList /> : <VehicleList />}
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  sections: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: theme.maxContentWidth,
    paddingHorizontal: theme.space.gutter,
    paddingTop: theme.space.gutter,
  },
}));
