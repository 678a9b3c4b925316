import { LabelFieldsSchema } from '@/services/api/generated/schemas.gen';

import { getFieldErrors } from './formErrors';

interface LabelValues {
  text: string;
  pluralText: string;
}

/** Applies the regular English rules. Text in another script is returned as it is. */
export function guessPlural(text: string): string {
  const word = text.trim();
  if (!/[a-z]$/i.test(word)) return word;
  if (/[^aeiou]y$/.test(word)) return `${word.slice(0, -1)}ies`;
  return /(s|x|z|ch|sh)$/.test(word) ? `${word}es` : `${word}s`;
}

/** Returns `values` with a new singular. The plural follows it, unless the owner wrote their own. */
export function changeSingular(
  values: LabelValues,
  initialValues: LabelValues,
  text: string,
): LabelValues {
  const isUncountable = initialValues.text === initialValues.pluralText;
  const derivePlural = (singular: string): string =>
    isUncountable ? singular : guessPlural(singular);
  const isDerived = values.pluralText === derivePlural(values.text);
  return { text, pluralText: isDerived ? derivePlural(text) : values.pluralText };
}

export function toLabelFields({ text, pluralText }: LabelValues): LabelValues {
  return { text: text.trim(), pluralText: pluralText.trim() };
}

export function validateLabel(values: LabelValues): Partial<LabelValues> {
  return getFieldErrors(LabelFieldsSchema, toLabelFields(values));
}
