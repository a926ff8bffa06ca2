import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ExportDataScreen } from '../screens/accountData/ExportDataScreen';
import { RemoveAccountScreen } from '../screens/accountData/RemoveAccountScreen';
import { BeaconDetailScreen } from '../screens/beacons/BeaconDetailScreen';
import { DropBeaconScreen } from '../screens/beacons/DropBeaconScreen';
import { ChatScreen } from '../screens/chat/ChatScreen';
import { PopularSitesScreen } from '../screens/discover/PopularSitesScreen';
import { EventAttendeesScreen } from '../screens/events/EventAttendeesScreen';
import { EventDetailScreen } from '../screens/events/EventDetailScreen';
import { EventFormScreen } from '../screens/events/EventFormScreen';
import { MyEventsScreen } from '../screens/events/MyEventsScreen';
import { GroupDetailScreen } from '../screens/groups/GroupDetailScreen';
import { GroupFormScreen } from '../screens/groups/GroupFormScreen';
import { GroupRosterScreen } from '../screens/groups/GroupRosterScreen';
import { CreditsScreen } from '../screens/info/CreditsScreen';
import { GuidelinesScreen } from '../screens/info/GuidelinesScreen';
import { PrivacyScreen } from '../screens/info/PrivacyScreen';
import { SafetyNoticeScreen } from '../screens/info/SafetyNoticeScreen';
import { LogbookScreen } from '../screens/logbook/LogbookScreen';
import { LogbookSpeciesScreen } from '../screens/logbook/LogbookSpeciesScreen';
import { BlockedUsersScreen } from '../screens/moderation/BlockedUsersScreen';
import { ModerationScreen } from '../screens/moderation/ModerationScreen';
import { ReportCaseScreen } from '../screens/moderation/ReportCaseScreen';
import { NotificationSettingsScreen } from '../screens/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { EditProfileScreen } from '../screens/profile/EditProfileScreen';
import { PublicProfileScreen } from '../screens/profile/PublicProfileScreen';
import { MyReviewsScreen } from '../screens/reviews/MyReviewsScreen';
import { ReviewFormScreen } from '../screens/reviews/ReviewFormScreen';
import { SiteReviewsScreen } from '../screens/reviews/SiteReviewsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SightingDetailScreen } from '../screens/sightings/SightingDetailScreen';
import { SightingFeedScreen } from '../screens/sightings/SightingFeedScreen';
import { SightingFormScreen } from '../screens/sightings/SightingFormScreen';
import { SightingPhotoScreen } from '../screens/sightings/SightingPhotoScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { SiteDetailScreen } from '../screens/siteDetail/SiteDetailScreen';
import { MySitesScreen } from '../screens/sites/MySitesScreen';
import { SiteFormScreen } from '../screens/sites/SiteFormScreen';
import { useSessionStore } from '../stores/sessionStore';
import type { StackParamList } from './routeTypes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // From iOS 26 a back swipe can start anywhere, where it competes with panning a map or scrubbing a chart.
  fullScreenGestureEnabled: false,
};

/** The back swipe would compete with panning a zoomed photo. */
const PHOTO_OPTIONS: NativeStackNavigationOptions = { animation: 'fade', gestureEnabled: false };

/** Every screen is a card: sheets, dialogs and snackbars would appear behind an iOS native modal. */
export function StackNavigator(): ReactElement {
  const userId = useSessionStore((state) => state.userId);

  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="SiteDetail" component={SiteDetailScreen} />
      <Stack.Screen name="SiteReviews" component={SiteReviewsScreen} />
      <Stack.Screen name="BeaconDetail" component={BeaconDetailScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
      <Stack.Screen name="EventDetail" component={EventDetailScreen} />
      <Stack.Screen name="EventAttendees" component={EventAttendeesScreen} />
      <Stack.Screen name="GroupDetail" component={GroupDetailScreen} />
      <Stack.Screen name="GroupRoster" component={GroupRosterScreen} />
      <Stack.Screen name="PopularSites" component={PopularSitesScreen} />
      <Stack.Screen name="SightingDetail" component={SightingDetailScreen} />
      <Stack.Screen name="SightingPhoto" component={SightingPhotoScreen} options={PHOTO_OPTIONS} />
      <Stack.Screen name="SightingFeed" component={SightingFeedScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="PublicProfile" component={PublicProfileScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="SafetyNotice" component={SafetyNoticeScreen} />
      <Stack.Screen name="Guidelines" component={GuidelinesScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Credits" component={CreditsScreen} />

      {/* These screens hold one user's data or input. A new `navigationKey` closes them. */}
      <Stack.Group navigationKey={userId ?? 'guest'}>
        <Stack.Screen name="SiteForm" component={SiteFormScreen} />
        <Stack.Screen name="MySites" component={MySitesScreen} />
        <Stack.Screen name="ReviewForm" component={ReviewFormScreen} />
        <Stack.Screen name="MyReviews" component={MyReviewsScreen} />
        <Stack.Screen name="DropBeacon" component={DropBeaconScreen} />
        <Stack.Screen name="EventForm" component={EventFormScreen} />
        <Stack.Screen name="MyEvents" component={MyEventsScreen} />
        <Stack.Screen name="GroupForm" component={GroupFormScreen} />
        <Stack.Screen name="Chat" component={ChatScreen} />
        <Stack.Screen name="SightingForm" component={SightingFormScreen} />
        <Stack.Screen name="Logbook" component={LogbookScreen} />
        <Stack.Screen name="LogbookSpecies" component={LogbookSpeciesScreen} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="ExportData" component={ExportDataScreen} />
        <Stack.Screen name="RemoveAccount" component={RemoveAccountScreen} />
        <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
        <Stack.Screen
          name="Moderation"
          component={ModerationScreen}
          initialParams={{ ignoresBlocks: true }}
        />
        <Stack.Screen
          name="ReportCase"
          component={ReportCaseScreen}
          initialParams={{ ignoresBlocks: true }}
        />
      </Stack.Group>
    </Stack.Navigator>
  );
}
