import { draftOf } from '@cardfold/core/drafts';
import type { NotificationSource, PostedNotification } from '../../services/notification-source';
import { admitDraft, countSecret, loadDrafts } from '../actions/drafts';
import { selectListenedApps, selectListenedIds, selectObstacle } from '../selectors/drafts';
import { draftsChanged } from '../slices/drafts';
import { observe, type App, type Watcher } from '../store';

/** A notification's text ends here. Only a draft's fields, or the fact of a secret, go on to the store. */
async function receive(
  { store, services, ready }: App,
  { appId, postedAt, swept, notice }: PostedNotification,
) {
  const [{ readNotice }] = await Promise.all([import('@cardfold/core/notices'), ready]);
  const app = selectListenedApps(store.getState()).find(({ id }) => id === appId);
  if (!app) return;

  const reading = readNotice(notice);
  if (reading.result === 'secret' && !swept) await store.dispatch(countSecret());
  if (reading.result === 'draft')
    await store.dispatch(admitDraft(draftOf(reading.payment, app, postedAt, services.randomBytes(16))));
}

/** Keeps the listener on the user's list, and its status in the store. */
function superviseListener({ store, ready, services: { presence } }: App, source: NotificationSource) {
  const showStatus = async () => void store.dispatch(draftsChanged({ status: await source.status() }));
  const tellList = async () => {
    const state = store.getState();
    // Until storage has been read the list only looks empty, and the listener keeps the one that it has.
    if (state.session.phase === 'running') await source.listenTo(selectListenedIds(state));
  };
  const checkUp = async () => {
    await tellList();
    await showStatus();
    if (presence.inFront() && selectObstacle(store.getState()) === 'disconnected') await source.rebind();
  };
  // Whatever fails is tried again when the app next comes to the front.
  const quietly = (work: () => Promise<void>) => () => void work().catch(() => undefined);

  observe(store, (state) => selectListenedIds(state).join(), quietly(tellList));
  source.onStatusChange(quietly(showStatus));
  presence.onFrontChange(quietly(checkUp));
  void ready.then(quietly(checkUp));
}

/** Turns the listed apps' notifications into drafts, with or without a screen. */
export const draftsWatcher: Watcher = {
  restore: loadDrafts(),
  start(app) {
    const source = app.services.notificationSource;
    if (!source) return;
    // The error is dropped unread, since it might quote the text.
    source.onPosted((posted) =>
      receive(app, posted).catch(() => void app.store.dispatch(draftsChanged({ missed: true }))),
    );
    superviseListener(app, source);
  },
};
