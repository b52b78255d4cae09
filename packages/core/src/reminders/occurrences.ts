import { FIRST_DAY, plusDays, type Day } from '../calendar/index.ts';
import { billOf, isCard, periodBefore, shiftPeriod, type Card } from '../cards/index.ts';
import type { Books } from '../ledger/index.ts';
import { minorOf, type CurrencyCode, type Minor } from '../money/index.ts';
import type { Id, Reminder } from '../rows/index.ts';
import { daysFrom, isAfter, startOf, type WallClock } from './schedule.ts';

/** One time that a reminder falls due. */
export interface Occurrence extends WallClock {
  reminderId: Id;
  kind: Reminder['kind'];
  title: string;
  /** Both are null, or neither. */
  amount: Minor | null;
  currency: CurrencyCode | null;
}

const STATEMENTS_FOLLOWED = 14;

/** The card whose statements a reminder follows, if it does and the card is still there. */
export function followedCard({ followsStatement, cardId }: Reminder, { tables }: Books): Card | null {
  const account = followsStatement && cardId !== null && tables.account[cardId];
  return account && isCard(account) ? account : null;
}

/** A card's own reminder goes by the card's present name. */
export const titleOf = (reminder: Reminder, books: Books): string =>
  followedCard(reminder, books)?.name ?? reminder.title;

function* onSchedule(reminder: Reminder, from: Day): Generator<Occurrence, undefined> {
  const { id, kind, title, amount, currency, repeat } = reminder;
  const { day: first, time } = startOf(reminder);
  const sum = amount && currency ? { amount: minorOf(amount), currency } : { amount: null, currency: null };
  for (const day of daysFrom(first, repeat, from)) yield { reminderId: id, kind, title, day, time, ...sum };
}

function* onStatements(
  reminder: Reminder,
  books: Books,
  today: Day,
  from: Day,
): Generator<Occurrence, undefined> {
  const card = followedCard(reminder, books);
  if (!card) return;
  const shared = {
    reminderId: reminder.id,
    kind: reminder.kind,
    title: card.name,
    time: startOf(reminder).time,
  };
  // Each statement's debt is inside the next one's, so the latest that is past due speaks for the older ones.
  let period = periodBefore(card, today);
  while (period.due >= today) period = shiftPeriod(card, period, -1);

  for (let count = 0; count < STATEMENTS_FOLLOWED; count++, period = shiftPeriod(card, period, 1)) {
    const amount = period.due < from ? 0 : billOf(card, books.ledger, period, today).remaining;
    if (amount > 0) yield { ...shared, day: period.due, amount, currency: card.currency };
  }
}

/** What is neither paid nor skipped, earliest first. A repeating reminder has no last one: take what you need. */
export function openOccurrences(reminder: Reminder, books: Books, today: Day, from: Day = FIRST_DAY) {
  const unsettled = reminder.settledThrough ? plusDays(reminder.settledThrough, 1) : FIRST_DAY;
  const earliest = from > unsettled ? from : unsettled;
  return reminder.followsStatement
    ? onStatements(reminder, books, today, earliest)
    : onSchedule(reminder, earliest);
}

export const firstOpen = (reminder: Reminder, books: Books, today: Day, from?: Day): Occurrence | null =>
  openOccurrences(reminder, books, today, from).next().value ?? null;

/** The open occurrences that have yet to fire. */
export function* comingOccurrences(
  reminder: Reminder,
  books: Books,
  today: Day,
  fired: WallClock,
): Generator<Occurrence, undefined> {
  for (const occurrence of openOccurrences(reminder, books, today, fired.day))
    if (isAfter(occurrence, fired)) yield occurrence;
}
