import { act, fireEvent, screen } from '@testing-library/react-native';
import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Linking, Platform } from 'react-native';
import { deviceBiometrics } from '../src/services/real/biometrics';
import { devicePrivacyScreen } from '../src/services/real/privacy-screen';
import { choosePin, removeLock, switchBiometrics } from '../src/store/actions/lock';
import { anAccount, memoryServices, signedInApp, startedApp, switchablePresence } from './support/device';
import { press, renderApp } from './support/screens';

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  hasHardwareAsync: jest.fn(),
  isEnrolledAsync: jest.fn(),
}));
jest.mock('expo-screen-capture');

const PIN = '2580';
const [hideInSwitcher, showInSwitcher] =
  Platform.OS === 'ios'
    ? [ScreenCapture.enableAppSwitcherProtectionAsync, ScreenCapture.disableAppSwitcherProtectionAsync]
    : [ScreenCapture.preventScreenCaptureAsync, ScreenCapture.allowScreenCaptureAsync];

beforeEach(() => {
  for (const call of [hasHardwareAsync, isEnrolledAsync, hideInSwitcher, showInSwitcher])
    call.mockReset().mockResolvedValue(true);
  authenticateAsync.mockReset().mockResolvedValue({ success: true });
});

async function lockedPhone({ biometricsOn }) {
  const services = memoryServices({ biometrics: deviceBiometrics(), privacyScreen: devicePrivacyScreen() });
  const { store } = await signedInApp({ account: [anAccount({ openingBalance: '4321.00' })] }, services);
  await store.dispatch(choosePin(PIN));
  await store.dispatch(switchBiometrics(biometricsOn));
  authenticateAsync.mockClear();
  return startedApp({ ...services, presence: switchablePresence() });
}

async function typePin() {
  for (const digit of PIN) await press(digit);
}

async function leaveFor({ services: { presence } }, seconds) {
  await act(async () => presence.setInFront(false));
  expect(screen.queryByText(/4,321/)).toBeNull();
  // No timer runs while a phone keeps the app in the background.
  jest.setSystemTime(Date.now() + seconds * 1000);
  await act(async () => presence.setInFront(true));
}

async function expectLocked() {
  expect(await screen.findByText('Enter your PIN')).toBeVisible();
  expect(screen.queryByText(/4,321/)).toBeNull();
}

const expectHome = async () => expect(await screen.findByTestId('total-balance')).toHaveTextContent(/4,321/);

test('a recognised finger or face opens the app without the PIN', async () => {
  const app = await lockedPhone({ biometricsOn: true });
  let answer;
  authenticateAsync.mockReturnValue(new Promise((resolve) => (answer = resolve)));
  await renderApp(app);
  await expectLocked();
  expect(authenticateAsync.mock.calls).toMatchObject([
    [{ promptMessage: 'Unlock Cardfold', disableDeviceFallback: true }],
  ]);
  await act(async () => answer({ success: true }));
  await expectHome();
});

test('a cancelled prompt leaves the PIN, and comes again only on request or with the next lock', async () => {
  const app = await lockedPhone({ biometricsOn: true });
  authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });
  await renderApp(app);
  await leaveFor(app, 1);
  await expectLocked();
  expect(authenticateAsync).toHaveBeenCalledTimes(1);
  await press('Fingerprint or face');
  expect(authenticateAsync).toHaveBeenCalledTimes(2);
  await typePin();
  await expectHome();

  await leaveFor(app, 30);
  await expectHome();
  await leaveFor(app, 70);
  await expectLocked();
  expect(authenticateAsync).toHaveBeenCalledTimes(3);
});

test('with nothing enrolled there is no prompt, and the settings say why', async () => {
  const app = await lockedPhone({ biometricsOn: true });
  isEnrolledAsync.mockResolvedValue(false);
  await renderApp(app, 'settings/lock');
  await expectLocked();
  expect(screen.queryByRole('button', { name: 'Fingerprint or face' })).toBeNull();
  await typePin();
  expect(await screen.findByText(/Set one up in the phone’s settings/)).toBeVisible();
  expect(authenticateAsync).not.toHaveBeenCalled();
});

test('turning biometrics on takes the PIN and then the prompt', async () => {
  await renderApp(await lockedPhone({ biometricsOn: false }), 'settings/lock');
  await typePin();
  await press(/Fingerprint or face/, 'switch');
  expect(authenticateAsync).not.toHaveBeenCalled();
  await typePin();
  expect(await screen.findByRole('switch', { name: /Fingerprint or face/ })).toBeChecked();
  expect(authenticateAsync).toHaveBeenCalledTimes(1);
});

test('a link that arrives while locked opens after the PIN, and its form keeps its input through the next lock', async () => {
  const app = await lockedPhone({ biometricsOn: false });
  await renderApp(app);
  await expectLocked();
  const [, hearLink] = Linking.addEventListener.mock.lastCall;
  await act(async () => hearLink({ url: 'cardfold://reminders/edit' }));
  expect(screen.queryByLabelText('Title')).toBeNull();
  await typePin();
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Water');

  await leaveFor(app, 70);
  expect(screen.queryByLabelText('Title')).toBeNull();
  await typePin();
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Water');
});

test('the app switcher is covered for as long as there is a lock', async () => {
  const app = await lockedPhone({ biometricsOn: false });
  await renderApp(app);
  await typePin();
  expect([hideInSwitcher, showInSwitcher].map(({ mock }) => mock.calls.length)).toEqual([1, 0]);
  await act(() => app.store.dispatch(removeLock()));
  expect(showInSwitcher).toHaveBeenCalledTimes(1);
});
