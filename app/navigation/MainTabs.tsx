import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { CustomersScreen } from '@/app/customers/CustomersScreen';
import { JobBoardScreen } from '@/app/jobs/board/JobBoardScreen';
import { ReportsScreen } from '@/app/reports/ReportsScreen';
import { SettingsScreen } from '@/app/settings/SettingsScreen';
import { TeamScreen } from '@/app/team/TeamScreen';
import { useLabels } from '@/hooks/useLabels';

import type { MainTabParams } from './routes';
import { createTabOptions, TabBar } from './TabBar';

const Tab = createBottomTabNavigator<MainTabParams>();

export function MainTabs(): ReactElement {
  const labels = useLabels();
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen
        name="Jobs"
        component={JobBoardScreen}
        options={createTabOptions(labels.job.plural, 'clipboard')}
      />
      <Tab.Screen
        name="Customers"
        getComponent={() => CustomersScreen}
        options={createTabOptions(labels.customer.plural, 'person')}
      />
      <Tab.Screen
        name="Team"
        getComponent={() => TeamScreen}
        options={createTabOptions('Team', 'people')}
      />
      <Tab.Screen
        name="Reports"
        getComponent={() => ReportsScreen}
        options={createTabOptions('Reports', 'stats-chart')}
      />
      <Tab.Screen
        name="Settings"
        getComponent={() => SettingsScreen}
        options={createTabOptions('Settings', 'settings')}
      />
    </Tab.Navigator>
  );
}
