import { dayOf, monthOf, shiftMonth, type Month } from '@cardfold/core/calendar';
import { patchLedger, patchTables, type Books } from '@cardfold/core/ledger';
import {
  erase,
  instalmentId,
  put,
  ROW_SCHEMAS,
  UNSAVED,
  type Change,
  type Id,
  type Kind,
  type Transaction,
} from '@cardfold/core/rows';
import type { KeyValueStore } from '../services/storage';
import { FORMAT } from './format';
import { Outbox, type Group } from './outbox';
import { ServerCopy } from './server-copy';
import { Stamper } from './stamper';

/** Enough for Home and for a card's last statements. Every later month is read with them. */
const RECENT_MONTHS = 3;
const MONTHS_PER_READ = 4;

export interface ReplicaView {
  books: Books;
  outbox: readonly Group[];
  /** False until the first sync has brought everything. */
  complete: boolean;
}

interface Surroundings {
  userId: Id;
  store: KeyValueStore;
  now: () => number;
  newId: () => Id;
  onView: (view: ReplicaView) => void;
}

interface Named {
  kind: Kind;
  row: { id: Id };
}

export const keyOfRow = ({ kind, row }: Named): string => `${kind} ${row.id}`;

const isNew = ({ row }: Pick<Change, 'row'>) => row.updatedAt === UNSAVED.updatedAt;

/** One user's data on this device: the server's rows with the unsent edits laid over them. */
export class Replica {
  readonly copy: ServerCopy;
  readonly outbox: Outbox;
  readonly stamper: Stamper;

  private readonly around: Surroundings;
  private unsent = new Map<string, Change>();
  private shownFrom: unknown[] = [];

  constructor(around: Surroundings) {
    this.around = around;
    this.copy = new ServerCopy(around.store);
    this.outbox = new Outbox(around.store);
    this.stamper = new Stamper(around.store, around.now);
  }

  /** Reads what the first screen needs. */
  async open(): Promise<void> {
    const recent = shiftMonth(monthOf(dayOf(this.around.now())), -RECENT_MONTHS);
    await Promise.all([
      this.stamper.open(),
      this.outbox.refresh((groups) => {
        const edited = new Set(groups.flatMap(({ months }) => months));
        return this.copy.refresh((month) => month >= recent || edited.has(month));
      }),
    ]);
    this.show();
  }

  /** Reads the old months, newest first, a few at a time so that the screen stays responsive. */
  async loadAll(): Promise<void> {
    const months = Object.keys(this.copy.ledger).sort().reverse();
    while (months.length > 0) await this.copy.load(months.splice(0, MONTHS_PER_READ));
    this.show();
  }

  /** Takes in other tabs' writes. A group that has left the disk is already in the copy, so it is read first. */
  async refresh(): Promise<void> {
    await this.loadAll();
    await this.outbox.refresh(() => this.copy.refresh(() => true));
    this.show();
  }

  /** Resolves once the edit is on disk, with the edit that would undo it. */
  async save(edit: readonly Change[]): Promise<Change[]> {
    // A row that is not new must be found, or its old version would go on counting.
    const isUnread = (change: Change) =>
      change.kind === 'transaction' && !isNew(change) && !this.current(change);
    if (edit.some(isUnread)) await this.loadAll();

    const before = edit.map((change) => this.current(change));
    const versions = [...edit, ...before.filter((change) => change !== null)];
    const months = [
      ...new Set(versions.flatMap(({ kind, row }) => (kind === 'transaction' ? monthOf(row.date) : []))),
    ];
    const updatedAt = this.stamper.after([
      ...versions.map(({ row }) => row.updatedAt),
      ...this.storedStamps(edit),
    ]);
    const changes = edit.map((change) => this.finished(change, updatedAt));
    const order = Math.max(Date.parse(updatedAt), (this.outbox.groups.at(-1)?.order ?? 0) + 1);

    await this.copy.load(months);
    await this.outbox.put([
      { format: FORMAT, id: this.around.newId(), order, changes, months, refusal: null },
    ]);
    this.show();
    return changes.map(({ kind, row }, at) => before[at] ?? erase(kind, row));
  }

  /** The server's stamps that an edit must pass. A row that is not here may have been deleted, as before an Undo. */
  storedStamps(edit: readonly Change[]): string[] {
    return edit.map((change) => this.stored(change)?.row.updatedAt ?? this.copy.manifest.lastDeletion);
  }

  private stored({ kind, row: { id } }: Named): Change | null {
    const row = kind === 'transaction' ? this.copy.byId.get(id) : this.copy.tables[kind][id];
    return row ? put(kind, row) : null;
  }

  private current(change: Named) {
    return this.unsent.get(keyOfRow(change)) ?? this.stored(change);
  }

  /** A plan replaces all its instalments, as on the server, also those that another device has added since. */
  private instalmentsReplacedBy(change: Change): Change[] {
    const before = change.kind === 'instalmentPlan' ? this.current(change) : null;
    if (before?.kind !== 'instalmentPlan') return [];
    return Array.from({ length: before.row.count }, (_, at) => instalmentId(before.row.id, at + 1)).flatMap(
      (id) => {
        const found = this.current({ kind: 'transaction', row: { id } });
        return found?.kind === 'transaction' && found.row.instalmentPlanId
          ? erase(found.kind, found.row)
          : [];
      },
    );
  }

  /** The row as the server will store it. Fields that this version does not know stay. */
  private finished({ kind, row }: Change, updatedAt: string) {
    const { userId } = this.around;
    const saved = { ...row, ...ROW_SCHEMAS[kind].parse(row), updatedAt };
    if ('ownerId' in saved) saved.ownerId ??= userId;
    if ('createdBy' in saved && isNew({ row })) saved.createdBy ??= userId;
    return put(kind, saved);
  }

  /** Publishes a new view, if anything that it is made from has changed. */
  show(): void {
    const { tables, ledger, byId, manifest } = this.copy;
    const { groups } = this.outbox;
    const sources = [tables, ledger, groups, manifest.complete];
    if (sources.every((source, at) => source === this.shownFrom[at])) return;
    this.shownFrom = sources;

    this.unsent = new Map();
    for (const { changes } of groups.filter(({ refusal }) => !refusal)) {
      const cleared = changes.flatMap((change) => this.instalmentsReplacedBy(change));
      for (const change of [...cleared, ...changes]) this.unsent.set(keyOfRow(change), change);
    }
    const removed = new Map<Id, Month>();
    const added: Transaction[] = [];
    for (const { kind, row } of this.unsent.values()) {
      if (kind !== 'transaction') continue;
      const stored = byId.get(row.id);
      if (stored) removed.set(row.id, monthOf(stored.date));
      if (!row.deleted) added.push(row);
    }
    this.around.onView({
      books: {
        userId: this.around.userId,
        tables: patchTables(tables, this.unsent.values()),
        ledger: patchLedger(ledger, removed, added),
      },
      outbox: groups,
      complete: manifest.complete,
    });
  }
}
