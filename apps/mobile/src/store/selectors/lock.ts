import type { State } from '../store';

/** Whether this device has a PIN for the signed-in user. */
export const selectLockOn = ({ lock }: State): boolean => lock.on;
