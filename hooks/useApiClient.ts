import type { Client } from '@/services/api/generated/client';

import { useSessionContext } from './SessionProvider';

/** Returns the client for generated SDK calls. They reject with `ApiError` or `NetworkError`. */
export function useApiClient(): Client {
  return useSessionContext().api.client;
}
