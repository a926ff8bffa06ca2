import { registerRootComponent } from 'expo';
import { getReactNativePersistence } from 'firebase/auth';
import type { ReactElement } from 'react';

import { App } from './src/App';
import type { AppServices } from './src/services/appServices';
import { createNativeServices } from './src/services/createNativeServices';
import { createFirebaseClient } from './src/services/firebase/firebaseClient';
import { requireSetting } from './src/services/requireSetting';
import { nativeSecureStorage } from './src/services/secureStorage/nativeSecureStorage';

const options = {
  apiKey: requireSetting('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
  appId: requireSetting('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
  projectId: requireSetting('EXPO_PUBLIC_FIREBASE_PROJECT_ID', process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID),
  storageBucket: requireSetting(
    'EXPO_PUBLIC_FIREBASE_STORAGE_BUCKET',
    process.env.EXPO_PUBLIC_FIREBASE_STORAGE_BUCKET,
  ),
};

const services: AppServices = {
  ...createNativeServices(requireSetting('EXPO_PUBLIC_MAPBOX_TOKEN', process.env.EXPO_PUBLIC_MAPBOX_TOKEN)),
  firebase: createFirebaseClient({ options, persistence: getReactNativePersistence(nativeSecureStorage) }),
  purchases: null,
  supportEmail: requireSetting('EXPO_PUBLIC_SUPPORT_EMAIL', process.env.EXPO_PUBLIC_SUPPORT_EMAIL),
};

function ProductionApp(): ReactElement {
  return <App services={services} />;
}

registerRootComponent(ProductionApp);
