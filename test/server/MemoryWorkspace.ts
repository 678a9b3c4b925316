import { FIELD_GROUPS, FIELDS_SCHEMAS, REFERENCE_FIELDS } from '@/models/fieldSchemas';
import { FREE_JOB_LIMIT } from '@/models/jobLimit';
import type { Entity } from '@/models/records';
import { InvalidFieldError, validateFields } from '@/models/validation';
import { ApiError } from '@/services/api/errors';
import type { Change, ErrorCode, PushRequest } from '@/services/api/generated/types.gen';
import { getMediaAddress } from '@/services/sync/OutboxChange';
import { predictRecord } from '@/services/sync/overlay';

const OWNER_ONLY_ENTITIES = ['workspace', 'member', 'label', 'status', 'vehicle'];

export function refuse(statusCode: number, errorCode: ErrorCode, field?: string): never {
  throw new ApiError(statusCode, { errorCode, field, message: errorCode });
}

function requireValidFields({ entity, fields }: Change) {
  try {
    validateFields(entity, fields);
  } catch (error) {
    const { field } = error as InvalidFieldError;
    const isKnown = field in FIELDS_SCHEMAS[entity].properties;
    refuse(422, isKnown ? 'validation_failed' : 'field_not_writable', field);
  }
  const field = Object.keys(fields).find((name) => String(fields[name]).includes('\0'));
  if (field) refuse(422, 'validation_failed', field);
}

/** One workspace's rows, with the server's merge and the rules that the contract tests cover. */
export class MemoryWorkspace {
  pageRowCount = 5000;
  restoreGeneration = 0;
  readonly listeners = new Set<() => void>();
  private state = {
    version: 0,
    lastJobNumber: 0,
    rows: new Map<string, { entity: Entity; record: any; timestamps: Record<string, number> }>(),
    appliedChangeIds: new Set<string>(),
    mediaAddresses: new Set<string>(),
  };

  constructor(readonly id: string) {}

  get mediaAddresses() {
    return this.state.mediaAddresses;
  }

  findRecord(id: string) {
    return this.state.rows.get(id)?.record;
  }

  /** Returns the records of `entity` that are not deleted. */
  listRecords(entity: Entity) {
    return [...this.state.rows.values()]
      .filter((row) => row.entity === entity && row.record.deletedAt === null)
      .map((row) => row.record);
  }

  /** Writes a record, or some of its fields, without any check, and notifies the sockets. */
  saveRecord(entity: Entity, record: { id: string; [field: string]: unknown }) {
    this.writeRow(entity, { ...this.findRecord(record.id), ...record });
    this.notifyListeners();
  }

  /** Returns a function that restores today's rows and runs the operator's command. */
  createBackup() {
    const { rows, appliedChangeIds, mediaAddresses } = this.state;
    const backup = {
      ...this.state,
      rows: new Map(rows),
      appliedChangeIds: new Set(appliedChangeIds),
      mediaAddresses: new Set(mediaAddresses),
    };
    return () => {
      this.state = { ...backup, lastJobNumber: backup.lastJobNumber + 1000 };
      this.restoreGeneration += 1;
    };
  }

  pull(since: number) {
    const { rows, version: latestVersion } = this.state;
    const newRows = [...rows.values()]
      .filter((row) => row.record.version > since)
      .sort((first, second) => first.record.version - second.record.version);
    const page = newRows.slice(0, this.pageRowCount);
    const changes = {};
    for (const { entity, record } of page) (changes[entity] ??= []).push(record);
    const hasMore = page.length < newRows.length;
    const cursor = hasMore ? page.at(-1).record.version : latestVersion;
    const { restoreGeneration } = this;
    return { changes, cursor, latestVersion, hasMore, restoreGeneration, serverTime: Date.now() };
  }

  push(memberId: string, request: PushRequest) {
    if (request.changes.length > 500) refuse(422, 'validation_failed', 'changes');
    if ((request.restoreGeneration ?? this.restoreGeneration) !== this.restoreGeneration) {
      refuse(409, 'restore_generation_changed');
    }
    const jobNumbers = {};
    const results = request.changes.map((change) => {
      const { changeId, entity, id } = change;
      try {
        if (!this.state.appliedChangeIds.has(changeId)) this.applyChange(memberId, change);
        this.state.appliedChangeIds.add(changeId);
        if (entity === 'job') jobNumbers[id] = this.findRecord(id).number;
        return { changeId, statusCode: 200 };
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        const { statusCode, errorCode, field, message } = error;
        return { changeId, statusCode, errorCode, field, message };
      }
    });
    this.notifyListeners();
    return { results, jobNumbers, version: this.state.version, serverTime: Date.now() };
  }

  private notifyListeners() {
    for (const listener of this.listeners) listener();
  }

  private writeRow(entity: Entity, record, timestamps = {}) {
    const { state } = this;
    if (entity === 'job') state.lastJobNumber = Math.max(state.lastJobNumber, record.number);
    state.rows.set(record.id, {
      entity,
      record: { ...record, version: ++state.version, updatedAt: new Date().toISOString() },
      timestamps: { ...state.rows.get(record.id)?.timestamps, ...timestamps },
    });
  }

  private applyChange(memberId: string, change: Change) {
    const { entity, id, fields } = change;
    if (OWNER_ONLY_ENTITIES.includes(entity) && this.findRecord(memberId).role !== 'owner') {
      refuse(403, 'owner_required');
    }
    requireValidFields(change);
    const stored = this.state.rows.get(id);
    const missingField = FIELDS_SCHEMAS[entity].required.find((field) => !(field in fields));
    if (!stored && missingField) refuse(404, 'record_not_found', missingField);
    const brokenField = REFERENCE_FIELDS.find(
      (field) => fields[field] && !this.findRecord(fields[field] as string),
    );
    if (brokenField) refuse(404, 'reference_not_found', brokenField);
    const address = getMediaAddress(change);
    if (address && !this.mediaAddresses.has(address)) refuse(404, 'media_not_found');

    const updatedAt = Math.min(change.updatedAt, Date.now());
    const author = { workspaceId: this.id, memberId };
    const record = { ...(stored?.record ?? predictRecord({ ...change, updatedAt }, author)) };
    const timestamps = {};
    for (const [field, value] of Object.entries(fields)) {
      const key = FIELD_GROUPS[entity]?.find((group) => group.includes(field))?.[0] ?? field;
      if (updatedAt < (stored?.timestamps[key] ?? 0)) continue;
      record[field] = value;
      timestamps[key] = updatedAt;
    }
    if (Object.keys(timestamps).length === 0) return;
    this.applyRules(entity, stored?.record, record);
    this.writeRow(entity, record, timestamps);
  }

  private applyRules(entity: Entity, stored, record) {
    const { plan, seatLimit } = this.findRecord(this.id);
    if (entity === 'job') {
      const takesSlot = !record.deletedAt && (!stored || stored.deletedAt);
      if (takesSlot && plan === 'free' && this.listRecords('job').length >= FREE_JOB_LIMIT) {
        refuse(403, 'job_limit_reached');
      }
      record.number ??= this.state.lastJobNumber + 1;
    } else if (entity === 'member' && record.active && !stored?.active) {
      const seatCount = this.listRecords('member').filter((member) => member.active).length;
      if (seatCount >= seatLimit) refuse(403, 'seat_limit_reached');
    } else if ((entity === 'status' || entity === 'customer') && record.deletedAt) {
      const hasJobs = this.listRecords('job').some((job) => job[`${entity}Id`] === record.id);
      if (hasJobs) refuse(409, `${entity}_in_use`);
    } else if (entity === 'timeEntry' && record.end && record.end <= record.start) {
      refuse(422, 'validation_failed', 'end');
    }
  }
}
