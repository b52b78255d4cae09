import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { aReminder } from '../../../packages/core/test/reminder-builders';
import { deviceNotifier } from '../src/services/real/notifier';
import { memoryServices, signedInApp } from './support/device';
import { press, renderApp } from './support/screens';

jest.mock('@react-native-community/datetimepicker', () => () => null);
// Mocked whole, because the Android preset lacks some of its native modules.
jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: {
    DATE: 'date',
    DAILY: 'daily',
    WEEKLY: 'weekly',
    MONTHLY: 'monthly',
    YEARLY: 'yearly',
  },
  PermissionStatus: { GRANTED: 'granted' },
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [],
  dismissAllNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

async function phoneWith(reminder, permission = GRANTED) {
  Notifications.scheduleNotificationAsync.mockClear();
  Notifications.getPermissionsAsync.mockResolvedValue(permission);
  return signedInApp({ reminder }, memoryServices({ notifier: deviceNotifier() }));
}

async function scheduled() {
  await act(() => jest.advanceTimersByTimeAsync(1000));
  const requests = Notifications.scheduleNotificationAsync.mock.calls;
  return Object.fromEntries(requests.map(([{ content, trigger }]) => [content.title, trigger]));
}

test('each repeat becomes the trigger that the system repeats by itself', async () => {
  const sunday = '2027-03-14';
  const app = await phoneWith(
    ['none', 'daily', 'weekly', 'monthly', 'yearly'].map((repeat) =>
      aReminder(repeat === 'daily' ? '2027-03-11' : sunday, { title: repeat, repeat, time: '08:45' }),
    ),
  );
  const at = { hour: 8, minute: 45, channelId: 'reminders' };
  expect(await scheduled()).toEqual({
    none: { type: 'date', date: new Date(2027, 2, 14, 8, 45).getTime(), channelId: 'reminders' },
    daily: { type: 'daily', ...at },
    weekly: { type: 'weekly', weekday: 1, ...at },
    monthly: { type: 'monthly', day: 14, ...at },
    yearly: { type: 'yearly', month: 2, day: 14, ...at },
  });
  expect(app.store.getState().reminders.failed).toBe(false);
});

test('the first reminder asks for the permission, and is scheduled for the time that was picked', async () => {
  const neverAsked = {
    status: Platform.OS === 'android' ? 'denied' : 'undetermined',
    granted: false,
    canAskAgain: true,
  };
  await renderApp(await phoneWith([], neverAsked), 'reminders/edit');
  Notifications.requestPermissionsAsync.mockImplementation(Notifications.getPermissionsAsync);
  await scheduled();
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Water');
  await press(/^Time:/);
  await act(async () =>
    screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, new Date(2027, 2, 10, 19, 5)),
  );
  if (Platform.OS === 'ios') await press('Done');
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();

  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  await press('Save');
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect((await scheduled()).Water.date).toBe(new Date(2027, 2, 11, 19, 5).getTime());
});

test.each([
  ['refused', { granted: false, canAskAgain: false }],
  ['switched off after being allowed', { granted: true, canAskAgain: true }],
])('notifications that are %s show a banner that leads to the settings', async (_, answer) => {
  await renderApp(await phoneWith([aReminder('2027-04-01')], { status: 'denied', ...answer }), 'reminders');
  expect(await scheduled()).toEqual({});
  expect(screen.getByText(/Notifications are off for Cardfold/)).toBeVisible();
  Linking.openSettings.mockClear();
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('the tap that starts the app opens its reminder, with Home behind it', async () => {
  const reminder = aReminder('2027-03-10');
  const notification = { request: { content: { data: { reminderId: reminder.id } } } };
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification });
  await renderApp(await phoneWith([reminder]));
  expect(await screen.findByText('Due now')).toBeVisible();
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  await press('Back');
  expect(await screen.findByText('Add your first account')).toBeVisible();
});
