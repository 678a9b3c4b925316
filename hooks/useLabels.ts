import { createContext, use } from 'react';

import { createLabels, type Labels } from '@/models/labels';

/** Holds the defaults until a workspace is open. */
export const LabelsContext = createContext(createLabels([]));

export function useLabels(): Labels {
  return use(LabelsContext);
}
