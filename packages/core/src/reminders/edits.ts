import { plusDays, type Day } from '../calendar/index.ts';
import { derivedId, put, UNSAVED, type Account, type Change, type Id, type Reminder } from '../rows/index.ts';
import { momentOf, startOf, type WallClock } from './schedule.ts';

const USUAL_TIME = '09:00';

/** The three fields that say when a reminder starts. */
export const startingAt = (start: WallClock) => ({
  dueAt: new Date(momentOf(start)).toISOString(),
  dueDate: start.day,
  dueTime: start.time,
});

/** What the form begins with: a bill for tomorrow morning. */
export const blankReminder = (id: Id, today: Day): Reminder => ({
  ...UNSAVED,
  ...startingAt({ day: plusDays(today, 1), time: USUAL_TIME }),
  id,
  ownerId: null,
  title: '',
  kind: 'bill',
  repeat: 'none',
  amount: null,
  currency: null,
  accountId: null,
  categoryId: null,
  cardId: null,
  followsStatement: false,
  settledThrough: null,
  active: true,
});

/** Two devices that switch it on make one reminder, and each member of a shared card has their own. */
export const cardReminderId = (userId: Id, cardId: Id): Id => derivedId('card-reminder', userId, cardId);

export const cardReminder = (card: Account, userId: Id, today: Day): Reminder => ({
  ...blankReminder(cardReminderId(userId, card.id), today),
  title: card.name,
  kind: 'card_payment',
  repeat: 'monthly',
  cardId: card.id,
  followsStatement: true,
});

/** Marks everything up to a day as paid or skipped. Doing it twice moves nothing further. */
export function settleThrough(reminder: Reminder, day: Day): Change {
  const before = reminder.settledThrough ?? day;
  return put('reminder', { ...reminder, settledThrough: before > day ? before : day });
}

export const settleAllWaiting = (reminder: Reminder, now: WallClock): Change =>
  settleThrough(reminder, startOf(reminder).time <= now.time ? now.day : plusDays(now.day, -1));
