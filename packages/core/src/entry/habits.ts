import { plusMonths, type Day } from '../calendar/index.ts';
import { rowsIn, sideOf, type Books, type CategoryView } from '../ledger/index.ts';
import type { Account, CategoryKind, Id, Transaction } from '../rows/index.ts';

const RECENT_ENTRIES = 100;

/** The user's own latest spending and income, from which Entry guesses what comes next. */
export const recentEntries = ({ ledger, userId }: Books, today: Day): Transaction[] =>
  rowsIn(
    ledger,
    { from: plusMonths(today, -3), to: today },
    (row) => row.createdBy === userId && sideOf(row) !== null && (row.instalmentIndex ?? 1) === 1,
    RECENT_ENTRIES,
  );

/** The account that was last typed into for this kind of entry. */
export function usualAccount(recent: Transaction[], accounts: Account[], kind: CategoryKind): Id | null {
  const last = recent
    .filter(
      (row) =>
        row.type === kind && row.source === 'manual' && accounts.some(({ id }) => id === row.accountId),
    )
    .reduce<Transaction | null>(
      (latest, row) => (latest && latest.updatedAt >= row.updatedAt ? latest : row),
      null,
    );
  const fallback = accounts.find(({ type }) => kind === 'expense' || type !== 'credit') ?? accounts[0];
  return last?.accountId ?? fallback?.id ?? null;
}

/** The categories that Entry offers, each in its fixed place. */
export const offeredCategories = <View extends CategoryView>(
  all: readonly View[],
  kind: CategoryKind,
  chosenId?: Id | null,
): View[] =>
  all.filter(
    (category) =>
      category.kind === kind && (category.id === chosenId || !(category.hidden || category.foreign)),
  );

/** The category used most on this account, with other accounts breaking a tie. */
export function likeliestCategory(
  recent: Transaction[],
  offered: CategoryView[],
  accountId: Id | null,
): Id | null {
  const scores = new Map<Id | null, number>();
  for (const row of recent) {
    scores.set(
      row.categoryId,
      (scores.get(row.categoryId) ?? 0) + (row.accountId === accountId ? RECENT_ENTRIES : 1),
    );
  }
  const scoreOf = ({ id }: CategoryView) => scores.get(id) ?? 0;
  return (
    offered.reduce<CategoryView | null>(
      (best, each) => (best && scoreOf(best) >= scoreOf(each) ? best : each),
      null,
    )?.id ?? null
  );
}
