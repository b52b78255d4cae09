import { daysFrom, momentOf, wallClockOf } from '@cardfold/core/reminders';
import type { Notifier, ScheduledReminder } from '../notifier';

/** Timers stand still while a computer sleeps, and overflow after 25 days. */
const LONGEST_WAIT_MS = 30_000;

function nextRing(reminder: ScheduledReminder, now: number): ScheduledReminder | null {
  for (const day of daysFrom(reminder.day, reminder.repeat, wallClockOf(now).day))
    if (momentOf({ day, time: reminder.time }) > now) return { ...reminder, day };
  return null;
}

/** A browser can't schedule a notification, so the page keeps the time itself for as long as it is open. */
export function alarmClock(
  ring: (reminder: ScheduledReminder) => void,
  pending = new Map<string, ScheduledReminder>(),
): Pick<Notifier, 'schedule' | 'cancel' | 'pendingIds'> {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function ringWhatIsDue() {
    const now = Date.now();
    for (const reminder of [...pending.values()].filter((each) => momentOf(each) <= now)) {
      const next = nextRing(reminder, now);
      if (next) pending.set(reminder.id, next);
      else pending.delete(reminder.id);
      ring(reminder);
    }
    clearTimeout(timer);
    const waits = [...pending.values()].map((reminder) => momentOf(reminder) - now);
    if (waits.length > 0) timer = setTimeout(ringWhatIsDue, Math.min(...waits, LONGEST_WAIT_MS));
  }

  // What fell due while the computer slept rings before a new plan replaces it.
  const change = (edit: () => unknown) => {
    ringWhatIsDue();
    edit();
    ringWhatIsDue();
    return Promise.resolve();
  };

  return {
    schedule: (reminder) => change(() => pending.set(reminder.id, reminder)),
    cancel: (id) => change(() => pending.delete(id)),
    pendingIds: () => Promise.resolve([...pending.keys()]),
  };
}
