import { REFERENCE_FIELDS } from '@/models/fieldSchemas';
import type { Change, ErrorCode } from '@/services/api/generated/types.gen';

export interface Rejection {
  statusCode: number;
  errorCode: ErrorCode;
  field?: string | null;
  message?: string | null;
  /** The device's cursor when it sent the change. */
  cursor: number;
}

export interface Acknowledgement {
  /** The change is in the pulled rows once the cursor reaches this version. */
  version: number;
  serverTime: number;
  jobNumber?: number;
}

export interface OutboxChange extends Change {
  /** Orders the changes of one device. */
  sequence: number;
  isCreation: boolean;
  /** The parent of a child record. */
  jobId: string | null;
  /** The change was queued before the server was restored from a backup. */
  isReplay?: boolean;
  rejection?: Rejection;
  /** Not stored: after a restart the change is sent again, which is harmless. */
  acknowledgement?: Acknowledgement;
}

const LIMIT_ERROR_CODES = ['job_limit_reached', 'seat_limit_reached', 'pro_required'] as const;
export type LimitErrorCode = (typeof LIMIT_ERROR_CODES)[number];

export function isLimitErrorCode(errorCode: ErrorCode): errorCode is LimitErrorCode {
  return (LIMIT_ERROR_CODES as readonly ErrorCode[]).includes(errorCode);
}

/** Returns whether a later change on the server can remove the cause of the rejection. */
export function isTemporarilyRejected({ rejection, isReplay }: OutboxChange): boolean {
  if (!rejection) return false;
  return isReplay === true || rejection.statusCode === 404 || isLimitErrorCode(rejection.errorCode);
}

/** Returns whether the workspace has changed since a temporary rejection. */
export function isRetryDue(change: OutboxChange, cursor: number): boolean {
  return isTemporarilyRejected(change) && change.rejection?.cursor !== cursor;
}

export function isDeletion(change: Change): boolean {
  return typeof change.fields.deletedAt === 'string';
}

/** Returns the address of the file that must be uploaded before the change is sent. */
export function getMediaAddress({ fields }: Change): string | null {
  const address = fields.remoteUrl ?? fields.logoUrl ?? fields.signatureUrl;
  return typeof address === 'string' ? address : null;
}

/** Returns whether the change edits or refers to one of the records `recordIds`. */
export function dependsOnAny(change: OutboxChange, recordIds: ReadonlySet<unknown>): boolean {
  return (
    (!change.isCreation && recordIds.has(change.id)) ||
    recordIds.has(change.jobId) ||
    REFERENCE_FIELDS.some((field) => recordIds.has(change.fields[field]))
  );
}

/** Returns the `changes` that cannot be applied without one of `parents`, directly or indirectly. */
export function listDependants(parents: OutboxChange[], changes: OutboxChange[]): OutboxChange[] {
  const createdIds = new Set(parents.filter((parent) => parent.isCreation).map(({ id }) => id));
  if (createdIds.size === 0) return [];
  for (;;) {
    const dependants = changes.filter((other) => dependsOnAny(other, createdIds));
    const previousCount = createdIds.size;
    for (const other of dependants) if (other.isCreation) createdIds.add(other.id);
    if (createdIds.size === previousCount) return dependants;
  }
}
