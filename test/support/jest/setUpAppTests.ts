import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { setLogLevel } from 'firebase/firestore';
import { setUpTests } from 'react-native-reanimated';

import { resetDeviceLocation } from '../device/location';
import { fetchFromDevice, resetNetwork } from '../device/network';
import { resetDevicePhotos } from '../device/photos';
import { reloadStores } from '../device/stores';
import { StreamingXMLHttpRequest } from '../device/StreamingXMLHttpRequest';
import { resetSystemEvents } from '../device/systemEvents';
import { closeTestClients } from '../testClient';
import { clearDataAndTriggers } from '../testFirebase';

Object.assign(globalThis, { fetch: fetchFromDevice, XMLHttpRequest: StreamingXMLHttpRequest });

setUpTests();
// The emulators can lose a listener's update or reset a request. The failed attempt is still printed.
jest.retryTimes(1, { logErrorsBeforeRetry: true });
configure({ asyncUtilTimeout: 15_000 });
// Firestore logs a warning for each request that an offline test fails on purpose.
setLogLevel('silent');
// React's development build captures a stack trace for each element. Jest raises V8's limit to 100 frames.
Error.stackTraceLimit = 10;
// The preset wraps `Date.now` in a mock function, which would record each of React's many calls.
performance.now = Date.now;

beforeEach(async () => {
  // Snapshots arrive from the emulators at any time, so state updates outside act() are expected.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  resetSystemEvents();
  await clearDataAndTriggers();
});

afterEach(async () => {
  await closeTestClients();
  resetNetwork();
  resetDeviceLocation();
  resetDevicePhotos();
  await AsyncStorage.clear();
  await reloadStores();
  jest.clearAllMocks();
});
