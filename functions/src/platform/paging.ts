import type { DocumentData, Query, QueryDocumentSnapshot, UpdateData } from 'firebase-admin/firestore';

const PAGE_SIZE = 300;

/** Yields every result of `query` in pages, so memory use does not grow with the result count. */
export async function* iteratePages<Document, Stored extends DocumentData>(
  query: Query<Document, Stored>,
): AsyncGenerator<QueryDocumentSnapshot<Document, Stored>[]> {
  let pageQuery = query.limit(PAGE_SIZE);
  while (true) {
    const { docs } = await pageQuery.get();
    if (docs.length > 0) yield docs;
    if (docs.length < PAGE_SIZE) return;
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
}

export async function deleteQueryResults<Document, Stored extends DocumentData>(
  query: Query<Document, Stored>,
): Promise<void> {
  for await (const page of iteratePages(query)) {
    const batch = query.firestore.batch();
    page.forEach((snapshot) => batch.delete(snapshot.ref));
    await batch.commit();
  }
}

export async function updateQueryResults<Document, Stored extends DocumentData>(
  query: Query<Document, Stored>,
  changes: UpdateData<Stored>,
): Promise<void> {
  for await (const page of iteratePages(query)) {
    const batch = query.firestore.batch();
    page.forEach((snapshot) => batch.update(snapshot.ref, changes));
    await batch.commit();
  }
}
