import { createActiveItems, type MapItem } from '@reefcall/core/map/mapItem';
import { chunk } from 'es-toolkit';
import { useMemo } from 'react';

import { createBeaconsByAuthorsQuery, createEventsByAuthorsQuery, MAX_AUTHORS_PER_QUERY } from '../api/map';
import { useServices } from '../services/appServices';
import { combineResources, mapResource, type Resource } from './query/resource';
import { useLiveLists } from './query/useLists';
import { useSession } from './useSession';

/** Listens to the active Beacons and events of blocked users, so that the map can subtract them from its clusters. */
export function useBlockedMapItems(currentTime: number, enabled: boolean): Resource<MapItem[]> {
  const { firebase } = useServices();
  const { blocks, blockedUserIds } = useSession();
  const authorIdChunks = chunk([...blockedUserIds].sort(), MAX_AUTHORS_PER_QUERY);
  const options = { enabled, isUserData: true, isBlockExempt: (): boolean => true };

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
    return mapResource(combineResources<unknown>([blocks, ...beaconLists, ...eventLists]), () =>
      createActiveItems({ beacons, events }, currentTime),
    );
  }, [blocks, beaconLists, eventLists, currentTime]);
}
