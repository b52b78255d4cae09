import { afterEach, describe, expect, test, vi } from 'vitest';
import { anEntry, ME, someBooks } from '../../test/builders.ts';
import { aCard, aPayment } from '../../test/card-builders.ts';
import { aReminder } from '../../test/reminder-builders.ts';
import {
  agendaOf,
  cardReminder,
  daysFrom,
  momentOf,
  reminderInputOf,
  reminderListOf,
  settleAllWaiting,
  settleThrough,
  standingAt,
  startOf,
  waitingCount,
  withDetails,
} from './index.ts';

const NO_BOOKS = someBooks({});

function series(first, repeat, length) {
  const days = daysFrom(first, repeat, first);
  return Array.from({ length }, () => days.next().value);
}

function standing(reminder, day, time) {
  const { waiting, next } = standingAt(reminder, NO_BOOKS, { day, time });
  return [waiting?.day, next?.day];
}

afterEach(() => vi.unstubAllEnvs());

describe('a series', () => {
  test.each([
    ['monthly', ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']],
    ['monthly', ['2028-01-30', '2028-02-29', '2028-03-30']],
    ['yearly', ['2028-02-29', '2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']],
    ['weekly', ['2027-12-27', '2028-01-03']],
    ['daily', ['2199-12-30', '2199-12-31', undefined]],
    ['none', ['2027-03-10', undefined]],
  ])('%s: %j', (repeat, days) => expect(series(days[0], repeat, days.length)).toEqual(days));

  test('keeps its time of day when the clocks change', () => {
    vi.stubEnv('TZ', 'Europe/Berlin');
    const utc = (time) =>
      series('2027-03-27', 'daily', 3).map((day) =>
        new Date(momentOf({ day, time })).toISOString().slice(11, 16),
      );
    expect(utc('09:00')).toEqual(['08:00', '07:00', '07:00']);
    expect(utc('02:30')).toEqual(['01:30', '01:30', '00:30']);
  });

  test('with only a moment, starts on the day and time that it is here', () => {
    vi.stubEnv('TZ', 'Europe/Istanbul');
    const pushed = aReminder('2000-01-01', {
      dueAt: '2027-03-15T21:30:00.000Z',
      dueDate: null,
      dueTime: null,
    });
    expect(startOf(pushed)).toEqual({ day: '2027-03-16', time: '00:30' });
  });
});

describe('a repeating reminder', () => {
  const rent = aReminder('2027-01-31', { repeat: 'monthly' });

  test('moves on when it fires, and waits', () => {
    expect(standing(rent, '2027-01-31', '08:59')).toEqual([undefined, '2027-01-31']);
    expect(standing(rent, '2027-01-31', '09:00')).toEqual(['2027-01-31', '2027-02-28']);
  });

  test('moves on once when it both fires and is settled, in either order and however often', () => {
    const twice = settleThrough(settleThrough(rent, '2027-01-31').row, '2027-01-31').row;
    for (const time of ['08:00', '10:00'])
      expect(standing(twice, '2027-01-31', time)).toEqual([undefined, '2027-02-28']);
  });

  test('keeps every missed date waiting until all are skipped, which spares one that is still to fire', () => {
    const now = { day: '2027-04-30', time: '08:00' };
    expect(waitingCount(rent, NO_BOOKS, now)).toBe(3);
    expect(standing(settleAllWaiting(rent, now).row, now.day, now.time)).toEqual([undefined, '2027-04-30']);
  });

  test('stays on the 31st when it is edited in February, unless its day is changed', () => {
    const paid = settleThrough(rent, '2027-01-31').row;
    const shown = reminderInputOf(paid, NO_BOOKS, '2027-02-10', 'en');
    const edited = (fields) =>
      withDetails(paid, { ...shown, amount: null, ...fields }, { day: shown.day, currency: 'EUR' });
    expect(standing(edited({ title: 'Flat', time: '18:00' }), '2027-03-01', '12:00')).toEqual([
      '2027-02-28',
      '2027-03-31',
    ]);
    expect(standing(edited({ day: '2027-01-15' }), '2027-03-01', '12:00')).toEqual([
      '2027-01-15',
      '2027-03-15',
    ]);
  });
});

test('the agenda puts an overdue reminder first for a week and last after that, and leaves out a paused one', () => {
  const books = someBooks({
    reminder: [
      aReminder('2027-04-01', { title: 'Rent' }),
      aReminder('2027-03-10', { title: 'Gas' }),
      aReminder('2027-03-11', { title: 'Paused', active: false }),
    ],
  });
  const titles = (day) => agendaOf(books, day).map(({ title }) => title);
  expect(titles('2027-03-17')).toEqual(['Gas', 'Rent']);
  expect(titles('2027-03-18')).toEqual(['Rent', 'Gas']);
});

describe("a card's own reminder", () => {
  const card = aCard();
  const reminder = cardReminder(card, ME, '2027-01-01');
  const due = (day, more = [], rows = {}) =>
    agendaOf(
      someBooks({
        account: [card],
        reminder: [reminder],
        transaction: [anEntry(card, '300.00'), ...more],
        ...rows,
      }),
      day,
    ).map(({ day, amount }) => [day, amount]);

  test('follows what is left of the statement, and goes quiet once it is paid', () => {
    expect(due('2027-03-20')).toEqual([['2027-03-25', 30_000]]);
    expect(due('2027-03-20', [aPayment(card, '100.00', '2027-03-18')])).toEqual([['2027-03-25', 20_000]]);
    expect(due('2027-03-20', [aPayment(card, '300.00', '2027-03-18')])).toEqual([]);
  });

  test('follows a due date that the bank moved', () => {
    const moved = { ...card, movedDates: { '2027-03': { closes: '2027-03-15', due: '2027-03-29' } } };
    expect(due('2027-03-20', [], { account: [moved] })).toEqual([['2027-03-29', 30_000]]);
  });

  test('carries what is unpaid to the next due date', () => {
    expect(due('2027-05-01')).toEqual([['2027-04-25', 30_000]]);
    expect(due('2027-04-05', [anEntry(card, '50.00', { date: '2027-03-26' })])).toEqual([
      ['2027-04-25', 35_000],
      ['2027-03-25', 30_000],
    ]);
  });

  test('brings a skipped debt back with the next statement', () => {
    expect(due('2027-03-27', [], { reminder: [settleThrough(reminder, '2027-03-25').row] })).toEqual([
      ['2027-04-25', 30_000],
    ]);
  });

  test('goes with its card', () => {
    const list = reminderListOf(someBooks({ reminder: [reminder] }), { day: '2027-03-20', time: '12:00' });
    expect(list).toEqual({ waiting: [], coming: [], resting: [] });
  });
});
