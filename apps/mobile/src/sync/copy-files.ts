import type { Month } from '@cardfold/core/calendar';
import type { Flows, Ledger, TableKind, Tables } from '@cardfold/core/ledger';
import { UNSAVED, type Change, type Id } from '@cardfold/core/rows';
import { readJson, type KeyValueStore, type StorageWrite } from '../services/storage';
import { assertReadable, FORMAT } from './format';
import { encodeMonth } from './month-codec';

// How the server's rows lie on disk: a part per month of transactions, sixteen parts for all other rows
// (Android can't read a value over 2 MB), and a manifest that names the parts. A part is never overwritten,
// so writing the manifest is the one step that turns the old copy into the new one.

export const COPY_FOLDER = 'copy/';
const MANIFEST = `${COPY_FOLDER}manifest`;

/** A month, or the last hex digit of the ids that the part holds. */
export type Part = string;

export const isMonth = (part: Part): boolean => part.length > 1;
export const partOfId = (id: Id): Part => id.slice(-1);

export interface Manifest {
  format: number;
  cursor: string | null;
  /** Whether a pull has ever reached the end, so that the balances are whole. */
  complete: boolean;
  /** Tombstones are not kept. The latest one's stamp stands for them all. */
  lastDeletion: string;
  /** The cursor at which each part was written, which ends its key. */
  parts: Record<Part, string>;
  /** Balances come from here until the month has been read. */
  flows: Record<Month, Flows>;
}

export const NO_MANIFEST: Manifest = {
  format: FORMAT,
  cursor: null,
  complete: false,
  lastDeletion: UNSAVED.updatedAt,
  parts: {},
  flows: {},
};

const keyOf = (part: Part, { parts }: Manifest) => `${COPY_FOLDER}${part}@${parts[part]}`;

export async function readManifest(store: KeyValueStore): Promise<Manifest> {
  const manifest = (await readJson<Manifest>(store, MANIFEST)) ?? NO_MANIFEST;
  assertReadable(manifest);
  return manifest;
}

/** Null if any of them is no longer there. */
export async function readParts(
  store: KeyValueStore,
  manifest: Manifest,
  parts: Part[],
): Promise<[Part, string][] | null> {
  const texts = await store.read(parts.map((part) => keyOf(part, manifest)));
  return texts.includes(null) ? null : parts.map((part, at) => [part, texts[at] ?? '']);
}

export const decodeTableRows = (text: string) => JSON.parse(text) as Change[];

export function encodePart(part: Part, tables: Tables, ledger: Ledger): string {
  if (isMonth(part)) return encodeMonth(ledger[part]?.rows ?? []);
  const rows = (Object.keys(tables) as TableKind[]).flatMap((kind) =>
    Object.values<{ id: Id }>(tables[kind]).flatMap((row) =>
      partOfId(row.id) === part ? [{ kind, row }] : [],
    ),
  );
  return JSON.stringify(rows);
}

/** The new parts, then the manifest, then away with every part that it does not name, a crash's included. */
export async function writeCopy(store: KeyValueStore, manifest: Manifest, texts: [Part, string][]) {
  const kept = new Set([MANIFEST, ...Object.keys(manifest.parts).map((part) => keyOf(part, manifest))]);
  const unused = (await store.keys(COPY_FOLDER)).filter((key) => !kept.has(key));
  await store.write([
    ...texts.map(([part, text]): StorageWrite => [keyOf(part, manifest), text]),
    [MANIFEST, JSON.stringify(manifest)],
    ...unused.map((key): StorageWrite => [key, null]),
  ]);
}

/** The manifest goes first, so that a removal that is cut short leaves no cursor without its rows. */
export const inRemovalOrder = (keys: string[]): string[] =>
  [...keys].sort((a, b) => Number(b.endsWith(MANIFEST)) - Number(a.endsWith(MANIFEST)));
