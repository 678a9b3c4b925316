/** Returns the first letters of the first two words of `name`, in upper case. */
export function getInitials(name: string): string {
  const words = name.match(/[\p{L}\p{N}]\S*/gu) ?? [];
  return words
    .slice(0, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

/** Joins the non-empty `parts` of a detail line with middle dots. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns typed text as a stored value: trimmed, and null when blank. */
export function trimToNull(text: string): string | null {
  return text.trim() || null;
}
