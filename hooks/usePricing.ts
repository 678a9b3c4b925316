import { useMemo } from 'react';

import type { Pricing } from '@/models/totals';

import { useRecords } from './useRecords';
import { useWorkspace } from './useWorkspace';

/** Returns the currency and the current hourly rates, for `calculateTotals`. */
export function usePricing(): Pricing {
  const { currency } = useWorkspace();
  const members = useRecords('member');
  return useMemo(() => ({ currency, members }), [currency, members]);
}
