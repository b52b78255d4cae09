import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import * as SecureStore from 'expo-secure-store';
import type { DeviceStorage, SecretStore } from '../storage';

const locks = new Map<string, Mutex>();

export const storage: DeviceStorage = {
  keys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
  read: async (keys) =>
    keys.length === 0 ? [] : (await AsyncStorage.multiGet(keys)).map(([, value]) => value ?? null),
  async write(writes) {
    // Not multiSet: on iOS it stores small values after large ones, whatever order they came in.
    for (const [key, value] of writes) {
      await (value === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, value));
    }
  },
  exclusive(name, task) {
    const lock = locks.get(name) ?? new Mutex();
    locks.set(name, lock);
    return lock.runExclusive(task);
  },
  // Screens and background tasks share one JavaScript runtime, so there is no other writer.
  onChange: () => undefined,
};

// Background sync needs the token while the phone is locked. Nothing goes into a backup.
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** iOS keeps the keychain when the app is deleted. A secret counts only beside this mark, which goes with the app. */
const markOf = (name: string) => `has-secret/${name}`;

export const secrets: SecretStore = {
  async get(name) {
    if (await AsyncStorage.getItem(markOf(name))) return SecureStore.getItemAsync(name, KEYCHAIN);
    return null;
  },
  async set(name, value) {
    if (value === null) return SecureStore.deleteItemAsync(name, KEYCHAIN);
    await SecureStore.setItemAsync(name, value, KEYCHAIN);
    await AsyncStorage.setItem(markOf(name), 'true');
  },
};
