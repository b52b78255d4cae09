import type { Transaction } from '@cardfold/core/rows';

// A month is stored as a list of the values that repeat, and one short array per row. That is under a
// third of plain JSON, and rows read back share their strings. The order of a row's cells is the format.
type Cell = string | number | null | Record<string, unknown>;
type StoredMonth = [shared: unknown[], rows: Cell[][]];

const REFUND = 1;
const ADJUSTMENT = 2;

function decodeRow(cells: Cell[], shared: unknown[]): Transaction {
  const flags = cells[13] as number;
  const row = {
    id: cells[0],
    updatedAt: cells[1],
    amount: cells[2],
    note: cells[3],
    date: shared[cells[4] as number],
    type: shared[cells[5] as number],
    accountId: shared[cells[6] as number],
    categoryId: shared[cells[7] as number],
    createdBy: shared[cells[8] as number],
    source: shared[cells[9] as number],
    toAccountId: shared[cells[10] as number],
    toAmount: shared[cells[11] as number],
    instalmentPlanId: shared[cells[12] as number],
    refund: (flags & REFUND) !== 0,
    adjustment: (flags & ADJUSTMENT) !== 0,
    instalmentIndex: cells[14] || null,
    deleted: false,
  } as Transaction;
  return cells[15] ? Object.assign(row, cells[15]) : row;
}

const KNOWN_FIELDS = new Set(Object.keys(decodeRow([], [])));

/** Fields that a newer server sent, which this device keeps and sends back. */
function unknownFields(row: Transaction): Cell[] {
  if (Object.keys(row).length === KNOWN_FIELDS.size) return [];
  return [Object.fromEntries(Object.entries(row).filter(([name]) => !KNOWN_FIELDS.has(name)))];
}

export function encodeMonth(rows: readonly Transaction[]): string {
  const places = new Map<unknown, number>();
  const share = (value: unknown) => {
    const place = places.get(value) ?? places.size;
    places.set(value, place);
    return place;
  };
  const cells = rows.map((row) => [
    row.id,
    row.updatedAt,
    row.amount,
    row.note,
    share(row.date),
    share(row.type),
    share(row.accountId),
    share(row.categoryId),
    share(row.createdBy),
    share(row.source),
    share(row.toAccountId),
    share(row.toAmount),
    share(row.instalmentPlanId),
    (row.refund ? REFUND : 0) | (row.adjustment ? ADJUSTMENT : 0),
    row.instalmentIndex ?? 0,
    ...unknownFields(row),
  ]);
  return JSON.stringify([[...places.keys()], cells] satisfies StoredMonth);
}

export function decodeMonth(text: string): Transaction[] {
  const [shared, rows] = JSON.parse(text) as StoredMonth;
  return rows.map((cells) => decodeRow(cells, shared));
}
