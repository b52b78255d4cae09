import type { Month } from '@cardfold/core/calendar';
import type { ErrorCode } from '@cardfold/core/protocol';
import type { Change, Id } from '@cardfold/core/rows';
import { Mutex } from 'async-mutex';
import { readAllJson, removeKeys, type KeyValueStore } from '../services/storage';
import { assertReadable } from './format';

export const OUTBOX_FOLDER = 'outbox/';

/** One edit, which the server takes or refuses whole. */
export interface Group {
  format: number;
  id: Id;
  order: number;
  changes: Change[];
  /** The months that its transactions leave or enter. They are read before the first screen. */
  months: Month[];
  /** Set once the server has refused it. It then waits for the user, and counts in no figure. */
  refusal: ErrorCode | null;
}

const keyOf = ({ id }: Group) => OUTBOX_FOLDER + id;
const inOrder = (groups: Group[]) => groups.sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1));

/** Edits that the server's copy does not hold yet. Each has its own key, so tabs never overwrite each other. */
export class Outbox {
  groups: readonly Group[] = [];

  private readonly turn = new Mutex();
  private readonly store: KeyValueStore;

  constructor(store: KeyValueStore) {
    this.store = store;
  }

  /** Catches up with the disk. `prepare` runs before the groups that were found take effect. */
  refresh(prepare: (found: readonly Group[]) => Promise<void>): Promise<void> {
    return this.turn.runExclusive(async () => {
      const found = inOrder(await readAllJson<Group>(this.store, OUTBOX_FOLDER));
      found.forEach(assertReadable);
      await prepare(found);
      if (JSON.stringify(found) !== JSON.stringify(this.groups)) this.groups = found;
    });
  }

  /** Adds groups, or replaces those with the same ids. */
  put(groups: readonly Group[]): Promise<void> {
    return this.turn.runExclusive(async () => {
      await this.store.write(groups.map((group) => [keyOf(group), JSON.stringify(group)]));
      this.groups = inOrder([...this.without(groups), ...groups]);
    });
  }

  remove(groups: readonly Group[]): Promise<void> {
    return this.turn.runExclusive(async () => {
      await removeKeys(this.store, groups.map(keyOf));
      this.groups = this.without(groups);
    });
  }

  private without(groups: readonly Group[]) {
    const ids = new Set(groups.map(({ id }) => id));
    return this.groups.filter(({ id }) => !ids.has(id));
  }
}
