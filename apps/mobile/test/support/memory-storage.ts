import { Mutex } from 'async-mutex';

/** A device's storage as a Map. `beforeWrite` sees each key, and may throw to cut a write short as a crash would. */
export function memoryStorage(values = new Map()) {
  const locks = new Map();
  return {
    values,
    beforeWrite: (_key) => undefined,
    keys: async (prefix) => [...values.keys()].filter((key) => key.startsWith(prefix)),
    read: async (keys) => keys.map((key) => values.get(key) ?? null),
    async write(writes) {
      for (const [key, value] of writes) {
        this.beforeWrite(key);
        if (value === null) values.delete(key);
        else values.set(key, value);
      }
    },
    exclusive(name, task) {
      if (!locks.has(name)) locks.set(name, new Mutex());
      return locks.get(name).runExclusive(task);
    },
    onChange: () => undefined,
  };
}

export function memorySecrets(values = new Map()) {
  return {
    values,
    get: async (name) => values.get(name) ?? null,
    set: async (name, value) => void (value === null ? values.delete(name) : values.set(name, value)),
  };
}
