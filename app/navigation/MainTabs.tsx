import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useLabels } from '@/hooks/useLabels';

import type { MainTabParams } from './routes';
import { createTabOptions, TabBar } from './TabBar';

const Tab = createBottomTabNavigator<MainTabParams>();

export function MainTabs(): ReactElement {
  const labels = useLabels();
  return <Tab.Navigator tabBar={(props) => <TabBar {...props} />}></Tab.Navigator>;
}
