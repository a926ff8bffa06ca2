import { mapValues } from 'es-toolkit';

/** Top-level fields that are epoch milliseconds in code and timestamps in Firestore. */
const TIMESTAMP_FIELD_PATTERN = /At$|^(boostedUntil|diveDate|activeFrom|activeTo)$/;
type TimestampField = `${string}At` | 'boostedUntil' | 'diveDate' | 'activeFrom' | 'activeTo';

interface FirestoreTimestamp {
  toMillis(): number;
}

/** A document as it is written to Firestore: no `id`, and a `Date` in each timestamp field. */
export type StoredDocument<Document> = {
  [Field in Exclude<keyof Document, 'id'>]: Field extends TimestampField
    ? Date | Extract<Document[Field], null>
    : Document[Field];
};

export function isTimestampField(field: string): boolean {
  return TIMESTAMP_FIELD_PATTERN.test(field);
}

export function encodeDocument<Document extends object>(document: Document): StoredDocument<Document> {
  const entries = Object.entries(document)
    .filter(([field]) => field !== 'id')
    .map(([field, value]: [string, unknown]) => {
      const isTimestamp = isTimestampField(field) && typeof value === 'number';
      return [field, isTimestamp ? new Date(value) : value];
    });
  return Object.fromEntries(entries) as StoredDocument<Document>;
}

/** Returns a JSON-serialisable document, which the app's persisted cache requires. */
export function decodeDocument<Document>(id: string, data: Record<string, unknown>): Document {
  const fields = mapValues(data, (value, field) =>
    isTimestampField(field) && value !== null ? (value as FirestoreTimestamp).toMillis() : value,
  );
  return { ...fields, id } as Document;
}
