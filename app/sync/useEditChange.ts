import { useNavigation } from '@react-navigation/native';

import type { JobTabName } from '@/app/navigation/routes';
import { useIsOwner } from '@/hooks/useIsOwner';
import type { Entity } from '@/models/records';
import type { RejectedChange } from '@/services/sync/listUnsentChanges';

/** Returns a function that opens where `change` is edited, or null if no edit can repair it. */
export function useEditChange(change: RejectedChange): (() => void) | null {
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const { id, jobId, entity, action, rejection } = change;
  const isForbidden = ['permission_denied', 'owner_required'].includes(rejection.errorCode ?? '');
  const isMissing = jobId === null && change.record === undefined;
  if (action === 'delete' || isForbidden || isMissing) return null;

  const openTab = (screen: JobTabName) =>
    jobId === null ? null : () => navigation.navigate('JobDetail', { jobId, screen });
  const requireOwner = (openEditor: () => void) => (isOwner ? openEditor : null);
  const editors: Record<Entity, (() => void) | null> = {
    job: () => navigation.navigate('JobEdit', { jobId: id }),
    customer: () => navigation.navigate('CustomerEdit', { customerId: id }),
    task: openTab('Tasks'),
    materialLine: openTab('Materials'),
    timeEntry: openTab('Time'),
    trip: openTab('Trips'),
    photo: openTab('Photos'),
    note: openTab('Notes'),
    workspace: requireOwner(() => navigation.navigate('CompanyProfile')),
    label: requireOwner(() => navigation.navigate('Labels')),
    status: requireOwner(() => navigation.navigate('Statuses')),
    member: requireOwner(() => navigation.navigate('EmployeeEdit', { memberId: id })),
    vehicle: requireOwner(() => navigation.navigate('Main', { screen: 'Team' }, { pop: true })),
  };
  return editors[entity];
}
