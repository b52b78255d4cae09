import { plusDays } from '@cardfold/core/calendar';
import { editPlan, isCard, newPlan, payOffPlan, purchaseOf, replacePlan } from '@cardfold/core/cards';
import { deletionOf, mayEditEntry, readEntry } from '@cardfold/core/entry';
import { hasTransactions, rowsIn } from '@cardfold/core/ledger';
import { BLANK_ACCOUNT, BLANK_TRANSACTION, erase, put, UNSAVED } from '@cardfold/core/rows';
import * as books from '../../apps/mobile/src/store/selectors/books.ts';
import { isPrivate, PRIVATE } from './journal.ts';

// The edits that the screens offer, made from what one tab shows. Each gives its changes, or nothing
// when it has nothing to work on.

const TODAY = '2027-03-10';

export function viewOf({ store, newId }, dice) {
  const state = store.getState();
  const { userId, tables, ledger } = books.selectBooks(state);
  const own = (kind) => Object.values(tables[kind]).filter(({ ownerId }) => ownerId === userId);
  return { state, userId, tables, ledger, own, newId, dice };
}

const someText = ({ dice }) => `Çay ☕ №${dice.below(1e9)}`;
const someName = (view) => (view.dice.oneIn(3) ? PRIVATE : '') + someText(view);
const someDay = ({ dice }) => plusDays(TODAY, 20 - dice.below(400));
const someAmount = ({ dice }) => String(1 + dice.below(99_999));
const someAccount = ({ dice, state }, fits = () => true) =>
  dice.pick(books.selectWritableAccounts(state).filter(fits));

const someCategoryId = ({ dice, state }, account) => {
  const usable = books
    .selectCategories(state)
    .filter((each) => !each.foreign && (isPrivate(account) || !isPrivate(each)));
  return dice.pick(usable.slice(-6)).id;
};

/** Half the time one of the same few rows, so that devices often edit the same one. */
const contested = ({ dice }, rows) => dice.pick(dice.oneIn(2) ? rows.slice(0, 4) : rows);

function someEntry(view, fits = () => true) {
  const roles = books.selectRoles(view.state);
  return contested(
    view,
    rowsIn(view.ledger, {}, (row) => fits(row) && mayEditEntry(row, roles)),
  );
}

function addEntry(view, base = { ...BLANK_TRANSACTION, id: view.newId() }) {
  const account = someAccount(view);
  if (!account) return addAccount(view);
  const input = {
    mode: view.dice.pick(['expense', 'expense', 'income', 'refund', 'transfer', 'transfer']),
    amount: someAmount(view),
    accountId: account.id,
    toAccountId: someAccount(view, ({ id }) => id !== account.id)?.id,
    received: someAmount(view),
    categoryId: someCategoryId(view, account),
    date: someDay(view),
    note: someText(view),
  };
  const entry = readEntry(input, base, { accounts: view.tables.account, rates: null, locale: 'en' });
  return entry.ok && [put('transaction', entry.value)];
}

function changeEntry(view) {
  const entry = someEntry(view, ({ instalmentPlanId }) => instalmentPlanId === null);
  return entry && addEntry(view, entry);
}

function deleteEntry(view) {
  const entry = someEntry(view);
  return entry && deletionOf(entry, view);
}

const someTerms = (view) => ({
  total: 100 + view.dice.below(999_999),
  count: 2 + view.dice.below(7),
  date: someDay(view),
});
const someDetails = (view, card) => ({ categoryId: someCategoryId(view, card), note: someText(view) });

function addPlan(view) {
  const card = someAccount(view, isCard);
  return card && newPlan(card, view.newId(), someTerms(view), someDetails(view, card)).value;
}

function changePlan(view) {
  const plan = contested(view, Object.values(view.tables.instalmentPlan));
  const card = plan && someAccount(view, ({ id }) => id === plan.accountId);
  const before = card && purchaseOf(plan, view.ledger);
  if (!before) return null;
  const other = someAccount(view, isCard);
  return view.dice.pick([
    () => editPlan(card, before, someTerms(view), someDetails(view, card), plan.firstDate),
    () => replacePlan(other, before, someTerms(view), someDetails(view, other)),
    () => payOffPlan(card, before, plusDays(plan.firstDate, 20)),
  ])().value;
}

function addAccount(view) {
  if (view.own('account').filter(({ archived }) => !archived).length >= 6) return null;
  const card = { type: 'credit', creditLimit: '5000', statementDay: 15, dueDay: 25 };
  const account = {
    ...BLANK_ACCOUNT,
    id: view.newId(),
    name: someName(view),
    currency: view.dice.pick(['EUR', 'EUR', 'JPY', 'KWD']),
    openingBalance: '0',
    color: '#4F46E5',
    ...(view.dice.oneIn(2)
      ? { ...card, payFromAccountId: view.dice.pick(view.own('account'))?.id ?? null }
      : { type: 'debit' }),
  };
  return [put('account', account)];
}

function changeAccount(view) {
  const account = view.dice.pick(view.own('account'));
  if (!account) return null;
  if (!hasTransactions(account.id, view.ledger)) return [erase('account', account)];
  const name = (isPrivate(account) ? PRIVATE : '') + someText(view);
  return [put('account', { ...account, name, archived: view.dice.oneIn(3) })];
}

/** Adds, rewrites or deletes one of the user's own rows. */
const ownRow = (kind, fieldsOf) => (view) => {
  const stored = view.dice.oneIn(2) ? view.dice.pick(view.own(kind)) : undefined;
  if (stored && view.dice.oneIn(2)) return [erase(kind, stored)];
  const fields = fieldsOf(view, stored);
  return fields && [put(kind, { ...(stored ?? { ...UNSAVED, id: view.newId(), ownerId: null }), ...fields })];
};

const category = ownRow('category', (view, stored) => ({
  name: stored ? (isPrivate(stored) ? PRIVATE : '') + someText(view) : someName(view),
  kind: 'expense',
  icon: 'cafe',
}));

const goal = ownRow('goal', (view) => ({ name: someText(view), target: someAmount(view), currency: 'JPY' }));

const contribution = ownRow('goalContribution', (view) => {
  const goalId = view.dice.pick(view.own('goal'))?.id;
  return goalId && { goalId, amount: someAmount(view), date: someDay(view) };
});

const note = ownRow('note', (view) => ({ text: someText(view), transactionId: someEntry(view)?.id ?? null }));

export const EDITS = [
  [36, addEntry],
  [18, changeEntry],
  [8, deleteEntry],
  [6, addPlan],
  [8, changePlan],
  [5, addAccount],
  [4, changeAccount],
  [4, category],
  [3, goal],
  [4, contribution],
  [4, note],
];
