import type { AccountRemoval } from '../accountData/accountRemoval';
import type { Beacon } from '../beacons/beacon';
import type { FeaturedDestination } from '../discover/featured';
import type { Boost } from '../events/boost';
import type { DiveEvent } from '../events/event';
import type { EventChange } from '../events/eventChange';
import type { Rsvp } from '../events/rsvp';
import type { Group } from '../groups/group';
import type { GroupBan, Membership } from '../groups/membership';
import type { Message } from '../groups/message';
import type { MapTile } from '../map/mapTile';
import type { Block } from '../moderation/block';
import type { Report, ReportCase } from '../moderation/report';
import type { InboxNotification } from '../notifications/notification';
import type { Review } from '../reviews/review';
import type { Sighting } from '../sightings/sighting';
import type { Site } from '../sites/site';
import type { Profile, UserAccount } from '../users/user';

/** The document type of each collection. The server's caches and counters are not listed. */
export interface CollectionTypes {
  accountRemovals: AccountRemoval;
  beacons: Beacon;
  blocks: Block;
  boosts: Boost;
  eventChanges: EventChange;
  events: DiveEvent;
  featured: FeaturedDestination;
  groupBans: GroupBan;
  groups: Group;
  mapTiles: MapTile;
  memberships: Membership;
  messages: Message;
  notifications: InboxNotification;
  profiles: Profile;
  reportCases: ReportCase;
  reports: Report;
  reviews: Review;
  rsvps: Rsvp;
  sightings: Sighting;
  sites: Site;
  users: UserAccount;
}

export type CollectionName = keyof CollectionTypes;
