import { formatMoney, nameOfCurrency } from '@cardfold/core/money';
import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { Linking, Modal, Platform } from 'react-native';
import { PickerDialog } from '../components/ui/picker-dialog';
import { secrets } from '../src/services/real/device-storage';
import { choosePin } from '../src/store/actions/lock';
import { lockFell } from '../src/store/slices/lock';
import { anAccount, signedInApp, startedApp, switchablePresence } from './support/device';
import { press, renderApp } from './support/screens';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (name) => keychain.get(name) ?? null,
    setItemAsync: async (name, value) => void keychain.set(name, value),
    deleteItemAsync: async (name) => void keychain.delete(name),
  };
});

const PIN = '2580';

test.each(['session', 'lock'])(
  'a background start that cannot read the %s recovers in front, signed in and locked',
  async (unreadable) => {
    const { store, services } = await signedInApp({ account: [anAccount({ openingBalance: '4321.00' })] });
    await store.dispatch(choosePin(PIN));
    const presence = switchablePresence(false);
    const get = (name) =>
      name === unreadable && !presence.inFront()
        ? Promise.reject(new Error('User interaction is not allowed'))
        : services.secrets.get(name);
    await renderApp(await startedApp({ ...services, presence, secrets: { ...services.secrets, get } }));
    expect(await screen.findByText('Something went wrong')).toBeVisible();

    await act(async () => presence.setInFront(true));
    for (const digit of PIN) await press(digit);
    expect(await screen.findByTestId('total-balance')).toHaveTextContent(/4,321/);
    expect(screen.getByRole('link', { name: 'Home' })).toBeSelected();
  },
);

test('a reinstall does not inherit the keychain', async () => {
  await secrets.set('session', 'token');
  expect(await secrets.get('session')).toBe('token');
  await AsyncStorage.clear();
  expect(await secrets.get('session')).toBeNull();
});

test('a question takes no modal on iOS, and waits behind the lock', async () => {
  const app = await signedInApp({ account: [anAccount()] });
  await app.store.dispatch(choosePin(PIN));
  await renderApp(app, 'entry');
  await press('7');
  await press('Close');
  expect(await screen.findByText('Keep editing')).toBeVisible();
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 0 : 1);

  await act(async () => app.store.dispatch(lockFell()));
  expect(screen.queryByText('Keep editing', { includeHiddenElements: true })).toBeNull();
  for (const digit of PIN) await press(digit);
  expect(await screen.findByText('Keep editing')).toBeVisible();
});

test('a panel makes way for a screen that a link opens, and returns with its own', async () => {
  await renderApp(await signedInApp({ account: [anAccount()] }), 'settings');
  await press(/Language/);
  expect(await screen.findByText('Deutsch')).toBeVisible();
  const [, hearLink] = Linking.addEventListener.mock.lastCall;
  await act(async () => hearLink({ url: 'cardfold://entry' }));
  expect(screen.queryByText('Deutsch', { includeHiddenElements: true })).toBeNull();
  await press('Close');
  expect(await screen.findByText('Deutsch')).toBeVisible();
});

test('a redraw gives the picker dialog no reason to reopen', () => {
  const value = new Date();
  const onChoose = jest.fn();
  render(<PickerDialog value={value} onChoose={jest.fn()} onClose={jest.fn()} />);
  const { props } = screen.UNSAFE_getByType(DateTimePicker);
  screen.rerender(<PickerDialog value={value} onChoose={onChoose} onClose={jest.fn()} />);
  expect(screen.UNSAFE_getByType(DateTimePicker).props).toEqual(props);
  props.onValueChange({}, value);
  expect(onChoose).toHaveBeenCalledWith(value);
});

test('currencies read right although Hermes ignores some options', () => {
  const { NumberFormat } = Intl;
  const built = jest
    .spyOn(Intl, 'NumberFormat')
    .mockImplementation((tag, options) => new NumberFormat(tag, { ...options, currencyDisplay: 'symbol' }));
  const spelt = jest.spyOn(Number.prototype, 'toLocaleString').mockReturnValue('1,00 US-Dollar');
  const shown = [
    formatMoney(-123450, 'TRY', 'en-GB'),
    formatMoney(500, 'RUB', 'de'),
    nameOfCurrency('USD', 'de'),
  ];
  built.mockRestore();
  spelt.mockRestore();
  expect(shown).toEqual(['−₺1,234.50', '5,00\u00a0₽', 'US-Dollar']);
});
