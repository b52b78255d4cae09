import { daysOfMonth, monthOf, plusDays, shiftMonth, type Day, type Month } from '../calendar/index.ts';
import type { MonthDay } from '../rows/index.ts';
import type { CardDays, Cycle } from './card.ts';

export interface StatementDates {
  closes: Day;
  due: Day;
}

export interface Period extends StatementDates {
  /** Names the statement: the month in which it closes, unless its closing was moved out of it. */
  month: Month;
  opens: Day;
}

const dayIn = (month: Month, day: MonthDay): Day =>
  day === 'last' ? daysOfMonth(month).to : `${month}-${String(day).padStart(2, '0')}`;

export const daysInForce = (cycle: Cycle, month: Month): CardDays =>
  cycle.earlierDays?.find(({ through }) => month <= through) ?? cycle;

const usualClosing = (cycle: Cycle, month: Month) => dayIn(month, daysInForce(cycle, month).statementDay);

/** A month's dates if the bank does not move them. */
export function usualDates(cycle: Cycle, month: Month): StatementDates {
  const closes = usualClosing(cycle, month);
  const { dueDay } = daysInForce(cycle, month);
  const sameMonth = dayIn(month, dueDay);
  return { closes, due: sameMonth > closes ? sameMonth : dayIn(shiftMonth(month, 1), dueDay) };
}

/** A move that would cross a neighbour counts for nothing, so periods tile whatever a row holds. */
export function movedDatesOf(cycle: Cycle, month: Month): StatementDates | null {
  const moved = cycle.movedDates?.[month];
  if (!moved) return null;
  const before = shiftMonth(month, -1);
  const fits =
    moved.closes > usualClosing(cycle, before) &&
    moved.closes > (cycle.movedDates?.[before]?.closes ?? '') &&
    moved.closes < usualClosing(cycle, shiftMonth(month, 1)) &&
    moved.closes < moved.due;
  return fits ? moved : null;
}

const datesOf = (cycle: Cycle, month: Month) => movedDatesOf(cycle, month) ?? usualDates(cycle, month);

export function periodOf(cycle: Cycle, month: Month): Period {
  const { closes, due } = datesOf(cycle, month);
  return { month, opens: plusDays(datesOf(cycle, shiftMonth(month, -1)).closes, 1), closes, due };
}

export function periodHolding(cycle: Cycle, day: Day): Period {
  let month = shiftMonth(monthOf(day), -1);
  while (datesOf(cycle, month).closes < day) month = shiftMonth(month, 1);
  return periodOf(cycle, month);
}

export const shiftPeriod = (cycle: Cycle, { month }: Period, by: number): Period =>
  periodOf(cycle, shiftMonth(month, by));

/** The latest period that closed before this day. */
export const periodBefore = (cycle: Cycle, day: Day): Period =>
  shiftPeriod(cycle, periodHolding(cycle, day), -1);
