import { useLocales } from 'expo-localization';

import type { DistanceUnit } from '@/models/numberFormat';

const REGIONS_WITH_MILES = ['US', 'GB', 'LR', 'MM'];

/** Returns the unit of road distances in the phone's region. */
export function useRegionalDistanceUnit(): DistanceUnit {
  return REGIONS_WITH_MILES.includes(useLocales()[0].regionCode ?? '') ? 'mi' : 'km';
}
