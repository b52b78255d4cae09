import { erase, put } from '@cardfold/core/rows';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { aReminder } from '../../../../../packages/core/test/reminder-builders';
import {
  anAccount,
  anEntry,
  memoryServices,
  signedInApp,
  startedApp,
  switchablePresence,
} from '../../../test/support/device';
import { memoryWidget } from '../../../test/support/memory-widget';
import { changeUser, chooseLanguage, fetchRates } from '../actions/device';
import { saveEdit } from '../actions/edits';
import { choosePin, removeLock } from '../actions/lock';
import { endSession } from '../actions/session';
import { syncNow } from '../actions/sync';
import { showAmounts } from '../actions/widget';

const account = anAccount({ openingBalance: '100.00' });
const lunch = anEntry(account, '10.00');
let services, widget, background, dispatch;

const wait = (ms = 1000) => vi.advanceTimersByTimeAsync(ms);
const total = () => widget.face().total?.amount;
const spend = (amount) => saveEdit([put('transaction', anEntry(account, amount))]);

async function restart(inFront = true) {
  vi.clearAllTimers();
  services = { ...services, presence: switchablePresence(inFront) };
  ({ dispatch } = (await startedApp(services)).store);
  await wait(inFront ? 1000 : 0);
}

async function spendElsewhere(amount) {
  await signedInApp(
    { transaction: [anEntry(account, amount)] },
    memoryServices({ backend: services.backend }),
  );
}

beforeEach(async () => {
  vi.useFakeTimers({ now: new Date(2027, 2, 10, 12) });
  widget = memoryWidget();
  background = { define: (task) => (background.run = task), setEnabled: async (on) => (background.on = on) };
  services = memoryServices({ widget, background });
  const dollars = anAccount({ currency: 'USD', openingBalance: '100.00' });
  ({ dispatch } = (await signedInApp({ account: [account, dollars], transaction: [lunch] }, services)).store);
  await wait();
});
afterEach(() => void vi.useRealTimers());

test.each([
  ['an entry', () => dispatch(spend('5.00')), '€175.00'],
  ['an edit', () => dispatch(saveEdit([put('transaction', { ...lunch, amount: '30.00' })])), '€160.00'],
  ['a deletion', () => dispatch(saveEdit([erase('transaction', lunch)])), '€190.00'],
  ['a sync', () => spendElsewhere('1.00').then(() => dispatch(syncNow())), '€179.00'],
  ['new rates', () => ((services.backend.rates.rates.EUR = 0.5), dispatch(fetchRates())), '€140.00'],
  ['another main currency', () => dispatch(changeUser({ mainCurrency: 'USD' })), '$200.00'],
  ['another language', () => dispatch(chooseLanguage('de')), 'Gesamtsaldo'],
  [
    'a reminder',
    () => dispatch(saveEdit([put('reminder', aReminder('2027-03-11'))])),
    'Electricity, Tomorrow',
  ],
])('the widget is rewritten once after %s', async (_, change, shown) => {
  const before = widget.writes.length;
  await change();
  await wait(30_000);
  expect(JSON.stringify(widget.face())).toContain(shown);
  expect(widget.writes).toHaveLength(before + 1);
});

test('an undo brings the old figures back', async () => {
  const undo = await dispatch(spend('5.00'));
  await wait();
  await dispatch(saveEdit(undo));
  await wait();
  expect(total()).toBe('€180.00');
});

test('nothing is written for an idle sync, an edit that it does not show, or a restart', async () => {
  const before = widget.writes.length;
  await dispatch(saveEdit([put('transaction', { ...lunch, note: 'With Jonas' })]));
  await wait(120_000);
  await restart();
  expect(widget.writes).toHaveLength(before);
});

test('Save does not wait for the widget, but leaving the app brings it up to date without a timer', async () => {
  await dispatch(spend('5.00'));
  await wait(100);
  expect(total()).toBe('€180.00');
  services.presence.setInFront(false);
  vi.clearAllTimers();
  await wait(0);
  expect(total()).toBe('€175.00');
});

test('a write that failed is tried again', async () => {
  widget.broken = true;
  await dispatch(spend('5.00'));
  await wait();
  widget.broken = false;
  services.presence.setInFront(false);
  await wait(0);
  expect(total()).toBe('€175.00');
});

test.each(['signedOut', 'expired', 'deleted'])(
  'the widget is blank at once when the session ends as %s',
  async (reason) => {
    await dispatch(spend('5.00'));
    await dispatch(endSession(reason));
    expect(widget.writes.at(-1).entries).toMatchObject([{ face: { title: 'Signed out' } }]);
    await wait();
    expect([widget.face().kind, background.on]).toEqual(['notice', false]);
  },
);

test('the background task syncs a closed app, and blanks the widget on a 401', async () => {
  await spendElsewhere('1.00');
  await restart(false);
  expect([background.on, await background.run(), total()]).toEqual([true, true, '€179.00']);

  vi.setSystemTime(new Date(2027, 3, 1, 8));
  await background.run();
  expect(widget.face()).toMatchObject({
    net: { label: 'April net' },
    updated: expect.stringMatching(/8:00/),
  });

  services.backend.failure = 'signedOut';
  expect([await background.run(), widget.face().title]).toEqual([false, 'Signed out']);
});

test('the app lock hides amounts until the user shows them again, and so does the next lock', async () => {
  const totalAfter = async (action) => (await dispatch(action), await wait(), total());
  await dispatch(choosePin('2580'));
  await wait(0);
  expect(JSON.stringify(widget.writes.at(-1))).not.toContain('€');
  expect(await totalAfter(showAmounts(true))).toBe('€180.00');
  await restart();
  expect(total()).toBe('€180.00');
  expect(await totalAfter(removeLock())).toBe('€180.00');
  expect(await totalAfter(choosePin('2580'))).toBe('••••');
  expect(await totalAfter(removeLock())).toBe('••••');
  await restart();
  expect(total()).toBe('••••');
});

test('amounts are hidden at the next start if the app died right after storing the PIN', async () => {
  const stored = new Map(services.storage.values);
  widget.broken = true;
  await dispatch(choosePin('2580'));
  await wait(0);
  services.storage.values.clear();
  for (const [key, value] of stored) services.storage.values.set(key, value);
  widget.broken = false;
  expect(total()).toBe('€180.00');
  await restart(false);
  expect(total()).toBe('••••');
});
