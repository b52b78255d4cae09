import { balanceOf, rowsIn } from '@cardfold/core/ledger';
import { erase, put } from '@cardfold/core/rows';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import {
  anAccount,
  anEntry,
  memoryServices,
  signedInApp,
  startedApp,
  switchablePresence,
} from '../../test/support/device';
import { saveEdit } from '../store/actions/edits';
import { syncNow } from '../store/actions/sync';
import { selectBooks } from '../store/selectors/books';

beforeEach(() => void vi.useFakeTimers({ now: new Date(2027, 2, 10, 12), toFake: ['Date'] }));
afterEach(() => void vi.useRealTimers());

// In the background nothing syncs by itself, so each test decides when.
const quietServices = (overrides) => memoryServices({ presence: switchablePresence(false), ...overrides });
const accounts = [
  anAccount({ openingBalance: '100.00' }),
  anAccount({ openingBalance: '-7.35' }),
  anAccount(),
];
const rowsOf = ({ store }) => rowsIn(selectBooks(store.getState()).ledger, {});

const anyEntry = fc
  .record({
    from: fc.nat(2),
    type: fc.constantFrom('expense', 'income', 'transfer'),
    cents: fc.integer({ min: 1, max: 9_999_999 }),
    date: fc.constantFrom('2019-12-31', '2020-01-01', '2026-11-30', '2027-02-28', '2027-03-10', '2028-06-01'),
  })
  .map(({ from, type, cents, date }) => {
    const amount = (cents / 100).toFixed(2);
    const to = type === 'transfer' ? { toAccountId: accounts[(from + 1) % 3].id, toAmount: amount } : {};
    return anEntry(accounts[from], amount, { type, date, ...to });
  });

const anyStep = fc.record({
  act: fc.constantFrom('add', 'add', 'edit', 'edit', 'delete', 'undo', 'sync', 'crashInSync', 'restart'),
  entry: anyEntry,
  pick: fc.nat(20),
});

function naiveBalance({ id, openingBalance }, rows) {
  const cents = (amount) => Math.round(Number(amount) * 100);
  let balance = cents(openingBalance);
  for (const row of rows) {
    if (row.accountId === id) balance += row.type === 'income' ? cents(row.amount) : -cents(row.amount);
    if (row.toAccountId === id) balance += cents(row.toAmount);
  }
  return balance;
}

test('balances equal a naive sum after any run of adds, edits, moves, deletes, undos, crashes and restarts', () =>
  fc.assert(
    fc.asyncProperty(fc.array(anyStep, { maxLength: 40, size: 'max' }), async (steps) => {
      const services = quietServices();
      let app = await signedInApp({ account: accounts }, services);
      let rows = [];
      let undo = null;

      for (const { act, entry, pick } of steps) {
        vi.setSystemTime(Date.now() + 1000);
        const { dispatch } = app.store;
        const picked = rows[pick % rows.length];
        const others = rows.filter((row) => row !== picked);
        const save = async (changes, after) => {
          undo = { changes: await dispatch(saveEdit(changes)), rows };
          rows = after;
        };

        if (act === 'add')
          await save(
            [put('transaction', entry)],
            [...rows, { ...entry, updatedAt: new Date().toISOString() }],
          );
        if (act === 'edit' && picked) {
          const edited = { ...entry, id: picked.id, updatedAt: picked.updatedAt };
          await save([put('transaction', edited)], [...others, edited]);
        }
        if (act === 'delete' && picked) await save([erase('transaction', picked)], others);
        if (act === 'undo' && undo) await save(undo.changes, undo.rows);
        if (act === 'sync') expect(await dispatch(syncNow())).toBe(true);
        if (act === 'crashInSync') {
          let writesLeft = pick % 6;
          services.storage.beforeWrite = () => {
            if (writesLeft-- <= 0) throw new Error('Power cut');
          };
          await dispatch(syncNow());
          services.storage.beforeWrite = () => undefined;
        }
        if (act === 'restart' || act === 'crashInSync') app = await startedApp(services);

        const { ledger } = selectBooks(app.store.getState());
        expect(accounts.map((each) => balanceOf(each, ledger))).toEqual(
          accounts.map((each) => naiveBalance(each, rows)),
        );
      }

      await app.store.dispatch(syncNow());
      const other = await signedInApp({}, quietServices({ backend: services.backend }));
      expect(rowsOf(app)).toEqual(rowsOf(other));
      expect(
        rowsOf(app)
          .map(({ id }) => id)
          .sort(),
      ).toEqual(rows.map(({ id }) => id).sort());
    }),
  ));

test('an idle sync writes nothing and changes nothing in the store', async () => {
  const services = quietServices();
  const { store } = await signedInApp(
    { account: accounts, transaction: [anEntry(accounts[0], '1.00')] },
    services,
  );
  const before = store.getState();
  services.storage.beforeWrite = vi.fn();
  expect(await store.dispatch(syncNow())).toBe(true);
  expect(services.storage.beforeWrite).not.toHaveBeenCalled();
  expect(store.getState()).toBe(before);
});

test('an edit stamped by a clock that jumped ahead is restamped and taken', async () => {
  let lead = 0;
  const services = quietServices({ now: () => Date.now() + lead });
  const app = await signedInApp({ account: accounts }, services);
  lead = 3_600_000;
  await app.store.dispatch(saveEdit([put('transaction', anEntry(accounts[0], '1.00'))]));
  await app.store.dispatch(syncNow());
  expect(app.store.getState().replica.outbox).toEqual([]);
  expect(Date.parse(rowsOf(app)[0].updatedAt) - Date.now()).toBeLessThan(1000);
});

test('a field that this version does not know survives a restart, and goes back with an edit', async () => {
  const services = quietServices();
  const { withToken } = services.backend;
  const pushed = [];
  services.backend.withToken = (token) => ({
    push: (groups) => (pushed.push(...groups.flat()), withToken(token).push(groups)),
    async pull(since) {
      const answer = await withToken(token).pull(since);
      for (const { row } of answer.changes) row.tags = ['holiday'];
      return answer;
    },
  });
  await signedInApp({ account: accounts, transaction: [anEntry(accounts[0], '1.00')] }, services);

  const app = await startedApp(services);
  await app.store.dispatch(saveEdit([put('transaction', { ...rowsOf(app)[0], amount: '2.00' })]));
  await app.store.dispatch(syncNow());
  expect(pushed.at(-1).row).toMatchObject({ amount: '2.00', tags: ['holiday'] });
});

test('data from a newer version is left untouched', async () => {
  const services = quietServices();
  await signedInApp({ account: accounts }, services);
  const { values } = services.storage;
  const key = [...values.keys()].find((each) => each.endsWith('manifest'));
  values.set(key, JSON.stringify({ format: 2 }));
  const stored = new Map(values);

  const { store } = await startedApp(services);
  await store.dispatch(syncNow());
  expect(store.getState().session.phase).toBe('broken');
  expect(values).toEqual(stored);
});
