import { plusDays, type Day } from '../calendar/index.ts';
import type { Books } from '../ledger/index.ts';
import type { Reminder } from '../rows/index.ts';
import {
  comingOccurrences,
  firstOpen,
  followedCard,
  openOccurrences,
  titleOf,
  type Occurrence,
} from './occurrences.ts';
import { isAfter, type WallClock } from './schedule.ts';

/** Where a reminder stands. Firing writes nothing, so it can't move on twice. */
export interface Standing {
  /** The oldest occurrence that has fired and is neither paid nor skipped. */
  waiting: Occurrence | null;
  /** The first that has yet to fire. */
  next: Occurrence | null;
}

const DAYS_OVERDUE_IN_FRONT = 7;
export const MOST_COUNTED = 100;

function standingOf(reminder: Reminder, books: Books, today: Day, fired: WallClock): Standing {
  const first = firstOpen(reminder, books, today);
  if (!first || isAfter(first, fired)) return { waiting: null, next: first };
  const next = comingOccurrences(reminder, books, today, fired).next().value ?? null;
  return { waiting: first, next };
}

export const standingAt = (reminder: Reminder, books: Books, now: WallClock): Standing =>
  standingOf(reminder, books, now.day, now);

/** How many occurrences are waiting, counted up to `MOST_COUNTED`. */
export function waitingCount(reminder: Reminder, books: Books, now: WallClock): number {
  let count = 0;
  for (const occurrence of openOccurrences(reminder, books, now.day))
    if (isAfter(occurrence, now) || ++count === MOST_COUNTED) break;
  return count;
}

export const activeReminders = ({ tables }: Books): Reminder[] =>
  Object.values(tables.reminder).filter(({ active }) => active);

export const earliestFirst = (a: Occurrence, b: Occurrence): number =>
  a.day + a.time + a.reminderId < b.day + b.time + b.reminderId ? -1 : 1;

/**
 * What Home and the widget list on a day: each reminder's first open occurrence, earliest first. One that is
 * over a week late goes to the end and makes way for its next, so that it can't hide what is coming for good.
 */
export function agendaOf(books: Books, today: Day): Occurrence[] {
  const lastNight = { day: plusDays(today, -1), time: '23:59' };
  const staleBefore = plusDays(today, -DAYS_OVERDUE_IN_FRONT);
  const isStale = ({ day }: Occurrence) => day < staleBefore;
  const all = activeReminders(books)
    .map((reminder) => standingOf(reminder, books, today, lastNight))
    .flatMap(({ waiting, next }) => (waiting && !isStale(waiting) ? [waiting] : [waiting, next]))
    .filter((each) => each !== null)
    .sort(earliestFirst);
  return [...all.filter((each) => !isStale(each)), ...all.filter(isStale)];
}

export interface ReminderList {
  waiting: Occurrence[];
  coming: Occurrence[];
  /** Finished, paused, or following a card with nothing to pay. */
  resting: Reminder[];
}

export function reminderListOf(books: Books, now: WallClock): ReminderList {
  const list: ReminderList = { waiting: [], coming: [], resting: [] };
  for (const reminder of Object.values(books.tables.reminder)) {
    if (reminder.followsStatement && !followedCard(reminder, books)) continue;
    const { waiting, next } = reminder.active ? standingAt(reminder, books, now) : {};
    if (waiting) list.waiting.push(waiting);
    if (next) list.coming.push(next);
    if (!waiting && !next) list.resting.push({ ...reminder, title: titleOf(reminder, books) });
  }
  list.waiting.sort(earliestFirst);
  list.coming.sort(earliestFirst);
  list.resting.sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1));
  return list;
}
