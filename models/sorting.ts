/**
 * Returns a copy in ascending order of `field`, a number or an ISO instant in UTC.
 * Ties are broken by id, so that every phone shows the same order.
 */
export function sortByField<Field extends string, Item extends Record<Field, number | string>>(
  items: readonly (Item & { id: string })[],
  field: Field,
): Item[] {
  return [...items].sort((first, second) => {
    if (first[field] !== second[field]) return first[field] < second[field] ? -1 : 1;
    return first.id < second.id ? -1 : 1;
  });
}
