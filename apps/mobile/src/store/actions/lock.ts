import {
  afterWrongPin,
  NO_FAILURES,
  waitLeft,
  withWaitChecked,
  type LockSettings,
} from '@cardfold/core/lock';
import { selectUserId } from '../selectors/books';
import { selectLock, selectLocked } from '../selectors/lock';
import { lockChanged } from '../slices/lock';
import type { Thunk } from '../store';
import { resumeSession } from './session';

const SECRET = 'lock';

export const restoreLock =
  (): Thunk =>
  async (dispatch, getState, { services }) => {
    const before = getState().lock.settings;
    const stored = (await services.secrets.get(SECRET)) ?? 'null';
    if (stored === JSON.stringify(before)) return;
    // Another tab may have dropped the PIN as forgotten. This one must then sign out, not open.
    if (selectLocked(getState())) await dispatch(resumeSession());
    const changedMeanwhile = getState().lock.settings !== before;
    if (!changedMeanwhile) dispatch(lockChanged({ settings: JSON.parse(stored) as LockSettings | null }));
  };

const store =
  (settings: LockSettings | null): Thunk =>
  (_, __, { services }) =>
    services.secrets.set(SECRET, settings && JSON.stringify(settings));

/** Counts at once, so that storage which can't be written gives neither more tries nor a lock that won't open. */
const recordTries =
  (settings: LockSettings): Thunk =>
  async (dispatch, getState) => {
    const known = selectLock(getState());
    if (settings.failedCount === known?.failedCount && settings.lockedUntil === known.lockedUntil) return;
    dispatch(lockChanged({ settings }));
    await dispatch(store(settings)).catch(() => undefined);
  };

/** Sets the first PIN or a new one. */
export const choosePin =
  (pin: string): Thunk =>
  async (dispatch, getState, { services }) => {
    const salt = services.randomBytes(16).join('.');
    const settings = {
      ...NO_FAILURES,
      userId: selectUserId(getState()),
      salt,
      pinHash: await services.sha256(`${salt}:${pin}`),
      pinLength: pin.length,
      biometricsOn: selectLock(getState())?.biometricsOn ?? false,
    };
    await dispatch(store(settings));
    dispatch(lockChanged({ settings, admitted: true }));
  };

export const removeLock = (): Thunk => async (dispatch) => {
  await dispatch(store(null));
  dispatch(lockChanged({ settings: null }));
};

/** Tells whether the PIN is right, and opens the lock if so. During a wait no PIN is. */
export const offerPin =
  (pin: string): Thunk<boolean> =>
  async (dispatch, getState, { services }) => {
    const pinHash = await services.sha256(`${selectLock(getState())?.salt}:${pin}`);
    const lock = selectLock(getState());
    if (!lock || waitLeft(lock, services.now()) > 0) return false;
    const right = pinHash === lock.pinHash;
    await dispatch(recordTries(right ? { ...lock, ...NO_FAILURES } : afterWrongPin(lock, services.now())));
    if (right) dispatch(lockChanged({ admitted: true }));
    return right;
  };

export const checkWait =
  (): Thunk =>
  async (dispatch, getState, { services }) => {
    const lock = selectLock(getState());
    if (lock) await dispatch(recordTries(withWaitChecked(lock, services.now())));
  };

/** Anything but a recognised user, a fault included, is a no. */
const recognise =
  (cancel: 'lock.usePin' | 'common.cancel'): Thunk<boolean> =>
  async (_, __, { services: { biometrics }, i18n }) => {
    try {
      if ((await biometrics?.state()) !== 'ready') return false;
      return (
        (await biometrics?.recognise({ prompt: i18n.t('lock.prompt'), cancel: i18n.t(cancel) })) ?? false
      );
    } catch {
      return false;
    }
  };

export const offerBiometrics =
  (): Thunk =>
  async (dispatch, getState, { services }) => {
    dispatch(lockChanged({ prompted: true }));
    const asked = selectLock(getState());
    if (!asked?.biometricsOn || waitLeft(asked, services.now()) > 0) return;
    const lock = (await dispatch(recognise('lock.usePin'))) && selectLock(getState());
    if (!lock) return;
    dispatch(lockChanged({ admitted: true }));
    await dispatch(recordTries({ ...lock, ...NO_FAILURES }));
  };

/** They go on only once they have worked, which is also when iOS asks for leave to use Face ID. */
export const switchBiometrics =
  (biometricsOn: boolean): Thunk =>
  async (dispatch, getState) => {
    if (biometricsOn && !(await dispatch(recognise('common.cancel')))) return;
    const lock = selectLock(getState());
    if (!lock) return;
    const settings = { ...lock, biometricsOn };
    await dispatch(store(settings));
    dispatch(lockChanged({ settings }));
  };
