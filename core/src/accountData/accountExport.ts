import type { CollectionTypes } from '../documents/collectionTypes';
import { isTimestampField } from '../documents/encoding';
import type { Report } from '../moderation/report';
import type { Profile, UserAccount } from '../users/user';

/** The field that names the owner, for each collection that is exported whole. */
export const EXPORT_OWNER_FIELDS = {
  beacons: 'userId',
  blocks: 'blockerId',
  boosts: 'userId',
  events: 'organiserId',
  groups: 'ownerId',
  memberships: 'userId',
  messages: 'userId',
  notifications: 'userId',
  reviews: 'userId',
  rsvps: 'userId',
  sightings: 'userId',
  sites: 'createdBy',
} as const;

export type OwnedDocuments = { [Name in keyof typeof EXPORT_OWNER_FIELDS]: CollectionTypes[Name][] };

export interface AccountExport extends OwnedDocuments {
  exportedAt: number;
  email: string | null;
  account: UserAccount;
  profile: Profile | null;
  joinedBeaconIds: string[];
  /** Without the snapshot, which is another user's content. */
  reports: Pick<Report, 'targetType' | 'targetId' | 'reason' | 'details' | 'createdAt'>[];
}

const PHOTO_FIELDS = ['avatarUrl', 'photoUrl', 'thumbnailUrl'];

/** Returns indented JSON with ISO 8601 times and a download URL for each photo. */
export function formatExportJson(data: AccountExport, getPhotoUri: (photoPath: string) => string): string {
  function formatValue(field: string, value: unknown): unknown {
    if (typeof value === 'number' && isTimestampField(field)) return new Date(value).toISOString();
    if (typeof value === 'string' && PHOTO_FIELDS.includes(field)) return getPhotoUri(value);
    return value;
  }
  return JSON.stringify(data, formatValue, 2);
}
