import { App } from '@reefcall/app/src/App';
import type { AppServices } from '@reefcall/app/src/services/appServices';
import { createNativeServices } from '@reefcall/app/src/services/createNativeServices';
import { requireSetting } from '@reefcall/app/src/services/requireSetting';
import { nativeSecureStorage } from '@reefcall/app/src/services/secureStorage/nativeSecureStorage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';
import type { ReactElement } from 'react';

import { createEmulatorFirebase } from '../createEmulatorFirebase';
import { FakePurchases } from '../fakes/fakePurchases';

/** The emulators run on the computer that runs Metro. */
function getMetroHost(): string {
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) throw new Error('expoConfig.hostUri is not set. Load this build from `npm run dev`.');
  return new URL(`http://${hostUri}`).hostname;
}

const services: AppServices = {
  ...createNativeServices(requireSetting('EXPO_PUBLIC_MAPBOX_TOKEN', process.env.EXPO_PUBLIC_MAPBOX_TOKEN)),
  firebase: createEmulatorFirebase({
    host: getMetroHost(),
    portOffset: Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0),
    persistence: getReactNativePersistence(nativeSecureStorage),
  }),
  purchases: new FakePurchases(),
  supportEmail: 'support@example.com',
};

function DevelopmentApp(): ReactElement {
  return <App services={services} />;
}

registerRootComponent(DevelopmentApp);
