import { LAST_DAY, plusMonths, type Day } from '../calendar/index.ts';
import { MAX_MINOR, scaleAmount, type Minor } from '../money/index.ts';
import { accept, refuse, type Result } from '../result/index.ts';
import { FEWEST_INSTALMENTS, MOST_INSTALMENTS } from '../rows/index.ts';
import type { Cycle } from './card.ts';
import { periodHolding, shiftPeriod } from './periods.ts';

export interface Terms {
  /** What the instalments from `firstIndex` on add up to. */
  total: Minor;
  count: number;
  /** The day of the purchase, or of a running plan's next instalment. */
  date: Day;
  /** Above 1 for a plan that is already running. */
  firstIndex?: number;
}

export interface Instalment {
  index: number;
  date: Day;
  amount: Minor;
}

export type TermsProblem = 'countOutOfRange' | 'tooSmallToSplit' | 'tooLarge' | 'endsTooLate';

/** Equal parts, with the remainder in the last. The total must have at least one unit for each. */
function splitEvenly(total: Minor, parts: number): Minor[] {
  const rounded = scaleAmount(total, 1n, BigInt(parts));
  const each = rounded * (parts - 1) < total ? rounded : Math.floor(total / parts);
  return [...Array<Minor>(parts - 1).fill(each), total - each * (parts - 1)];
}

/** So many months after the first instalment, moved to the nearest day inside its own period. */
export function instalmentDate(cycle: Cycle, firstDate: Day, monthsLater: number): Day {
  const { opens, closes } = shiftPeriod(cycle, periodHolding(cycle, firstDate), monthsLater);
  const date = plusMonths(firstDate, monthsLater);
  return date < opens ? opens : date > closes ? closes : date;
}

/** The instalments of these terms. With `from`, the total is spread over that one and those after it. */
export function scheduleOf(
  cycle: Cycle,
  { total, count, date, firstIndex = 1 }: Terms,
  from = firstIndex,
): Result<Instalment[], TermsProblem> {
  const within = (value: number, least: number, most: number) =>
    Number.isInteger(value) && value >= least && value <= most;
  if (!within(count, FEWEST_INSTALMENTS, MOST_INSTALMENTS) || !within(from, 1, count))
    return refuse('countOutOfRange');
  const parts = count - from + 1;
  if (total < parts) return refuse('tooSmallToSplit');
  if (total > MAX_MINOR) return refuse('tooLarge');

  const dateOf = (index: number) => instalmentDate(cycle, date, index - firstIndex);
  if (dateOf(count) > LAST_DAY) return refuse('endsTooLate');
  return accept(
    splitEvenly(total, parts).map((amount, at) => ({ index: from + at, date: dateOf(from + at), amount })),
  );
}

/** A running plan as a bank prints it: the next instalment is `next` of `count`, at `each`. */
export const runningTerms = (plan: { each: Minor; next: number; count: number; date: Day }): Terms => ({
  total: plan.each * (plan.count - plan.next + 1),
  count: plan.count,
  date: plan.date,
  firstIndex: plan.next,
});
