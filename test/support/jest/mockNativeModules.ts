import '@rnmapbox/maps/setup-jest';
import 'react-native-gesture-handler/jestSetup';

import { NativeModules } from 'react-native';

// Both native modules define this event type, but the library's mock omits it.
NativeModules.RNMBXModule.EventTypes.CameraChanged = 'CameraChanged';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

jest.mock('@gorhom/bottom-sheet', () => require('../mocks/bottomSheet'));
jest.mock('@react-native-community/netinfo', () => require('../mocks/netInfo'));
jest.mock('expo-image-manipulator', () => require('../mocks/expoImageManipulator'));
jest.mock('expo-image-picker', () => require('../mocks/expoImagePicker'));
jest.mock('expo-location', () => require('../mocks/expoLocation'));
jest.mock('zustand', () => require('../mocks/zustand'));

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-localization', () => {
  const locales = [
    {
      languageTag: 'en-GB',
      regionCode: 'GB',
      measurementSystem: 'metric',
      temperatureUnit: 'celsius',
      decimalSeparator: '.',
    },
  ];
  const calendars = [{ calendar: 'gregory', timeZone: 'UTC', uses24hourClock: true, firstWeekday: 2 }];
  return {
    getCalendars: jest.fn(() => calendars),
    getLocales: jest.fn(() => locales),
    useCalendars: jest.fn(() => calendars),
    useLocales: jest.fn(() => locales),
  };
});
