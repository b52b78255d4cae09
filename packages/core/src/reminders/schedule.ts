import {
  dayOf,
  daysBetween,
  LAST_DAY,
  monthOf,
  monthsBetween,
  noonOf,
  plusDays,
  plusMonths,
  type Day,
} from '../calendar/index.ts';
import type { Reminder } from '../rows/index.ts';

/** A time of day, HH:MM. Times compare as strings. */
export type Time = string;

export type Repeat = Reminder['repeat'];

/** A reading of the clock on the wall, wherever the device is. */
export interface WallClock {
  day: Day;
  time: Time;
}

export const timeOf = (moment: Date | number): Time => new Date(moment).toTimeString().slice(0, 5);

export const wallClockOf = (moment: Date | number): WallClock => ({
  day: dayOf(moment),
  time: timeOf(moment),
});

/** In milliseconds. A time that the clocks skip in spring falls just after the change. */
export const momentOf = ({ day, time }: WallClock): number =>
  noonOf(day).setHours(Number(time.slice(0, 2)), Number(time.slice(3, 5)), 0, 0);

/** A moment with this time, for showing or picking it, on a day when no country changed its clocks. */
export const onAPlainDay = (time: Time): number => momentOf({ day: '2024-01-10', time });

export const isAfter = (a: WallClock, b: WallClock): boolean => a.day + a.time > b.day + b.time;

/** Another client may send only `dueAt`. */
export const startOf = ({ dueDate, dueTime, dueAt }: Reminder): WallClock =>
  dueDate && dueTime ? { day: dueDate, time: dueTime } : wallClockOf(new Date(dueAt));

const DAYS = { plus: plusDays, between: daysBetween };
const MONTHS = {
  plus: plusMonths,
  between: (from: Day, to: Day) => monthsBetween(monthOf(from), monthOf(to)),
};
const STEPS = {
  daily: { ...DAYS, size: 1 },
  weekly: { ...DAYS, size: 7 },
  monthly: { ...MONTHS, size: 1 },
  yearly: { ...MONTHS, size: 12 },
};

export const stepBack = (day: Day, repeat: keyof typeof STEPS): Day =>
  STEPS[repeat].plus(day, -STEPS[repeat].size);

/** The days of a series, from a day on. Each is counted from the first, so the 31st returns after February. */
export function* daysFrom(first: Day, repeat: Repeat, from: Day): Generator<Day, undefined> {
  if (repeat === 'none') {
    if (first >= from) yield first;
    return;
  }
  const { plus, between, size } = STEPS[repeat];
  for (let step = Math.max(0, Math.floor(between(first, from) / size)); ; step++) {
    const day = plus(first, step * size);
    if (day > LAST_DAY) return;
    if (day >= from) yield day;
  }
}
