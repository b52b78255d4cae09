import { monthOf, plusDays, type Day } from '../calendar/index.ts';
import { isCard, positionOf, type Card, type Position } from '../cards/index.ts';
import { overviewOf, type Books, type Overview, type Valuation } from '../ledger/index.ts';
import { agendaOf, type Occurrence } from '../reminders/index.ts';

/** What Home shows on one day. */
export interface DayFigures {
  day: Day;
  overview: Overview;
  cards: { card: Card; position: Position }[];
  reminders: Occurrence[];
}

/** Enough to reach the next month from any day. */
export const DAYS_COVERED = 32;
const REMINDERS_SHOWN = 2;

/** Today and each day after it, if nothing more is entered. Every figure comes from the rule that Home uses. */
export function* figuresAhead(books: Books, main: Valuation, today: Day): Generator<DayFigures, void> {
  let overview = overviewOf(books, main, today);
  let month = monthOf(today);
  const cards = overview.holdings.map(({ account }) => account).filter(isCard);

  for (let ahead = 0; ahead < DAYS_COVERED; ahead++) {
    const day = plusDays(today, ahead);
    if (monthOf(day) !== month) [month, overview] = [monthOf(day), overviewOf(books, main, day)];
    yield {
      day,
      overview,
      cards: cards.map((card) => ({ card, position: positionOf(card, books.ledger, day) })),
      reminders: agendaOf(books, day).slice(0, REMINDERS_SHOWN),
    };
  }
}
