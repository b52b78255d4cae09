import type { State } from '../store';

export const selectLock = ({ lock: { settings }, session }: State) =>
  settings?.userId === session.user?.id ? settings : null;

/** Whether this device has a PIN for the signed-in user. */
export const selectLockOn = (state: State): boolean => selectLock(state) !== null;

/** Whether the lock stands in front of the app now. */
export const selectLocked = (state: State): boolean => selectLockOn(state) && !state.lock.admitted;
