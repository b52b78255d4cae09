import { KINDS, type Change, type Id, type Kind, type RowOf } from '../rows/index.ts';
import type { Ledger } from './ledger.ts';

export type TableKind = Exclude<Kind, 'transaction'>;
export type Table<K extends TableKind> = Readonly<Record<Id, RowOf<K>>>;

/** Every live row but the transactions, by kind and id. */
export type Tables = { readonly [K in TableKind]: Table<K> };

/** All that one user can see. */
export interface Books {
  readonly userId: Id;
  readonly tables: Tables;
  readonly ledger: Ledger;
}

export const NO_TABLES = Object.fromEntries(
  KINDS.filter((kind) => kind !== 'transaction').map((kind) => [kind, {}]),
) as Tables;

/** A row, or word that the row with this id is no more. */
export type Revision = Change | { kind: Kind; row: { id: Id; deleted: true } };

/** Skips transactions. A table that no revision concerns stays the same object. */
export function patchTables(tables: Tables, revisions: Iterable<Revision>): Tables {
  const copies: Partial<Record<TableKind, Record<Id, unknown>>> = {};
  for (const { kind, row } of revisions) {
    if (kind === 'transaction') continue;
    const table = (copies[kind] ??= { ...tables[kind] });
    if (row.deleted) delete table[row.id];
    else table[row.id] = row;
  }
  return Object.keys(copies).length === 0 ? tables : ({ ...tables, ...copies } as Tables);
}
