import { monthOf, plusDays, plusMonths, type Day } from '@cardfold/core/calendar';
import type { BuiltInKey } from '@cardfold/core/ledger';
import type { Minor } from '@cardfold/core/money';
import type { Account } from '@cardfold/core/rows';
import { expense } from './entries.ts';

/** Something bought about every so many days, for an amount within a range, at one of a few places. */
type Habit = [category: BuiltInKey, everyDays: number, least: Minor, most: Minor, places: string[]];

export type Year = ReturnType<typeof yearUpTo>;

/** The twelve months before this one, and this one so far. Its chance is seeded, so a day always gives the same year. */
export function yearUpTo(today: Day) {
  const start = `${monthOf(plusMonths(today, -12))}-01`;
  let state = 2027;
  const between = (least: number, most: number) => {
    state = (state * 48271) % 2147483647;
    return least + (state % (most - least + 1));
  };
  const daysFrom = (first: Day, next: (day: Day) => Day) => {
    const days: Day[] = [];
    for (let day = first; day <= today; day = next(day)) days.push(day);
    return days;
  };

  return {
    start,
    today,
    ago: (days: number) => plusDays(today, -days),
    monthly: (dayOfMonth: number) => daysFrom(plusDays(start, dayOfMonth - 1), (day) => plusMonths(day, 1)),
    habits: (account: Account, habits: Habit[]) =>
      habits.flatMap(([category, everyDays, least, most, places]) => {
        const later = (day: Day) =>
          plusDays(day, between(Math.ceil(everyDays / 2), Math.floor(everyDays * 1.5)));
        return daysFrom(later(start), later).map((day) =>
          expense(account, day, between(least, most), category, places[between(0, places.length - 1)] ?? ''),
        );
      }),
  };
}
