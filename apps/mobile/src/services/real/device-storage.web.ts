import { createStore, getMany, promisifyRequest } from 'idb-keyval';
import type { DeviceStorage, SecretStore } from '../storage';

const database = createStore('cardfold', 'values');
const otherTabs = new BroadcastChannel('cardfold');

export const storage: DeviceStorage = {
  keys: (prefix) =>
    database('readonly', async (values) => {
      const keys = await promisifyRequest(values.getAllKeys(IDBKeyRange.bound(prefix, `${prefix}\uffff`)));
      return keys as string[];
    }),
  read: async (keys) =>
    (await getMany<string | undefined>([...keys], database)).map((value) => value ?? null),
  async write(writes) {
    await database('readwrite', (values) => {
      for (const [key, value] of writes) {
        if (value === null) values.delete(key);
        else values.put(value, key);
      }
      values.transaction.commit();
      return promisifyRequest(values.transaction);
    });
    otherTabs.postMessage(null);
  },
  exclusive: (name, task) => navigator.locks.request(name, task),
  onChange: (listener) => otherTabs.addEventListener('message', listener),
};

/** A browser has no keychain. Its secrets are as private as the origin's storage. */
export const secrets: SecretStore = {
  get: async (name) => (await storage.read([`secret/${name}`]))[0] ?? null,
  async set(name, value) {
    await storage.write([[`secret/${name}`, value]]);
    // From sign-in on there can be unsent edits, which the browser must not evict.
    if (value !== null) void navigator.storage.persist();
  },
};
