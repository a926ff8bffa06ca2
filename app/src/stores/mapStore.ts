import { EVENT_TYPES, type EventType } from '@reefcall/core/events/event';
import { PIN_KINDS, type PinKind } from '@reefcall/core/map/pins';
import { type MapCamera, MIN_ZOOM } from '@reefcall/core/map/viewport';
import { xor } from 'es-toolkit';

import { createPersistedStore } from './persistedStore';

/** What the map shows. */
export interface MapFilters {
  kinds: readonly PinKind[];
  eventTypes: readonly EventType[];
}

interface MapState extends MapFilters {
  /** The last viewed area. */
  camera: MapCamera;
}

const DEFAULT_FILTERS: MapFilters = { kinds: PIN_KINDS, eventTypes: EVENT_TYPES };
const WORLD_CAMERA: MapCamera = { center: { lat: -5, lng: 61 }, zoom: MIN_ZOOM };

export const useMapStore = createPersistedStore<MapState>({
  name: 'map',
  scope: 'device',
  initialState: { ...DEFAULT_FILTERS, camera: WORLD_CAMERA },
});

export function setMapCamera(camera: MapCamera): void {
  useMapStore.setState({ camera });
}

export function togglePinKind(kind: PinKind): void {
  useMapStore.setState(({ kinds }) => ({ kinds: xor(kinds, [kind]) }));
}

export function toggleEventType(type: EventType): void {
  useMapStore.setState(({ eventTypes }) => ({ eventTypes: xor(eventTypes, [type]) }));
}

export function resetMapFilters(): void {
  useMapStore.setState(DEFAULT_FILTERS);
}

/** Returns how many switches and checkboxes of the Filters sheet are off. */
export function countActiveFilters({ kinds, eventTypes }: MapFilters): number {
  const hiddenTypeCount = kinds.includes('event') ? EVENT_TYPES.length - eventTypes.length : 0;
  return PIN_KINDS.length - kinds.length + hiddenTypeCount;
}
