import { CHILD_ENTITIES, type Entity } from '@/models/records';
import type { RecordWrite } from '@/services/sync/RecordWriter';

import { PNG_DATA_URI } from '../createMemoryFileStores';
import type { Ledger } from './Ledger';
import type { Random } from './Random';
import type { SimulatedDevice } from './SimulatedDevice';

const WRITE_WEIGHTS = {
  createJob: 5,
  editJob: 6,
  deleteOrRestoreJob: 2,
  signJob: 1,
  createChild: 9,
  editChild: 5,
  deleteOrRestoreChild: 2,
  toggleTimer: 2,
  createInvalidEntry: 1,
  editCustomer: 2,
  editSettings: 3,
};
const TEXT_FIELDS = { task: 'title', materialLine: 'name', timeEntry: 'note', note: 'text' };

const create = (entity: Entity, id: string, fields) => ({ action: 'create', entity, id, fields });
const update = (entity: Entity, { id }, fields) => ({ action: 'update', entity, id, fields });
const toggleDeletion = (entity: Entity, { id, deletedAt }) => ({
  action: deletedAt ? 'restore' : 'delete',
  entity,
  id,
});

/** Returns one random save from what `device` shows. Roles and limits are left to the server. */
export async function drawWrites(
  device: SimulatedDevice,
  random: Random,
  ledger: Ledger,
): Promise<RecordWrite[]> {
  const { replica, writer, reader } = device.app;
  const { records, workspace, currentMember, openEntries } = replica.view.store.getState();
  const drawRecord = (entity): any => random.drawItem([...records[entity].values()]);
  const drawInstant = () => Date.UTC(2027, 0, 4, random.drawInteger(48));
  const toIso = (time: number) => new Date(time).toISOString();
  const storeImage = () => writer.storeMedia(PNG_DATA_URI);
  const [id, text, job] = [writer.createId(), ledger.createText(), drawRecord('job')];
  const [jobId, memberId, start] = [job?.id, drawRecord('member').id, drawInstant()];
  const entryFields = { jobId, memberId, date: toIso(start).slice(0, 10), start: toIso(start) };

  if (job) await reader.readJobRecords(jobId);
  const children = replica.view.store.getState().loadedJobs.get(jobId)?.children.values() ?? [];
  const [childEntity, child] = random.drawItem([...children]) ?? [];

  const childFields = {
    task: () => ({ jobId, title: text, order: random.drawInteger(1000) }),
    materialLine: () => ({ jobId, name: text, quantity: '2.5', unitPrice: '4.20' }),
    timeEntry: () => ({ ...entryFields, end: toIso(start + 2_700_000), note: text }),
    note: () => ({ jobId, text }),
    photo: async () => ({ jobId, remoteUrl: await storeImage() }),
    trip: () => ({
      ...{ jobId, memberId, vehicleId: drawRecord('vehicle').id, unit: 'km' },
      ...{ startOdometer: String(random.drawInteger(1000)), startAt: toIso(start) },
    }),
  };
  const settingsWrites = [
    () => update('workspace', workspace, { phone: text }),
    async () => update('workspace', workspace, { logoUrl: await storeImage() }),
    () => update('label', drawRecord('label'), { text }),
    () => create('status', id, { name: text, order: random.drawInteger(9000) }),
    () => toggleDeletion('status', drawRecord('status')),
    () => create('member', id, { name: text }),
    () => update('vehicle', drawRecord('vehicle'), { archived: random.drawBoolean(0.5) }),
  ];
  const builders: Record<keyof typeof WRITE_WEIGHTS, () => unknown> = {
    createJob() {
      const customer = random.drawBoolean(0.5) ? drawRecord('customer') : undefined;
      const customerId = customer?.id ?? writer.createId();
      return [
        ...(customer ? [] : [create('customer', customerId, { name: ledger.createText() })]),
        create('job', id, { customerId, statusId: drawRecord('status').id, issue: text }),
      ];
    },
    editJob: () =>
      random.drawBoolean(0.2)
        ? update('job', job, { statusId: drawRecord('status').id, assigneeId: memberId })
        : update('job', job, { [random.drawItem(['issue', 'notes'])]: text }),
    deleteOrRestoreJob: () => toggleDeletion('job', job),
    signJob: async () =>
      update('job', job, { signatureUrl: await storeImage(), signedAt: toIso(start) }),
    async createChild() {
      const entity = random.drawItem([...CHILD_ENTITIES]);
      return create(entity, id, await childFields[entity]());
    },
    editChild() {
      if (childEntity === 'trip') {
        const endAt = toIso(Date.parse(child['startAt']) + 600_000);
        return update('trip', child, { endOdometer: String(1000 + random.drawInteger(50)), endAt });
      }
      const field = TEXT_FIELDS[childEntity];
      return field ? update(childEntity, child, { [field]: text }) : [];
    },
    deleteOrRestoreChild: () => (child ? toggleDeletion(childEntity, child) : []),
    toggleTimer() {
      const timer = openEntries.timeEntry.find((entry) => entry.memberId === currentMember.id);
      return timer
        ? update('timeEntry', timer, { end: toIso(Date.parse(timer.start) + 60_000) })
        : create('timeEntry', id, { ...entryFields, memberId: currentMember.id, note: text });
    },
    createInvalidEntry: () => create('timeEntry', id, { ...entryFields, end: toIso(start - 1) }),
    editCustomer() {
      const customer = drawRecord('customer');
      if (!customer) return [];
      return random.drawBoolean(0.4)
        ? toggleDeletion('customer', customer)
        : update('customer', customer, { notes: text });
    },
    editSettings: () => random.drawItem(settingsWrites)(),
  };
  const name = job ? random.drawKey(WRITE_WEIGHTS) : 'createJob';
  return [await builders[name]()].flat() as RecordWrite[];
}
