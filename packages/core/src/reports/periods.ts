import {
  daysOfMonth,
  monthOf,
  noonOf,
  plusDays,
  shiftMonth,
  type Day,
  type DayRange,
} from '../calendar/index.ts';

export const PERIOD_UNITS = ['day', 'week', 'month', 'year'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

export interface ReportPeriod extends DayRange {
  unit: PeriodUnit;
}

const WEEK = 7;

/** The period that holds a day. `firstWeekday` counts from Sunday, as `firstWeekdayOf` does. */
export function periodAround(day: Day, unit: PeriodUnit, firstWeekday = 1): ReportPeriod {
  switch (unit) {
    case 'day':
      return { unit, from: day, to: day };
    case 'week': {
      const from = plusDays(day, -((noonOf(day).getDay() - firstWeekday + WEEK) % WEEK));
      return { unit, from, to: plusDays(from, WEEK - 1) };
    }
    case 'month':
      return { unit, ...daysOfMonth(monthOf(day)) };
    case 'year':
      return { unit, from: `${day.slice(0, 4)}-01-01`, to: `${day.slice(0, 4)}-12-31` };
  }
}

export const periodBefore = ({ unit, from }: ReportPeriod): ReportPeriod =>
  periodAround(plusDays(from, -1), unit, noonOf(from).getDay());

export const periodAfter = ({ unit, from, to }: ReportPeriod): ReportPeriod =>
  periodAround(plusDays(to, 1), unit, noonOf(from).getDay());

export const holdsDay = ({ from, to }: DayRange, day: Day): boolean => from <= day && day <= to;

/** What a period's bars stand for. A single day is shown as the last of seven. */
export function barPeriodsOf({ unit, from, to }: ReportPeriod): ReportPeriod[] {
  const run = (length: number, step: PeriodUnit, dayAt: (at: number) => Day) =>
    Array.from({ length }, (_, at) => periodAround(dayAt(at), step));
  switch (unit) {
    case 'day':
    case 'week':
      return run(WEEK, 'day', (at) => plusDays(to, at + 1 - WEEK));
    case 'month':
      return run(Number(to.slice(8)), 'day', (at) => `${monthOf(from)}-${String(at + 1).padStart(2, '0')}`);
    case 'year':
      return run(12, 'month', (at) => `${shiftMonth(monthOf(from), at)}-01`);
  }
}

/** Every day that a period's report reads: its own, its comparison's and its bars'. */
export const reportRange = (period: ReportPeriod): DayRange => ({
  from: period.unit === 'day' ? plusDays(period.to, 1 - WEEK) : periodBefore(period).from,
  to: period.to,
});
