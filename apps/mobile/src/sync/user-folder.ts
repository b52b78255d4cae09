import type { Id } from '@cardfold/core/rows';
import { removeKeys, type KeyValueStore, type StorageWrite } from '../services/storage';
import { COPY_FOLDER, inRemovalOrder } from './copy-files';
import { OUTBOX_FOLDER } from './outbox';

const USERS = 'user/';

/** Each pending draft has its own key in this folder. */
export const DRAFTS_FOLDER = 'drafts/';

const isIn = (folder: string) => (key: string) => key.includes(`/${folder}`);

/** One user's part of the device's storage. Once closed it refuses writes, so a late one can't outlive a sign-out. */
export class UserFolder implements KeyValueStore {
  private closed = false;
  private writing: Promise<unknown> = Promise.resolve();
  private readonly storage: KeyValueStore;
  private readonly root: string;

  constructor(storage: KeyValueStore, userId: Id) {
    this.storage = storage;
    this.root = `${USERS}${userId}/`;
  }

  async keys(prefix: string): Promise<string[]> {
    return (await this.storage.keys(this.root + prefix)).map((key) => key.slice(this.root.length));
  }

  read(keys: readonly string[]): Promise<(string | null)[]> {
    return this.storage.read(keys.map((key) => this.root + key));
  }

  async write(writes: readonly StorageWrite[]): Promise<void> {
    if (this.closed) throw new Error('The user has signed out');
    const written = this.storage.write(writes.map(([key, value]) => [this.root + key, value]));
    this.writing = Promise.allSettled([this.writing, written]).then(() => undefined);
    await written;
  }

  async close(): Promise<void> {
    this.closed = true;
    await this.writing;
  }

  async erase(): Promise<void> {
    await removeKeys(this.storage, inRemovalOrder(await this.storage.keys(this.root)));
  }
}

/** With nobody signed in: removes every synced row, and counts the unsent edits and drafts that stay. */
export async function clearSyncedCopies(storage: KeyValueStore): Promise<number> {
  const keys = await storage.keys(USERS);
  await removeKeys(storage, inRemovalOrder(keys.filter(isIn(COPY_FOLDER))));
  return keys.filter(isIn(OUTBOX_FOLDER)).length + keys.filter(isIn(DRAFTS_FOLDER)).length;
}

export async function clearAllUsers(storage: KeyValueStore): Promise<void> {
  await removeKeys(storage, await storage.keys(USERS));
}
