/** Lowers `text` and strips its accents, so that "Müller" and "muller" compare equal. */
export function foldText(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
}

/** Returns the text that `createMatcher` searches: the folded `texts` and the digits of `phone`. */
export function createSearchText(
  texts: readonly (string | null | undefined)[],
  phone?: string | null,
): string {
  return `${foldText(texts.filter(Boolean).join('\n'))}\n${phone?.replace(/\D/g, '') ?? ''}`;
}

/** Returns a test for search texts that hold every word of `query`, or its phone digits. */
export function createMatcher(query: string): (searchText: string) => boolean {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  const digits = /^[\d\s()+./-]+$/.test(query) ? query.replace(/\D/g, '') : '';
  return (searchText) =>
    words.every((word) => searchText.includes(word)) ||
    (digits !== '' && searchText.includes(digits));
}
