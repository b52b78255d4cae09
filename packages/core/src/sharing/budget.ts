import type { Holding, Overview } from '../ledger/index.ts';
import { minorOf, type Minor } from '../money/index.ts';
import type { Budget, Id, Membership } from '../rows/index.ts';

const rankOf = ({ role, status }: Membership) => (role === 'owner' ? 0 : status === 'active' ? 1 : 2);

/** The owner, the other members, then pending invitations. Those who have gone are left out. */
export const membersOf = (budgetId: Id, memberships: readonly Membership[]): Membership[] =>
  memberships
    .filter((each) => each.budgetId === budgetId && each.status !== 'removed')
    .sort((a, b) => rankOf(a) - rankOf(b) || (a.email < b.email ? -1 : 1));

/** The budget's accounts under their owners, the user's own first. */
export function holdingsByOwner(budgetId: Id, overview: Overview): { ownerId: Id; holdings: Holding[] }[] {
  const all = [overview, ...overview.shared]
    .flatMap(({ holdings }) => holdings)
    .filter(({ account }) => account.budgetId === budgetId);
  return [...new Set(all.flatMap(({ account }) => account.ownerId ?? []))].map((ownerId) => ({
    ownerId,
    holdings: all.filter(({ account }) => account.ownerId === ownerId),
  }));
}

export interface LimitStanding {
  limit: Minor;
  /** Negative once the limit is passed. */
  left: Minor;
  /** Above 1 once the limit is passed, and 0 while refunds outweigh spending. */
  fraction: number;
}

/** `spent` is in the budget's currency. Null for a budget without a limit. */
export function limitStanding({ monthlyLimit }: Budget, spent: Minor): LimitStanding | null {
  if (monthlyLimit === null) return null;
  const limit = minorOf(monthlyLimit);
  return { limit, left: limit - spent, fraction: Math.max(spent, 0) / limit };
}
