import type { Id, Kind, RowOf, RowRef } from '../rows/index.ts';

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
    return rows?.has(id) ? rows.get(id) : this.base?.get(kind, id);
  }

  /** Tombstones are included. */
  all<K extends Kind>(kind: K): RowOf<K>[] {
    const [rows, inherited] = [this.rowsOf(kind), this.base?.all(kind) ?? []];
    return rows ? inherited.filter(({ id }) => !rows.has(id)).concat(this.changed(kind)) : inherited;
  }

  put<K extends Kind>(kind: K, row: RowOf<K>): void {
    this.write(kind, row.id, row);
  }

  /** Leaves no tombstone. */
  remove(kind: Kind, id: Id): void {
    this.write(kind, id, undefined);
  }

  draft(): World {
    return new World(this);
  }

  /** The rows of a kind that were put into this draft. */
  changed<K extends Kind>(kind: K): RowOf<K>[] {
    const rows = this.rowsOf(kind);
    return rows ? [...rows.values()].filter((row) => row !== undefined) : [];
  }

  /** Every row that was put into this draft or removed from it. */
  touched(): RowRef[] {
    const refs: RowRef[] = [];
    for (const [kind, rows] of this.written) for (const id of rows.keys()) refs.push({ kind, id });
    return refs;
  }

  commit(): void {
    for (const [kind, rows] of this.written) for (const [id, row] of rows) this.base?.write(kind, id, row);
  }

  private rowsOf<K extends Kind>(kind: K) {
    return this.written.get(kind) as Map<Id, RowOf<K> | undefined> | undefined;
  }

  private write(kind: Kind, id: Id, row: unknown): void {
    this.written.set(kind, (this.written.get(kind) ?? new Map()).set(id, row));
  }
}

/** Who is writing, and to what. */
export interface Write {
  world: World;
  userId: Id;
  now: number;
  newId: () => Id;
}
