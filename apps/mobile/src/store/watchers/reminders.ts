import { scheduleReminders } from '../actions/reminders';
import { selectAlarmSources } from '../selectors/reminders';
import { observe, type Watcher } from '../store';

/** Long enough for the screen to draw what caused the new plan. */
const AFTER_THE_FRAME_MS = 200;

/** Plans the notifications at every start, after a change that concerns them, and on coming and going. */
export const remindersWatcher: Watcher = {
  start({ store, ready, services: { presence } }) {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const plan = () => void store.dispatch(scheduleReminders());
    const planSoon = () => {
      clearTimeout(timer);
      // Timers stop in the background.
      if (presence.inFront()) timer = setTimeout(plan, AFTER_THE_FRAME_MS);
      else plan();
    };

    observe(store, selectAlarmSources, planSoon);
    presence.onFrontChange(planSoon);
    void ready.then(planSoon);
  },
};
