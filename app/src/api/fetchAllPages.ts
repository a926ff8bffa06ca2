import type { Cursor, Page } from './paging';

/** Fetches every page of a query that is bounded in another way, such as by one geohash range. */
export async function fetchAllPages<Item>(
  fetchPageAt: (cursor: Cursor | null) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: Cursor | null = null;
  do {
    const page: Page<Item> = await fetchPageAt(cursor);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return items;
}
