import { erase, put } from '@cardfold/core/rows';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { aCard, aPayment } from '../../../../../packages/core/test/card-builders';
import { aReminder } from '../../../../../packages/core/test/reminder-builders';
import { anAccount, anEntry, memoryServices, signedInApp, startedApp } from '../../../test/support/device';
import { memoryNotifier } from '../../../test/support/memory-notifier';
import { chooseLanguage } from '../actions/device';
import { saveEdit } from '../actions/edits';
import { choosePin, removeLock } from '../actions/lock';
import { askToNotify } from '../actions/reminders';
import { endSession } from '../actions/session';
import { syncNow } from '../actions/sync';

const bank = anAccount();
const rent = aReminder('2027-04-01', { title: 'Flat', kind: 'rent', repeat: 'monthly', amount: '950.00' });
const gas = aReminder('2027-03-10', { title: 'Gas', time: '12:30', amount: '40.00' });

beforeEach(() => void vi.useFakeTimers({ now: new Date(2027, 2, 10, 12) }));
afterEach(() => void vi.useRealTimers());

const settled = () => vi.advanceTimersByTimeAsync(1000);

async function phoneWith(rows = { account: [bank], reminder: [rent, gas] }, notifier = memoryNotifier()) {
  const { store, services } = await signedInApp(rows, memoryServices({ notifier }));
  await settled();
  const act = async (thunk) => {
    notifier.calls.length = 0;
    await store.dispatch(thunk);
    await settled();
  };
  const bodies = () => [...notifier.pending.values()].map(({ body }) => body).sort();
  return { store, services, notifier, act, bodies };
}

test('only what changed is rewritten', async () => {
  const { notifier, act, bodies } = await phoneWith();
  expect(bodies()).toEqual(['Bill due today · €40.00', 'Rent due today · €950.00']);
  await act(saveEdit([put('transaction', anEntry(bank, '5.00'))]));
  expect(notifier.calls).toEqual([]);
  await act(saveEdit([put('reminder', { ...rent, amount: '990.00' })]));
  expect(notifier.calls).toEqual(['schedule Flat']);
  await act(saveEdit([erase('reminder', gas)]));
  expect(notifier.calls).toEqual(['cancel Gas']);
  await act(chooseLanguage('de'));
  expect(bodies()).toEqual(['Miete heute fällig · 990,00\u00a0€']);
});

test('every start schedules everything again', async () => {
  const { notifier, services } = await phoneWith();
  notifier.calls.length = 0;
  await startedApp(services);
  await settled();
  expect(notifier.calls).toEqual(['schedule Gas', 'schedule Flat']);
});

test('a reminder saved just before leaving is scheduled without any timer', async () => {
  const { store, services, notifier } = await phoneWith({});
  await store.dispatch(saveEdit([put('reminder', gas)]));
  services.presence.setInFront(false);
  vi.clearAllTimers();
  await vi.advanceTimersByTimeAsync(0);
  expect(notifier.pending.size).toBe(1);
});

test('an alarm that the system is late with is not cancelled', async () => {
  const { notifier, act } = await phoneWith();
  vi.setSystemTime(new Date(2027, 2, 10, 12, 35));
  await act(saveEdit([erase('reminder', rent)]));
  expect(notifier.calls).toEqual(['cancel Flat']);
});

test('with a lock no notification shows an amount, after a restart either', async () => {
  const { notifier, services, act, bodies } = await phoneWith();
  await act(choosePin('2580'));
  expect(notifier.calls).toContain('dismissAll');
  expect(bodies()).toEqual(['Bill due today', 'Rent due today']);

  const schedule = vi.spyOn(notifier, 'schedule');
  await startedApp(services);
  await settled();
  expect(schedule.mock.calls.map(([{ body }]) => body)).toEqual(['Bill due today', 'Rent due today']);
  await act(removeLock());
  expect(bodies()[0]).toContain('€40.00');
});

test.each(['signing out', 'a 401'])('%s clears pending and showing notifications', async (cause) => {
  const { notifier, services, act, bodies } = await phoneWith();
  services.backend.failure = 'signedOut';
  await act(cause === 'a 401' ? syncNow() : endSession('signedOut'));
  expect(bodies()).toEqual([]);
  expect(notifier.calls).toContain('dismissAll');
});

test("a card's notifications follow its payments", async () => {
  const card = aCard({ statementDay: 5, dueDay: 15 });
  const { notifier, act, bodies } = await phoneWith({
    account: [bank, card],
    transaction: [anEntry(card, '300.00', { date: '2027-03-01' })],
    reminder: [aReminder('2027-01-01', { kind: 'card_payment', cardId: card.id, followsStatement: true })],
  });
  const pay = (amount) =>
    act(saveEdit([put('transaction', { ...aPayment(card, amount, '2027-03-10'), accountId: bank.id })]));
  await pay('100.00');
  expect([...notifier.pending.values()][0]).toMatchObject({
    title: 'Visa',
    day: '2027-03-15',
    body: 'Card payment due today · €200.00',
  });
  await pay('200.00');
  expect(bodies()).toEqual([]);
});

test('scheduling waits for the permission, and a refusal by the system is shown and tried again', async () => {
  const { store, services, notifier, act, bodies } = await phoneWith(
    undefined,
    memoryNotifier('undetermined'),
  );
  expect(bodies()).toEqual([]);
  vi.spyOn(notifier, 'schedule').mockRejectedValueOnce(new Error('Too many alarms'));
  await act(askToNotify());
  expect([bodies().length, store.getState().reminders.failed]).toEqual([1, true]);
  services.presence.setInFront(false);
  await settled();
  expect([bodies().length, store.getState().reminders.failed]).toEqual([2, false]);
});
