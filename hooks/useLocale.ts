import { use } from 'react';

import { LocaleContext } from './LocaleProvider';

/** Returns the phone's BCP 47 language tag, for `Intl`. */
export function useLocale(): string {
  return use(LocaleContext);
}
