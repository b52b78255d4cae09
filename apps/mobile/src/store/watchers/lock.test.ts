import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { signedInApp, startedApp } from '../../../test/support/device';
import { choosePin, offerPin, restoreLock } from '../actions/lock';
import { endSession, signIn } from '../actions/session';
import { selectLock, selectLocked, selectLockOn } from '../selectors/lock';

const PIN = '739164';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function lockedApp() {
  const { store, services } = await signedInApp();
  await store.dispatch(choosePin(PIN));
  return startedApp(services);
}

test('only a salted hash is kept, and only among the secrets', async () => {
  const [one, other] = [await lockedApp(), await lockedApp()];
  const { pinHash } = selectLock(one.store.getState());
  expect(pinHash).not.toBe(selectLock(other.store.getState()).pinHash);
  const [secret, plain] = [one.services.secrets, one.services.storage].map(({ values }) =>
    [...values].join(),
  );
  expect([secret.includes(pinHash), secret.includes(`"${PIN}"`), plain.includes(pinHash)]).toEqual([
    true,
    false,
    false,
  ]);
});

test.each(['works', 'is full'])(
  'guesses made all at once still stop at five when storage %s',
  async (storage) => {
    const { store, services } = await lockedApp();
    if (storage === 'is full') services.secrets.set = () => Promise.reject(new Error('No space'));
    const guesses = ['000001', '000002', '000003', '000004', '000005', PIN];
    expect(await Promise.all(guesses.map((pin) => store.dispatch(offerPin(pin))))).not.toContain(true);
    await vi.advanceTimersByTimeAsync(30_000);
    expect(await store.dispatch(offerPin(PIN))).toBe(true);
    expect(selectLocked(store.getState())).toBe(false);
  },
);

test.each([
  ['expired', 'maya@example.com', true],
  ['expired', 'jonas@example.com', false],
  ['signedOut', 'maya@example.com', false],
  ['pinForgotten', 'maya@example.com', false],
])('after a session ended as %s, %s has a lock: %s', async (reason, email, on) => {
  const { store } = await lockedApp();
  await store.dispatch(endSession(reason));
  await store.dispatch(signIn({ email, code: '000000' }));
  expect(selectLockOn(store.getState())).toBe(on);
});

test('a PIN that one tab drops as forgotten never opens another', async () => {
  const { store, services } = await lockedApp();
  const other = (await startedApp(services)).store;
  const open = [];
  other.subscribe(() => open.push(other.getState().session.user !== null && !selectLocked(other.getState())));
  await store.dispatch(endSession('pinForgotten'));
  await other.dispatch(restoreLock());
  expect(other.getState().session.user).toBeNull();
  expect(open).not.toContain(true);
});
