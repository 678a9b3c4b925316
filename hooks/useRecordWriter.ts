import type { RecordWriter } from '@/services/sync/RecordWriter';

import { useOpenWorkspace } from './useOpenWorkspace';

export function useRecordWriter(): RecordWriter {
  return useOpenWorkspace().writer;
}
