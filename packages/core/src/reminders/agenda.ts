import { plusDays, type Day } from '../calendar/index.ts';
import type { Books } from '../ledger/index.ts';
import type { Reminder } from '../rows/index.ts';
import { openOccurrences, type Occurrence } from './occurrences.ts';
import { isAfter, type WallClock } from './schedule.ts';

/** Where a reminder stands. Firing writes nothing, so it can't move on twice. */
export interface Standing {
  /** The oldest occurrence that has fired and is neither paid nor skipped. */
  waiting: Occurrence | null;
  /** The first that has yet to fire. */
  next: Occurrence | null;
}

const DAYS_OVERDUE_IN_FRONT = 7;

export function standingOf(reminder: Reminder, books: Books, today: Day, fired: WallClock): Standing {
  const first = openOccurrences(reminder, books, today).next().value ?? null;
  if (!first || isAfter(first, fired)) return { waiting: null, next: first };
  for (const next of openOccurrences(reminder, books, today, fired.day))
    if (isAfter(next, fired)) return { waiting: first, next };
  return { waiting: first, next: null };
}

export const activeReminders = ({ tables }: Books): Reminder[] =>
  Object.values(tables.reminder).filter(({ active }) => active);

export const earliestFirst = (a: Occurrence, b: Occurrence): number =>
  a.day + a.time + a.reminderId < b.day + b.time + b.reminderId ? -1 : 1;

/**
 * What Home and the widget list on a day: each reminder's overdue occurrence and its next one, earliest
 * first. After a week an overdue one goes to the end, so that it can't hide what is coming for good.
 */
export function agendaOf(books: Books, today: Day): Occurrence[] {
  const lastNight = { day: plusDays(today, -1), time: '23:59' };
  const staleBefore = plusDays(today, -DAYS_OVERDUE_IN_FRONT);
  const all = activeReminders(books)
    .map((reminder) => standingOf(reminder, books, today, lastNight))
    .flatMap(({ waiting, next }) => [waiting, next].filter((each) => each !== null))
    .sort(earliestFirst);
  return [...all.filter(({ day }) => day >= staleBefore), ...all.filter(({ day }) => day < staleBefore)];
}
