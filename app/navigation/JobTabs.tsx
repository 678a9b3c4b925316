import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { PhotosTab } from '@/app/jobs/photos/PhotosTab';
import { useLabels } from '@/hooks/useLabels';

import type { JobTabParams } from './routes';
import { createTabOptions, TabBar } from './TabBar';

const Tab = createBottomTabNavigator<JobTabParams>();

export function JobTabs({ jobId }: { jobId: string }): ReactElement {
  const labels = useLabels();
  return (
    <Tab.Navigator backBehavior="none" tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Photos" options={createTabOptions(labels.photo.plural, 'images')}>
        {() => <PhotosTab jobId={jobId} />}
      </Tab.Screen>
    </Tab.Navigator>
  );
}
