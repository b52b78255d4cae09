import { monthOf, type Month } from '@cardfold/core/calendar';
import {
  bucketOf,
  NO_TABLES,
  patchLedger,
  patchTables,
  type Ledger,
  type Revision,
  type Tables,
} from '@cardfold/core/ledger';
import type { Id, Transaction } from '@cardfold/core/rows';
import { Mutex } from 'async-mutex';
import type { KeyValueStore } from '../services/storage';
import * as files from './copy-files';
import { decodeMonth } from './month-codec';

const ROWS_BETWEEN_PAUSES = 2000;

interface MonthEdit {
  removed: Map<Id, Month>;
  added: Transaction[];
}

const laterDeletion = (latest: string, { row }: Revision) =>
  row.deleted && 'updatedAt' in row && row.updatedAt > latest ? row.updatedAt : latest;

/** The rows that the server has sent this device, in memory and on disk. It holds no unsent edit. */
export class ServerCopy {
  tables: Tables = NO_TABLES;
  ledger: Ledger = {};
  manifest = files.NO_MANIFEST;
  /** The loaded transactions. */
  readonly byId = new Map<Id, Transaction>();

  private readonly turn = new Mutex();
  private readonly store: KeyValueStore;

  constructor(store: KeyValueStore) {
    this.store = store;
  }

  /** Catches up with the disk. Months that are not wanted now are left for `load`. */
  refresh(wanted: (month: Month) => boolean): Promise<void> {
    return this.turn.runExclusive(async () => this.read(await files.readManifest(this.store), wanted));
  }

  async load(months: Month[]): Promise<void> {
    if (!months.some((month) => this.ledger[month]?.rows === null)) return;
    await this.turn.runExclusive(() => this.read(this.manifest, (month) => months.includes(month)));
  }

  /** Everything in memory comes from one manifest, so no row is ever in two months or in none. */
  private async read(manifest: files.Manifest, wanted: (month: Month) => boolean): Promise<void> {
    const differs = (part: files.Part) => manifest.parts[part] !== this.manifest.parts[part];
    const changed = Object.keys({ ...this.manifest.parts, ...manifest.parts }).filter(differs);
    const tablesChanged = !changed.every(files.isMonth);
    const needed = Object.keys(manifest.parts).filter((part) =>
      files.isMonth(part) ? wanted(part) && (differs(part) || !this.ledger[part]?.rows) : tablesChanged,
    );
    const found = await files.readParts(this.store, manifest, needed);
    if (!found) {
      // Either another tab has replaced a part, or the storage is damaged and all must be fetched again.
      const latest = await files.readManifest(this.store);
      return this.read(latest.cursor === manifest.cursor ? files.NO_MANIFEST : latest, () => true);
    }

    this.manifest = manifest;
    if (tablesChanged) {
      const rows = found.flatMap(([part, text]) => (files.isMonth(part) ? [] : files.decodeTableRows(text)));
      this.tables = patchTables(NO_TABLES, rows);
    }
    this.replaceMonths(
      changed.filter(files.isMonth),
      found.filter(([part]) => files.isMonth(part)),
    );
  }

  private replaceMonths(outdated: Month[], found: [Month, string][]) {
    if (outdated.length + found.length === 0) return;
    const ledger = { ...this.ledger };
    for (const month of outdated) {
      for (const { id } of ledger[month]?.rows ?? []) this.byId.delete(id);
      const flows = this.manifest.flows[month];
      if (flows) ledger[month] = { rows: null, flows };
      else delete ledger[month];
    }
    for (const [month, text] of found) {
      const rows = decodeMonth(text);
      for (const row of rows) this.byId.set(row.id, row);
      ledger[month] = bucketOf(rows);
    }
    this.ledger = ledger;
  }

  /** Stores pulled rows, then shows them. Every month must be loaded, since a row may have left any. */
  apply(revisions: Revision[], cursor: string, complete: boolean): Promise<void> {
    return this.turn.runExclusive(async () => {
      const edits = this.editsByMonth(revisions);
      const touched = new Set<files.Part>(edits.keys());
      for (const { kind, row } of revisions) if (kind !== 'transaction') touched.add(files.partOfId(row.id));

      const tables = patchTables(this.tables, revisions);
      const parts = { ...this.manifest.parts };
      const texts: [files.Part, string][] = [];
      let { ledger } = this;
      let rowsDone = 0;
      for (const part of touched) {
        const edit = edits.get(part);
        if (edit) ledger = patchLedger(ledger, edit.removed, edit.added);
        texts.push([part, files.encodePart(part, tables, ledger)]);
        parts[part] = cursor;
        rowsDone += ledger[part]?.rows?.length ?? 0;
        if (rowsDone < ROWS_BETWEEN_PAUSES) continue;
        // Lets the screen answer a touch during a long first sync.
        await new Promise((resume) => setTimeout(resume, 0));
        rowsDone = 0;
      }

      const flows = Object.fromEntries(
        Object.entries(ledger).map(([month, bucket]) => [month, bucket.flows]),
      );
      const lastDeletion = revisions.reduce(laterDeletion, this.manifest.lastDeletion);
      const manifest = { ...this.manifest, cursor, parts, flows, complete, lastDeletion };
      await files.writeCopy(this.store, manifest, texts);

      Object.assign(this, { tables, ledger, manifest });
      for (const { removed } of edits.values()) for (const id of removed.keys()) this.byId.delete(id);
      for (const { added } of edits.values()) for (const row of added) this.byId.set(row.id, row);
    });
  }

  private editsByMonth(revisions: Revision[]) {
    const edits = new Map<Month, MonthEdit>();
    const editOf = (month: Month) => {
      const edit = edits.get(month) ?? { removed: new Map<Id, Month>(), added: [] };
      edits.set(month, edit);
      return edit;
    };
    for (const { kind, row } of revisions) {
      if (kind !== 'transaction') continue;
      const stored = this.byId.get(row.id);
      if (stored) editOf(monthOf(stored.date)).removed.set(row.id, monthOf(stored.date));
      if ('date' in row && !row.deleted) editOf(monthOf(row.date)).added.push(row);
    }
    return edits;
  }
}
