import AsyncStorage from '@react-native-async-storage/async-storage';
import { reconnectFirestore } from '@reefcall/app/src/api/firestore';
import { App } from '@reefcall/app/src/App';
import { CACHE_STORAGE_KEY } from '@reefcall/app/src/hooks/query/QueryProvider';
import type { AppServices } from '@reefcall/app/src/services/appServices';
import { MapboxMapView } from '@reefcall/app/src/services/map/MapboxMapView';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit';
import { terminate } from 'firebase/firestore';
import { Linking } from 'react-native';

import { createFakeDeviceServices } from '../../dev/fakes/createFakeDeviceServices';
import { createFakeSecureStorage } from '../../dev/fakes/fakeSecureStorage';
import { createFakeGeocodingService } from '../fakes/fakeGeocodingService';
import { loseNextReply, setConnectivity } from './device/network';
import { reloadStores } from './device/stores';
import { createTestClient } from './testClient';
import { waitForTriggers } from './testFirebase';

/** The query cache is saved at most once a second. */
const CACHE_SAVE_DELAY_MS = 1200;

type LaunchOptions = {
  /** The deep link that launches the app, such as `reefcall://event/123`. */
  url?: string;
  isOffline?: boolean;
};

type RestartOptions = LaunchOptions & {
  /** Runs while the app is not running. */
  onStopped?: () => Promise<unknown>;
};

type RenderAppOptions<Overrides> = LaunchOptions & {
  /** Who is signed in at launch. The default is a guest. */
  user?: { id: string };
  services?: Overrides;
};

/** Renders the real app on the emulators. Returns its services, fakes included, and controls for the phone. */
export async function renderApp<Overrides extends Partial<AppServices>>({
  user,
  services: overrides,
  ...launchOptions
}: RenderAppOptions<Overrides> = {}) {
  const secureStorage = createFakeSecureStorage();
  const app = {
    ...createFakeDeviceServices(),
    MapView: MapboxMapView,
    geocoding: createFakeGeocodingService(),
    firebase: await createTestClient(user, secureStorage),
    ...overrides,
    goOffline,
    goOnline: () => act(async () => setConnectivity(true)),
    loseNextReply,
    restartApp,
  };

  async function launchApp({ url, isOffline }: LaunchOptions) {
    if (isOffline !== undefined) setConnectivity(!isOffline);
    jest.mocked(Linking.getInitialURL).mockResolvedValue(url ?? null);
    await renderAsync(<App services={{ ...app }} />);
  }

  async function goOffline() {
    await act(async () => {
      setConnectivity(false);
      // A failed reconnection makes Firestore notice the outage without its timeout of up to 15 s.
      await reconnectFirestore(app.firebase);
    });
  }

  /** Ends the app and launches it again. AsyncStorage, secure storage and the device's fakes survive. */
  async function restartApp({ onStopped, ...options }: RestartOptions = {}) {
    await screen.unmountAsync();
    await delay(CACHE_SAVE_DELAY_MS);
    await terminate(app.firebase.firestore);
    await onStopped?.();
    await waitForTriggers();
    await reloadStores();
    app.firebase = await createTestClient(undefined, secureStorage);
    await launchApp(options);
  }

  // On the emulator, a listener can miss a write that commits while it opens, such as a trigger's.
  await waitForTriggers();
  // The previous test's app can save its cache up to a second after that test, so this comes last.
  await AsyncStorage.removeItem(CACHE_STORAGE_KEY);
  await launchApp(launchOptions);
  return app;
}
