import type {
  DocumentData,
  DocumentReference,
  Query,
  QueryDocumentSnapshot,
  UpdateData,
} from 'firebase-admin/firestore';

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

/**
 * Updates every result of `query` with fields from the document `source`. Each page reads `source` in its
 * transaction, so calls can repeat, overlap and arrive in any order without writing an outdated value.
 */
export async function copyToQueryResults<Source, Document, Stored extends DocumentData>(
  source: DocumentReference<Source>,
  query: Query<Document, Stored>,
  getChanges: (sourceDocument: Source) => UpdateData<Stored>,
): Promise<void> {
  for await (const page of iteratePages(query)) {
    await query.firestore.runTransaction(async (transaction) => {
      const sourceDocument = (await transaction.get(source)).data();
      if (sourceDocument === undefined) return;
      page.forEach((snapshot) => transaction.update(snapshot.ref, getChanges(sourceDocument)));
    });
  }
}
