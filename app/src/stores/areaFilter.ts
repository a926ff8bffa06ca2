import type { Position } from '@reefcall/core/geo/position';

/** The remembered "near" choice of a list. Where a store holds null, the list shows anywhere. */
export interface AreaFilter {
  /** The searched location's name, or null for the phone's position. */
  locationName: string | null;
  /** For the phone, the approximate position at the time of the choice. It applies until there is a new fix. */
  center: Position;
  radiusKm: number;
}
