import { createHash } from 'node:crypto';

import { AppError } from '@reefcall/core/errors';
import type {
  DocumentReference,
  DocumentSnapshot,
  QuerySnapshot,
  Transaction,
} from 'firebase-admin/firestore';

const DOCUMENT_ID_LENGTH = 24;

type Snapshots<Documents> = { [Index in keyof Documents]: DocumentSnapshot<Documents[Index]> };

/**
 * Returns a deterministic document id. A create passes `(user.id, input.requestId)`, so a retry makes no
 * second document and no user can claim another's id.
 */
export function createDocumentId(...keyParts: string[]): string {
  return createHash('sha256').update(JSON.stringify(keyParts)).digest('hex').slice(0, DOCUMENT_ID_LENGTH);
}

/** Returns the document in `snapshot`, or throws `not_found`. */
export function requireDocument<Document>(snapshot: DocumentSnapshot<Document>): Document {
  const document = snapshot.data();
  if (document === undefined) throw new AppError('not_found', `${snapshot.ref.path} does not exist`);
  return document;
}

/** Returns the document in `snapshot`, or throws `not_found` when it is missing or hidden. */
export function requireVisibleDocument<Document extends { hidden: boolean }>(
  snapshot: DocumentSnapshot<Document>,
): Document {
  const document = requireDocument(snapshot);
  if (document.hidden) throw new AppError('not_found', `${snapshot.ref.path} has hidden=true`);
  return document;
}

export function getDocuments<Document>(snapshot: QuerySnapshot<Document>): Document[] {
  return snapshot.docs.map((document) => document.data());
}

/**
 * Reads documents of different types in one round trip. Concurrent `get` calls at the start of a transaction
 * take two, because the others wait for the first to return the transaction's id.
 */
export function readSnapshots<Documents extends unknown[]>(
  transaction: Transaction,
  ...references: { [Index in keyof Documents]: DocumentReference<Documents[Index]> }
): Promise<Snapshots<Documents>> {
  return transaction.getAll(...references) as Promise<Snapshots<Documents>>;
}
