import { describe, expect, test } from 'vitest';
import { anAccount, anEntry, nextId, someBooks } from '../../test/builders.ts';
import { aDraft, MINUTE, NOON, WALLET } from '../../test/draft-builders.ts';
import { BUILT_IN_CATEGORIES, builtInCategoryId } from '../ledger/index.ts';
import { reviewDrafts, withChoice } from './index.ts';

const cash = anAccount({ name: 'Cash', type: 'cash' });
const everyday = anAccount({ name: 'Everyday' });
const visa = anAccount({ name: 'Visa', type: 'credit', last4: '4821' });
const lira = anAccount({ name: 'Lira', currency: 'TRY' });
const ACCOUNTS = [cash, everyday, visa, lira];

const reviewAll = (
  drafts,
  { accounts = ACCOUNTS, choices = [], categories = BUILT_IN_CATEGORIES, ...rows } = {},
) =>
  reviewDrafts(drafts, {
    books: someBooks({ account: accounts, ...rows }),
    accounts,
    categories,
    choices,
    mainCurrency: 'EUR',
    today: '2027-03-10',
  });
const review = (draft, context?) => reviewAll([draft], context)[0];

test('the app’s own name is no merchant', () => {
  expect(aDraft({ merchant: 'IS BANKASI' }).merchant).toBeNull();
});

test('a sum without a currency is in its account’s, with that currency’s decimals', () => {
  const draft = aDraft({ amount: '1200.00', currency: null });
  expect(review(draft, { accounts: [anAccount({ currency: 'JPY' })] }).paid).toEqual({
    minor: 1200,
    currency: 'JPY',
  });
  expect(review(draft, { accounts: [] }).paid).toEqual({ minor: 120_000, currency: 'EUR' });
});

describe('the suggested account', () => {
  const chose = (account, fields = {}, choices = []) => withChoice(choices, aDraft(fields), account.id);
  const twoCards = chose(lira, { cardLast4: '2222' }, chose(visa, { cardLast4: '1111' }));
  const twoCurrencies = chose(visa, {}, chose(lira, { currency: 'TRY' }));

  test.each([
    [
      'follows the card ending before all else',
      { cardLast4: '4821', currency: 'TRY' },
      chose(everyday),
      visa,
    ],
    ['then what was chosen for that app', { currency: 'TRY' }, chose(visa), visa],
    ['but not for another app', { app: WALLET }, chose(visa), everyday],
    ['then the currency', { currency: 'TRY' }, [], lira],
    ['is a credit card for instalments', { instalments: 3 }, chose(everyday), visa],
    ['is not cash', { currency: 'USD' }, [], everyday],
    ['tells apart two cards in one app', { cardLast4: '1111' }, twoCards, visa],
    ['tells apart two currencies in one app', { currency: 'TRY' }, twoCurrencies, lira],
    ['follows the latest choice', {}, chose(lira, {}, chose(visa)), lira],
    ['forgets an account that is gone', {}, chose(anAccount()), everyday],
  ])('%s', (_, fields, choices, expected) => {
    expect(review(aDraft(fields), { choices }).account).toBe(expected);
  });

  test('gives way to the user’s edit', () => {
    expect(review({ ...aDraft({ cardLast4: '4821' }), accountId: cash.id }).account).toBe(cash);
  });
});

describe('the suggested category', () => {
  const noted = (note, key, date = '2027-02-01') =>
    anEntry(everyday, '9.00', { note, date, categoryId: builtInCategoryId(key) });
  const transaction = [
    noted('REWE Markt Berlin', 'groceries'),
    noted('Uber', 'transport'),
    noted('Uber Eats', 'dining', '2027-02-02'),
    noted('Lunch at Şişçi', 'dining'),
    noted('ООО Аптека', 'health'),
    noted('PayPal Spotify', 'bills'),
    noted('PayPal Spotify', 'leisure', '2027-03-01'),
    { ...noted('Acme', 'salary'), type: 'income' },
  ];

  test.each([
    ['Rewe Hamburg', 'expense', 'groceries'],
    ['UBER *TRIP', 'expense', 'transport'],
    ['UBER *EATS', 'expense', 'dining'],
    ['SISCI', 'expense', 'dining'],
    ['АПТЕКА', 'expense', 'health'],
    ['Spotify', 'expense', 'leisure'],
    ['REWE', 'refund', 'groceries'],
    ['ACME GmbH', 'income', 'salary'],
    ['ACME Store', 'expense', 'other'],
    ['Zoo Berlin', 'expense', 'other'],
    ['PayPal Ikea', 'expense', 'other'],
    [null, 'income', 'otherIncome'],
  ])('for %s (%s) is %s', (merchant, kind, key) => {
    expect(review(aDraft({ merchant, kind }), { transaction }).categoryId).toBe(builtInCategoryId(key));
  });

  test('is never a hidden one', () => {
    const categories = BUILT_IN_CATEGORIES.map((each) => ({ ...each, hidden: each.key === 'groceries' }));
    expect(review(aDraft({ merchant: 'REWE' }), { transaction, categories }).categoryId).toBe(
      builtInCategoryId('other'),
    );
  });
});

describe('an entry that is already there', () => {
  const approved = (at) => ({ id: aDraft({ at }).id, source: 'notification' });

  test.each([
    ['typed that day', everyday, {}, true],
    ['typed a day late, on another account', visa, { date: '2027-03-11' }, true],
    [
      'typed as a transfer to cash',
      everyday,
      { type: 'transfer', toAccountId: cash.id, toAmount: '3.50' },
      true,
    ],
    ['typed by another member on that account', everyday, { createdBy: nextId() }, true],
    ['approved from another app’s notification of it', everyday, approved(NOON - MINUTE), true],
    ['the coffee approved an hour before', everyday, approved(NOON - 60 * MINUTE), false],
    ['two days before', everyday, { date: '2027-03-08' }, false],
    ['of another amount', everyday, { amount: '3.51' }, false],
    ['in another currency', lira, {}, false],
    ['income', everyday, { type: 'income' }, false],
    ['another member’s, on another account', visa, { createdBy: nextId() }, false],
  ])('%s', (_, account, fields, matches) => {
    const row = anEntry(account, '3.50', fields);
    expect(review(aDraft(), { transaction: [row] }).twin).toBe(matches ? row : null);
  });

  test('in instalments matches by its total', () => {
    const plan = { id: nextId(), total: '600.00' };
    const first = anEntry(visa, '200.00', { instalmentPlanId: plan.id, instalmentIndex: 1 });
    const rows = { instalmentPlan: [plan], transaction: [first] };
    expect(review(aDraft({ amount: '600.00' }), rows).twin).toBe(first);
    expect(review(aDraft({ amount: '200.00' }), rows).twin).toBeNull();
  });

  test('answers for one draft only, of its own day first', () => {
    const row = anEntry(everyday, '3.50');
    const drafts = [24, 1, 0].map((hours) => aDraft({ at: NOON + hours * 60 * MINUTE }));
    expect(reviewAll(drafts, { transaction: [row] }).map(({ twin }) => twin)).toEqual([null, row, null]);
  });
});
