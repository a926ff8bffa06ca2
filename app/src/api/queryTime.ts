import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';

/**
 * Returns the current time rounded down to 15 minutes, as the time bound of a listener. Equal bounds let
 * the Firestore SDK share and resume a query instead of reading it again. Callers filter by the exact time.
 */
export function getQueryTime(): Date {
  return roundToNearestMinutes(new Date(), { nearestTo: 15, roundingMethod: 'floor' });
}
