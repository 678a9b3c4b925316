import type { ApiConnection } from '@/services/api/ApiConnection';
import type { SessionPorts } from '@/services/auth/SessionPorts';
import { CHECKPOINT_KEY } from '@/services/storage/Checkpoint';
import { ROOT_PREFIX, ScopedStorage } from '@/services/storage/ScopedStorage';

import { MediaCache } from './MediaCache';
import type { Author } from './overlay';
import { createRecordReader, type RecordReader } from './RecordReader';
import { createRecordWriter, type RecordWriter } from './RecordWriter';
import { Replica } from './Replica';
import { createSyncActions, type SyncActions } from './SyncActions';
import { SyncEngine } from './SyncEngine';

export interface WorkspaceIdentity extends Author {
  userId: string;
}

export interface OpenWorkspace {
  identity: WorkspaceIdentity;
  replica: Replica;
  engine: SyncEngine;
  media: MediaCache;
  reader: RecordReader;
  writer: RecordWriter;
  actions: SyncActions;
  /** Stops syncing and resolves when no storage call is in progress. The stores stay readable. */
  close(): Promise<void>;
}

function openStorage(ports: SessionPorts, identity: WorkspaceIdentity): ScopedStorage {
  const prefix = `${ROOT_PREFIX}${identity.userId}/${identity.workspaceId}/`;
  return new ScopedStorage(ports.storage, prefix);
}

/** Loads a workspace from storage without any request. `engine.start()` begins syncing. */
export async function openWorkspace(
  ports: SessionPorts,
  api: ApiConnection,
  identity: WorkspaceIdentity,
  onMembershipEnded: () => void,
): Promise<OpenWorkspace> {
  const storage = openStorage(ports, identity);
  const storedKeys = await storage.listKeys();
  const replica = new Replica(storage, storedKeys, identity, ports.reportError);
  await replica.load(storedKeys);

  const abortController = new AbortController();
  const files = ports.openFileStore(identity.userId);
  const context = { ports, api, replica, files, signal: abortController.signal };
  const media = new MediaCache(context);
  const engine = new SyncEngine(context, media, onMembershipEnded);
  media.pruneExpired(storedKeys).catch(ports.reportError);
  return {
    identity,
    replica,
    engine,
    media,
    reader: createRecordReader(replica, media),
    writer: createRecordWriter(context, () => engine.requestSync()),
    actions: createSyncActions(context, engine),
    async close() {
      abortController.abort();
      engine.stop();
      await replica.close();
    },
  };
}

/** Removes a closed workspace's records, outbox and files from this device. */
export async function eraseWorkspaceData(
  ports: SessionPorts,
  identity: WorkspaceIdentity,
): Promise<void> {
  const storage = openStorage(ports, identity);
  // The cursor goes first, so that an interrupted erasure is followed by a full pull.
  await storage.removeValues([CHECKPOINT_KEY]);
  await storage.removeValues(await storage.listKeys());
  await ports.openFileStore(identity.userId).eraseAll();
}
