import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { anAccount, anEntry, ME, nextId, someBooks } from '../../test/builders.ts';
import { monthOf, plusDays } from '../calendar/index.ts';
import { findEntries, NONE, overviewOf, patchLedger, turnoverOf } from '../ledger/index.ts';
import { convert, decimalOf, sumOf } from '../money/index.ts';
import {
  changeOf,
  PERIOD_UNITS,
  periodAfter,
  periodAround,
  periodBefore,
  reportOf,
  slicesOf,
} from './index.ts';

const rates = { base: 'USD', rates: { EUR: 0.9137, TRY: 32.17, JPY: 151.3, KWD: 0.307 }, fetchedAt: '' };
const IN_EUROS = { currency: 'EUR', rates };
const [PARTNER, BUDGET] = [nextId(), nextId()];
const amountOf = (lines) => sumOf(lines, ({ amount }) => amount);
const monthReport = (books, day, side = 'spending') =>
  reportOf(books, IN_EUROS, { period: periodAround(day, 'month'), side });

describe('periods', () => {
  it.each([
    ['2027-03-10', 'week', 1, '2027-03-08', '2027-03-14', '2027-03-01'],
    ['2027-03-14', 'week', 0, '2027-03-14', '2027-03-20', '2027-03-07'],
    ['2027-01-01', 'week', 6, '2026-12-26', '2027-01-01', '2026-12-19'],
    ['2028-03-31', 'month', 1, '2028-03-01', '2028-03-31', '2028-02-01'],
    ['2028-03-01', 'day', 1, '2028-03-01', '2028-03-01', '2028-02-29'],
    ['2029-06-15', 'year', 1, '2029-01-01', '2029-12-31', '2028-01-01'],
  ])('finds for %s its %s (weeks from day %i) and the one before', (day, unit, first, from, to, before) => {
    const period = periodAround(day, unit, first);
    expect(period).toEqual({ unit, from, to });
    expect(periodBefore(period)).toEqual({ unit, from: before, to: plusDays(from, -1) });
    expect(periodAfter(periodBefore(period))).toEqual(period);
  });
});

describe('a report', () => {
  const [bank, cash] = [anAccount(), anAccount()];
  const books = someBooks({
    account: [bank, cash],
    transaction: [
      anEntry(bank, '200.00', { categoryId: 'rent' }),
      ...[
        ['350.00', { categoryId: 'food' }],
        ['10.00', {}],
        ['60.00', { type: 'income', refund: true, categoryId: 'shoes' }],
        ['900.00', { type: 'income' }],
        ['70.00', { type: 'transfer', toAccountId: cash.id, toAmount: '70.00' }],
        ['5.00', { adjustment: true }],
      ].map(([amount, fields]) => anEntry(bank, amount, { date: '2027-04-02', ...fields })),
    ],
  });
  const april = monthReport(books, '2027-04-30');

  it('nets off refunds and leaves out transfers and adjustments', () => {
    expect(april).toMatchObject({ amount: 30000, previous: 20000 });
    expect(monthReport(books, '2027-04-30', 'income').amount).toBe(90000);
  });

  it('gives the change, with no percentage from zero and the right sign from below it', () => {
    expect(changeOf(april)).toEqual({ difference: 10000, fraction: 0.5 });
    expect(changeOf(monthReport(books, '2027-03-01'))).toEqual({ difference: 20000, fraction: null });
    expect(changeOf({ amount: 100, previous: -100 }).fraction).toBe(2);
  });

  it('lists a category below zero, and one used only before, without a share or a slice', () => {
    expect(april.categories.map(({ id, amount, share }) => [id, amount, share])).toEqual([
      ['food', 35000, 35 / 36],
      [NONE, 1000, 1 / 36],
      ['shoes', -6000, null],
      ['rent', 0, null],
    ]);
    expect(slicesOf(april.categories, 8).map(({ ids }) => ids)).toEqual([['food'], [NONE]]);
    expect(slicesOf(april.categories, 1)).toEqual([{ ids: ['food', NONE], amount: 36000 }]);
  });

  it('follows an edit to a month that it has already counted', () => {
    const ledger = patchLedger(books.ledger, new Map(), [anEntry(cash, '0.01', { date: '2027-04-30' })]);
    expect(monthReport({ ...books, ledger }, '2027-04-01').amount).toBe(30001);
  });

  it('names a currency without a rate instead of counting it', () => {
    const francs = anAccount({ currency: 'CHF' });
    const mixed = someBooks({
      account: [bank, francs],
      transaction: [anEntry(bank, '1.00'), anEntry(francs, '9.00')],
    });
    expect(monthReport(mixed, '2027-03-01')).toMatchObject({
      amount: 100,
      unrated: ['CHF'],
      filter: { accountIds: [bank.id] },
    });
  });
});

describe('any report, across currencies', () => {
  const accounts = ['EUR', 'USD', 'TRY', 'JPY', 'KWD', 'CHF', 'USD'].map((currency, at) =>
    anAccount({ currency, ownerId: at === 6 ? PARTNER : ME, budgetId: at > 2 ? BUDGET : null }),
  );
  const anyDay = fc.integer({ min: -40, max: 40 }).map((days) => plusDays('2027-01-01', days));
  const anyEntry = fc
    .record({
      account: fc.constantFrom(...accounts),
      minor: fc.integer({ min: 1, max: 2_000_000_000 }),
      kind: fc.constantFrom(
        {},
        {},
        { type: 'income' },
        { type: 'income', refund: true },
        { type: 'transfer' },
      ),
      date: anyDay,
      categoryId: fc.constantFrom('a', 'b', 'c', null),
      createdBy: fc.constantFrom(ME, PARTNER, null),
    })
    .map(({ account, minor, kind, ...rest }) =>
      anEntry(account, decimalOf(minor, account.currency), { ...kind, ...rest }),
    );
  const anyBooks = fc
    .array(anyEntry, { maxLength: 150, size: 'max' })
    .map((transaction) => someBooks({ account: accounts, transaction }));
  const anyValuation = fc.record({
    currency: fc.constantFrom('EUR', 'JPY', 'KWD'),
    rates: fc.option(fc.constant(rates)),
  });
  const anyQuery = fc.record({
    period: fc.tuple(anyDay, fc.constantFrom(...PERIOD_UNITS)).map(([day, unit]) => periodAround(day, unit)),
    side: fc.constantFrom('spending', 'income'),
    budgetId: fc.constantFrom(undefined, BUDGET),
  });
  const forAnyReport = (check) =>
    fc.assert(
      fc.property(anyBooks, anyValuation, anyQuery, (books, valuation, query) => {
        check(reportOf(books, valuation, query), books, valuation);
      }),
    );

  it('has bars, categories, accounts and members that each add up to its total', () =>
    forAnyReport((report) => {
      expect(amountOf(report.period.unit === 'day' ? report.bars.slice(-1) : report.bars)).toBe(
        report.amount,
      );
      for (const lines of [report.categories, report.accounts, report.members]) {
        expect(amountOf(lines)).toBe(report.amount);
        expect(sumOf(lines, ({ previous }) => previous)).toBe(report.previous);
      }
    }));

  it('has figures that are the worth of the rows behind them, to a unit for each account and month', () =>
    forAnyReport((report, { ledger }, valuation) => {
      const expectWorth = (amount, narrow, slack) => {
        const rows = findEntries(ledger, { ...report.filter, ...narrow });
        const used = accounts.filter(({ id }) => rows.some((row) => row.accountId === id));
        const worth = sumOf(used, ({ id, currency }) => {
          const turnover = sumOf(rows, (row) => (row.accountId === id ? turnoverOf(row) : 0));
          return convert(turnover, currency, valuation.currency, valuation.rates) ?? NaN;
        });
        const foreign = used.filter(({ currency }) => currency !== valuation.currency);
        const months = new Set(rows.map(({ date }) => monthOf(date))).size;
        const roundings = report.period.unit === 'year' && months > 1 ? months : slack;
        expect(Math.abs(amount - worth)).toBeLessThanOrEqual(roundings * foreign.length);
      };
      expectWorth(report.amount, {}, 0);
      for (const { id, amount } of report.accounts) expectWorth(amount, { accountIds: [id] }, 0);
      for (const { id, amount } of report.categories) expectWorth(amount, { categoryIds: [id] }, 1);
      for (const { id, amount } of report.members) expectWorth(amount, { memberId: id }, 1);
      for (const { period, amount } of report.bars) expectWorth(amount, period, 1);
    }));

  it('compares with exactly what the report before it shows', () =>
    forAnyReport((report, books, valuation) => {
      const before = reportOf(books, valuation, { ...report, period: periodBefore(report.period) });
      expect(report.previous).toBe(before.amount);
      for (const { id, amount } of before.categories)
        expect(report.categories.find((line) => line.id === id)?.previous ?? 0).toBe(amount);
    }));

  it('agrees with Home about a month of the user’s own accounts, also as a year’s bar', () =>
    forAnyReport(({ period: { from }, side }, books, valuation) => {
      const { amount } = reportOf(books, valuation, { period: periodAround(from, 'month'), side });
      const { bars } = reportOf(books, valuation, { period: periodAround(from, 'year'), side });
      expect(amount).toBe(overviewOf(books, valuation, from)[side]);
      expect(bars.find(({ period }) => monthOf(period.from) === monthOf(from)).amount).toBe(amount);
    }));
});
