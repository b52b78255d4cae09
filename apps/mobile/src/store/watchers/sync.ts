import { failureOf } from '../../services/backend';
import { fetchRates } from '../actions/device';
import { syncNow } from '../actions/sync';
import { selectWaitingCount } from '../selectors/books';
import { observe, type Watcher } from '../store';

const POLL_MS = 10_000;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 40_000;
const RATES_EVERY_MS = 15 * 60_000;
/** Long enough for the screen to draw what caused the sync. */
const SETTLE_MS = 150;

/** Syncs after each edit, on reconnecting, on coming to the front and every ten seconds while there. */
export const syncWatcher: Watcher = {
  start({ store, services: { presence, now } }) {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let failures = 0;
    let ratesAskedAt = -Infinity;
    let waiting = 0;

    const schedule = (delay: number) => {
      clearTimeout(timer);
      if (store.getState().session.user && presence.inFront()) timer = setTimeout(() => void round(), delay);
    };

    async function refreshRates() {
      if (Math.abs(now() - ratesAskedAt) < RATES_EVERY_MS) return;
      const failure = await store.dispatch(fetchRates()).then(() => null, failureOf);
      if (!failure || failure === 'noRates') ratesAskedAt = now();
    }

    async function round() {
      const synced = await store.dispatch(syncNow());
      failures = synced ? 0 : failures + 1;
      // The jitter keeps devices from all returning to a restarted server at once.
      const retry =
        Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS) * (0.5 + Math.random() / 2);
      const editedMeanwhile = selectWaitingCount(store.getState()) > 0;
      schedule(!synced ? retry : editedMeanwhile ? SETTLE_MS : POLL_MS);
      if (synced) await refreshRates();
    }

    observe(
      store,
      ({ session }) => session.user,
      () => {
        ratesAskedAt = -Infinity;
        schedule(store.getState().replica.complete ? SETTLE_MS : 0);
      },
    );
    observe(store, selectWaitingCount, (count) => {
      if (count > waiting) schedule(SETTLE_MS);
      waiting = count;
    });
    presence.onNetworkChange(() => schedule(SETTLE_MS));
    presence.onFrontChange((inFront) => {
      schedule(0);
      // People save and leave at once, and timers stop in the background.
      if (!inFront && waiting > 0) void round();
    });
  },
};
