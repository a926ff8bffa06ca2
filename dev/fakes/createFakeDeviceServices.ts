import type { DateTimePickerProps } from '@reefcall/app/src/services/dateTimePicker/dateTimePicker';
import { asyncNoop, noop } from 'es-toolkit';
import type { ComponentType } from 'react';
import type { ColorSchemeName } from 'react-native';

import { FakeDateTimePicker } from './dateTimePicker/FakeDateTimePicker';
import { FakeCalendarService } from './fakeCalendarService';
import { FakeDraftFileStore } from './fakeDraftFileStore';
import { FakeFileSharingService } from './fakeFileSharingService';
import { FakeNotificationService } from './fakeNotificationService';
import { FakePurchases } from './fakePurchases';

/** Every member of `AppServices` except `firebase`, `MapView` and `geocoding`. */
export interface FakeDeviceServices {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  notifications: FakeNotificationService;
  calendar: FakeCalendarService;
  draftFiles: FakeDraftFileStore;
  fileSharing: FakeFileSharingService;
  purchases: FakePurchases;
  openSettings: () => Promise<void>;
  setNativeColorScheme: (colorScheme: ColorSchemeName) => void;
  supportEmail: string;
}

export function createFakeDeviceServices(): FakeDeviceServices {
  return {
    DateTimePicker: FakeDateTimePicker,
    notifications: new FakeNotificationService(),
    calendar: new FakeCalendarService(),
    draftFiles: new FakeDraftFileStore(),
    fileSharing: new FakeFileSharingService(),
    purchases: new FakePurchases(),
    openSettings: asyncNoop,
    setNativeColorScheme: noop,
    supportEmail: 'support@example.com',
  };
}
