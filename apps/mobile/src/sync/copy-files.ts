import type { Month } from '@cardfold/core/calendar';
import type { Flows, Ledger, TableKind, Tables } from '@cardfold/core/ledger';
import type { Change, Id, Transaction } from '@cardfold/core/rows';
import { readJson, type KeyValueStore, type StorageWrite } from '../services/storage';
import { decodeMonth, encodeMonth } from './month-codec';

// How the server's rows lie on disk: a part per month of transactions, sixteen parts for all other rows
// (Android can't read a value over 2 MB), and a manifest that names the parts and is written last.

export const COPY_FOLDER = 'copy/';
const MANIFEST = `${COPY_FOLDER}manifest`;
const FORMAT = 1;

/** A month, or the last hex digit of the ids that the part holds. */
export type Part = string;

export const isMonth = (part: Part): boolean => part.length > 1;
export const partOfId = (id: Id): Part => id.slice(-1);

export interface Manifest {
  format: number;
  cursor: string | null;
  /** Whether a pull has ever reached the end, so that the balances are whole. */
  complete: boolean;
  /** The cursor at which each part was written, from which another tab tells what to read again. */
  parts: Record<Part, string>;
  /** A cache: balances come from here until the month has been read. */
  flows: Record<Month, Flows>;
}

export const NO_MANIFEST: Manifest = { format: FORMAT, cursor: null, complete: false, parts: {}, flows: {} };

export async function readManifest(store: KeyValueStore): Promise<Manifest> {
  const manifest = (await readJson<Manifest>(store, MANIFEST)) ?? NO_MANIFEST;
  if (manifest.format > FORMAT) throw new Error('This data was stored by a newer Cardfold');
  return manifest;
}

const readParts = (store: KeyValueStore, parts: Part[]) =>
  store.read(parts.map((part) => COPY_FOLDER + part));

export const readTableRows = async (store: KeyValueStore, parts: Part[]): Promise<Change[]> =>
  (await readParts(store, parts)).flatMap((text) => (text ? (JSON.parse(text) as Change[]) : []));

export const readMonths = async (store: KeyValueStore, months: Month[]): Promise<Transaction[][]> =>
  (await readParts(store, months)).map((text) => (text ? decodeMonth(text) : []));

export function partWrite(part: Part, tables: Tables, ledger: Ledger): StorageWrite {
  if (isMonth(part)) return [COPY_FOLDER + part, encodeMonth(ledger[part]?.rows ?? [])];
  const rows = (Object.keys(tables) as TableKind[]).flatMap((kind) =>
    Object.values<{ id: Id }>(tables[kind]).flatMap((row) =>
      partOfId(row.id) === part ? [{ kind, row }] : [],
    ),
  );
  return [COPY_FOLDER + part, JSON.stringify(rows)];
}

export const manifestWrite = (manifest: Manifest): StorageWrite => [MANIFEST, JSON.stringify(manifest)];

/** The manifest goes first, so that a removal that is cut short leaves no cursor without its rows. */
export const inRemovalOrder = (keys: string[]): string[] =>
  [...keys].sort((a, b) => Number(b.endsWith(MANIFEST)) - Number(a.endsWith(MANIFEST)));
