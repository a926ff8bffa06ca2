import { isBeaconActive, type Beacon } from '@reefcall/core/beacons/beacon';
import {
  cancelBeaconContract,
  createBeaconContract,
  joinBeaconContract,
  leaveBeaconContract,
  type CreateBeaconInput,
} from '@reefcall/core/beacons/contracts';
import { hasErrorCode } from '@reefcall/core/errors';
import { useMutation, useQueryClient, type QueryClient, type UseMutationResult } from '@tanstack/react-query';
import { sortBy, union, without } from 'es-toolkit';

import { createOwnBeaconQuery, createSiteBeaconsQuery } from '../api/beacons';
import { callFunction } from '../api/callFunction';
import { useServices } from '../services/appServices';
import { getDocumentKey } from './query/queryKeys';
import type { Resource } from './query/resource';
import { useLiveDocument } from './query/useDocuments';
import { useLiveList, useOwnLiveList } from './query/useLists';
import { useCurrentTime } from './useCurrentTime';
import { useSession } from './useSession';

/** "I'm in", or its undo. */
export interface BeaconReply {
  userId: string;
  isJoining: boolean;
}

function applyReply(beacon: Beacon, { userId, isJoining }: BeaconReply): Beacon {
  return {
    ...beacon,
    joinerIds: isJoining ? union(beacon.joinerIds, [userId]) : without(beacon.joinerIds, userId),
  };
}

/** A callable's reply can arrive before the listener's snapshot, so each mutation also updates the cache. */
function updateCachedBeacon(
  queryClient: QueryClient,
  beaconId: string,
  update: (beacon: Beacon) => Beacon,
): void {
  queryClient.setQueryData<Beacon | null>(
    getDocumentKey('beacons', beaconId),
    (beacon) => beacon && update(beacon),
  );
}

export function useBeacon(beaconId: string): Resource<Beacon | null> {
  return useLiveDocument({ collectionName: 'beacons', id: beaconId });
}

/** Returns the active Beacons at a site, the earliest dive first. */
export function useSiteBeacons(siteId: string): Beacon[] {
  const { firebase } = useServices();
  const { data: beacons = [] } = useLiveList({
    collectionName: 'beacons',
    queryKey: ['site', siteId],
    createQuery: () => createSiteBeaconsQuery(firebase, siteId),
  });
  const currentTime = useCurrentTime(beacons.map((beacon) => beacon.expiresAt));
  return sortBy(beacons, ['plannedAt']).filter((beacon) => isBeaconActive(beacon, currentTime));
}

/** Returns the signed-in user's active Beacon, or null when there is none or it is not known yet. */
export function useOwnActiveBeacon(): Beacon | null {
  const { firebase } = useServices();
  const beacons = useOwnLiveList({
    collectionName: 'beacons',
    queryKey: ['own'],
    createQuery: (userId) => createOwnBeaconQuery(firebase, userId),
  });
  const beacon = beacons.data?.[0];
  const currentTime = useCurrentTime([beacon?.expiresAt]);
  return beacon && !beacon.hidden && isBeaconActive(beacon, currentTime) ? beacon : null;
}

export function useCreateBeacon(): UseMutationResult<Beacon, Error, CreateBeaconInput> {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => callFunction(firebase, createBeaconContract, input),
    // After a lost reply, the repeated `requestId` returns the Beacon that the server stored.
    retry: (retryCount, error) => retryCount === 0 && hasErrorCode(error, 'unreachable', 'contention'),
    onSuccess: (beacon) => queryClient.setQueryData(getDocumentKey('beacons', beacon.id), beacon),
  });
}

export function useCancelBeacon(beaconId: string): UseMutationResult<void, Error, void> {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => callFunction(firebase, cancelBeaconContract, { beaconId }),
    onSuccess: () =>
      updateCachedBeacon(queryClient, beaconId, (beacon) => ({ ...beacon, status: 'cancelled' })),
  });
}

export function useReplyToBeacon(beaconId: string): UseMutationResult<void, Error, BeaconReply> {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ isJoining }: BeaconReply) =>
      callFunction(firebase, isJoining ? joinBeaconContract : leaveBeaconContract, { beaconId }),
    onSuccess: (_output, reply) =>
      updateCachedBeacon(queryClient, beaconId, (beacon) => applyReply(beacon, reply)),
  });
}

/** Returns the joiners of `beacon` without those on either side of a block with the user. */
export function useVisibleJoinerIds(beacon: Beacon): string[] {
  const { blockedUserIds } = useSession();
  return beacon.joinerIds.filter((id) => !blockedUserIds.has(id));
}
