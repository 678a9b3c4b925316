import { randomUUID } from 'node:crypto';

import type { Entity, RecordByEntity } from '@/models/records';
import { predictRecord } from '@/services/sync/overlay';

/** The workspace, signed-in member, first status and default parents of `createTestSession`. */
export const WORKSPACE_ID = '00000000-0000-4000-8000-000000000001';
export const MEMBER_ID = '00000000-0000-4000-8000-000000000002';
export const STATUS_ID = '00000000-0000-4000-8000-000000000003';
export const CUSTOMER_ID = '00000000-0000-4000-8000-000000000004';
export const JOB_ID = '00000000-0000-4000-8000-000000000005';
export const VEHICLE_ID = '00000000-0000-4000-8000-000000000006';

const CREATED_AT = '2027-01-04T09:00:00.000Z';

function defineFactory<E extends Entity>(entity: E, fields: Partial<RecordByEntity[E]>) {
  return (overrides: Partial<RecordByEntity[E]> = {}) => {
    const change = { entity, id: randomUUID(), fields, updatedAt: Date.parse(CREATED_AT) };
    const record = predictRecord(change, { workspaceId: WORKSPACE_ID, memberId: MEMBER_ID });
    return { ...record, version: 1, ...overrides } as RecordByEntity[E];
  };
}

export const buildWorkspace = defineFactory('workspace', {
  id: WORKSPACE_ID,
  name: 'Harbour Plumbing',
  currency: 'USD',
  plan: 'pro',
  seatLimit: 25,
  createdAt: CREATED_AT,
});
export const buildMember = defineFactory('member', { name: 'Sam Okafor' });
export const buildStatus = defineFactory('status', { name: 'Pending', order: 1000 });
export const buildCustomer = defineFactory('customer', { name: 'Alder Street Bakery' });
export const buildJob = defineFactory('job', {
  number: 1,
  customerId: CUSTOMER_ID,
  statusId: STATUS_ID,
});
export const buildTask = defineFactory('task', {
  jobId: JOB_ID,
  title: 'Replace valve',
  order: 1000,
});
export const buildMaterialLine = defineFactory('materialLine', {
  jobId: JOB_ID,
  name: 'Copper pipe',
  quantity: '3',
  unit: 'm',
  unitPrice: '12.50',
});
export const buildTimeEntry = defineFactory('timeEntry', {
  jobId: JOB_ID,
  memberId: MEMBER_ID,
  date: '2027-01-04',
  start: '2027-01-04T09:00:00.000Z',
  end: '2027-01-04T11:30:00.000Z',
});
export const buildVehicle = defineFactory('vehicle', { name: 'Transit', odometerUnit: 'km' });
export const buildTrip = defineFactory('trip', {
  jobId: JOB_ID,
  vehicleId: VEHICLE_ID,
  memberId: MEMBER_ID,
  startOdometer: '1200',
  endOdometer: '1218',
  unit: 'km',
  startAt: '2027-01-04T08:30:00.000Z',
  endAt: '2027-01-04T09:00:00.000Z',
});
export const buildPhoto = defineFactory('photo', {
  jobId: JOB_ID,
  remoteUrl: '/photos/00000000-0000-4000-8000-000000000007',
});
export const buildNote = defineFactory('note', { jobId: JOB_ID, text: 'Key is under the mat' });
