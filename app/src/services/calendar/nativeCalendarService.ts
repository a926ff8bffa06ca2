// The root module's `createEventInCalendarAsync` is a deprecation stub that throws.
import {
  CalendarDialogResultActions,
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { CalendarService } from './calendarService';

/** Android, and iOS from this version, open the event editor without a permission. */
const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

async function requestEditorPermission(): Promise<boolean> {
  const isRequired =
    Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION;
  return !isRequired || (await requestCalendarPermissionsAsync()).granted;
}

export const nativeCalendarService: CalendarService = {
  async addEntry({ startAt, endAt, ...details }) {
    if (!(await requestEditorPermission())) return 'permission_denied';
    const { action } = await createEventInCalendarAsync({
      ...details,
      startDate: new Date(startAt),
      endDate: new Date(endAt),
    });
    if (action === CalendarDialogResultActions.done) return 'unknown';
    return action === CalendarDialogResultActions.saved ? 'saved' : 'cancelled';
  },
};
