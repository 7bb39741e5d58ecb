interface Loaded<Item> {
  /** Nearest first. */
  items: Item[];
  hasMore: boolean;
}

/**
 * Lists that are loaded page by page, as one. It stops where an unloaded row could come next, so
 * that a later page only ever adds to the end.
 */
export function mergeNearest<Item extends { distanceMeters: number | null }>(
  lists: Loaded<Item>[],
): Item[] {
  const distance = (item: Item | undefined): number => item?.distanceMeters ?? 0;
  const horizon = Math.min(
    ...lists.filter(({ hasMore }) => hasMore).map(({ items }) => distance(items.at(-1))),
  );
  return lists
    .flatMap(({ items }) => items)
    .filter((item) => distance(item) <= horizon)
    .sort((a, b) => distance(a) - distance(b));
}
