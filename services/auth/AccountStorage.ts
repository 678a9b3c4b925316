import type { Account } from '@/services/api/generated/types.gen';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import { isObject, ROOT_PREFIX, ScopedStorage } from '@/services/storage/ScopedStorage';
import type { WorkspaceIdentity } from '@/services/sync/openWorkspace';

const ACCOUNT_KEY = 'account';

function isAccount(value: unknown): value is Account {
  return isObject(value) && isObject(value.user) && Array.isArray(value.pendingInvites);
}

function isIdentity(value: unknown): value is WorkspaceIdentity {
  return (
    isObject(value) &&
    ['userId', 'workspaceId', 'memberId'].every((field) => typeof value[field] === 'string')
  );
}

/** The signed-in account, for starting offline, and the workspace that each user has stored here. */
export class AccountStorage {
  private readonly storage: ScopedStorage;

  constructor(storage: KeyValueStorage) {
    this.storage = new ScopedStorage(storage, ROOT_PREFIX);
  }

  readAccount(): Promise<Account | undefined> {
    return this.storage.readValue(ACCOUNT_KEY, isAccount);
  }

  writeAccount(account: Account): Promise<void> {
    return this.storage.writeValues([[ACCOUNT_KEY, account]]);
  }

  removeAccount(): Promise<void> {
    return this.storage.removeValues([ACCOUNT_KEY]);
  }

  readIdentity(userId: string): Promise<WorkspaceIdentity | undefined> {
    return this.storage.readValue(`${userId}/identity`, isIdentity);
  }

  writeIdentity(identity: WorkspaceIdentity): Promise<void> {
    return this.storage.writeValues([[`${identity.userId}/identity`, identity]]);
  }

  removeIdentity(userId: string): Promise<void> {
    return this.storage.removeValues([`${userId}/identity`]);
  }
}
