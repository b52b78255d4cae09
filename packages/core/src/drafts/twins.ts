import { dayOf, plusDays } from '../calendar/index.ts';
import { rowsIn, type Books } from '../ledger/index.ts';
import type { CurrencyCode, Decimal } from '../money/index.ts';
import { timeOrderedId, type Id, type Transaction } from '../rows/index.ts';
import type { Draft } from './draft.ts';
import { ECHO_MS } from './repeats.ts';

interface Charge {
  amount: Decimal;
  currency: CurrencyCode;
  accountId: Id | null;
}

const firstIdAt = (moment: number) => timeOrderedId(moment, new Uint8Array(16));

/** An approved draft's id begins with its notification's time, which tells an echo from a second coffee. */
function wasPostedNear(row: Transaction, moment: number): boolean {
  const id = row.instalmentPlanId ?? row.id;
  return id >= firstIdAt(moment - ECHO_MS) && id < firstIdAt(moment + ECHO_MS);
}

/** The saved entries that may be this very payment: the same sum going the same way, within a day of it. */
export function twinsOf(draft: Draft, charge: Charge, { ledger, tables, userId }: Books): Transaction[] {
  const isTwin = (row: Transaction) => {
    const arrives = row.type === 'transfer' && draft.kind !== 'expense';
    const plan = row.instalmentIndex === 1 ? tables.instalmentPlan[row.instalmentPlanId ?? ''] : undefined;
    const amount = row.instalmentPlanId ? plan?.total : arrives ? row.toAmount : row.amount;
    const accountId = arrives ? row.toAccountId : row.accountId;
    return (
      amount === charge.amount &&
      tables.account[accountId ?? '']?.currency === charge.currency &&
      row.type !== (draft.kind === 'expense' ? 'income' : 'expense') &&
      !row.adjustment &&
      (row.createdBy === userId || accountId === charge.accountId) &&
      (row.source !== 'notification' || wasPostedNear(row, draft.postedAt))
    );
  };
  const day = dayOf(draft.postedAt);
  return rowsIn(ledger, { from: plusDays(day, -1), to: plusDays(day, 1) }, isTwin);
}
