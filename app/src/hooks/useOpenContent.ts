import { StackActions, useNavigation } from '@react-navigation/native';
import type { ContentLink } from '@reefcall/core/contentLink';
import { useCallback } from 'react';

import { useIgnoresBlocks } from './useIgnoresBlocks';

const ROUTES: Record<ContentLink['type'], { name: keyof ReactNavigation.RootParamList; idParam: string }> = {
  beacon: { name: 'BeaconDetail', idParam: 'beaconId' },
  event: { name: 'EventDetail', idParam: 'eventId' },
  group: { name: 'GroupDetail', idParam: 'groupId' },
  profile: { name: 'PublicProfile', idParam: 'userId' },
  sighting: { name: 'SightingDetail', idParam: 'sightingId' },
  site: { name: 'SiteDetail', idParam: 'siteId' },
};

type OpenContent = (link: ContentLink, params?: { ignoresBlocks: boolean }) => void;

/** Returns a function that pushes the screen of `link` onto the stack. */
export function useOpenContent(): OpenContent {
  const navigation = useNavigation();
  const ignoresBlocks = useIgnoresBlocks();
  return useCallback(
    (link, params) => {
      const { name, idParam } = ROUTES[link.type];
      navigation.dispatch(
        StackActions.push(name, { [idParam]: link.id, ...(ignoresBlocks && { ignoresBlocks }), ...params }),
      );
    },
    [ignoresBlocks, navigation],
  );
}
