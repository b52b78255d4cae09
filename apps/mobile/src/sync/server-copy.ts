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
import type { KeyValueStore, StorageWrite } from '../services/storage';
import * as files from './copy-files';

const ROWS_BETWEEN_PAUSES = 2000;

interface MonthEdit {
  removed: Map<Id, Month>;
  added: Transaction[];
}

/** The rows that the server has sent this device, in memory and on disk. It holds no unsent edit. */
export class ServerCopy {
  tables: Tables = NO_TABLES;
  ledger: Ledger = {};
  manifest = files.NO_MANIFEST;
  /** The loaded transactions. */
  readonly byId = new Map<Id, Transaction>();

  /** Parts that differ on disk after a write was cut short. They are rewritten before the cursor moves. */
  private readonly stale = new Set<files.Part>();
  private readonly turn = new Mutex();
  private readonly store: KeyValueStore;

  constructor(store: KeyValueStore) {
    this.store = store;
  }

  /** Catches up with the disk. Of the months that changed, those not wanted now are left for `load`. */
  refresh(wanted: (month: Month) => boolean): Promise<void> {
    return this.turn.runExclusive(async () => {
      const manifest = await files.readManifest(this.store);
      const parts = Object.keys(manifest.parts);
      const changed = parts.filter((part) => manifest.parts[part] !== this.manifest.parts[part]);
      const months = changed.filter(files.isMonth);
      const eager = months.filter((month) => wanted(month) || !manifest.flows[month]);
      const tableParts = months.length < changed.length ? parts.filter((part) => !files.isMonth(part)) : [];
      const [tableRows, monthRows] = await Promise.all([
        files.readTableRows(this.store, tableParts),
        files.readMonths(this.store, eager),
      ]);

      if (tableParts.length > 0) this.tables = patchTables(NO_TABLES, tableRows);
      this.manifest = manifest;
      if (months.length === 0) return;
      const ledger = { ...this.ledger };
      for (const month of months) {
        for (const { id } of ledger[month]?.rows ?? []) this.byId.delete(id);
        ledger[month] = { rows: null, flows: manifest.flows[month] ?? {} };
      }
      this.ledger = ledger;
      this.adopt(eager, monthRows);
    });
  }

  async load(months: Month[]): Promise<void> {
    const unloaded = () => months.filter((month) => this.ledger[month]?.rows === null);
    if (unloaded().length === 0) return;
    await this.turn.runExclusive(async () => {
      const missing = unloaded();
      this.adopt(missing, await files.readMonths(this.store, missing));
    });
  }

  /** A crash while a row moved between months can leave it in both. The later version stays. */
  private adopt(months: Month[], monthRows: Transaction[][]) {
    months.forEach((month, at) => {
      const outdated = new Map<Id, Month>();
      const rows = (monthRows[at] ?? []).filter((row) => {
        const twin = this.byId.get(row.id);
        if (twin) {
          const older = twin.updatedAt < row.updatedAt ? twin : row;
          this.stale.add(monthOf(older.date));
          if (older === row) return false;
          outdated.set(twin.id, monthOf(twin.date));
        }
        this.byId.set(row.id, row);
        return true;
      });
      this.ledger = { ...patchLedger(this.ledger, outdated, []), [month]: bucketOf(rows) };
    });
  }

  /** Stores pulled rows, then shows them. Every month must be loaded, since a row may have left any. */
  apply(revisions: Revision[], cursor: string, complete: boolean): Promise<void> {
    return this.turn.runExclusive(async () => {
      const edits = this.editsByMonth(revisions);
      for (const month of edits.keys()) this.stale.add(month);
      for (const { kind, row } of revisions)
        if (kind !== 'transaction') this.stale.add(files.partOfId(row.id));

      const tables = patchTables(this.tables, revisions);
      const parts = { ...this.manifest.parts };
      const writes: StorageWrite[] = [];
      let { ledger } = this;
      let rowsDone = 0;
      for (const part of this.stale) {
        const edit = edits.get(part);
        if (edit) ledger = patchLedger(ledger, edit.removed, edit.added);
        writes.push(files.partWrite(part, tables, ledger));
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
      const manifest = {
        ...this.manifest,
        cursor,
        parts,
        flows,
        complete: complete || this.manifest.complete,
      };
      // The cached totals are withdrawn first, so that after a crash none can disagree with its month.
      const withdrawal = files.manifestWrite({ ...this.manifest, flows: {} });
      await this.store.write([withdrawal, ...writes, files.manifestWrite(manifest)]);

      this.stale.clear();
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
