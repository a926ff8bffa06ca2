import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Position } from '@reefcall/core/geo/position';

/** Set by a link from Moderation. The block filter honours it for moderators only. */
interface ModerationParams {
  ignoresBlocks?: boolean;
}

export type TabParamList = {
  Map: { focus?: Position & { zoom?: number } } | undefined;
  Discover: undefined;
  Events: undefined;
  Groups: undefined;
  Profile: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  SiteDetail: { siteId: string } & ModerationParams;
  SiteForm: { siteId: string } | { position: Position };
  MySites: undefined;
  PopularSites: undefined;
  SiteReviews: { siteId: string };
  ReviewForm: { siteId: string };
  MyReviews: undefined;

  BeaconDetail: { beaconId: string } & ModerationParams;
  DropBeacon: { siteId?: string } | undefined;
  Notifications: undefined;
  NotificationSettings: undefined;

  EventDetail: { eventId: string } & ModerationParams;
  EventAttendees: { eventId: string };
  EventForm: { eventId?: string; groupId?: string } | undefined;
  MyEvents: undefined;

  GroupDetail: { groupId: string } & ModerationParams;
  GroupRoster: { groupId: string };
  GroupForm: { groupId?: string } | undefined;
  Chat: { groupId: string };

  SightingDetail: { sightingId: string } & ModerationParams;
  SightingPhoto: { sightingId: string } & ModerationParams;
  SightingForm: { sightingId?: string; siteId?: string } | undefined;
  SightingFeed: { siteId?: string; userId?: string } | undefined;
  Logbook: undefined;
  LogbookSpecies: { speciesKey: string };

  SignIn: { reason?: string; mode?: 'signIn' | 'createAccount' } | undefined;
  SafetyNotice: { requiresAcknowledgement?: boolean } | undefined;
  PublicProfile: { userId: string } & ModerationParams;
  EditProfile: undefined;
  Settings: undefined;
  Guidelines: undefined;
  Privacy: undefined;
  Credits: undefined;
  BlockedUsers: undefined;
  ExportData: undefined;
  RemoveAccount: undefined;

  Moderation: ModerationParams | undefined;
  ReportCase: { caseId: string } & ModerationParams;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<'Tabs'>
>;
