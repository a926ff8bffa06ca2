import { createContext, useContext, type ComponentType } from 'react';
import type { ColorSchemeName } from 'react-native';

import type { CalendarService } from './calendar/calendarService';
import type { DateTimePickerProps } from './dateTimePicker/dateTimePicker';
import type { DraftFileStore } from './draftFiles/draftFileStore';
import type { FileSharingService } from './fileSharing/fileSharingService';
import type { FirebaseClient } from './firebase/firebaseClient';
import type { GeocodingService } from './geocoding/geocodingService';
import type { MapViewProps } from './map/mapView';
import type { NotificationService } from './notifications/notificationService';
import type { Purchases } from './purchases/purchases';

/** Everything that has more than one implementation. The entry point builds it and passes it to `App`. */
export interface AppServices {
  firebase: FirebaseClient;
  MapView: ComponentType<MapViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  geocoding: GeocodingService;
  notifications: NotificationService;
  calendar: CalendarService;
  draftFiles: DraftFileStore;
  fileSharing: FileSharingService;
  /** Null while there is no billing vendor. */
  purchases: Purchases | null;
  openSettings: () => Promise<void>;
  /** Sets the colour scheme of system dialogs, pickers and share sheets. `unspecified` follows the phone. */
  setNativeColorScheme: (colorScheme: ColorSchemeName) => void;
  supportEmail: string;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (services === null) throw new Error('useServices requires a ServicesContext ancestor');
  return services;
}
