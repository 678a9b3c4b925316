import {
  buildCustomer,
  buildJob,
  buildMaterialLine,
  buildMember,
  buildStatus,
  buildTask,
  buildVehicle,
  CUSTOMER_ID,
  JOB_ID,
  MEMBER_ID,
  STATUS_ID,
  VEHICLE_ID,
} from '@/test/factories';

import { toInstant } from './dates';
import { describeChange } from './describeChange';
import { createLabels } from './labels';

const context = {
  labels: createLabels([{ key: 'material', text: 'Part', pluralText: 'Parts' }]),
  locale: 'en-GB',
  currency: 'GBP',
  jobsById: new Map([[JOB_ID, buildJob({ number: 42 })]]),
  customersById: new Map([[CUSTOMER_ID, buildCustomer({ name: 'Bakery' })]]),
  membersById: new Map([[MEMBER_ID, buildMember({ name: 'Sam' })]]),
  statusesById: new Map([[STATUS_ID, buildStatus({ name: 'Done' })]]),
  vehiclesById: new Map([[VEHICLE_ID, buildVehicle({ name: 'Transit' })]]),
};
const start = toInstant('2027-01-08', '10:00').toISOString();
const end = toInstant('2027-01-08', '12:30').toISOString();

function describeChildChange(entity, action, fields, record = undefined) {
  return describeChange({ entity, action, fields, record, id: 'child', jobId: JOB_ID }, context);
}

test('a new material has its renamed label, quantity and price', () => {
  const fields = { name: 'Copper pipe', quantity: '3', unit: 'm', unitPrice: '12.50' };
  expect(describeChildChange('materialLine', 'create', fields)).toMatchObject({
    title: 'Part added',
    detail: '#42 Bakery · Copper pipe · 3 m × £12.50',
  });
});

test('a new time entry has its employee, times and note', () => {
  const fields = { memberId: MEMBER_ID, start, end, note: 'Drained tank' };
  expect(describeChildChange('timeEntry', 'create', fields).detail).toBe(
    '#42 Bakery · Sam · 8 Jan 2027, 10:00 – 12:30 (2 h 30 min) · Drained tank',
  );
});

test('an open trip has its vehicle, start and reading', () => {
  const fields = { vehicleId: VEHICLE_ID, startAt: start, startOdometer: '1200', unit: 'km' };
  expect(describeChildChange('trip', 'create', fields).detail).toBe(
    '#42 Bakery · Transit · From 8 Jan 2027, 10:00 · Odometer 1,200 km',
  );
});

test('an edit of one amount is completed from the record', () => {
  const line = buildMaterialLine({ name: 'Valve', quantity: '2', unit: '', unitPrice: '5' });
  expect(describeChildChange('materialLine', 'update', { quantity: '2' }, line).detail).toBe(
    '#42 Bakery · Valve · 2 × £5.00',
  );
});

test('a deletion names the record', () => {
  const task = buildTask({ title: 'Replace valve' });
  expect(describeChildChange('task', 'delete', { deletedAt: start }, task)).toMatchObject({
    title: 'Task deleted',
    detail: '#42 Bakery · Replace valve',
  });
});

test('an edit of a job lists what was set and what was cleared', () => {
  const fields = { statusId: STATUS_ID, deadline: null };
  const change = { entity: 'job', action: 'update', id: JOB_ID, jobId: null, fields } as const;
  expect(describeChange({ ...change, record: buildJob({ issue: 'Leak' }) }, context)).toMatchObject(
    {
      title: 'Job changed',
      detail: '#42 Bakery · Done · Deadline removed',
    },
  );
});

test('a new record that was edited afterwards has its current values', () => {
  const task = buildTask({ title: 'Replace both valves' });
  const { valueText } = describeChildChange('task', 'create', { title: 'Replace valve' }, task);
  expect(valueText).toBe('Replace both valves');
});
