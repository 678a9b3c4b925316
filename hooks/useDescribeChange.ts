import { type ChangeDescription, describeChange } from '@/models/describeChange';
import type { UnsentChange } from '@/services/sync/listUnsentChanges';

import { useLabels } from './useLabels';
import { useLocale } from './useLocale';
import { useRecordMap, useRecords } from './useRecords';

/** Returns a function that puts an unsent change in the user's words. */
export function useDescribeChange(): (change: UnsentChange) => ChangeDescription {
  const context = {
    labels: useLabels(),
    locale: useLocale(),
    // "XXX" is the ISO 4217 code for no currency, for a workspace that has not loaded.
    currency: useRecords('workspace')[0]?.currency ?? 'XXX',
    jobsById: useRecordMap('job'),
    customersById: useRecordMap('customer'),
    membersById: useRecordMap('member'),
    statusesById: useRecordMap('status'),
    vehiclesById: useRecordMap('vehicle'),
  };
  return (change) => describeChange(change, context);
}
