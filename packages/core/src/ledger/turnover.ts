import { minorOf, negate, type Minor } from '../money/index.ts';
import type { Transaction } from '../rows/index.ts';

export type Side = 'spending' | 'income';

/** Where a row counts. Transfers and adjustments count nowhere, and a refund counts against spending. */
export function sideOf(row: Transaction): Side | null {
  if (row.type === 'transfer' || row.adjustment) return null;
  return row.type === 'expense' || row.refund ? 'spending' : 'income';
}

/** What a row adds to its side, in its account's currency. */
export const turnoverOf = (row: Transaction): Minor =>
  row.refund ? negate(minorOf(row.amount)) : minorOf(row.amount);
