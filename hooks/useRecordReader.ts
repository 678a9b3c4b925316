import type { RecordReader } from '@/services/sync/RecordReader';

import { useOpenWorkspace } from './useOpenWorkspace';

export function useRecordReader(): RecordReader {
  return useOpenWorkspace().reader;
}
