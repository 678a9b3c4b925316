export function splitIntoChunks<Item>(items: Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

export function groupItems<Item>(
  items: Iterable<Item>,
  getKey: (item: Item) => string | null,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    if (key === null) continue;
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Returns `map` with `entries` set, or deleted where undefined. Copies only if one differs. */
export function updateMap<Value>(
  map: ReadonlyMap<string, Value>,
  entries: Iterable<[string, Value | undefined]>,
  isEqual: (previous: Value, next: Value) => boolean,
): ReadonlyMap<string, Value> {
  let copy: Map<string, Value> | undefined;
  for (const [key, next] of entries) {
    const previous = map.get(key);
    if (previous && next ? isEqual(previous, next) : previous === next) continue;
    copy ??= new Map(map);
    if (next) copy.set(key, next);
    else copy.delete(key);
  }
  return copy ?? map;
}
