import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { BeaconAlertsSheet } from '../components/beacons/BeaconAlertsSheet';
import { DiscoverScreen } from '../screens/discover/DiscoverScreen';
import { EventsScreen } from '../screens/events/EventsScreen';
import { GroupsScreen } from '../screens/groups/GroupsScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import type { TabParamList } from './routeTypes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <>
      <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        <Tab.Screen name="Map" component={MapScreen} />
        <Tab.Screen name="Discover" component={DiscoverScreen} />
        <Tab.Screen name="Events" component={EventsScreen} />
        <Tab.Screen name="Groups" component={GroupsScreen} />
        <Tab.Screen name="Profile" component={ProfileScreen} />
      </Tab.Navigator>
      <BeaconAlertsSheet />
    </>
  );
}
