import type { AxiosAdapter } from 'axios';

import type { OpenFileStore } from '@/services/media/FileStore';
import type { KeyValueStorage } from '@/services/storage/KeyValueStorage';
import type {
  Clock,
  Connectivity,
  CreateId,
  ForegroundState,
  OpenSocket,
} from '@/services/sync/ports';

import type { TokenStore } from './TokenStore';

/** Everything that the data layer takes from the device. */
export interface SessionPorts {
  apiUrl: string;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  connectivity: Connectivity;
  foregroundState: ForegroundState;
  clock: Clock;
  openSocket: OpenSocket;
  createId: CreateId;
  openFileStore: OpenFileStore;
  /** Receives errors that no screen awaits, such as a corrupt stored value. */
  reportError: (error: unknown) => void;
  /** Replaces axios's default transport. */
  httpAdapter?: AxiosAdapter;
}
