import { plusDays, type Day } from '../calendar/index.ts';
import type { Books, Ledger } from '../ledger/index.ts';
import { minorOf, sumOf, type Minor } from '../money/index.ts';
import type { Id, InstalmentPlan, Transaction } from '../rows/index.ts';
import { cardRows } from './activity.ts';

/** A plan with all its rows, first instalment first. */
export interface Purchase {
  plan: InstalmentPlan;
  rows: Transaction[];
}

export interface RunningPlan {
  plan: InstalmentPlan;
  /** The first instalment dated after today. */
  next: Transaction;
  /** How many are dated after today, and their sum. */
  left: number;
  remaining: Minor;
}

export const sumOfRows = (rows: readonly Transaction[]): Minor =>
  sumOf(rows, ({ amount }) => minorOf(amount));

export function rowsByPlan(rows: readonly Transaction[]): Map<Id, Transaction[]> {
  const groups = new Map<Id, Transaction[]>();
  for (const row of rows) {
    const planId = row.instalmentPlanId;
    if (planId !== null) groups.set(planId, [row, ...(groups.get(planId) ?? [])]);
  }
  for (const group of groups.values()) group.sort((a, b) => indexOf(a) - indexOf(b));
  return groups;
}

export const indexOf = (instalment: Transaction): number => instalment.instalmentIndex ?? 1;

/** Null while some of the plan's months are still being read from storage. */
export function purchaseOf(plan: InstalmentPlan, ledger: Ledger): Purchase | null {
  const own = cardRows(plan.accountId, ledger).filter((row) => row.instalmentPlanId === plan.id);
  const rows = rowsByPlan(own).get(plan.id) ?? [];
  return sumOfRows(rows) === minorOf(plan.total) ? { plan, rows } : null;
}

/** A card's plans that have instalments still to come, the soonest to end first. */
export function runningPlans(cardId: Id, { tables, ledger }: Books, today: Day): RunningPlan[] {
  return [...rowsByPlan(cardRows(cardId, ledger, { from: plusDays(today, 1) }))]
    .flatMap(([planId, rows]) => {
      const [plan, next] = [tables.instalmentPlan[planId], rows[0]];
      return plan && next ? { plan, next, left: rows.length, remaining: sumOfRows(rows) } : [];
    })
    .sort((a, b) => a.left - b.left || (a.plan.id < b.plan.id ? -1 : 1));
}

/** "2/3", or "2–6/6" for the row that paid a plan off. */
export function instalmentLabel(plan: InstalmentPlan, row: Transaction): string {
  const coversRest = row.date === plan.paidOffOn && indexOf(row) < plan.count;
  return `${indexOf(row)}${coversRest ? `–${plan.count}` : ''}/${plan.count}`;
}

/** How far a plan has come. `lastCharged` also counts the instalments from before it was entered. */
export function progressOf({ plan, rows }: Purchase, today: Day) {
  const future = rows.filter(({ date }) => date > today);
  const remaining = sumOfRows(future);
  return { charged: minorOf(plan.total) - remaining, remaining, lastCharged: plan.count - future.length };
}

/** Instalments as they are read out: 2 × 33.33 and 1 × 33.34. */
export function equalRuns(rows: readonly Transaction[]): { times: number; amount: Minor }[] {
  const runs: { times: number; amount: Minor }[] = [];
  for (const row of rows) {
    const [last, amount] = [runs[runs.length - 1], minorOf(row.amount)];
    if (last?.amount === amount) last.times++;
    else runs.push({ times: 1, amount });
  }
  return runs;
}
