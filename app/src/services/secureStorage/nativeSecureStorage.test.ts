import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { nativeSecureStorage } from './nativeSecureStorage';

const mockKeychain = new Map<string, string>();

// Enforces the limits that the native module has on a phone.
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
  deleteItemAsync: async (key: string) => mockKeychain.delete(key),
  setItemAsync: jest.fn(async (key: string, value: string) => {
    const bytes = Buffer.from(value);
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key=${key}`);
    if (bytes.length > 2048) throw new Error(`byteCount=${bytes.length} exceeds 2048`);
    mockKeychain.set(key, bytes.toString());
  }),
}));

const FIREBASE_KEY = 'firebase:authUser:api-key:[DEFAULT]';
const LONG_VALUE = `x${'🐙é'.repeat(2000)}`;

beforeEach(async () => {
  mockKeychain.clear();
  await AsyncStorage.clear();
});

it('stores a value of over 2,048 bytes under a Firebase key', async () => {
  await nativeSecureStorage.setItem(FIREBASE_KEY, LONG_VALUE);

  expect(await nativeSecureStorage.getItem(FIREBASE_KEY)).toBe(LONG_VALUE);
});

it('keeps keys that differ only in punctuation apart', async () => {
  const keys = ['a:b', 'a[b', 'a_3a_b'];
  for (const key of keys) await nativeSecureStorage.setItem(key, key);

  expect(await Promise.all(keys.map(nativeSecureStorage.getItem))).toEqual(keys);
});

it('returns null after a reinstall, which keeps only the keychain', async () => {
  await nativeSecureStorage.setItem(FIREBASE_KEY, 'token');

  await AsyncStorage.clear();

  expect(await nativeSecureStorage.getItem(FIREBASE_KEY)).toBeNull();
});

it('returns null after a restore from backup, which keeps only AsyncStorage', async () => {
  await nativeSecureStorage.setItem(FIREBASE_KEY, 'token');

  mockKeychain.clear();

  expect(await nativeSecureStorage.getItem(FIREBASE_KEY)).toBeNull();
});

it('keeps the previous value when a write fails partway', async () => {
  await nativeSecureStorage.setItem(FIREBASE_KEY, LONG_VALUE);
  jest.mocked(SecureStore.setItemAsync).mockRejectedValueOnce(new Error('The keychain is locked'));

  await expect(nativeSecureStorage.setItem(FIREBASE_KEY, 'y'.repeat(3000))).rejects.toThrow('locked');

  expect(await nativeSecureStorage.getItem(FIREBASE_KEY)).toBe(LONG_VALUE);
});

it('leaves no chunk of a replaced or removed value', async () => {
  await nativeSecureStorage.setItem(FIREBASE_KEY, LONG_VALUE);
  await nativeSecureStorage.setItem(FIREBASE_KEY, 'token');

  await nativeSecureStorage.removeItem(FIREBASE_KEY);

  expect(mockKeychain.size).toBe(0);
});
