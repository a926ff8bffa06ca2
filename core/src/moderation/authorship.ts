import { REMOVED_USER_ID } from '../accountData/accountRemoval';
import type { CollectionName, CollectionTypes } from '../documents/collectionTypes';

type AuthorFields = { [Name in CollectionName]?: keyof CollectionTypes[Name] };

export const AUTHOR_FIELDS = {
  beacons: 'userId',
  events: 'organiserId',
  groups: 'ownerId',
  memberships: 'userId',
  messages: 'userId',
  notifications: 'actorId',
  profiles: 'id',
  reviews: 'userId',
  rsvps: 'userId',
  sightings: 'userId',
  sites: 'createdBy',
} as const satisfies AuthorFields;

/** Returns the user whose content `document` is, or null when it has no author or a removed one. */
export function getAuthorId<Name extends CollectionName>(
  collectionName: Name,
  document: CollectionTypes[Name],
): string | null {
  const authorFields: AuthorFields = AUTHOR_FIELDS;
  const field = authorFields[collectionName];
  const authorId = field === undefined ? null : (document[field] as string | null);
  return authorId === REMOVED_USER_ID ? null : authorId;
}

/** A block hides every authored document except a site, which is a geographic fact. */
export function isAffectedByBlocks(collectionName: CollectionName): boolean {
  return collectionName in AUTHOR_FIELDS && collectionName !== 'sites';
}
