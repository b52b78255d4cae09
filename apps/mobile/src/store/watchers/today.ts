import { dayOf, midnightOf, plusDays } from '@cardfold/core/calendar';
import { deviceChanged } from '../slices/device';
import type { Watcher } from '../store';

/** Timers stand still while a computer sleeps, and know nothing of a changed clock or zone. */
const LONGEST_WAIT_MS = 30_000;

/** Moves "today" at midnight. */
export const todayWatcher: Watcher = {
  start({ store, services: { now, presence } }) {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const look = () => {
      const today = dayOf(now());
      store.dispatch(deviceChanged({ today }));
      clearTimeout(timer);
      if (!presence.inFront()) return;
      timer = setTimeout(look, Math.min(midnightOf(plusDays(today, 1)) - now(), LONGEST_WAIT_MS));
    };
    presence.onFrontChange(look);
    look();
  },
};
