import type { CollectionName, CollectionTypes } from '@reefcall/core/documents/collectionTypes';
import { decodeDocument, encodeDocument, type StoredDocument } from '@reefcall/core/documents/encoding';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

/** Reads, `set` and `create` use epoch milliseconds. `update`, `where` and cursors take a `Date`. */
export type TypedCollection<Document> = CollectionReference<Document, StoredDocument<Document>>;

export type Collections = { [Name in CollectionName]: TypedCollection<CollectionTypes[Name]> };

export function getTypedCollection<Document extends object>(
  firestore: Firestore,
  name: string,
): TypedCollection<Document> {
  return firestore.collection(name).withConverter<Document, StoredDocument<Document>>({
    toFirestore: (document: object) => encodeDocument(document) as never,
    fromFirestore: (snapshot) => decodeDocument<Document>(snapshot.id, snapshot.data()),
  });
}

export function createCollections(firestore: Firestore): Collections {
  return {
    accountRemovals: getTypedCollection(firestore, 'accountRemovals'),
    beacons: getTypedCollection(firestore, 'beacons'),
    blocks: getTypedCollection(firestore, 'blocks'),
    boosts: getTypedCollection(firestore, 'boosts'),
    eventChanges: getTypedCollection(firestore, 'eventChanges'),
    events: getTypedCollection(firestore, 'events'),
    featured: getTypedCollection(firestore, 'featured'),
    groupBans: getTypedCollection(firestore, 'groupBans'),
    groups: getTypedCollection(firestore, 'groups'),
    mapTiles: getTypedCollection(firestore, 'mapTiles'),
    memberships: getTypedCollection(firestore, 'memberships'),
    messages: getTypedCollection(firestore, 'messages'),
    notifications: getTypedCollection(firestore, 'notifications'),
    profiles: getTypedCollection(firestore, 'profiles'),
    reportCases: getTypedCollection(firestore, 'reportCases'),
    reports: getTypedCollection(firestore, 'reports'),
    reviews: getTypedCollection(firestore, 'reviews'),
    rsvps: getTypedCollection(firestore, 'rsvps'),
    sightings: getTypedCollection(firestore, 'sightings'),
    sites: getTypedCollection(firestore, 'sites'),
    users: getTypedCollection(firestore, 'users'),
  };
}
