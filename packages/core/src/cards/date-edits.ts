import { plusDays, shiftMonth, type Day, type DayRange, type Month } from '../calendar/index.ts';
import { isLoaded, type Books } from '../ledger/index.ts';
import { accept, refuse, type Result } from '../result/index.ts';
import { MOST_PUSH_ROWS } from '../protocol/index.ts';
import { put, type Change } from '../rows/index.ts';
import { cardRows } from './activity.ts';
import type { Card, CardDays, Cycle } from './card.ts';
import { instalmentDate } from './instalments.ts';
import {
  daysInForce,
  movedDatesOf,
  periodBefore,
  periodOf,
  usualDates,
  type StatementDates,
} from './periods.ts';
import { planChanges } from './plan-edits.ts';
import { indexOf, rowsByPlan, type Purchase } from './plans.ts';

export type RedateProblem = 'stillLoading' | 'tooManyInstalments';
export type MoveProblem = 'closingOutOfRange' | 'dueOutOfRange';

/** Whether new days correct a mistake, or the bank changed them and closed statements stay. */
export type DaysChange = 'correction' | 'fromNowOn';

function redatePlan(card: Card, { plan, rows }: Purchase): Change[] {
  const beforePayOff = (day: Day) => plan.paidOffOn === null || day < plan.paidOffOn;
  const dated = rows.map((row) => {
    const date = instalmentDate(card, plan.firstDate, indexOf(row) - plan.firstIndex);
    return date !== row.date && beforePayOff(row.date) && beforePayOff(date) ? { ...row, date } : row;
  });
  return dated.some((row, at) => row !== rows[at]) ? planChanges({ plan, rows: dated }) : [];
}

/** The card with its new dates, and every plan that must move to keep one instalment to a statement. */
function withPlansRedated(card: Card, { tables, ledger }: Books): Result<Change[], RedateProblem> {
  if (!isLoaded(ledger)) return refuse('stillLoading');
  const changes = [put('account', card)];
  for (const [planId, rows] of rowsByPlan(cardRows(card.id, ledger))) {
    const plan = tables.instalmentPlan[planId];
    if (plan) changes.push(...redatePlan(card, { plan, rows }));
  }
  return changes.length > MOST_PUSH_ROWS ? refuse('tooManyInstalments') : accept(changes);
}

function movesWhere(cycle: Cycle, keep: (month: Month) => boolean): Card['movedDates'] {
  const kept = Object.entries(cycle.movedDates ?? {}).filter(
    ([month]) => keep(month) && movedDatesOf(cycle, month),
  );
  return kept.length > 0 ? Object.fromEntries(kept) : null;
}

/** The days to which a month's closing can move: between its neighbours, moved or not. */
function closingRange(cycle: Cycle, month: Month): DayRange {
  const closings = (by: number): [Day, Day] => {
    const neighbour = shiftMonth(month, by);
    const [usual, actual] = [usualDates(cycle, neighbour).closes, periodOf(cycle, neighbour).closes];
    return usual < actual ? [usual, actual] : [actual, usual];
  };
  return { from: plusDays(closings(-1)[1], 1), to: plusDays(closings(1)[0], -1) };
}

/** The days to which a month's due date can move: after its closing and before the next due date. */
const dueRange = (cycle: Cycle, month: Month, closes: Day): DayRange => ({
  from: plusDays(closes, 1),
  to: plusDays(periodOf(cycle, shiftMonth(month, 1)).due, -1),
});

/** Moving a month back to its usual dates forgets the move. */
export function moveDates(
  card: Card,
  books: Books,
  month: Month,
  { closes, due }: StatementDates,
): Result<Change[], MoveProblem | RedateProblem> {
  const within = (day: Day, { from, to }: DayRange) => day >= from && day <= to;
  const usual = usualDates(card, month);
  const others = movesWhere(card, (each) => each !== month);
  if (closes === usual.closes && due === usual.due)
    return withPlansRedated({ ...card, movedDates: others }, books);

  if (!within(closes, closingRange(card, month))) return refuse('closingOutOfRange');
  if (!within(due, dueRange(card, month, closes))) return refuse('dueOutOfRange');
  return withPlansRedated({ ...card, movedDates: { ...others, [month]: { closes, due } } }, books);
}

/** The card as it would be with other days, which is also what its form previews. */
export function withDays(card: Card, { statementDay, dueDay }: CardDays, how: DaysChange, today: Day): Card {
  const days = { statementDay, dueDay };
  if (how === 'correction')
    return { ...card, ...days, movedDates: movesWhere({ ...card, ...days }, () => true) };

  // The new days begin with the first statement that they would not close in the past.
  let through = periodBefore(card, today).month;
  const firstClosing = () => usualDates(days, shiftMonth(through, 1)).closes;
  while (firstClosing() < today || firstClosing() <= periodOf(card, through).closes)
    through = shiftMonth(through, 1);

  const old = daysInForce(card, through);
  return {
    ...card,
    ...days,
    movedDates: movesWhere(card, (month) => month <= through),
    earlierDays: [
      ...(card.earlierDays ?? []).filter((earlier) => earlier.through < through),
      { through, statementDay: old.statementDay, dueDay: old.dueDay },
    ],
  };
}

export const changeDays = (card: Card, books: Books, days: CardDays, how: DaysChange, today: Day) =>
  withPlansRedated(withDays(card, days, how, today), books);
