import type { Day } from '../calendar/index.ts';
import {
  deletePlan,
  editPlan,
  isCard,
  newPlan,
  progressOf,
  purchaseOutlook,
  replacePlan,
  runningTerms,
  sumOfRows,
  type AbsorbProblem,
  type Card,
  type Purchase,
  type Terms,
  type TermsProblem,
} from '../cards/index.ts';
import type { Ledger, Table } from '../ledger/index.ts';
import { decimalOf, minorOf, type Minor } from '../money/index.ts';
import { accept, refuse, type Result } from '../result/index.ts';
import { erase, put, type Change, type Transaction } from '../rows/index.ts';
import { inputOf, type EntryContext, type EntryInput, type EntryProblems } from './input.ts';

export type Split = Pick<EntryInput, 'instalments' | 'firstIndex'>;

/** What is stored of the entry that the form edits: nothing, one row, or a plan with all of its rows. */
export type Stored = Purchase | { plan?: undefined; rows: Transaction[] };

export type ReplaceReason = AbsorbProblem | 'movedPurchase' | 'noLongerSplit';

export interface EntryEdit {
  changes: Change[];
  /** Set when `changes` replaces a whole purchase and this edit, which keeps its past, would do too. */
  futureOnly?: Change[];
  /** Set when `changes` replaces a whole purchase and nothing less would do. */
  mustReplace?: ReplaceReason;
}

export const rowsWritten = (changes: readonly Change[]): Transaction[] =>
  changes.flatMap(({ kind, row }) => (kind === 'transaction' && !row.deleted ? row : []));

/** The card that the entry charges, if it charges one. */
export function chargedCard(
  { mode, accountId }: Pick<EntryInput, 'mode' | 'accountId'>,
  accounts: Table<'account'>,
): Card | null {
  const account = accounts[accountId ?? ''];
  return (mode === 'expense' || mode === 'transfer') && account && isCard(account) ? account : null;
}

/** The amount that the form shows: the total, or one instalment of a plan that was entered while running. */
function amountAsked({ plan, rows }: Purchase): Minor {
  const [total, last] = [minorOf(plan.total), rows[rows.length - 1]];
  if (plan.firstIndex === 1) return total;
  return last && !plan.paidOffOn
    ? minorOf(last.amount)
    : Math.round(total / (plan.count - plan.firstIndex + 1));
}

/** Opening any instalment opens its whole purchase. */
export function purchaseInputOf(row: Transaction, purchase: Purchase, context: EntryContext): EntryInput {
  const { accountId, count, firstDate, firstIndex, total } = purchase.plan;
  const card = context.accounts[accountId];
  const amount = card ? decimalOf(amountAsked(purchase), card.currency) : total;
  return { ...inputOf({ ...row, amount, date: firstDate }, context), instalments: count, firstIndex };
}

function termsOf({ amount, date }: Transaction, { instalments: count, firstIndex: next }: Split): Terms {
  return next > 1
    ? runningTerms({ each: minorOf(amount), next, count, date })
    : { total: minorOf(amount), count, date };
}

function purchaseEdit(
  card: Card,
  before: Purchase,
  row: Transaction,
  split: Split,
  today: Day,
): Result<EntryEdit, TermsProblem> {
  const { plan } = before;
  const terms = termsOf(row, split);
  const details = { categoryId: row.categoryId, note: row.note };
  const replaced = replacePlan(card, before, terms, details);
  if (!replaced.ok) return replaced;
  if (card.id !== plan.accountId || row.date !== plan.firstDate || split.firstIndex !== plan.firstIndex)
    return accept({ changes: replaced.value, mustReplace: 'movedPurchase' });

  const amount = minorOf(row.amount);
  const { charged, lastCharged } = progressOf(before, today);
  const unchanged = amount === amountAsked(before) && terms.count === plan.count;
  const perInstalment = plan.firstIndex > 1 && terms.count > lastCharged;
  const wanted = perInstalment ? charged + amount * (terms.count - lastCharged) : terms.total;
  const total = unchanged ? minorOf(plan.total) : wanted;

  const edited = editPlan(card, before, { total, count: terms.count }, details, today);
  if (edited.ok) {
    const nothingToAsk = unchanged || charged === 0;
    return accept(
      nothingToAsk ? { changes: edited.value } : { changes: replaced.value, futureOnly: edited.value },
    );
  }
  const { error } = edited;
  const reason = error === 'noInstalmentsLeft' || error === 'countBelowPast' ? error : 'totalBelowPast';
  return accept({ changes: replaced.value, mustReplace: reason });
}

function editOf(
  row: Transaction,
  split: Split,
  stored: Stored,
  accounts: Table<'account'>,
  today: Day,
): Result<EntryEdit, TermsProblem> {
  const card = accounts[row.accountId ?? ''];
  if (split.instalments === 1 || row.type !== 'expense' || !card || !isCard(card)) {
    const single = put('transaction', row);
    return accept(
      stored.plan
        ? { changes: [...deletePlan(stored), single], mustReplace: 'noLongerSplit' }
        : { changes: [single] },
    );
  }
  if (stored.plan) return purchaseEdit(card, stored, row, split, today);

  const { categoryId, note, source } = row;
  const plan = newPlan(card, row.id, termsOf(row, split), { categoryId, note, source });
  if (!plan.ok) return plan;
  return accept({ changes: [...plan.value, ...stored.rows.map((old) => erase('transaction', old))] });
}

/** What saving the form writes. `row` is the form read as one entry, which `split` may make a plan of. */
export function entryEditOf(...entry: Parameters<typeof editOf>): Result<EntryEdit, EntryProblems> {
  const edit = editOf(...entry);
  return edit.ok
    ? edit
    : refuse({ amount: edit.error === 'tooLarge' ? edit.error : `plans.problems.${edit.error}` });
}

/** Notes on rows that an edit drops move to its first row, so that they stay with the purchase. */
export function notesFollowing(changes: readonly Change[], notes: Table<'note'>): Change[] {
  const transactionId = rowsWritten(changes)[0]?.id ?? null;
  return Object.values(notes)
    .filter((note) =>
      changes.some(({ kind, row }) => kind === 'transaction' && row.deleted && row.id === note.transactionId),
    )
    .map((note) => put('note', { ...note, transactionId }));
}

/** The card's outlook once the written rows have taken the place of the stored ones. */
export function entryOutlook(
  card: Card,
  ledger: Ledger,
  entry: { date: Day; written: readonly Transaction[]; stored: readonly Transaction[] },
  today: Day,
) {
  const charges = (rows: readonly Transaction[]) =>
    sumOfRows(rows.filter(({ accountId, type }) => accountId === card.id && type !== 'income'));
  const amount = charges(entry.written) - charges(entry.stored);
  return purchaseOutlook(card, ledger, { amount, date: entry.date }, today);
}
