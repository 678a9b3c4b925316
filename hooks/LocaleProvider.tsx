import { useLocales } from 'expo-localization';
import { createContext, type ReactElement, type ReactNode } from 'react';

export const LocaleContext = createContext('en-US');

/** Every call of `useLocales` queries the system and subscribes, which is too slow for list rows. */
export function LocaleProvider({ children }: { children: ReactNode }): ReactElement {
  return <LocaleContext value={useLocales()[0].languageTag}>{children}</LocaleContext>;
}
