import { KINDS, type Id, type Kind, type RowOf, type RowRef } from '../rows/index.ts';

/**
 * The stored rows that a rule reads and writes: all of them, or the part of a database that the rule needs.
 * A draft lies over its base, which it leaves untouched until it is committed.
 */
export class World {
  private readonly base: World | undefined;
  /** An id that maps to undefined was removed. */
  private readonly written = new Map<Kind, Map<Id, unknown>>();

  constructor(base?: World) {
    this.base = base;
  }

  get<K extends Kind>(kind: K, id: Id | null): RowOf<K> | undefined {
    if (id === null) return undefined;
    const rows = this.rowsOf(kind);
    return rows.has(id) ? rows.get(id) : this.base?.get(kind, id);
  }

  /** Tombstones are included. */
  all<K extends Kind>(kind: K): RowOf<K>[] {
    const rows = this.rowsOf(kind);
    const inherited = this.base?.all(kind).filter(({ id }) => !rows.has(id)) ?? [];
    return inherited.concat(this.changed(kind));
  }

  put<K extends Kind>(kind: K, row: RowOf<K>): void {
    this.rowsOf(kind).set(row.id, row);
  }

  /** Leaves no tombstone. */
  remove(kind: Kind, id: Id): void {
    this.rowsOf(kind).set(id, undefined);
  }

  draft(): World {
    return new World(this);
  }

  /** The rows of a kind that were put into this draft. */
  changed<K extends Kind>(kind: K): RowOf<K>[] {
    return [...this.rowsOf(kind).values()].filter((row) => row !== undefined);
  }

  /** Every row that was put into this draft or removed from it. */
  touched(): RowRef[] {
    const refs: RowRef[] = [];
    for (const kind of KINDS) for (const id of this.written.get(kind)?.keys() ?? []) refs.push({ kind, id });
    return refs;
  }

  commit(): void {
    for (const [kind, rows] of this.written) {
      for (const id of rows.keys()) this.base?.rowsOf(kind).set(id, this.get(kind, id));
    }
  }

  private rowsOf<K extends Kind>(kind: K) {
    if (!this.written.has(kind)) this.written.set(kind, new Map());
    return this.written.get(kind) as Map<Id, RowOf<K> | undefined>;
  }
}

/** Who is writing, and to what. */
export interface Write {
  world: World;
  userId: Id;
  now: number;
  newId: () => Id;
}
