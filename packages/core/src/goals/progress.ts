import { monthOf, monthsBetween, plusMonths, type Day } from '../calendar/index.ts';
import type { Table } from '../ledger/index.ts';
import { minorOf, sumOf, type Minor } from '../money/index.ts';
import type { Goal, GoalContribution } from '../rows/index.ts';

export interface GoalProgress {
  goal: Goal;
  /** Newest first. */
  contributions: GoalContribution[];
  target: Minor;
  saved: Minor;
  remaining: Minor;
  /** Rounded down to a whole percent, so that 100% means reached. */
  fraction: number;
  /** What reaches the target by its date. Null with no date, with nothing left to save, or once late. */
  perMonth: Minor | null;
  late: boolean;
}

function wholeMonths(from: Day, to: Day) {
  const months = monthsBetween(monthOf(from), monthOf(to));
  return plusMonths(from, months) > to ? months - 1 : months;
}

export function progressOf(goal: Goal, table: Table<'goalContribution'>, today: Day): GoalProgress {
  const contributions = Object.values(table)
    .filter(({ goalId }) => goalId === goal.id)
    .sort((a, b) => (a.date + a.id < b.date + b.id ? 1 : -1));
  const target = minorOf(goal.target);
  const saved = sumOf(contributions, ({ amount }) => minorOf(amount));
  const remaining = Math.max(target - saved, 0);
  const deadline = remaining > 0 ? goal.targetDate : null;
  const late = deadline !== null && deadline < today;
  const perMonth =
    deadline && !late ? Math.ceil(remaining / Math.max(wholeMonths(today, deadline), 1)) : null;
  return {
    goal,
    contributions,
    target,
    saved,
    remaining,
    fraction: Math.floor((saved * 100) / target) / 100,
    perMonth,
    late,
  };
}

/** Goals still to reach come first, the soonest due at the top. */
export function goalsInOrder(
  goals: Table<'goal'>,
  contributions: Table<'goalContribution'>,
  today: Day,
): GoalProgress[] {
  const rank = ({ remaining, goal }: GoalProgress) =>
    `${remaining > 0 ? 0 : 1} ${goal.targetDate ?? 'never'} ${goal.id}`;
  return Object.values(goals)
    .map((goal) => progressOf(goal, contributions, today))
    .sort((a, b) => (rank(a) < rank(b) ? -1 : 1));
}
