import { isBeaconActive } from '@reefcall/core/beacons/beacon';
import { isEventActive } from '@reefcall/core/events/eventState';
import { createMapItems, type MapItem } from '@reefcall/core/map/mapItem';
import { chunk } from 'es-toolkit';
import { useMemo } from 'react';

import { createBeaconsByAuthorsQuery, createEventsByAuthorsQuery, MAX_AUTHORS_PER_QUERY } from '../api/map';
import { useServices } from '../services/appServices';
import { useLiveLists } from './query/useLists';
import { useSession } from './useSession';

/** Listens to the active Beacons and events of blocked users, so that the map can subtract them from its clusters. */
export function useBlockedMapItems(currentTime: number, enabled: boolean): MapItem[] {
  const { firebase } = useServices();
  const { blockedUserIds } = useSession();
  const authorIdChunks = chunk([...blockedUserIds].sort(), MAX_AUTHORS_PER_QUERY);
  const options = { enabled, isBlockExempt: (): boolean => true };

  const beaconLists = useLiveLists({
    ...options,
    collectionName: 'beacons',
    sources: authorIdChunks.map((authorIds) => ({
      queryKey: ['byAuthors', authorIds],
      createQuery: () => createBeaconsByAuthorsQuery(firebase, authorIds),
    })),
  });
  const eventLists = useLiveLists({
    ...options,
    collectionName: 'events',
    sources: authorIdChunks.map((authorIds) => ({
      queryKey: ['byAuthors', authorIds],
      createQuery: () => createEventsByAuthorsQuery(firebase, authorIds),
    })),
  });

  return useMemo(() => {
    const beacons = beaconLists.flatMap(({ data }) => data ?? []);
    const events = eventLists.flatMap(({ data }) => data ?? []);
    return createMapItems({
      beacons: beacons.filter((beacon) => isBeaconActive(beacon, currentTime)),
      events: events.filter((event) => isEventActive(event, currentTime)),
    });
  }, [beaconLists, eventLists, currentTime]);
}
