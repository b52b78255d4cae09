import type { Id } from '../rows/index.ts';

export const PIN_LENGTHS = { short: 4, long: 6 } as const;
export const LOCK_AFTER_MS = 60_000;
export const TRIES_BEFORE_WAIT = 5;

const WAIT_MS = 30_000;
const TOLERATED_DRIFT_MS = 2000;

/** Kept in the device's secure storage, and never synced. */
export interface LockSettings {
  userId: Id;
  salt: string;
  pinHash: string;
  pinLength: number;
  biometricsOn: boolean;
  /** Wrong PINs since the last right one. */
  failedCount: number;
  /** In milliseconds. */
  lockedUntil: number | null;
}

export const NO_FAILURES = { failedCount: 0, lockedUntil: null };

export const triesLeft = ({ failedCount }: LockSettings): number =>
  TRIES_BEFORE_WAIT - (failedCount % TRIES_BEFORE_WAIT);

/** Milliseconds until a PIN is heard again. */
export const waitLeft = ({ lockedUntil }: LockSettings, now: number): number =>
  Math.min(WAIT_MS, Math.max(0, (lockedUntil ?? now) - now));

export const afterWrongPin = (lock: LockSettings, now: number): LockSettings => ({
  ...lock,
  failedCount: lock.failedCount + 1,
  lockedUntil: triesLeft(lock) === 1 ? now + WAIT_MS : null,
});

/** Ends a wait that is over. After the clock was set back it starts again, so it is neither cut nor endless. */
export function withWaitChecked(lock: LockSettings, now: number): LockSettings {
  if (lock.lockedUntil === null) return lock;
  if (lock.lockedUntil <= now) return { ...lock, lockedUntil: null };
  return lock.lockedUntil > now + WAIT_MS ? { ...lock, lockedUntil: now + WAIT_MS } : lock;
}

/** In milliseconds. The user can set the wall clock, and the steady one may stand still while the device sleeps. */
export interface Clocks {
  wall: number;
  steady: number;
}

/** Whether an absence locks the app: a minute by either clock does, and so does a wall clock that was set back. */
export function absenceLocks(left: Clocks, back: Clocks): boolean {
  const [wall, steady] = [back.wall - left.wall, back.steady - left.steady];
  return Math.max(wall, steady) >= LOCK_AFTER_MS || wall < steady - TOLERATED_DRIFT_MS;
}
