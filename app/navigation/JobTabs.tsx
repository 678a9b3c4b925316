import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { MaterialsTab } from '@/app/jobs/materials/MaterialsTab';
import { NotesTab } from '@/app/jobs/notes/NotesTab';
import { OverviewTab } from '@/app/jobs/overview/OverviewTab';
import { PhotosTab } from '@/app/jobs/photos/PhotosTab';
import { TasksTab } from '@/app/jobs/tasks/TasksTab';
import { TimeTab } from '@/app/jobs/time/TimeTab';
import { TripsTab } from '@/app/jobs/trips/TripsTab';
import { useLabels } from '@/hooks/useLabels';

import type { JobTabParams } from './routes';
import { createTabOptions, TabBar } from './TabBar';

const Tab = createBottomTabNavigator<JobTabParams>();

export function JobTabs({ jobId }: { jobId: string }): ReactElement {
  const labels = useLabels();
  return (
    <Tab.Navigator backBehavior="none" tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Overview" options={createTabOptions('Overview', 'reader')}>
        {() => <OverviewTab jobId={jobId} />}
      </Tab.Screen>
      <Tab.Screen name="Tasks" options={createTabOptions(labels.task.plural, 'checkbox')}>
        {() => <TasksTab jobId={jobId} />}
      </Tab.Screen>
      <Tab.Screen name="Materials" options={createTabOptions(labels.material.plural, 'cube')}>
        {() => <MaterialsTab jobId={jobId} />}
      </Tab.Screen>
      <Tab.Screen name="Time" options={createTabOptions(labels.time.plural, 'time')}>
        {() => <TimeTab jobId={jobId} />}
      </Tab.Screen>
      <Tab.Screen name="Trips" options={createTabOptions(labels.trip.plural, 'car')}>
        {() => <TripsTab jobId={jobId} />}
      </Tab.Screen>
      <Tab.Screen name="Photos" options={createTabOptions(labels.photo.plural, 'images')}>
        {() => <PhotosTab jobId={jobId} />}
      </Tab.Screen>
      <Tab.Screen name="Notes" options={createTabOptions(labels.note.plural, 'chatbox')}>
        {() => <NotesTab jobId={jobId} />}
      </Tab.Screen>
    </Tab.Navigator>
  );
}
