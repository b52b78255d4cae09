import { decimalOf, fitToCurrency, type CurrencyCode, type Decimal } from '../money/index.ts';
import { ApiError } from '../protocol/index.ts';
import {
  instalmentId,
  put,
  type Account,
  type Change,
  type Goal,
  type Id,
  type Kind,
  type Reminder,
  type RowOf,
  type Transaction,
} from '../rows/index.ts';
import { isBuiltInCategory, sidesOf } from './references.ts';
import type { World } from './world.ts';

/** Devices read an amount's digits as minor units, so it is stored with exactly its currency's decimals. */
export function exactAmount(amount: string, currency: CurrencyCode): Decimal {
  const minor = fitToCurrency(amount, currency);
  if (!minor.ok) throw new ApiError('invalidAmount');
  return decimalOf(minor.value, currency);
}

export const hasEntries = (world: World, accountId: Id): boolean =>
  world.all('transaction').some((entry) => !entry.deleted && sidesOf(entry).includes(accountId));

/** A pushed row as it is stored: amounts made exact, and the server's own fields set whatever the push says. */
export function normalise(world: World, userId: Id, { kind, row }: Change): Change {
  switch (kind) {
    case 'user': {
      const { mainCurrency, language, setupDone, updatedAt } = row;
      return put(kind, { ...required(world, kind, userId), mainCurrency, language, setupDone, updatedAt });
    }
    case 'account':
      return put(kind, { ...normalAccount(world, row), ownerId: userId });
    case 'category':
      if (row.builtInId && !isBuiltInCategory(row.builtInId)) throw new ApiError('missingReference');
      return put(kind, { ...row, ownerId: userId, builtIn: row.builtIn && row.builtInId !== null });
    case 'instalmentPlan':
      return put(kind, {
        ...row,
        total: exactAmount(row.total, required(world, 'account', row.accountId).currency),
      });
    case 'transaction':
      return put(kind, normalTransaction(world, userId, row));
    case 'reminder':
      return put(kind, { ...normalReminder(world, userId, row), ownerId: userId });
    case 'goal':
      return put(kind, { ...normalGoal(world, row), ownerId: userId });
    case 'goalContribution': {
      const { currency } = required(world, 'goal', row.goalId);
      return put(kind, { ...row, ownerId: userId, amount: exactAmount(row.amount, currency) });
    }
    case 'note':
      return put(kind, { ...row, ownerId: userId });
    default:
      throw new ApiError('forbidden');
  }
}

function required<K extends Kind>(world: World, kind: K, id: Id | null): RowOf<K> {
  const row = world.get(kind, id);
  if (!row) throw new ApiError('missingReference');
  return row;
}

function normalAccount(world: World, row: Account): Account {
  const stored = world.get('account', row.id);
  if (stored && stored.currency !== row.currency && hasEntries(world, row.id)) {
    throw new ApiError('currencyFixed');
  }
  return {
    ...row,
    budgetId: stored?.budgetId ?? null,
    openingBalance: exactAmount(row.openingBalance, row.currency),
    creditLimit: row.creditLimit && exactAmount(row.creditLimit, row.currency),
    openingBilled: row.openingBilled && exactAmount(row.openingBilled, row.currency),
  };
}

function normalTransaction(world: World, userId: Id, row: Transaction): Transaction {
  const stored = world.get('transaction', row.id);
  const createdBy = stored ? stored.createdBy : userId;
  if (row.type === 'transfer') return { ...normalTransfer(world, row, stored), createdBy };
  const { currency } = required(world, 'account', row.accountId);
  if (row.instalmentIndex !== null) {
    const plan = world.get('instalmentPlan', row.instalmentPlanId);
    if (!plan || row.id !== instalmentId(plan.id, row.instalmentIndex)) throw new ApiError('brokenPlan');
  }
  return { ...row, amount: exactAmount(row.amount, currency), createdBy };
}

function normalTransfer(world: World, row: Transaction, stored: Transaction | undefined): Transaction {
  // A side may stay empty where its account went with its owner, but a push cannot empty one.
  for (const side of ['accountId', 'toAccountId'] as const) {
    const wasEmpty = stored?.type === 'transfer' && stored[side] === null;
    if (row[side] === null && !wasEmpty) throw new ApiError('invalidRow');
  }
  const from = required(world, 'account', row.accountId ?? row.toAccountId);
  const amount = exactAmount(row.amount, from.currency);
  if (row.toAccountId === null) return { ...row, amount, toAmount: null, categoryId: null };

  const to = required(world, 'account', row.toAccountId);
  const unconverted = from.currency === to.currency ? amount : null;
  const toAmount = row.toAmount === null ? unconverted : exactAmount(row.toAmount, to.currency);
  if (toAmount === null || (unconverted !== null && toAmount !== unconverted))
    throw new ApiError('invalidAmount');
  return { ...row, amount, toAmount, categoryId: null };
}

function normalReminder(world: World, userId: Id, row: Reminder): Reminder {
  if (row.amount === null) return row;
  const currency =
    row.currency ??
    world.get('account', row.accountId)?.currency ??
    required(world, 'user', userId).mainCurrency;
  return { ...row, currency, amount: exactAmount(row.amount, currency) };
}

function normalGoal(world: World, row: Goal): Goal {
  const stored = world.get('goal', row.id);
  if (stored && stored.currency !== row.currency && contributionsTo(world, row.id).length > 0) {
    throw new ApiError('currencyFixed');
  }
  return { ...row, target: exactAmount(row.target, row.currency) };
}

export const contributionsTo = (world: World, goalId: Id): RowOf<'goalContribution'>[] =>
  world.all('goalContribution').filter((each) => each.goalId === goalId && !each.deleted);
