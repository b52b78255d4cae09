import { inspect } from 'node:util';
import { put } from '@cardfold/core/rows';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { noticeCases } from '../../../../../packages/core/test/notice-cases';
import { anEntry } from '../../../test/support/device';
import { memoryBackend } from '../../../test/support/memory-backend';
import { BANK, CODE, draftingApp, draftsIn } from '../../../test/support/notifications';
import { saveEdit } from '../actions/edits';
import { syncNow } from '../actions/sync';
import { selectAccounts } from '../selectors/books';
import { selectDrafting } from '../selectors/drafts';

/** Everything that passes each place, even if it is overwritten a moment later. */
const passed = vi.hoisted(() => ({ requests: [], storage: [], store: [], logs: [] }));

vi.mock('@reduxjs/toolkit', async (original) => {
  const toolkit = await original();
  const recording = (reducer) => (state, action) => {
    const next = reducer(state, action);
    passed.store.push(action, next);
    return next;
  };
  return {
    ...toolkit,
    configureStore: (options) => toolkit.configureStore({ ...options, reducer: recording(options.reducer) }),
  };
});

function record(place, object, names) {
  for (const name of names) {
    const method = object[name].bind(object);
    vi.spyOn(object, name).mockImplementation((...values) => (passed[place].push(values), method(...values)));
  }
  return object;
}

async function watchedApp() {
  const server = memoryBackend();
  const app = await draftingApp({
    backend: {
      ...server,
      withToken(token) {
        const calls = server.withToken(token);
        return record('requests', calls, Object.keys(calls));
      },
    },
  });
  record('storage', app.services.storage, ['write']);
  record('storage', app.services.secrets, ['set']);
  record('logs', console, ['debug', 'log', 'info', 'warn', 'error']);
  record('requests', globalThis, ['fetch']);
  return app;
}

/** Syncs it too, so that there is traffic on which something could ride. */
async function typeAnEntry({ store }) {
  const [account] = selectAccounts(store.getState());
  await store.dispatch(saveEdit([put('transaction', anEntry(account, '1.00', { note: 'Typed by hand' }))]));
  await store.dispatch(syncNow());
}

// A four-digit code could turn up in an id, a date or a colour by chance.
const CHANCE = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}|\d{4}-\d\d(-\d\d(T[\d:.]+Z)?)?|#[\dA-F]{6}/g;
const wordsIn = (text) => text.match(/[\p{L}\d]+/gu) ?? [];

/** The places in which any of the texts stands, as whole words. */
function placesWith(texts) {
  return Object.keys(passed).filter((place) => {
    const all = inspect(passed[place], { depth: null, maxArrayLength: null, maxStringLength: null });
    const words = ` ${wordsIn(all.replaceAll('\\n', ' ').replace(CHANCE, ' ')).join(' ')} `;
    return texts.some((text) => words.includes(` ${wordsIn(text).join(' ')} `));
  });
}

beforeEach(() => {
  vi.useFakeTimers({ now: new Date(2027, 2, 10, 12), shouldAdvanceTime: true });
  for (const list of Object.values(passed)) list.length = 0;
});
afterEach(() => void vi.restoreAllMocks().useRealTimers());

test('no secret of the cases reaches a request, storage, the store or a log', async () => {
  const app = await watchedApp();
  const secrets = noticeCases.filter((each) => each.expect === 'secret');
  for (const { title, text } of secrets) await app.source.post(text, { title });
  await typeAnEntry(app);

  const codes = secrets
    .flatMap(({ title, text }) => wordsIn(`${title} ${text}`))
    .filter((word) => word.length >= 4 && /\d/.test(word));
  expect(codes.length).toBeGreaterThan(100);
  expect(placesWith([...secrets.map(({ text }) => text), ...codes])).toEqual([]);
  expect(selectDrafting(app.store.getState()).secrets).toBe(secrets.length);
  expect(draftsIn(app)).toEqual([]);
  // The search does find what is there.
  expect(placesWith(['Typed by hand'])).toEqual(['requests', 'storage', 'store']);
});

test('nor does one that an error quotes', async () => {
  const app = await watchedApp();
  app.services.storage.write.mockRejectedValueOnce(new Error(CODE));
  await app.source.post(CODE);
  expect(app.store.getState().drafts.missed).toBe(true);
  expect(placesWith(['482913'])).toEqual([]);
});

test('of a purchase only the draft’s fields are kept, and they never reach the server', async () => {
  const app = await watchedApp();
  await app.source.post(
    'Dear Maya Keller, you spent 731.19 TRY at Zanzibar with card *4821. Balance: 8642.97 TRY',
  );
  await typeAnEntry(app);

  for (const field of ['731.19', 'Zanzibar', '4821', BANK.id])
    expect(placesWith([field])).toEqual(['storage', 'store']);
  expect(placesWith(['Keller', 'you spent', '8642.97'])).toEqual([]);
});
