import { screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { deviceNotificationSource } from '@/src/services/real/notification-source';
import { syncNow } from '@/src/store/actions/sync';
import { startApp } from '@/src/store/start-app';
import { memoryServices, signedInApp, startedApp, switchablePresence } from './support/device';
import { aNativeNotification, BANK, CODE, draftingApp, draftsIn, PURCHASE } from './support/notifications';
import { press, renderApp } from './support/screens';

// Only the Kotlin is replaced. The source, its headless task and all that follows are real.
const mockKotlin = {
  listenTo: jest.fn(async () => undefined),
  status: jest.fn(),
  addListener: jest.fn(),
  installedApps: async () => [BANK],
  openAccessSettings: jest.fn(async () => undefined),
};
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  return {
    ...expo,
    requireOptionalNativeModule: (name) =>
      name === 'BankNotifications' ? mockKotlin : expo.requireOptionalNativeModule(name),
  };
});

// A phone registers the task once in a process, and here the app starts many times in one.
const register = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

beforeEach(() => mockKotlin.status.mockResolvedValue({ granted: true, connected: true }));

/** Starts JavaScript in the background and runs the task at once, before storage has been read, as Android does. */
async function wakeWith(text) {
  const { services } = await draftingApp({
    notificationSource: deviceNotificationSource(),
    presence: switchablePresence(false),
  });
  const requests = [];
  const backend = { withToken: () => new Proxy({}, { get: (_, name) => async () => requests.push(name) }) };
  const app = startApp({ ...services, backend });

  const [name, provideTask] = register.mock.lastCall;
  expect(name).toBe('BankNotification');
  await provideTask()(aNativeNotification({ title: BANK.name, text }));
  await jest.advanceTimersByTimeAsync(60_000);
  return { app, services, requests };
}

test('with no screen, a purchase becomes a draft, which is later saved as from a notification', async () => {
  const { app, services, requests } = await wakeWith(PURCHASE);
  expect(draftsIn(app)).toMatchObject([{ amount: '45.00', currency: 'TRY', merchant: 'Market', app: BANK }]);
  expect(requests).toEqual([]);

  const opened = await startedApp({ ...services, presence: switchablePresence() });
  await renderApp(opened);
  await press('1 draft to review', 'link');
  await press('Approve');
  await press('Save');
  expect(await screen.findByText('Nothing to review')).toBeVisible();

  await opened.store.dispatch(syncNow());
  const { changes } = await services.backend.withToken(opened.store.getState().session.user.id).pull(null);
  expect(changes.filter(({ kind }) => kind === 'transaction')).toMatchObject([
    { row: { amount: '45.00', note: 'Market', date: '2027-03-10', source: 'notification' } },
  ]);
});

test('with no screen, a code makes no draft, is not stored, and nothing is sent', async () => {
  const { app, services, requests } = await wakeWith(CODE);
  expect(app.store.getState().drafts).toMatchObject({ pending: [], drafting: { secrets: 1 } });
  expect(JSON.stringify([...services.storage.values])).not.toMatch(/\b482913\b/);
  expect(requests).toEqual([]);
});

test('turning drafting on explains it before the system’s screen opens', async () => {
  mockKotlin.status.mockResolvedValue({ granted: false, connected: false });
  await renderApp(
    await signedInApp({}, memoryServices({ notificationSource: deviceNotificationSource() })),
    'settings/drafts',
  );
  await press(/Make drafts/, 'switch');
  expect(screen.getByText('What is read and kept')).toBeOnTheScreen();
  expect(mockKotlin.openAccessSettings).not.toHaveBeenCalled();
  await press('Agree and turn on');
  expect(mockKotlin.openAccessSettings).toHaveBeenCalledTimes(1);
  expect(screen.getByText(/Allow restricted settings/)).toBeVisible();

  await press('Add an app');
  await press(/Demo Bank/, 'radio');
  expect(mockKotlin.listenTo).toHaveBeenLastCalledWith([BANK.id]);
});
