import type { Reminder } from '@cardfold/core/rows';

/** The words for why a reminder has nothing due. */
export function restingKey({ active, followsStatement }: Reminder) {
  if (!active) return 'reminders.paused';
  return followsStatement ? 'reminders.nothingToPay' : 'reminders.finished';
}
