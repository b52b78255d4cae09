import { MOST_DRAFTS } from '@cardfold/core/drafts';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { memoryServices, signedInApp, startedApp } from '../../../test/support/device';
import {
  BANK,
  CODE,
  draftingApp,
  draftsIn,
  memorySource,
  PURCHASE,
} from '../../../test/support/notifications';
import { approveDraft, discardDraft, editDraft, reopenDraft, switchDrafting } from '../actions/drafts';
import { endSession, signIn } from '../actions/session';
import { syncNow } from '../actions/sync';
import { selectDrafting, selectObstacle } from '../selectors/drafts';
import { startApp } from '../start-app';

const HOUR = 3_600_000;

beforeEach(() => void vi.useFakeTimers({ now: new Date(2027, 2, 10, 12) }));
afterEach(() => void vi.useRealTimers());

const signInAs = (name) => signIn({ email: `${name}@example.com`, code: '000000' });

test('drafting is off until the user turns it on', async () => {
  const source = memorySource();
  const app = await signedInApp({}, memoryServices({ notificationSource: source }));
  await source.post(PURCHASE);
  expect(draftsIn(app)).toEqual([]);
  expect(source.lists.flat()).toEqual([]);
});

test('only listed apps are read, and none once drafting is off again', async () => {
  const app = await draftingApp();
  expect(app.source.lists.at(-1)).toEqual([BANK.id]);
  await app.source.post(PURCHASE, { appId: 'com.example.chat' });
  await app.store.dispatch(switchDrafting(false));
  await app.source.post(PURCHASE);
  expect(draftsIn(app)).toEqual([]);
  expect(app.source.lists.at(-1)).toEqual([]);
});

test('a burst that wakes the app gives a draft for each payment, and the listener is never stopped', async () => {
  const { services, source } = await draftingApp();
  source.lists.length = 0;
  const app = startApp(services);
  await Promise.all(
    [PURCHASE, PURCHASE, CODE, 'Card spend 9.00 TRY at Kiosk'].map((text) => source.post(text)),
  );
  expect(
    draftsIn(app)
      .map(({ merchant }) => merchant)
      .sort(),
  ).toEqual(['Kiosk', 'Market']);
  expect(source.lists).toEqual([[BANK.id]]);
});

test.each([
  ['approved', (draft) => approveDraft(draft, null)],
  ['discarded', discardDraft],
])('an edited draft, once %s, does not come back with a restart and a sweep', async (_, settle) => {
  const first = await draftingApp();
  const { source, services, store } = first;
  const postedAt = Date.now();
  await source.post(PURCHASE);
  await store.dispatch(editDraft(draftsIn(first)[0].id, { amount: '50.00', merchant: 'Bazaar' }));
  await store.dispatch(settle(draftsIn(first)[0]));

  vi.setSystemTime(postedAt + 72 * HOUR);
  const second = await startedApp(services);
  await source.post(PURCHASE, { postedAt, swept: true });
  expect(draftsIn(second)).toEqual([]);
  await source.post(PURCHASE, { postedAt: postedAt + HOUR, swept: true });
  expect(draftsIn(second)).toHaveLength(1);
});

test('an undone discard is on disk again', async () => {
  const app = await draftingApp();
  await app.source.post(PURCHASE);
  const [draft] = draftsIn(app);
  await app.store.dispatch(discardDraft(draft));
  await app.store.dispatch(reopenDraft(draft));
  expect(draftsIn(await startedApp(app.services))).toEqual([draft]);
});

test('a sweep does not count a secret again', async () => {
  const { source, store } = await draftingApp();
  await source.post(CODE);
  await source.post(CODE, { swept: true });
  expect(selectDrafting(store.getState()).secrets).toBe(1);
});

test('a full list loses no draft, and takes what it refused once there is room', async () => {
  const app = await draftingApp();
  for (let lira = 1; lira <= MOST_DRAFTS; lira++) await app.source.post(`Card spend ${lira}.00 TRY at Kiosk`);
  const full = draftsIn(app);
  await app.source.post(PURCHASE);
  expect(draftsIn(app)).toBe(full);
  await app.store.dispatch(discardDraft(full[0]));
  await app.source.post(PURCHASE, { swept: true });
  expect(draftsIn(app)).toHaveLength(MOST_DRAFTS);
});

test('a failed write is flagged, and the next sweep makes up for it', async () => {
  const app = await draftingApp();
  vi.spyOn(app.services.storage, 'write').mockRejectedValueOnce(new Error('Disk full'));
  await app.source.post(PURCHASE);
  expect(app.store.getState().drafts).toMatchObject({ missed: true, pending: [] });
  await app.source.post(PURCHASE, { swept: true });
  expect(draftsIn(app)).toHaveLength(1);
});

test('signing out erases drafts, even one on its way, and stops the listener', async () => {
  const app = await draftingApp();
  const { source, store, services } = app;
  await source.post(PURCHASE);
  await Promise.all([source.post('Card spend 9.00 TRY at Kiosk'), store.dispatch(endSession('signedOut'))]);
  expect(source.lists.at(-1)).toEqual([]);
  expect(await services.storage.keys('user/')).toEqual([]);

  await store.dispatch(signInAs('maya'));
  expect(store.getState().drafts).toMatchObject({
    pending: [],
    missed: false,
    drafting: { on: false, apps: [] },
  });
});

test('a 401 stops the listener, and keeps drafts for the same user alone', async () => {
  const app = await draftingApp();
  const { source, store, services } = app;
  await source.post(PURCHASE);
  const drafts = draftsIn(app);
  services.backend.failure = 'signedOut';
  await store.dispatch(syncNow());
  services.backend.failure = null;
  await source.post('Card spend 9.00 TRY at Kiosk');
  expect(source.lists.at(-1)).toEqual([]);
  expect(store.getState().session).toMatchObject({ user: null, leftovers: 1 });

  await store.dispatch(signInAs('jonas'));
  expect([draftsIn(app), source.lists.at(-1)]).toEqual([[], []]);
  await store.dispatch(endSession('signedOut'));
  await store.dispatch(signInAs('maya'));
  expect([draftsIn(app), source.lists.at(-1)]).toEqual([drafts, [BANK.id]]);
});

test('a listener that Android dropped is bound again when the app comes to the front', async () => {
  const { source, store, services } = await draftingApp();
  source.connected = false;
  services.presence.setInFront(false);
  await vi.waitFor(() => expect(selectObstacle(store.getState())).toBe('disconnected'));
  services.presence.setInFront(true);
  await vi.waitFor(() => expect(selectObstacle(store.getState())).toBeNull());
});
