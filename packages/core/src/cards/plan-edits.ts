import type { Day } from '../calendar/index.ts';
import { decimalOf, minorOf } from '../money/index.ts';
import { accept, refuse, type Result } from '../result/index.ts';
import {
  BLANK_TRANSACTION,
  erase,
  instalmentId,
  put,
  UNSAVED,
  type Change,
  type Id,
  type Transaction,
} from '../rows/index.ts';
import type { Card } from './card.ts';
import { scheduleOf, type Instalment, type Terms, type TermsProblem } from './instalments.ts';
import { sumOfRows, type Purchase } from './plans.ts';

/** What every instalment of a plan says about the purchase. */
export type PlanDetails = Partial<Pick<Transaction, 'categoryId' | 'note' | 'source' | 'createdBy'>>;

/** Edits that the instalments still to come can't absorb. Replacing the whole purchase can. */
export type AbsorbProblem = 'noInstalmentsLeft' | 'countBelowPast' | 'totalBelowPast';

/** A plan travels whole: its own row, every instalment, and the deletion of those it no longer has. */
export function planChanges({ plan, rows }: Purchase, before?: Purchase): Change[] {
  const dropped = before?.rows.filter((old) => !rows.some(({ id }) => id === old.id)) ?? [];
  return [
    put('instalmentPlan', plan),
    ...rows.map((row) => put('transaction', row)),
    ...dropped.map((row) => erase('transaction', row)),
  ];
}

function rowsOf(card: Card, planId: Id, schedule: Instalment[], before?: Purchase): Transaction[] {
  return schedule.map(({ index, date, amount }) => ({
    ...(before?.rows.find((row) => row.instalmentIndex === index) ?? before?.rows[0] ?? BLANK_TRANSACTION),
    id: instalmentId(planId, index),
    accountId: card.id,
    type: 'expense',
    amount: decimalOf(amount, card.currency),
    date,
    instalmentPlanId: planId,
    instalmentIndex: index,
  }));
}

const described = (rows: Transaction[], details: PlanDetails) => rows.map((row) => ({ ...row, ...details }));

function writePlan(
  card: Card,
  id: Id,
  terms: Terms,
  details: PlanDetails,
  before?: Purchase,
): Result<Change[], TermsProblem> {
  const schedule = scheduleOf(card, terms);
  if (!schedule.ok) return schedule;
  const plan = {
    ...(before?.plan ?? UNSAVED),
    id,
    accountId: card.id,
    total: decimalOf(terms.total, card.currency),
    count: terms.count,
    firstDate: terms.date,
    firstIndex: terms.firstIndex ?? 1,
    paidOffOn: null,
  };
  const rows = described(rowsOf(card, id, schedule.value, before), details);
  return accept(planChanges({ plan, rows }, before));
}

/** For a plan that is already running, pass `runningTerms`. */
export const newPlan = (card: Card, id: Id, terms: Terms, details: PlanDetails = {}) =>
  writePlan(card, id, terms, details);

/** Writes the purchase afresh, past instalments included. The card may be another one. */
export const replacePlan = (card: Card, before: Purchase, terms: Terms, details: PlanDetails = {}) =>
  writePlan(card, before.plan.id, terms, details, before);

/** Amounts change only after today. Category and note describe the purchase, so every row takes them. */
export function editPlan(
  card: Card,
  before: Purchase,
  { total, count }: Pick<Terms, 'total' | 'count'>,
  details: PlanDetails,
  today: Day,
): Result<Change[], TermsProblem | AbsorbProblem> {
  const { plan } = before;
  if (total === minorOf(plan.total) && count === plan.count)
    return accept(planChanges({ plan, rows: described(before.rows, details) }));

  const past = before.rows.filter(({ date }) => date <= today);
  const from = plan.firstIndex + past.length;
  if (plan.paidOffOn !== null || from > plan.count) return refuse('noInstalmentsLeft');
  if (count < from) return refuse('countBelowPast');
  const rest = total - sumOfRows(past);
  if (past.length > 0 && rest <= count - from) return refuse('totalBelowPast');

  const schedule = scheduleOf(
    card,
    { total: rest, count, date: plan.firstDate, firstIndex: plan.firstIndex },
    from,
  );
  if (!schedule.ok) return schedule;
  const rows = described([...past, ...rowsOf(card, plan.id, schedule.value, before)], details);
  return accept(
    planChanges({ plan: { ...plan, total: decimalOf(total, card.currency), count }, rows }, before),
  );
}

export const deletePlan = ({ plan, rows }: Purchase): Change[] => [
  erase('instalmentPlan', plan),
  ...rows.map((row) => erase('transaction', row)),
];

/** The instalments from today on become one row dated today, which `paidOffOn` then identifies. */
export function payOffPlan(card: Card, before: Purchase, today: Day): Result<Change[], 'noInstalmentsLeft'> {
  const past = before.rows.filter(({ date }) => date < today);
  const rest = before.rows.filter(({ date }) => date >= today);
  if (!rest[0] || rest.every(({ date }) => date === today)) return refuse('noInstalmentsLeft');
  const payOff = { ...rest[0], date: today, amount: decimalOf(sumOfRows(rest), card.currency) };
  const plan = { ...before.plan, firstDate: past[0]?.date ?? today, paidOffOn: today };
  return accept(planChanges({ plan, rows: [...past, payOff] }, before));
}
