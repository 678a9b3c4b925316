import { useLocales } from 'expo-localization';

/** Returns the phone's BCP 47 language tag, for `Intl`. */
export function useLocale(): string {
  return useLocales()[0].languageTag;
}
