/** The kinds of notification that a user can turn off. Beacon alerts have their own field. */
export interface NotificationSettings {
  beaconReplies: boolean;
  eventUpdates: boolean;
  eventReminders: boolean;
}

/** `users/{uid}`: the private half of a user. Only its owner can read it. */
export interface UserAccount {
  id: string;
  isModerator: boolean;
  suspended: boolean;
  /** The approximate position for Beacon alerts. All three fields are null while `beaconAlerts` is false. */
  lastLat: number | null;
  lastLng: number | null;
  geohash: string | null;
  beaconAlerts: boolean;
  notificationSettings: NotificationSettings;
  pushToken: string | null;
  safetyAcknowledgedAt: number | null;
  createdAt: number;
}

/** The fields of `UserAccount` that its owner can write. */
export type AccountSettings = Omit<UserAccount, 'id' | 'isModerator' | 'suspended' | 'createdAt'>;

/** `profiles/{uid}`: the public half of a user. */
export interface Profile {
  id: string;
  displayName: string;
  /** A path in the app's Storage bucket, under `users/{uid}/`. */
  avatarUrl: string | null;
  bio: string;
  certification: string;
  hidden: boolean;
  createdAt: number;
}

export function createDefaultAccount(id: string, createdAt: number): UserAccount {
  return {
    id,
    isModerator: false,
    suspended: false,
    lastLat: null,
    lastLng: null,
    geohash: null,
    beaconAlerts: false,
    notificationSettings: { beaconReplies: true, eventUpdates: true, eventReminders: true },
    pushToken: null,
    safetyAcknowledgedAt: null,
    createdAt,
  };
}

export function createDefaultProfile(id: string, displayName: string, createdAt: number): Profile {
  return { id, displayName, avatarUrl: null, bio: '', certification: '', hidden: false, createdAt };
}
