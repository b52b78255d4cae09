import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { noonOf, type Day, type DayRange } from './day.ts';

/** A calendar month, YYYY-MM. */
export type Month = string;

export const monthOf = (day: Day): Month => day.slice(0, 7);

const ordinalOf = (month: Month) => Number(month.slice(0, 4)) * 12 + Number(month.slice(5, 7)) - 1;

export function shiftMonth(month: Month, months: number): Month {
  const ordinal = ordinalOf(month) + months;
  return `${Math.floor(ordinal / 12)}-${String((ordinal % 12) + 1).padStart(2, '0')}`;
}

export const monthsBetween = (from: Month, to: Month): number => ordinalOf(to) - ordinalOf(from);

export function daysOfMonth(month: Month): DayRange {
  const from = `${month}-01`;
  return { from, to: `${month}-${getDaysInMonth(noonOf(from))}` };
}
