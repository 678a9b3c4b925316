import type { ApiConnection } from '@/services/api/ApiConnection';
import type { SessionPorts } from '@/services/auth/SessionPorts';
import type { FileStore } from '@/services/media/FileStore';

import type { Replica } from './Replica';

/** What the parts of the engine share for one open workspace. */
export interface SyncContext {
  ports: SessionPorts;
  api: ApiConnection;
  replica: Replica;
  files: FileStore;
  /** Aborted when the workspace closes. */
  signal: AbortSignal;
}
