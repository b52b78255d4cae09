import { monthOf, type DayRange, type Month } from '../calendar/index.ts';
import { minorOf, negate, type Minor } from '../money/index.ts';
import type { Id, Transaction } from '../rows/index.ts';

/** What came into an account and what left it. */
export type Flow = [incoming: Minor, outgoing: Minor];
export type Flows = Readonly<Record<Id, Readonly<Flow>>>;

export interface MonthBucket {
  /** Newest first, none deleted. Null while an old month is still being read from storage. */
  readonly rows: readonly Transaction[] | null;
  /** Known before the rows are, so balances never wait for old months. */
  readonly flows: Flows;
}

/** Transactions by month. A bucket is replaced, never changed, so it can key a WeakMap. */
export type Ledger = Readonly<Record<Month, MonthBucket>>;

/** How a row moves one account's balance. */
export function effectOn(accountId: Id, row: Transaction): Minor {
  if (row.toAccountId === accountId) return minorOf(row.toAmount ?? row.amount);
  if (row.accountId !== accountId) return 0;
  return row.type === 'income' ? minorOf(row.amount) : negate(minorOf(row.amount));
}

function flowsOf(rows: readonly Transaction[]): Flows {
  const flows: Record<Id, Flow> = {};
  const count = (accountId: Id, row: Transaction) => {
    const effect = effectOn(accountId, row);
    (flows[accountId] ??= [0, 0])[effect > 0 ? 0 : 1] += Math.abs(effect);
  };
  for (const row of rows) {
    if (row.accountId !== null) count(row.accountId, row);
    if (row.toAccountId !== null) count(row.toAccountId, row);
  }
  return flows;
}

const newestFirst = (a: Transaction, b: Transaction) =>
  (a.date === b.date ? a.id < b.id : a.date < b.date) ? 1 : -1;

/** Takes over the array. */
export const bucketOf = (rows: Transaction[]): MonthBucket => ({
  rows: rows.sort(newestFirst),
  flows: flowsOf(rows),
});

/** Removes rows, named by id and month, then adds rows. The months concerned must be loaded. */
export function patchLedger(
  ledger: Ledger,
  removed: ReadonlyMap<Id, Month>,
  added: Iterable<Transaction>,
): Ledger {
  const touched = new Map<Month, Transaction[]>();
  const rowsOf = (month: Month) => {
    const rows = touched.get(month) ?? ledger[month]?.rows?.filter(({ id }) => !removed.has(id)) ?? [];
    touched.set(month, rows);
    return rows;
  };
  for (const month of removed.values()) rowsOf(month);
  for (const row of added) rowsOf(monthOf(row.date)).push(row);
  if (touched.size === 0) return ledger;

  const patched = { ...ledger };
  for (const [month, rows] of touched) patched[month] = bucketOf(rows);
  return patched;
}

export const ledgerOf = (rows: Iterable<Transaction>): Ledger => patchLedger({}, new Map(), rows);

/** The buckets that a range touches, newest first. An open end takes in everything. */
export function bucketsIn(ledger: Ledger, { from, to }: Partial<DayRange> = {}): MonthBucket[] {
  const [first, last] = [from && monthOf(from), to && monthOf(to)];
  return Object.keys(ledger)
    .filter((month) => (!first || month >= first) && (!last || month <= last))
    .sort()
    .reverse()
    .flatMap((month) => ledger[month] ?? []);
}

/** Whether the range's rows can be read yet. A figure made from rows must wait for this. */
export const isLoaded = (ledger: Ledger, range?: Partial<DayRange>): boolean =>
  bucketsIn(ledger, range).every(({ rows }) => rows !== null);

/** The loaded rows of a range that pass a test, newest first. */
export function rowsIn(
  ledger: Ledger,
  range: Partial<DayRange>,
  keep: (row: Transaction) => boolean = () => true,
  limit = Infinity,
): Transaction[] {
  const { from, to } = range;
  const found: Transaction[] = [];
  for (const bucket of bucketsIn(ledger, range)) {
    for (const row of bucket.rows ?? []) {
      if ((to && row.date > to) || (from && row.date < from) || !keep(row)) continue;
      if (found.push(row) >= limit) return found;
    }
  }
  return found;
}

export const findTransaction = (ledger: Ledger, id: Id): Transaction | undefined =>
  rowsIn(ledger, {}, (row) => row.id === id, 1)[0];
