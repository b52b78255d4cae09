import { noonOf } from '@cardfold/core/calendar';
import { momentOf } from '@cardfold/core/reminders';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { NotificationPermission, Notifier, ScheduledReminder } from '../notifier';

const CHANNEL = 'reminders';

function triggerOf({
  day,
  time,
  repeat,
}: ScheduledReminder): Notifications.SchedulableNotificationTriggerInput {
  const { DATE, DAILY, WEEKLY, MONTHLY, YEARLY } = Notifications.SchedulableTriggerInputTypes;
  const date = noonOf(day);
  const clock = { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
  switch (repeat) {
    case 'none':
      return { type: DATE, date: momentOf({ day, time }) };
    case 'daily':
      return { type: DAILY, ...clock };
    // The library counts weekdays from 1, for Sunday, but months from 0.
    case 'weekly':
      return { type: WEEKLY, weekday: date.getDay() + 1, ...clock };
    case 'monthly':
      return { type: MONTHLY, day: date.getDate(), ...clock };
    case 'yearly':
      return { type: YEARLY, month: date.getMonth(), day: date.getDate(), ...clock };
  }
}

/** Android 13 says "denied" before it has ever asked, and sets `granted` even with notifications switched off. */
function permissionOf({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

export function deviceNotifier(): Notifier {
  // Without a handler, a notification that fires while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    worksWhileClosed: true,
    permissionState: () => Notifications.getPermissionsAsync().then(permissionOf),
    requestPermission: () => Notifications.requestPermissionsAsync().then(permissionOf),
    openSettings: () => void Linking.openSettings(),
    async schedule(reminder) {
      const { id, reminderId, title, body, channelName } = reminder;
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL, {
          name: channelName,
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { reminderId } },
        trigger: { ...triggerOf(reminder), channelId: CHANNEL },
      });
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    pendingIds: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
    dismissAll: Notifications.dismissAllNotificationsAsync,
    onTap(listener) {
      const hear = (response: Notifications.NotificationResponse | null) => {
        const reminderId = response?.notification.request.content.data?.reminderId;
        if (typeof reminderId !== 'string') return;
        Notifications.clearLastNotificationResponse();
        listener(reminderId);
      };
      const subscription = Notifications.addNotificationResponseReceivedListener(hear);
      hear(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
