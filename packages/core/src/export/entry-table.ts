import type { Day } from '../calendar/index.ts';
import { effectOn } from '../ledger/index.ts';
import type { CurrencyCode, Minor } from '../money/index.ts';
import type { Id, Transaction } from '../rows/index.ts';
import { COLUMNS, type Column, type EntryKind, type ExportJob } from './job.ts';

export interface MoneyCell {
  minor: Minor;
  currency: CurrencyCode;
}

/** Text, a count, a date, an amount or nothing. Each format writes them in its own way. */
export type Cell = string | number | { day: Day } | MoneyCell | undefined;

const kindOf = (row: Transaction): EntryKind =>
  row.adjustment ? 'adjustment' : row.refund ? 'refund' : row.type;

export const headingsOf = ({ words }: ExportJob): string[] => COLUMNS.map((column) => words.columns[column]);

/**
 * An entry as a line of a bank statement, where money that leaves is negative.
 * A transfer is one line, told by its sender unless only its receiver is exported.
 */
export function cellsOf(row: Transaction, { books: { tables }, scope, names, words }: ExportJob): Cell[] {
  const sideAt = (id: Id | null) => {
    const account = tables.account[id ?? ''];
    return {
      name: names.get(id) ?? words.privateAccount,
      money: account && { minor: effectOn(account.id, row), currency: account.currency },
    };
  };
  const isTransfer = row.type === 'transfer';
  const received = isTransfer && !scope.accountIds.includes(row.accountId ?? '');
  const own = sideAt(received ? row.toAccountId : row.accountId);
  const other = isTransfer ? sideAt(received ? row.accountId : row.toAccountId) : undefined;
  const cells: Record<Column, Cell> = {
    date: { day: row.date },
    type: words.kinds[kindOf(row)],
    amount: own.money,
    currency: own.money?.currency,
    category: names.get(row.categoryId),
    account: own.name,
    note: row.note ?? undefined,
    // Two numbers, because a spreadsheet would read "2/3" as a date.
    instalment: row.instalmentIndex ?? undefined,
    instalments: tables.instalmentPlan[row.instalmentPlanId ?? '']?.count,
    otherAccount: other?.name,
    otherAmount: other?.money,
    otherCurrency: other?.money?.currency,
    member: names.get(row.createdBy),
  };
  return COLUMNS.map((column) => cells[column]);
}
