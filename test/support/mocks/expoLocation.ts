import { deviceLocation } from '../device/location';

export const { Accuracy, PermissionStatus } = jest.requireActual('expo-location');

export async function getForegroundPermissionsAsync() {
  const status = deviceLocation.permission;
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied', expires: 'never' };
}

export async function requestForegroundPermissionsAsync() {
  if (deviceLocation.permission === 'undetermined') {
    deviceLocation.promptCount += 1;
    deviceLocation.permission = deviceLocation.promptResponse;
  }
  return getForegroundPermissionsAsync();
}

export async function getLastKnownPositionAsync() {
  const { permission, position } = deviceLocation;
  if (permission !== 'granted') throw new Error(`The location permission is ${permission}.`);
  return position && { coords: { latitude: position.lat, longitude: position.lng }, timestamp: Date.now() };
}

export async function getCurrentPositionAsync() {
  const location = await getLastKnownPositionAsync();
  if (!location) throw new Error('The current location is unavailable.');
  return location;
}
