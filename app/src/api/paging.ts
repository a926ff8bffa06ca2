import { encodeDocument } from '@reefcall/core/documents/encoding';
import { pick } from 'es-toolkit';
import {
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  type OrderByDirection,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';

import { fetchDocuments } from './firestore';

const DEFAULT_PAGE_SIZE = 20;

/** The id and sort fields of the last document of a page. Unlike a snapshot, it survives the persisted cache. */
export type Cursor = { id: string } & Record<string, unknown>;

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: Cursor | null;
}

export interface PageOptions<Document> {
  sortFields: [field: keyof Document & string, direction: OrderByDirection][];
  cursor: Cursor | null;
  pageSize?: number;
}

/** Fetches one page of `baseQuery`, which has filters but no `orderBy`. The document id breaks ties. */
export async function fetchPage<Document extends { id: string }>(
  baseQuery: Query<Document>,
  { sortFields, cursor, pageSize = DEFAULT_PAGE_SIZE }: PageOptions<Document>,
): Promise<Page<Document>> {
  const fieldNames = sortFields.map(([field]) => field);
  const constraints: QueryConstraint[] = [
    ...sortFields.map(([field, direction]) => orderBy(field, direction)),
    orderBy(documentId(), sortFields.at(-1)?.[1]),
    limit(pageSize),
  ];
  if (cursor) {
    const storedFields = encodeDocument(cursor);
    constraints.push(startAfter(...fieldNames.map((field) => storedFields[field]), cursor.id));
  }

  const items = await fetchDocuments(query(baseQuery, ...constraints));
  const lastItem = items[pageSize - 1];
  return { items, nextCursor: lastItem ? { ...pick(lastItem, fieldNames), id: lastItem.id } : null };
}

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
