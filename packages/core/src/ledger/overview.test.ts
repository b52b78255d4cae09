import { expect, test } from 'vitest';
import { anAccount, anEntry, nextId, someBooks } from '../../test/builders.ts';
import { overviewOf } from './index.ts';

const main = { currency: 'EUR', rates: { base: 'USD', rates: { EUR: 0.9 }, fetchedAt: '' } };
const overview = (rows) => overviewOf(someBooks(rows), main, '2027-03-10');

test('the month counts refunds against spending, and neither transfers nor adjustments', () => {
  const [bank, card] = [anAccount(), anAccount({ type: 'credit' })];
  const transaction = [
    anEntry(bank, '1000.00', { type: 'income' }),
    anEntry(card, '120.00'),
    anEntry(card, '45.00', { type: 'income', refund: true }),
    anEntry(bank, '75.00', { type: 'transfer', toAccountId: card.id, toAmount: '75.00' }),
    anEntry(bank, '5.00', { adjustment: true }),
    anEntry(bank, '20.00', { date: '2027-04-01' }),
  ];
  expect(overview({ account: [bank, card], transaction })).toMatchObject({
    total: 90000,
    income: 100000,
    spending: 7500,
    net: 92500,
    usesRates: false,
  });
});

test('each account is rounded once, so the rows add up to the total', () => {
  const account = [1, 2, 3].map(() => anAccount({ currency: 'USD', openingBalance: '0.05' }));
  const { holdings, total } = overview({ account });
  expect([holdings.map(({ value }) => value), total]).toEqual([[5, 5, 5], 15]);
});

test('an account without a rate is named and left out', () => {
  const roubles = anAccount({ currency: 'RUB', openingBalance: '500.00' });
  expect(overview({ account: [roubles], transaction: [anEntry(roubles, '1.00')] })).toMatchObject({
    total: 0,
    spending: 0,
    unrated: ['RUB'],
    holdings: [{ balance: 49900, value: null }],
  });
});

test('other people’s accounts have their own subtotal', () => {
  const budget = { id: nextId(), name: 'Household' };
  const theirs = anAccount({ ownerId: nextId(), budgetId: budget.id, openingBalance: '70.00' });
  const rows = {
    budget: [budget],
    account: [theirs, anAccount({ openingBalance: '1.00' })],
    transaction: [anEntry(theirs, '20.00')],
  };
  expect(overview(rows)).toMatchObject({ total: 100, spending: 0, shared: [{ budget, total: 5000 }] });
});

test('an archived account is listed only while it holds money', () => {
  const account = ['0.00', '3.00'].map((openingBalance) => anAccount({ archived: true, openingBalance }));
  expect(overview({ account })).toMatchObject({ total: 300, holdings: [{ balance: 300 }] });
});
