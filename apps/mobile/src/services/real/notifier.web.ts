import type { Id } from '@cardfold/core/rows';
import type { NotificationPermission, Notifier, ScheduledReminder } from '../notifier';
import { alarmClock } from './alarm-clock';

function permission(): NotificationPermission {
  // Safari on an iPhone has notifications only for a page that was added to the Home Screen.
  if (!('Notification' in window)) return 'unsupported';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

const worker = async () =>
  'serviceWorker' in navigator ? navigator.serviceWorker.getRegistration() : undefined;

export function deviceNotifier(): Notifier {
  const listeners = new Set<(reminderId: Id) => void>();
  const showing: Notification[] = [];

  function show({ reminderId, day, time, title, body }: ScheduledReminder) {
    // Every open tab rings, and the tag makes one notification of them.
    const options = { body, tag: `${reminderId} ${day} ${time}`, icon: '/icons/192.png' };
    try {
      const notification = new Notification(title, options);
      notification.onclick = () => {
        window.focus();
        notification.close();
        for (const listener of listeners) listener(reminderId);
      };
      showing.push(notification);
    } catch {
      // A phone's browser lets only the service worker show one.
      void worker().then((registration) => registration?.showNotification(title, options));
    }
  }

  return {
    ...alarmClock(show),
    worksWhileClosed: false,
    permissionState: () => Promise.resolve(permission()),
    requestPermission: () => Notification.requestPermission().then(permission),
    async dismissAll() {
      if (permission() !== 'granted') return;
      const fromWorker = (await (await worker())?.getNotifications()) ?? [];
      for (const notification of [...showing.splice(0), ...fromWorker]) notification.close();
    },
    onTap(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
