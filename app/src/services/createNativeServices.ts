import Mapbox from '@rnmapbox/maps';
import { openSettings } from 'expo-linking';
import { Appearance } from 'react-native';

import type { AppServices } from './appServices';
import { nativeCalendarService } from './calendar/nativeCalendarService';
import { NativeDateTimePicker } from './dateTimePicker/NativeDateTimePicker';
import { createNativeDraftFileStore } from './draftFiles/nativeDraftFileStore';
import { createNativeFileSharingService } from './fileSharing/nativeFileSharingService';
import { gazetteerGeocodingService } from './geocoding/gazetteerGeocodingService';
import { MapboxMapView } from './map/MapboxMapView';
import { createNativeNotificationService } from './notifications/nativeNotificationService';

/** The services that are the same in a production build and in a development build for a phone. */
export type NativeServices = Omit<AppServices, 'firebase' | 'purchases' | 'supportEmail'>;

export function createNativeServices(mapboxToken: string): NativeServices {
  // Mapbox's telemetry would send it the device's position.
  void Mapbox.setAccessToken(mapboxToken).then(() => Mapbox.setTelemetryEnabled(false));

  return {
    MapView: MapboxMapView,
    DateTimePicker: NativeDateTimePicker,
    geocoding: gazetteerGeocodingService,
    notifications: createNativeNotificationService(),
    calendar: nativeCalendarService,
    draftFiles: createNativeDraftFileStore(),
    fileSharing: createNativeFileSharingService(),
    openSettings,
    setNativeColorScheme: Appearance.setColorScheme,
  };
}
