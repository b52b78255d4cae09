import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';

/** A calendar day, YYYY-MM-DD. It belongs to no time zone, and days compare as strings. */
export type Day = string;

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export const FIRST_DAY: Day = '1900-01-01';
export const LAST_DAY: Day = '2199-12-31';

/** The day that this moment falls on where the device is. */
export const dayOf = (moment: Date | number): Day => formatISO(moment, { representation: 'date' });

/** Local noon, which no change of the clocks can push into another day. */
export const noonOf = (day: Day): Date =>
  new Date(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8, 10)), 12);

/** The first moment of a day where the device is, in milliseconds. */
export const midnightOf = (day: Day): number => noonOf(day).setHours(0, 0, 0, 0);

export const isDay = (text: string): boolean =>
  /^\d{4}-\d\d-\d\d$/.test(text) && text >= FIRST_DAY && text <= LAST_DAY && dayOf(noonOf(text)) === text;

export const plusDays = (day: Day, days: number): Day => dayOf(addDays(noonOf(day), days));

/** The same day of another month, or that month's last day if it is shorter. */
export const plusMonths = (day: Day, months: number): Day => dayOf(addMonths(noonOf(day), months));

export const daysBetween = (from: Day, to: Day): number => differenceInCalendarDays(noonOf(to), noonOf(from));
