import { plusDays } from '@cardfold/core/calendar';
import { isCard, positionOf } from '@cardfold/core/cards';
import { agendaOf } from '@cardfold/core/reminders';
import { erase, put, REPEATS } from '@cardfold/core/rows';
import { LANGUAGES } from '@cardfold/core/text';
import { faceOn } from '@cardfold/core/widget';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { aCard } from '../../../../../packages/core/test/card-builders';
import { aReminder } from '../../../../../packages/core/test/reminder-builders';
import { anAccount, anEntry, memoryServices, nextId, signedInApp } from '../../../test/support/device';
import { memoryWidget } from '../../../test/support/memory-widget';
import { changeUser } from '../actions/device';
import { saveEdit } from '../actions/edits';
import { selectBooks, selectOverview } from '../selectors/books';
import { selectFormats } from '../selectors/formats';
import { selectMainCurrency } from '../selectors/user';

const TODAY = '2027-03-10';
const bank = anAccount({ openingBalance: '500.00' });
const cards = [aCard(), aCard({ currency: 'TRY', statementDay: 'last', dueDay: 9 })];
const accounts = [bank, anAccount({ currency: 'USD' }), anAccount({ currency: 'CHF' }), ...cards];
const follower = aReminder(TODAY, { kind: 'card_payment', cardId: cards[0].id, followsStatement: true });

// Few ids, so that a step often edits or deletes what an earlier one made.
const someId = () => fc.constantFrom(...Array.from({ length: 5 }, nextId));
const day = fc.integer({ min: -60, max: 45 }).map((days) => plusDays(TODAY, days));
const amount = fc.integer({ min: 1, max: 150_000 }).map((minor) => (minor / 100).toFixed(2));
const entry = fc
  .tuple(
    fc.constantFrom(...accounts),
    amount,
    fc.record({ id: someId(), date: day }),
    fc.constantFrom('expense', 'income', 'transfer'),
  )
  .map(([account, sum, fields, type]) =>
    type === 'transfer'
      ? anEntry(bank, sum, { ...fields, type, toAccountId: cards[0].id, toAmount: sum })
      : anEntry(account, sum, { ...fields, type }),
  );
const reminder = fc.tuple(
  day,
  fc.record({ id: someId(), amount: fc.option(amount), repeat: fc.constantFrom(...REPEATS) }),
);
const step = fc.oneof(
  { weight: 5, arbitrary: entry.map((row) => ({ edit: [put('transaction', row)] })) },
  entry.map((row) => ({ edit: [erase('transaction', row)] })),
  reminder.map(([due, fields]) => ({ edit: [put('reminder', aReminder(due, fields))] })),
  fc.record({
    user: fc.record({
      mainCurrency: fc.constantFrom('EUR', 'JPY', 'CHF'),
      language: fc.constantFrom(...LANGUAGES),
    }),
  }),
  fc.constant({}),
);

/** What Home's own selectors give on a day, in the shape of the widget's face. */
function homeOn(now, today) {
  const state = { ...now, device: { ...now.device, today } };
  const [overview, books, { money }] = [selectOverview(state), selectBooks(state), selectFormats(state)];
  const figure = (name) => ({
    amount: money(overview[name], selectMainCurrency(state), { signed: name === 'net' }),
  });
  return {
    ...Object.fromEntries(['total', 'income', 'spending', 'net'].map((name) => [name, figure(name)])),
    unrated: overview.unrated.length > 0 ? expect.stringContaining(overview.unrated.join(', ')) : '',
    reminders: agendaOf(books, today)
      .slice(0, 2)
      .map((each) => ({
        link: `cardfold://reminders/${each.reminderId}`,
        amount: each.currency ? money(each.amount, each.currency) : '',
        urgency: each.day < today ? 'overdue' : each.day > today ? 'later' : 'today',
      })),
    cards: overview.holdings
      .filter(({ account }) => isCard(account))
      .map(({ account }) => {
        const { available, overdue, nextPayment } = positionOf(account, books.ledger, today);
        const bill = overdue ?? nextPayment;
        return {
          available: expect.stringContaining(money(available, account.currency)),
          overLimit: available < 0,
          payment: bill
            ? expect.stringContaining(` · ${money(bill.remaining, account.currency)}`)
            : expect.not.stringMatching(/\d/),
        };
      }),
  };
}

afterEach(() => void vi.useRealTimers());

test('after any run of edits the widget equals Home, today and on every day that it covers', async () => {
  // Some pauses end while a snapshot is half built.
  const steps = fc.array(fc.tuple(step, fc.constantFrom(0, 410, 565, 1000)), { minLength: 4, maxLength: 16 });
  vi.useFakeTimers();
  await fc.assert(
    fc.asyncProperty(steps, async (run) => {
      vi.clearAllTimers().setSystemTime(new Date(2027, 2, 10, 12));
      const widget = memoryWidget();
      const { store } = await signedInApp(
        { account: accounts, reminder: [follower] },
        memoryServices({ widget }),
      );
      let undo;
      for (const [{ edit = undo, user }, pause] of run) {
        if (user) await store.dispatch(changeUser(user));
        else if (edit) undo = await store.dispatch(saveEdit(edit));
        await vi.advanceTimersByTimeAsync(pause);
      }
      await vi.advanceTimersByTimeAsync(2000);
      for (let ahead = 0; ahead < 32; ahead++) {
        const today = plusDays(TODAY, ahead);
        expect(faceOn(widget.writes.at(-1), today)).toMatchObject(homeOn(store.getState(), today));
      }
    }),
    { numRuns: 20 },
  );
});
