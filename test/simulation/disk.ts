import { setImmediate as nextTurn } from 'node:timers/promises';
import { memoryStorage } from '../../apps/mobile/test/support/memory-storage.ts';

/**
 * A device's storage from one start to the next crash, shared by its tabs. Other work gets a turn before
 * every read and between any two keys of a write. After the crash every call fails.
 */
export function mountDisk(values: Map<string, string>) {
  const plain = memoryStorage(values);
  const listeners = new Map();
  const disk = { crashed: false, writesUntilCrash: Infinity, forTab };

  async function turn() {
    await nextTurn();
    if (disk.crashed) throw new Error('The device has crashed');
  }

  function forTab() {
    const storage = {
      keys: (prefix) => turn().then(() => plain.keys(prefix)),
      read: (keys) => turn().then(() => plain.read(keys)),
      async write(writes) {
        for (const write of writes) {
          if (disk.writesUntilCrash-- === 0) disk.crashed = true;
          await turn();
          await plain.write([write]);
        }
        for (const [tab, tell] of listeners) if (tab !== storage) setImmediate(tell);
      },
      exclusive: plain.exclusive,
      onChange: (listener) => listeners.set(storage, listener),
    };
    const secrets = {
      get: async (name) => (await storage.read([`secret/${name}`]))[0],
      set: (name, value) => storage.write([[`secret/${name}`, value]]),
    };
    return { storage, secrets };
  }

  return disk;
}
