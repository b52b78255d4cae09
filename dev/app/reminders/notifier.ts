import type { Id } from '@cardfold/core/rows';
import type { NotificationPermission, Notifier, ScheduledReminder } from '@/src/services/notifier';
import { alarmClock } from '@/src/services/real/alarm-clock';

/** What a phone would hold. The dev tools show it and change it. */
export const phone = {
  permission: 'granted' as NotificationPermission,
  pending: new Map<string, ScheduledReminder>(),
  showing: [] as ScheduledReminder[],
  calls: [] as [call: 'schedule' | 'cancel', id: string][],
  tapListeners: new Set<(reminderId: Id) => void>(),
};

const clock = alarmClock((reminder) => phone.showing.push(reminder), phone.pending);

/** A phone's notifications without a phone. It records its calls. */
export const notifier: Notifier = {
  worksWhileClosed: true,
  permissionState: async () => phone.permission,
  requestPermission: async () => (phone.permission = 'granted'),
  openSettings: () => undefined,
  schedule(reminder) {
    phone.calls.push(['schedule', reminder.id]);
    return clock.schedule(reminder);
  },
  cancel(id) {
    phone.calls.push(['cancel', id]);
    return clock.cancel(id);
  },
  pendingIds: clock.pendingIds,
  dismissAll: async () => void phone.showing.splice(0),
  onTap(listener) {
    phone.tapListeners.add(listener);
    return () => phone.tapListeners.delete(listener);
  },
};

export function setPermission(permission: NotificationPermission): void {
  phone.permission = permission;
}
