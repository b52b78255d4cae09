// What the database holds and who may see it, worked out from its tables with none of the server's code.

const TABLES = {
  user: 'users',
  budget: 'budgets',
  membership: 'memberships',
  account: 'accounts',
  category: 'categories',
  instalmentPlan: 'instalment_plans',
  transaction: 'transactions',
  reminder: 'reminders',
  goal: 'goals',
  goalContribution: 'goal_contributions',
  note: 'notes',
};

/** A map from id to row for each kind, tombstones included. Amounts are numbers. */
export async function readTruth(database) {
  const lists = Object.entries(TABLES).map(
    ([kind, table]) => `(SELECT json_agg(t) FROM ${table} t) "${kind}"`,
  );
  const [found] = await database.query(`SELECT ${lists.join()}`);
  const byId = (rows) =>
    new Map(rows?.map((row) => [row.id, { ...row, updatedAt: new Date(row.updatedAt).toISOString() }]));
  return Object.fromEntries(Object.entries(found).map(([kind, rows]) => [kind, byId(rows)]));
}

export const live = (rows) => [...rows.values()].filter(({ deleted }) => !deleted);

const thousandths = (amount) => Math.round(Number(amount) * 1000);

/** The ids of plans whose instalments do not add up, and of those that have instalments but are missing. */
export function brokenPlans(plans, entries): string[] {
  const left = new Map(plans.map(({ id, total }) => [id, thousandths(total)]));
  for (const { instalmentPlanId: id, amount } of entries) {
    if (id) left.set(id, (left.get(id) ?? 0) - thousandths(amount));
  }
  return [...left].filter(([, rest]) => rest !== 0).map(([id]) => id);
}

/** In the account's minor units. Every account opens at zero here. */
export function trueBalance(truth, { id, currency }): number {
  let balance = 0;
  for (const { accountId, toAccountId, type, amount, toAmount } of live(truth.transaction)) {
    if (accountId === id) balance += thousandths(amount) * (type === 'income' ? 1 : -1);
    if (toAccountId === id) balance += thousandths(toAmount);
  }
  return balance / { KWD: 1, EUR: 10, JPY: 1000 }[currency];
}

/** "kind id" of every live row that is this user's to see. */
export function visibleTo(truth, userId): string[] {
  const where = (kind, fits) => live(truth[kind]).filter(fits);
  const setOf = (rows, field) => new Set(rows.map((row) => row[field]));
  const isOwn = ({ ownerId }) => ownerId === userId;

  const joined = where('membership', (each) => each.userId === userId && each.status === 'active');
  const budgets = setOf(joined, 'budgetId');
  const showsAccount = (account) => isOwn(account) || budgets.has(account.budgetId);
  const accounts = setOf(where('account', showsAccount), 'id');
  const isOnAccount = (row) => accounts.has(row.accountId) || accounts.has(row.toAccountId);
  const categories = setOf(where('transaction', isOnAccount), 'categoryId');
  const rules = {
    user: ({ id }) => id === userId,
    budget: ({ id }) => budgets.has(id),
    membership: ({ budgetId }) => budgets.has(budgetId),
    account: showsAccount,
    category: (category) => isOwn(category) || (category.ownerId !== null && categories.has(category.id)),
    instalmentPlan: isOnAccount,
    transaction: isOnAccount,
  };
  return Object.keys(TABLES).flatMap((kind) =>
    where(kind, rules[kind] ?? isOwn).map(({ id }) => `${kind} ${id}`),
  );
}
