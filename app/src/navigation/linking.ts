import type { LinkingOptions } from '@react-navigation/native';
import { LINK_PREFIX } from '@reefcall/core/contentLink';

import type { StackParamList } from './routeTypes';

export const LINKING: LinkingOptions<StackParamList> = {
  prefixes: [LINK_PREFIX],
  config: {
    // Puts the tabs under a screen opened from a cold start, so Back works.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { Map: '', Discover: 'discover', Events: 'events', Groups: 'groups', Profile: 'profile' },
      },
      SiteDetail: 'site/:siteId',
      BeaconDetail: 'beacon/:beaconId',
      EventDetail: 'event/:eventId',
      GroupDetail: 'group/:groupId',
      SightingDetail: 'sighting/:sightingId',
      PublicProfile: 'profile/:userId',
    },
  },
};
