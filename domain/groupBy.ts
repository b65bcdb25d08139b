/** `Map.groupBy`, which Hermes lacks. Groups and their members keep the list's order. */
export function groupBy<T, K>(
  list: readonly T[],
  keyOf: (each: T) => K,
): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const each of list) {
    const key = keyOf(each);
    const group = groups.get(key);
    if (group) group.push(each);
    else groups.set(key, [each]);
  }
  return groups;
}
