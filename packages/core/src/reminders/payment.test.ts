import { expect, test } from 'vitest';
import { anAccount, anEntry, ME, nextId, someBooks } from '../../test/builders.ts';
import { aCard, booksAfter, liveRows } from '../../test/card-builders.ts';
import { aReminder } from '../../test/reminder-builders.ts';
import { builtInCategoryId, rowsIn } from '../ledger/index.ts';
import {
  agendaOf,
  cardReminder,
  firstOpen,
  paymentFormSchema,
  paymentInputOf,
  payOccurrence,
} from './index.ts';

const TODAY = '2027-03-20';
const bank = anAccount();
const dollars = anAccount({ currency: 'USD' });
const card = aCard({ payFromAccountId: bank.id });
const accounts = [bank, dollars, card];

const booksWith = (reminder, transaction = []) =>
  someBooks({ account: accounts, reminder: [reminder], transaction });

/** The edit that the form gives, or its problems by field. */
function pay(books, typed = {}) {
  const [reminder] = Object.values(books.tables.reminder);
  const payable = { reminder, occurrence: firstOpen(reminder, books, TODAY), accounts };
  const input = { ...paymentInputOf(payable, books, TODAY, 'de'), ...typed };
  const { data, error } = paymentFormSchema(payable, input, 'de').safeParse(input);
  if (error) return Object.fromEntries(error.issues.map(({ path, message }) => [path[0], message]));
  return payOccurrence(payable, books, data).value;
}

const rent = aReminder('2027-03-19', {
  title: 'Flat',
  kind: 'rent',
  repeat: 'monthly',
  amount: '950.00',
  accountId: bank.id,
});

test('paying makes the expense and moves the reminder on, in one edit', () => {
  expect(pay(booksWith(rent))).toMatchObject([
    {
      row: {
        type: 'expense',
        accountId: bank.id,
        amount: '950.00',
        date: TODAY,
        note: 'Flat',
        source: 'reminder',
        categoryId: builtInCategoryId('housing'),
      },
    },
    { row: { id: rent.id, settledThrough: '2027-03-19' } },
  ]);
});

test('two devices that pay one date make one expense, and the next date makes another', () => {
  const books = booksWith(rent);
  const both = booksAfter(booksAfter(books, pay(books)), pay(books, { amount: '960,50' }));
  expect(rowsIn(both.ledger, {})).toMatchObject([{ amount: '960.50' }]);
  expect(agendaOf(both, TODAY)).toMatchObject([{ day: '2027-04-19' }]);
  expect(rowsIn(booksAfter(both, pay(both)).ledger, {})).toHaveLength(2);
});

test('with no account named, it is paid from a current account, and next time from whatever paid last', () => {
  const books = booksWith({ ...rent, accountId: null, currency: 'EUR' });
  expect(liveRows(pay(books))).toMatchObject([{ accountId: bank.id }]);
  const paidByCard = booksAfter(books, pay(books, { fromId: card.id }));
  expect(liveRows(pay(paidByCard))).toMatchObject([{ accountId: card.id }]);
});

test('a partner’s shared account is not offered before one’s own', () => {
  const reminder = { ...rent, accountId: null };
  const books = booksWith(reminder);
  const payable = {
    reminder,
    occurrence: firstOpen(reminder, books, TODAY),
    accounts: [anAccount({ ownerId: nextId() }), bank],
  };
  expect(paymentInputOf(payable, books, TODAY, 'de').fromId).toBe(bank.id);
});

test('euros are never booked as dollars', () => {
  expect(Object.keys(pay(booksWith(rent), { fromId: dollars.id }))).toEqual(['sent']);
  expect(liveRows(pay(booksWith(rent), { fromId: dollars.id, sent: '1055' }))).toMatchObject([
    { amount: '1055.00' },
  ]);
});

test('what is missing is asked for', () => {
  const bare = booksWith(aReminder(TODAY, { kind: 'card_payment' }));
  expect(pay(bare, { fromId: null })).toEqual({ fromId: 'noAccount', cardId: 'reminders.noCard' });
  expect(pay(bare, { fromId: card.id, cardId: card.id, amount: '5' })).toEqual({
    fromId: 'reminders.paysItself',
  });
  expect(pay(bare, { fromId: bank.id, cardId: card.id, amount: '0' })).toEqual({ amount: 'notPositive' });
});

test.each(['cardId', 'accountId'])('a card payment that names its card in %s is a transfer to it', (name) => {
  const books = booksWith(aReminder(TODAY, { kind: 'card_payment', amount: '90.00', [name]: card.id }));
  const transfer = { type: 'transfer', toAccountId: card.id, toAmount: '90.00', source: 'reminder' };
  expect(liveRows(pay(books))).toMatchObject([{ ...transfer, accountId: bank.id, amount: '90.00' }]);
  expect(liveRows(pay(books, { fromId: dollars.id, sent: '100' }))).toMatchObject([
    { ...transfer, amount: '100.00' },
  ]);
});

test('a statement can be paid in parts, and each part is one entry across devices', () => {
  const books = booksWith(cardReminder(card, ME, TODAY), [anEntry(card, '300.00')]);
  const partly = booksAfter(booksAfter(books, pay(books, { amount: '100' })), pay(books, { amount: '100' }));
  expect(agendaOf(partly, TODAY)).toMatchObject([{ amount: 20_000 }]);
  const fully = booksAfter(partly, pay(partly));
  expect(agendaOf(fully, TODAY)).toEqual([]);
  expect(
    rowsIn(fully.ledger, { from: TODAY })
      .map(({ amount }) => amount)
      .sort(),
  ).toEqual(['100.00', '200.00']);
});
