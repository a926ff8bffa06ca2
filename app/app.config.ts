import type { ExpoConfig } from 'expo/config';

/** What differs between builds that can be installed side by side. */
interface AppVariant {
  name: string;
  slug: string;
  applicationId: string;
  /** Relative to the Expo project. */
  assetDirectory: string;
}

const BACKGROUND_COLOR = '#0A1118';
const BEACON_COLOR = '#FF9147';

export function createAppConfig({ name, slug, applicationId, assetDirectory }: AppVariant): ExpoConfig {
  return {
    name,
    slug,
    scheme: 'reefcall',
    version: '1.1.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: applicationId,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: applicationId,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        backgroundColor: BACKGROUND_COLOR,
      },
      allowBackup: false,
      // Without this file the app gets no push token on Android. The inbox and reminders still work.
      googleServicesFile: process.env.GOOGLE_SERVICES_JSON || undefined,
      // "Add to calendar" opens the calendar app's own editor, which needs no permission.
      blockedPermissions: [
        'android.permission.READ_CALENDAR',
        'android.permission.WRITE_CALENDAR',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      '@rnmapbox/maps',
      '@react-native-community/datetimepicker',
      'expo-font',
      // The app is in English. Android would otherwise mirror it on a phone set to Arabic or Hebrew.
      ['expo-localization', { supportsRTL: false }],
      [
        'expo-splash-screen',
        { image: `${assetDirectory}/splash-icon.png`, imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Reefcall uses your location while it is open, to show dive sites, Beacons and events near you.',
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          // App Store review requires this string because expo-location links CoreMotion.
          motionUsagePermission: 'Reefcall does not record your motion or fitness activity.',
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: 'Reefcall uses the camera to take a photo for a sighting or your profile.',
          photosPermission: 'Reefcall uses the photo you choose for a sighting or your profile.',
          microphonePermission: false,
        },
      ],
      [
        'expo-calendar',
        {
          calendarPermission: 'Reefcall adds the events you choose to your calendar.',
          remindersPermission: false,
        },
      ],
      [
        'expo-notifications',
        { icon: `${assetDirectory}/notification-icon.png`, color: BEACON_COLOR, defaultChannel: 'default' },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
    ],
  };
}

export default createAppConfig({
  name: 'Reefcall',
  slug: 'reefcall',
  applicationId: 'app.reefcall',
  assetDirectory: './assets',
});
