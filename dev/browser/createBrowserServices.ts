import type { AppServices } from '@reefcall/app/src/services/appServices';
import type { TextFile } from '@reefcall/app/src/services/fileSharing/fileSharingService';
import { gazetteerGeocodingService } from '@reefcall/app/src/services/geocoding/gazetteerGeocodingService';
import { browserLocalPersistence } from 'firebase/auth';

import { createEmulatorFirebase } from '../createEmulatorFirebase';
import { createFakeDeviceServices } from '../fakes/createFakeDeviceServices';
import { MapLibreMapView } from './MapLibreMapView';

const PORT_OFFSET_KEY = 'portOffset';
const BANNER_DURATION_MS = 5000;

/** Navigation replaces the URL, so `?portOffset=` is kept in sessionStorage for the next reload. */
function readPortOffset(): number {
  const parameter = new URLSearchParams(location.search).get(PORT_OFFSET_KEY);
  if (parameter !== null) sessionStorage.setItem(PORT_OFFSET_KEY, parameter);
  return Number(sessionStorage.getItem(PORT_OFFSET_KEY) ?? 0);
}

/** Imitates the banner that a phone shows above every app. */
function showSystemBanner(title: string, body: string, onPress?: () => void): void {
  const heading = document.createElement('strong');
  heading.textContent = title;
  const banner = document.createElement('div');
  banner.className = 'system-banner';
  banner.role = 'status';
  banner.append(heading, body);
  banner.addEventListener('click', () => {
    banner.remove();
    onPress?.();
  });
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

async function downloadFile({ fileName, mimeType, content }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function createBrowserServices(): AppServices {
  const deviceServices = createFakeDeviceServices();
  const { notifications } = deviceServices;
  // A reload creates a new fake, which would otherwise ask for the permission again.
  notifications.permission = 'granted';
  notifications.onPresent = ({ title, body, target }) =>
    showSystemBanner(title, body, () => notifications.emitTap({ target }));

  return {
    ...deviceServices,
    firebase: createEmulatorFirebase({
      host: location.hostname,
      portOffset: readPortOffset(),
      persistence: browserLocalPersistence,
    }),
    MapView: MapLibreMapView,
    geocoding: gazetteerGeocodingService,
    fileSharing: { shareFile: downloadFile },
    openSettings: async () =>
      showSystemBanner('Settings', 'On a phone, this opens the settings for Reefcall.'),
    setNativeColorScheme: (colorScheme) => {
      document.documentElement.style.colorScheme = colorScheme === 'unspecified' ? '' : colorScheme;
    },
  };
}
