import { timeOrderedId } from '@cardfold/core/rows';
import { createI18n } from '../i18n';
import type { Services } from '../services/services';
import { restoreDevice } from './actions/device';
import { resumeSession } from './actions/session';
import { selectLanguage } from './selectors/user';
import { deviceChanged } from './slices/device';
import { startFinished } from './slices/session';
import { syncFinished } from './slices/sync';
import { createStore, observe, type App, type Runtime } from './store';
import { draftsWatcher } from './watchers/drafts';
import { lockWatcher } from './watchers/lock';
import { remindersWatcher } from './watchers/reminders';
import { syncWatcher } from './watchers/sync';
import { todayWatcher } from './watchers/today';
import { widgetWatcher } from './watchers/widget';

const WATCHERS = [todayWatcher, syncWatcher, lockWatcher, draftsWatcher, remindersWatcher, widgetWatcher];

/** Starts everything but the screens. */
export function startApp(services: Services): App {
  const i18n = createI18n();
  const newId = () => timeOrderedId(services.now(), services.randomBytes(16));
  const runtime: Runtime = {
    services,
    i18n,
    newId,
    session: null,
    restoreWatchers: () =>
      Promise.all(WATCHERS.flatMap(({ restore }) => (restore ? [store.dispatch(restore)] : []))),
  };
  const store = createStore(runtime);

  // Subscribed before any watcher, so that each of them translates in the language that it reads.
  observe(store, selectLanguage, (language) => void i18n.changeLanguage(language));
  store.dispatch(deviceChanged({ locale: services.locale }));

  const readStorage = () => Promise.all([store.dispatch(restoreDevice()), store.dispatch(resumeSession())]);
  const start = () =>
    readStorage().then(
      () => void store.dispatch(startFinished('running')),
      () => void store.dispatch(startFinished('broken')),
    );
  const ready = start();
  // iOS can start the app unseen before the phone's first unlock, when nothing can be read yet.
  services.presence.onFrontChange((inFront) => {
    if (inFront && store.getState().session.phase === 'broken') void start();
  });
  services.storage.onChange(() => {
    readStorage()
      .then(
        () => runtime.session && Promise.all([runtime.session.replica.refresh(), runtime.restoreWatchers()]),
      )
      .catch(() => store.dispatch(syncFinished('storage')));
  });

  const app = { services, i18n, newId, store, ready };
  for (const watcher of WATCHERS) watcher.start?.(app);
  return app;
}
