import AsyncStorage from '@react-native-async-storage/async-storage';
import { chunk, range } from 'es-toolkit';
import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from './secureStorage';

/**
 * Locates the chunks of one value. It is kept in AsyncStorage, which an uninstall erases, so a
 * reinstall starts signed out although the iOS keychain still holds the chunks.
 */
interface Manifest {
  /** Writes alternate between two slots, so an interrupted write leaves the previous value intact. */
  slot: 'a' | 'b';
  chunkCount: number;
}

/** Some iOS versions refuse values over 2,048 bytes, and a code point takes up to 4. */
const CHUNK_CODE_POINT_COUNT = 512;

const STORE_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** SecureStore keys allow only `[\w.-]`. Escaping `_` as well keeps distinct keys distinct. */
function encodeKey(key: string): string {
  return key.replace(/[^A-Za-z0-9-]/g, (character) => `_${character.charCodeAt(0).toString(16)}_`);
}

function getManifestKey(key: string): string {
  return `secureStorage:${key}`;
}

function getChunkKeys(key: string, { slot, chunkCount }: Manifest): string[] {
  return range(chunkCount).map((index) => `${encodeKey(key)}.${slot}.${index}`);
}

async function readManifest(key: string): Promise<Manifest | null> {
  const json = await AsyncStorage.getItem(getManifestKey(key));
  return json === null ? null : (JSON.parse(json) as Manifest);
}

async function deleteChunks(key: string, manifest: Manifest | null): Promise<void> {
  const chunkKeys = manifest === null ? [] : getChunkKeys(key, manifest);
  await Promise.all(chunkKeys.map((chunkKey) => SecureStore.deleteItemAsync(chunkKey, STORE_OPTIONS)));
}

export const nativeSecureStorage: SecureStorage = {
  async getItem(key) {
    const manifest = await readManifest(key);
    if (manifest === null) return null;
    const chunks = await Promise.all(
      getChunkKeys(key, manifest).map((chunkKey) => SecureStore.getItemAsync(chunkKey, STORE_OPTIONS)),
    );
    // A backup restored on another device has the manifest and no chunks.
    return chunks.includes(null) ? null : chunks.join('');
  },

  async setItem(key, value) {
    const previousManifest = await readManifest(key);
    const chunks = chunk([...value], CHUNK_CODE_POINT_COUNT).map((codePoints) => codePoints.join(''));
    const manifest: Manifest = {
      slot: previousManifest?.slot === 'a' ? 'b' : 'a',
      chunkCount: chunks.length,
    };
    await Promise.all(
      getChunkKeys(key, manifest).map((chunkKey, index) =>
        SecureStore.setItemAsync(chunkKey, chunks[index] ?? '', STORE_OPTIONS),
      ),
    );
    await AsyncStorage.setItem(getManifestKey(key), JSON.stringify(manifest));
    await deleteChunks(key, previousManifest);
  },

  async removeItem(key) {
    const manifest = await readManifest(key);
    await AsyncStorage.removeItem(getManifestKey(key));
    await deleteChunks(key, manifest);
  },
};
