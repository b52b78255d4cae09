import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { anEntry, nextId, someBooks } from '../../test/builders.ts';
import { aCard, aPayment, booksAfter } from '../../test/card-builders.ts';
import { plusDays, shiftMonth } from '../calendar/index.ts';
import { effectOn, ledgerOf } from '../ledger/index.ts';
import { decimalOf, MAX_MINOR, minorOf, sumOf } from '../money/index.ts';
import * as cards from './index.ts';

const MONTH_DAYS = [...Array.from({ length: 28 }, (_, at) => at + 1), 'last'];
const months = (first, length) => Array.from({ length }, (_, at) => shiftMonth(first, at));

// Days at a month's edge are where periods go wrong, so they come up more often.
const monthDay = fc.oneof(fc.constantFrom(...MONTH_DAYS), fc.constantFrom(1, 28, 'last'));
const days = fc.record({ statementDay: monthDay, dueDay: monthDay });
/** Half a year around a leap day. */
const day = fc.nat(180).map((offset) => plusDays('2027-11-15', offset));
const terms = fc.record({
  total: fc.oneof(fc.integer({ min: 36, max: 700 }), fc.integer({ min: 36, max: MAX_MINOR })),
  count: fc.integer({ min: 2, max: 36 }),
  date: day,
});
const dateEdit = fc.oneof(
  fc.record({ month: fc.constantFrom(...months('2027-11', 8)), by: fc.integer({ min: -31, max: 31 }) }),
  fc.record({ days, how: fc.constantFrom('correction', 'fromNowOn'), today: day }),
);

const cardIn = (books) => Object.values(books.tables.account)[0];

function afterDateEdit(books, edit) {
  const card = cardIn(books);
  const closes = edit.month && plusDays(cards.usualDates(card, edit.month).closes, edit.by);
  const result = edit.month
    ? cards.moveDates(card, books, edit.month, { closes, due: plusDays(closes, 1) })
    : cards.changeDays(card, books, edit.days, edit.how, edit.today);
  return result.ok ? booksAfter(books, result.value) : books;
}

function expectTiling(cycle, span) {
  const periods = span.map((month) => cards.periodOf(cycle, month));
  const faulty = periods.filter(
    (period, at) =>
      period.opens > period.closes ||
      period.closes >= period.due ||
      (at > 0 && period.opens !== plusDays(periods[at - 1].closes, 1)) ||
      [period.opens, period.closes].some((end) => cards.periodHolding(cycle, end).month !== period.month),
  );
  expect(faulty).toEqual([]);
}

afterEach(() => vi.unstubAllEnvs());

test.each(MONTH_DAYS)('periods closing on day %s cover the calendar once', (statementDay) => {
  for (const dueDay of [1, statementDay, 28, 'last']) {
    expectTiling({ statementDay, dueDay }, months('2026-12', 28));
    expectTiling({ statementDay, dueDay }, months('2100-01', 4));
  }
});

test('periods cover the calendar once, whatever moves a row holds', () => {
  const moves = fc.dictionary(fc.constantFrom(...months('2027-12', 5)), fc.record({ closes: day, due: day }));
  fc.assert(
    fc.property(days, moves, (cycle, movedDates) =>
      expectTiling({ ...cycle, movedDates }, months('2027-10', 10)),
    ),
    { numRuns: 400 },
  );
});

test('instalments are positive, sum to the total and fall one to a period, however dates change', () => {
  fc.assert(
    fc.property(days, terms, fc.array(dateEdit, { maxLength: 6 }), fc.nat(6), (cycle, plan, edits, at) => {
      const id = nextId();
      let books = edits.slice(0, at).reduce(afterDateEdit, someBooks({ account: [aCard(cycle)] }));
      books = booksAfter(books, cards.newPlan(cardIn(books), id, plan).value);
      books = edits.slice(at).reduce(afterDateEdit, books);

      const { rows } = cards.purchaseOf(books.tables.instalmentPlan[id], books.ledger);
      const statementOf = ({ date }) => cards.periodHolding(cardIn(books), date).month;
      expect(rows.filter(({ amount }) => minorOf(amount) <= 0)).toEqual([]);
      expect(sumOf(rows, ({ amount }) => minorOf(amount))).toBe(plan.total);
      expect(rows.map(statementOf)).toEqual(months(statementOf(plan), plan.count));
      expectTiling(cardIn(books), months('2027-09', 14));
    }),
    { numRuns: 250 },
  );
});

test('new days from now on leave closed statements as they were, and close no other', () => {
  fc.assert(
    fc.property(days, fc.array(dateEdit, { maxLength: 4 }), days, day, (cycle, edits, next, today) => {
      const card = cardIn(edits.reduce(afterDateEdit, someBooks({ account: [aCard(cycle)] })));
      const closed = (each) =>
        months('2027-08', 12)
          .map((month) => cards.periodOf(each, month))
          .filter(({ closes }) => closes < today);
      expect(closed(cards.withDays(card, next, 'fromNowOn', today))).toEqual(closed(card));
    }),
    { numRuns: 400 },
  );
});

const history = fc.array(
  fc.record({
    kind: fc.constantFrom('expense', 'expense', 'income', 'payment'),
    minor: fc.integer({ min: 1, max: 90_000 }),
    date: fc.oneof(
      day,
      day.map((each) => plusDays(each, -400)),
    ),
  }),
  { maxLength: 25, size: 'max' },
);

const rowsOf = (card, entries) =>
  entries.map(({ kind, minor, date }) =>
    kind === 'payment'
      ? aPayment(card, decimalOf(minor, 'EUR'), date)
      : anEntry(card, decimalOf(minor, 'EUR'), { type: kind, date }),
  );

test('a position agrees with a sum over every row, before old months are loaded', () => {
  fc.assert(
    fc.property(days, history, day, (cycle, entries, today) => {
      const card = aCard({ ...cycle, minimumPercent: 20 });
      const rows = rowsOf(card, entries);
      const ledger = ledgerOf(rows);
      const loading = Object.fromEntries(
        Object.entries(ledger).map(([month, bucket]) => [
          month,
          month < shiftMonth(today.slice(0, 7), -3) ? { ...bucket, rows: null } : bucket,
        ]),
      );
      const owedThrough = (closes) =>
        Math.max(
          0,
          sumOf(rows, (row) => {
            const effect = effectOn(card.id, row);
            return row.date <= (effect < 0 ? closes : today) ? -effect : 0;
          }),
        );
      const late = months('2026-09', 24)
        .map((month) => cards.periodOf(card, month))
        .filter(({ due }) => due < today)
        .map(({ closes }) => owedThrough(closes));

      const position = cards.positionOf(card, loading, today);
      expect(position).toEqual(cards.positionOf(card, ledger, today));
      expect(position.used).toBe(owedThrough('2199-12-31'));
      expect(position.amountDue).toBe(owedThrough(cards.periodBefore(card, today).closes));
      expect(position.overdue?.remaining ?? 0).toBe(Math.max(...late));
      expect(Math.min(...Object.values(position.split))).toBeGreaterThanOrEqual(0);
      expect(sumOf(Object.values(position.split), (part) => part)).toBe(position.used);
    }),
    { numRuns: 300 },
  );
});

test('results are the same in any time zone', () => {
  // Both ends of the date line, half-hour shifts, and clocks that change at midnight.
  const zones = [
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
    'Australia/Lord_Howe',
    'America/Santiago',
    'America/Havana',
  ];
  const samples = fc
    .sample(fc.tuple(days, terms, history, fc.array(dateEdit, { maxLength: 3 }), day), 40)
    .map(([cycle, plan, entries, ...rest]) => {
      const card = aCard(cycle);
      return [card, nextId(), plan, rowsOf(card, entries), ...rest];
    });
  const resultsIn = (zone) => {
    vi.stubEnv('TZ', zone);
    expect(new Date().getTimezoneOffset() === 0).toBe(zone === 'UTC');
    return samples.map(([card, id, plan, transaction, edits, today]) => {
      const start = booksAfter(
        someBooks({ account: [card], transaction }),
        cards.newPlan(card, id, plan).value,
      );
      const books = edits.reduce(afterDateEdit, start);
      return JSON.stringify([
        books,
        cards.positionOf(cardIn(books), books.ledger, today),
        cards.comingStatements(cardIn(books), books.ledger, today),
      ]);
    });
  };
  const expected = resultsIn('UTC');
  for (const zone of zones) expect(resultsIn(zone), zone).toEqual(expected);
});
