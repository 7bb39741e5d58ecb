import type { InfiniteData } from '@tanstack/react-query';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Spread into an infinite query. Its first cursor is null, which survives being saved as JSON. */
export const byCursor = {
  initialPageParam: null as string | null,
  getNextPageParam: (page: Page<unknown>): string | null => page.nextCursor,
};

/** The rows of every page. One that moved between two requests is listed once. */
export function itemsOf<Item extends { id: string }>({ pages }: InfiniteData<Page<Item>>): Item[] {
  const items = pages.flatMap((page) => page.items);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}
