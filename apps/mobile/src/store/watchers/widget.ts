import { widgetEntries } from '@cardfold/core/widget';
import type { BackgroundRunner } from '../../services/background-runner';
import { fetchRates } from '../actions/device';
import { scheduleReminders } from '../actions/reminders';
import { syncNow } from '../actions/sync';
import { keepAmounts, restoreAmounts } from '../actions/widget';
import { selectToday } from '../selectors/user';
import { selectAmountsChoice, selectShowAmounts, selectWidgetSource } from '../selectors/widget';
import { observe, type App, type State, type Watcher } from '../store';
import { widgetWriter } from './widget-writer';

type Writer = ReturnType<typeof widgetWriter>;

const isRunning = ({ session }: State) => session.phase === 'running';
const isSignedIn = ({ session }: State) => session.user !== null;
const ignore = () => undefined;

/** Stores what the lock has made of the choice, so that amounts stay hidden when the lock goes again. */
function followLock({ store }: App) {
  observe(
    store,
    (state) => isSignedIn(state) && selectAmountsChoice(state) !== state.widget.amounts,
    (differs) => {
      if (differs) store.dispatch(keepAmounts(selectAmountsChoice(store.getState()))).catch(ignore);
    },
  );
}

function followStore({ store, i18n, services: { presence } }: App, writer: Writer) {
  // Until storage has been read, a signed-in user looks signed out.
  const ifRunning = (act: () => unknown) => () => void (isRunning(store.getState()) && act());
  // Timers stand still in the background.
  const rewrite = ifRunning(() => (presence.inFront() ? writer.soon() : writer.now()));

  observe(store, (state) => isRunning(state) && selectWidgetSource(state, i18n), rewrite);
  observe(store, selectToday, rewrite);
  // Hiding does not wait.
  observe(store, selectShowAmounts, ifRunning(writer.now));
  observe(store, isSignedIn, ifRunning(writer.now));
  presence.onFrontChange((inFront) => {
    if (!inFront) void writer.finish();
  });
}

function syncInBackground({ store, ready }: App, background: BackgroundRunner, writer: Writer) {
  background.define(async () => {
    await ready;
    const synced = await store.dispatch(syncNow());
    if (synced) await store.dispatch(fetchRates()).catch(ignore);
    await Promise.all([synced ? writer.restamp() : writer.finish(), store.dispatch(scheduleReminders())]);
    return synced;
  });
  observe(
    store,
    (state) => (isRunning(state) ? isSignedIn(state) : null),
    (signedIn) => void background.setEnabled(signedIn === true).catch(ignore),
  );
}

/** Keeps the home widget equal to Home. */
export const widgetWatcher: Watcher = {
  restore: restoreAmounts(),
  start(app) {
    const { widget, background, now } = app.services;
    if (!widget) return;
    const writer = widgetWriter(widget, () =>
      widgetEntries(selectWidgetSource(app.store.getState(), app.i18n), now()),
    );
    followLock(app);
    followStore(app, writer);
    if (background) syncInBackground(app, background, writer);
  },
};
