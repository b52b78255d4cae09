import { listApp, switchDrafting } from '../../src/store/actions/drafts';
import { anAccount, memoryServices, signedInApp } from './device';

export const BANK = { id: 'com.example.bank', name: 'Demo Bank' };
export const PURCHASE = 'Card spend 45.00 TRY at Market';
export const CODE = 'Your code is 482913';

/** What the Kotlin listener hands to its headless task. */
export const aNativeNotification = (fields = {}) => ({
  app: BANK.id,
  swept: false,
  postTime: Date.now(),
  when: 0,
  title: '',
  bigTitle: '',
  text: '',
  bigText: '',
  lines: [],
  messages: [],
  others: [],
  ...fields,
});

/** Unlike Android it delivers whatever is posted, so that the app's own checks are what is tested. */
export function memorySource() {
  let receive;
  let tell;
  const source = {
    lists: [],
    connected: true,
    listenTo: async (appIds) => void source.lists.push(appIds),
    onPosted: (receiver) => void (receive = receiver),
    status: async () => ({ granted: true, connected: source.connected }),
    onStatusChange: (listener) => void (tell = listener),
    async rebind() {
      source.connected = true;
      tell();
    },
    post: (text, { title = '', ...posted } = {}) =>
      receive({ appId: BANK.id, postedAt: Date.now(), swept: false, notice: { title, text }, ...posted }),
  };
  return source;
}

/** Signed in with a lira account, with drafting on and BANK listed. */
export async function draftingApp(overrides = {}) {
  const services = memoryServices({ notificationSource: memorySource(), ...overrides });
  const app = await signedInApp({ account: [anAccount({ name: 'Lira card', currency: 'TRY' })] }, services);
  await app.store.dispatch(switchDrafting(true));
  await app.store.dispatch(listApp(BANK, true));
  return { ...app, source: services.notificationSource };
}

export const draftsIn = ({ store }) => store.getState().drafts.pending;
