import type { Position } from '@reefcall/core/geo/position';
import { REQUEST_TIMEOUT_MS } from '@reefcall/core/limits';
import { MINUTE_MS } from '@reefcall/core/time/durations';
// eslint-disable-next-line no-restricted-imports -- The position is not server data and is readable offline.
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { withTimeout } from 'es-toolkit';
import * as Location from 'expo-location';

export type PositionResult = { status: 'located'; position: Position } | { status: 'denied' | 'unavailable' };

export interface DevicePosition {
  /** Null until the user has granted the permission and the phone has a fix. */
  position: Position | null;
  isLocating: boolean;
  /** Asks for the foreground permission if necessary, then reads the position. Never rejects. */
  requestPosition: () => Promise<PositionResult>;
}

const DEVICE_POSITION_QUERY_KEY = ['devicePosition'] as const;
const MAX_POSITION_AGE_MS = 2 * MINUTE_MS;
/** Android's default accuracy relies on Wi-Fi and cell towers, which are out of range on a boat. */
const POSITION_OPTIONS = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };

async function readPosition(): Promise<Position> {
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await withTimeout(() => Location.getCurrentPositionAsync(POSITION_OPTIONS), REQUEST_TIMEOUT_MS));
  return { lat: coords.latitude, lng: coords.longitude };
}

/** Reads the position without showing a prompt. Resolves to null when the permission is not granted. */
export async function readPermittedPosition(): Promise<Position | null> {
  const { granted } = await Location.getForegroundPermissionsAsync();
  return granted ? readPosition() : null;
}

async function promptForPosition(): Promise<PositionResult> {
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    return granted ? { status: 'located', position: await readPosition() } : { status: 'denied' };
  } catch {
    return { status: 'unavailable' };
  }
}

/** The phone's exact position, shared by all screens. It is read in the foreground and never persisted. */
export function useDevicePosition(): DevicePosition {
  const queryClient = useQueryClient();
  const { data: position = null } = useQuery({
    queryKey: DEVICE_POSITION_QUERY_KEY,
    queryFn: readPermittedPosition,
    staleTime: MAX_POSITION_AGE_MS,
    refetchOnWindowFocus: 'always',
    networkMode: 'always',
    retry: false,
    meta: { isPersisted: false },
  });
  const { isPending, mutateAsync } = useMutation<PositionResult>({
    mutationFn: promptForPosition,
    networkMode: 'always',
    onSuccess: (result) => {
      if (result.status === 'located') queryClient.setQueryData(DEVICE_POSITION_QUERY_KEY, result.position);
    },
  });
  return { position, isLocating: isPending, requestPosition: mutateAsync };
}
