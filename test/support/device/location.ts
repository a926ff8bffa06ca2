import type { Position } from '@reefcall/core/geo/position';

type Permission = 'undetermined' | 'granted' | 'denied';

function createDefaults() {
  return {
    permission: 'undetermined' as Permission,
    /** What the user answers to the system prompt. */
    promptResponse: 'granted' as Permission,
    promptCount: 0,
    /** Null means that the phone has no position fix. */
    position: { lat: 27.86, lng: 34.3 } as Position | null,
  };
}

/** What the expo-location mock reports. Tests assign its fields, and each test starts with the defaults. */
export const deviceLocation = createDefaults();

/** Puts the phone at `position`, with the permission already granted. */
export function setDevicePosition(position: Position) {
  Object.assign(deviceLocation, { position, permission: 'granted' });
}

export function resetDeviceLocation() {
  Object.assign(deviceLocation, createDefaults());
}
