import type { LabelKey } from '@/services/api/generated';

/** Singular and plural, shown until the workspace's own labels have loaded. */
export const DEFAULT_LABELS: Record<LabelKey, readonly [string, string]> = {
  job: ['Job', 'Jobs'],
  customer: ['Customer', 'Customers'],
  item: ['Item', 'Items'],
  issue: ['Issue', 'Issues'],
  address: ['Address', 'Addresses'],
  deadline: ['Deadline', 'Deadlines'],
  task: ['Task', 'Tasks'],
  material: ['Material', 'Materials'],
  time: ['Time', 'Time'],
  trip: ['Trip', 'Trips'],
  vehicle: ['Vehicle', 'Vehicles'],
  employee: ['Employee', 'Employees'],
  photo: ['Photo', 'Photos'],
  note: ['Note', 'Notes'],
  trackingNumber: ['Tracking number', 'Tracking numbers'],
  signature: ['Signature', 'Signatures'],
};
