import { newPlan, purchaseOf, replacePlan } from '@cardfold/core/cards';
import { balanceOf, rowsIn } from '@cardfold/core/ledger';
import { erase, put } from '@cardfold/core/rows';
import { expect, test } from 'vitest';
import { aCard } from '../../../../packages/core/test/card-builders';
import {
  anEntry,
  memoryServices,
  nextId,
  signedInApp,
  startedApp,
  switchablePresence,
} from '../../test/support/device';
import { BackendError } from '../services/backend';
import { saveEdit } from '../store/actions/edits';
import { syncNow } from '../store/actions/sync';
import { selectBooks } from '../store/selectors/books';

const card = aCard();
const booksOf = ({ store }) => selectBooks(store.getState());
const debtOn = (app) => -balanceOf(card, booksOf(app).ledger);
const sync = ({ store }) => store.dispatch(syncNow());
const fail = () => {
  throw new BackendError('offline');
};

/** Two devices of one user, with one old entry. The first runs `link.beforePull` ahead of each page. */
async function twoDevices() {
  const quiet = (overrides) => memoryServices({ presence: switchablePresence(false), ...overrides });
  const entry = anEntry(card, '1.00', { date: '2020-01-15' });
  const other = await signedInApp({ account: [card], transaction: [entry] }, quiet());
  const { backend } = other.services;
  const link = { beforePull: () => undefined };
  const withToken = (token) => ({
    ...backend.withToken(token),
    pull: async (since) => (await link.beforePull(), backend.withToken(token).pull(since)),
  });
  const app = await signedInApp({}, quiet({ backend: { ...backend, withToken } }));
  const elsewhere = async (...edits) => {
    for (const changes of edits) await other.store.dispatch(saveEdit(changes));
    await sync(other);
  };
  return { app, link, elsewhere, entry };
}

test.for([0, 1, 2, 3])(
  'a crash after %i writes leaves a moved entry in exactly one month',
  async (writes) => {
    const { app, link, elsewhere, entry } = await twoDevices();
    await elsewhere([put('transaction', { ...entry, date: '2021-06-15', amount: '2.00' })]);
    const { storage } = app.services;
    storage.beforeWrite = () => writes-- > 0 || fail();
    expect(await sync(app)).toBe(false);

    link.beforePull = fail;
    const restarted = await startedApp(app.services);
    const debtAtStart = debtOn(restarted);
    await sync(restarted);
    expect(rowsIn(booksOf(restarted).ledger, {})).toHaveLength(1);
    expect(debtOn(restarted)).toBe(debtAtStart);
  },
);

test('a long pull shows nothing until its last page, and goes on where a lost connection left it', async () => {
  const { app, link, elsewhere } = await twoDevices();
  const thousand = () => Array.from({ length: 1000 }, () => put('transaction', anEntry(card, '1.00')));
  await elsewhere(thousand(), thousand(), thousand());

  const debts = [];
  for (let round = 0; round < 3; round++) {
    let pages = 1;
    link.beforePull = () => pages-- > 0 || fail();
    await sync(app);
    debts.push(debtOn(await startedApp(app.services)));
  }
  expect(debts).toEqual([100, 100, 300_100]);
});

test('a copy that has lost a part is fetched again, and shows no figures meanwhile', async () => {
  const { app, link } = await twoDevices();
  const { values } = app.services.storage;
  values.delete([...values.keys()].find((key) => key.includes('copy/2020-01')));

  link.beforePull = fail;
  const restarted = await startedApp(app.services);
  await sync(restarted);
  expect(restarted.store.getState().replica.complete).toBe(false);
  link.beforePull = () => undefined;
  await sync(restarted);
  expect(booksOf(restarted)).toEqual(booksOf(app));
});

test('an unsent plan hides the instalments that another device has added', async () => {
  const { app, link, elsewhere } = await twoDevices();
  const [id, date] = [nextId(), '2027-03-10'];
  await elsewhere(newPlan(card, id, { total: 60_000, count: 2, date }).value);
  await sync(app);
  const purchase = purchaseOf(booksOf(app).tables.instalmentPlan[id], booksOf(app).ledger);
  const withCount = (count) => replacePlan(card, purchase, { total: 60_000, count, date }).value;

  await elsewhere(withCount(6));
  link.beforePull = () => app.store.dispatch(saveEdit(withCount(3)));
  await sync(app);
  expect(debtOn(app)).toBe(60_100);
});

test('a row that is brought back outranks its deletion, even one stamped ahead of this clock', async () => {
  const { app, elsewhere, entry } = await twoDevices();
  await elsewhere([
    erase('transaction', { ...entry, updatedAt: new Date(Date.now() + 50_000).toISOString() }),
  ]);
  await sync(app);
  expect(rowsIn(booksOf(app).ledger, {})).toEqual([]);

  const restarted = await startedApp(app.services);
  await restarted.store.dispatch(saveEdit([put('transaction', entry)]));
  await sync(restarted);
  expect(debtOn(restarted)).toBe(100);
});

test('an unsent edit from a newer version is neither sent nor removed', async () => {
  const { app } = await twoDevices();
  await app.store.dispatch(saveEdit([put('transaction', anEntry(card, '5.00'))]));
  const { values } = app.services.storage;
  const key = [...values.keys()].find((each) => each.includes('outbox/'));
  values.set(key, JSON.stringify({ ...JSON.parse(values.get(key)), format: 2 }));
  expect(await sync(await startedApp(app.services))).toBe(false);
  expect(values.has(key)).toBe(true);
});
