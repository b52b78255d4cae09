import { absenceLocks, LOCK_AFTER_MS } from '@cardfold/core/lock';
import { removeLock, restoreLock } from '../actions/lock';
import { lockChanged, lockFell } from '../slices/lock';
import { observe, type Watcher } from '../store';

/** Locks after a minute in the background, and drops the PIN with the session. */
export const lockWatcher: Watcher = {
  restore: restoreLock(),
  start({ store, services: { presence, now } }) {
    const clocks = () => ({ wall: now(), steady: performance.now() });
    let left = clocks();
    let timer: ReturnType<typeof setTimeout> | undefined;

    store.dispatch(lockChanged({ away: !presence.inFront() }));
    presence.onFrontChange((inFront) => {
      clearTimeout(timer);
      if (!inFront) {
        left = clocks();
        // A hidden browser tab still shows its title, so it does not wait for the user's return.
        timer = setTimeout(() => store.dispatch(lockFell()), LOCK_AFTER_MS);
      } else if (absenceLocks(left, clocks())) store.dispatch(lockFell());
      store.dispatch(lockChanged({ away: !inFront }));
    });

    observe(
      store,
      ({ session }) => session.endedBy,
      (reason) => {
        // The user did not choose a 401, so their lock is there again when they return.
        if (reason && reason !== 'expired') store.dispatch(removeLock()).catch(() => undefined);
      },
    );
  },
};
