import { deletePlan, openedOnOf, purchaseOf, withoutInOpening } from '../cards/index.ts';
import { mayWriteEntries, type Books, type Table } from '../ledger/index.ts';
import { minorOf } from '../money/index.ts';
import {
  erase,
  put,
  type Account,
  type Change,
  type Id,
  type Role,
  type Transaction,
} from '../rows/index.ts';

/** A transfer needs the right to both of its sides, so one with a private side can only be read. */
export const mayEditEntry = (row: Transaction, roles: Readonly<Record<Id, Role | null>>): boolean =>
  (row.type === 'transfer' ? [row.accountId, row.toAccountId] : [row.accountId]).every((id) =>
    mayWriteEntries(roles[id ?? ''] ?? null),
  );

/** Deleting an instalment deletes its purchase. Null while some of the plan's months are still being read. */
export function deletionOf(row: Transaction, { tables, ledger }: Books): Change[] | null {
  if (row.instalmentPlanId === null) return [erase('transaction', row)];
  const plan = tables.instalmentPlan[row.instalmentPlanId];
  const purchase = plan && purchaseOf(plan, ledger);
  return purchase ? deletePlan(purchase) : null;
}

/**
 * For an entry newly dated before an account was added: the edits that take it out of its opening balance.
 * The user is asked whether that balance already included it. Only an account's owner can change it.
 */
export function openingCorrections(
  rows: readonly Transaction[],
  replaced: readonly Transaction[],
  accounts: Table<'account'>,
  userId: Id,
): Change[] {
  return Object.values(accounts).flatMap((account) => {
    const { id, ownerId, openedOn, openingBalance } = account;
    if (ownerId !== userId || openedOn === null || minorOf(openingBalance) === 0) return [];
    const isEarly = (row: Transaction) =>
      row.date < openedOn && (row.accountId === id || row.toAccountId === id);
    const early = replaced.some(isEarly) ? [] : rows.filter(isEarly);
    return early.length > 0 ? put('account', withoutInOpening(account, early)) : [];
  });
}

/**
 * For a new plan that began before its card was added: the edit that takes all of it out of the opening
 * debt, the instalments that were still to come included. Banks differ on whether what is owed counts those.
 */
export function wholePlanCorrection(rows: readonly Transaction[], card: Account, userId: Id): Change[] {
  const [first] = rows;
  if (!first?.instalmentIndex || card.ownerId !== userId || minorOf(card.openingBalance) >= 0) return [];
  const openedOn = openedOnOf(card);
  const begun = first.instalmentIndex > 1 || first.date < openedOn;
  return begun && rows.some(({ date }) => date >= openedOn)
    ? [put('account', withoutInOpening(card, rows))]
    : [];
}
