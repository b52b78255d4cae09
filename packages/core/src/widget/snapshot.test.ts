import { expect, test } from 'vitest';
import { anAccount, anEntry, nextId, someBooks } from '../../test/builders.ts';
import { aCard } from '../../test/card-builders.ts';
import { aReminder } from '../../test/reminder-builders.ts';
import { noonOf } from '../calendar/index.ts';
import { addsNothing, faceOn, snapshotOf, widgetEntries } from './index.ts';

const NOON = noonOf('2027-03-10').getTime();
const bank = anAccount({ openingBalance: '1000.00' });
const card = aCard();
const rows = {
  account: [bank, card],
  transaction: [
    anEntry(bank, '500.00', { type: 'income' }),
    anEntry(card, '200.00'),
    anEntry(card, '70.00', { date: '2027-04-10' }),
  ],
  reminder: [
    aReminder('2027-03-11', { title: 'Rent', amount: '800.00', repeat: 'none' }),
    aReminder('2027-03-20', { title: 'Gym', repeat: 'none' }),
    aReminder('2027-03-28', { title: 'Water', repeat: 'none' }),
  ],
};

const say = (phrase, values = {}) =>
  [phrase.split('.').slice(1).join('.'), ...Object.values(values)].join(' ');
const snapshot = (changed = {}, now = NOON) =>
  snapshotOf(
    widgetEntries(
      {
        books: someBooks(rows),
        valuation: { currency: 'EUR', rates: null },
        showAmounts: true,
        locale: 'en-GB',
        say,
        ...changed,
      },
      now,
    ),
  );

test('the month turns over on the 1st', () => {
  const figuresOn = (day) =>
    ['total', 'income', 'spending', 'net'].map((name) => faceOn(snapshot(), day)[name].amount);
  expect(figuresOn('2027-03-31')).toEqual(['€1,230.00', '€500.00', '€200.00', '+€300.00']);
  expect(figuresOn('2027-04-01')).toEqual(['€1,230.00', '€0.00', '€70.00', '−€70.00']);
  expect(faceOn(snapshot(), '2027-04-01').net.label).toBe('monthNet April');
});

test.each([
  ['2027-03-10', ['Rent, tomorrow, €800.00', 'Gym, 20 Mar']],
  ['2027-03-11', ['Rent, today, €800.00', 'Gym, 20 Mar']],
  ['2027-03-12', ['Rent, due.overdue, €800.00', 'Gym, 20 Mar']],
  ['2027-03-19', ['Gym, tomorrow', 'Water, 28 Mar']],
])('reminders move on by themselves: %s', (day, lines) => {
  expect(faceOn(snapshot(), day).reminders.map(({ spoken }) => spoken)).toEqual(lines);
});

test.each([
  ['2027-03-10', 'due.later 25 Mar · €200.00', 'later'],
  ['2027-03-24', 'due.tomorrow 25 Mar · €200.00', 'later'],
  ['2027-03-25', 'due.today 25 Mar · €200.00', 'today'],
  ['2027-03-26', 'due.overdue 25 Mar · €200.00', 'overdue'],
])('a card shows its limit and next payment: %s', (day, payment, urgency) => {
  expect(faceOn(snapshot(), day).cards).toMatchObject([
    {
      available: 'amountAvailable €730.00',
      used: 0.27,
      payment,
      urgency,
      link: `cardfold://accounts/${card.id}`,
    },
  ]);
});

test('it says when it was made, and gives way to a notice when it runs out', () => {
  expect(faceOn(snapshot(), '2027-03-09').updated).toBe('updated 12:00');
  expect(faceOn(snapshot(), '2027-04-10').updated).toBe('updated 10 Mar');
  expect(faceOn(snapshot(), '2027-04-11').title).toBe('outdated.title');
});

test('a currency without a rate is named, and another person’s card is left out', () => {
  const account = [
    bank,
    anAccount({ currency: 'USD', openingBalance: '5.00' }),
    aCard({ ownerId: nextId() }),
  ];
  expect(snapshot({ books: someBooks({ account }) }).entries[0].face).toMatchObject({
    total: { amount: '€1,000.00' },
    unrated: 'unrated USD',
    cards: [],
  });
});

test('hidden amounts are nowhere in the snapshot, whatever they are', () => {
  const richer = someBooks({
    account: [
      { ...bank, openingBalance: '99.00' },
      { ...card, creditLimit: '10.00' },
    ],
    transaction: rows.transaction.map((row) => ({ ...row, amount: '4321.00' })),
    reminder: rows.reminder.map((row) => ({ ...row, amount: '1.00', currency: 'EUR' })),
  });
  expect(snapshot({ showAmounts: false, books: richer })).toEqual(snapshot({ showAmounts: false }));
  expect(JSON.stringify(snapshot({ showAmounts: false }))).not.toContain('€');
});

test('it keeps only the days that differ, and nothing that a property list refuses', () => {
  const days = snapshot({ books: someBooks({ account: [bank] }) }).entries.map(({ day }) => day);
  expect(days).toEqual(['2027-03-10', '2027-03-11', '2027-04-01', '2027-04-11']);
  const books = someBooks({ ...rows, account: [bank, card, aCard({ creditLimit: '0.00' })] });
  expect(JSON.stringify(snapshot({ books }))).not.toContain('null');
});

test('a later time alone adds nothing, but a change on a coming day does', () => {
  expect(addsNothing(snapshot({}, NOON + 60_000), snapshot())).toBe(true);
  const books = someBooks({ ...rows, reminder: rows.reminder.slice(0, 2) });
  expect(addsNothing(snapshot({ books }), snapshot())).toBe(false);
});
