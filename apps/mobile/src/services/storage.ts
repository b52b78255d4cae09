/** A key with its new value, or with null to remove it. */
export type StorageWrite = readonly [key: string, value: string | null];

export interface KeyValueStore {
  keys(prefix: string): Promise<string[]>;
  read(keys: readonly string[]): Promise<(string | null)[]>;
  /** Writes in order. A crash may stop it between any two keys. */
  write(writes: readonly StorageWrite[]): Promise<void>;
}

/** Shared by all the tabs of a browser. */
export interface DeviceStorage extends KeyValueStore {
  /** Runs a task while no other of that name runs, in any tab. */
  exclusive<Value>(name: string, task: () => Promise<Value>): Promise<Value>;
  /** Tells of another tab's writes. */
  onChange(listener: () => void): void;
}

export interface SecretStore {
  get(name: string): Promise<string | null>;
  set(name: string, value: string | null): Promise<void>;
}

export async function readJson<Value>(store: KeyValueStore, key: string): Promise<Value | null> {
  const [text] = await store.read([key]);
  return text ? (JSON.parse(text) as Value) : null;
}

export async function readAllJson<Value>(store: KeyValueStore, prefix: string): Promise<Value[]> {
  const texts = await store.read(await store.keys(prefix));
  return texts.flatMap((text) => (text ? [JSON.parse(text) as Value] : []));
}

export const writeJson = (store: KeyValueStore, key: string, value: unknown): Promise<void> =>
  store.write([[key, JSON.stringify(value)]]);

export async function removeKeys(store: KeyValueStore, keys: readonly string[]): Promise<void> {
  if (keys.length > 0) await store.write(keys.map((key) => [key, null]));
}
