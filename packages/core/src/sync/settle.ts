import { decimalOf, MAX_MINOR, minorOf, sumOf } from '../money/index.ts';
import { ApiError } from '../protocol/index.ts';
import { instalmentId, type Change, type Id, type InstalmentPlan, type Transaction } from '../rows/index.ts';
import { contributionsTo, hasEntries } from './normalise.ts';
import { linksOf, parentsOf, relink, sidesOf } from './references.ts';
import { changeAt, Visibility } from './visibility.ts';
import type { World } from './world.ts';

/** Restores what must hold between rows once a group is written to `draft`, or throws the group's refusal. */
export function settle(before: World, draft: World, userId: Id, group: Change[]): void {
  settlePlans(before, draft);
  settleLinks(before, draft, userId, group);
  settleAccounts(draft);
  settleGoals(before, draft);
}

/** A pushed plan brings all its instalments, so any others are surplus. What is left must add up. */
function settlePlans(before: World, draft: World): void {
  const entries = draft.changed('transaction');
  const pushedPlans = draft.changed('instalmentPlan').map(({ id }) => id);
  const concerned = new Set<Id | null>(pushedPlans);
  for (const { id, instalmentPlanId } of entries) {
    concerned.add(instalmentPlanId).add(before.get('transaction', id)?.instalmentPlanId ?? null);
  }
  for (const planId of concerned) {
    const plan = draft.get('instalmentPlan', planId);
    if (!plan) continue;
    const kept = entries.filter((entry) => entry.instalmentPlanId === plan.id && !entry.deleted);
    for (const stored of instalmentsOf(before, plan.id)) {
      if (draft.get('transaction', stored.id) !== stored) continue;
      if (pushedPlans.includes(plan.id)) draft.put('transaction', { ...stored, deleted: true });
      else kept.push(stored);
    }
    if (!addsUp(plan, kept)) throw new ApiError('brokenPlan');
  }
}

function instalmentsOf(world: World, planId: Id): Transaction[] {
  const length = world.get('instalmentPlan', planId)?.count ?? 0;
  return Array.from({ length }, (_, at) => world.get('transaction', instalmentId(planId, at + 1)))
    .filter((entry) => entry !== undefined)
    .filter((entry) => entry.instalmentPlanId === planId && !entry.deleted);
}

function addsUp(plan: InstalmentPlan, instalments: Transaction[]): boolean {
  const belongs = ({ accountId, instalmentIndex: index }: Transaction) =>
    accountId === plan.accountId && index !== null && index >= plan.firstIndex && index <= plan.count;
  const total = plan.deleted ? 0 : minorOf(plan.total);
  return instalments.every(belongs) && sumOf(instalments, ({ amount }) => minorOf(amount)) === total;
}

/**
 * A link may point at what the user can see, or at what the group's stored rows already point at.
 * One whose target no longer exists falls back to the live row's link, if any, so that the row itself is kept.
 * So does an edited row's link that is out of sight: an editor who was offline still has the entry's old category.
 */
function settleLinks(before: World, draft: World, userId: Id, group: Change[]): void {
  const storedLinks = ({ kind, row }: Change) => {
    const stored = changeAt(before, { kind, id: row.id });
    return stored ? linksOf(stored) : [];
  };
  const allowed = new Set(group.flatMap(storedLinks).map(({ kind, id }) => kind + id));
  for (const ref of draft.touched()) {
    let change = changeAt(draft, ref);
    if (!change) continue;
    const stored = storedLinks(change);
    for (const link of linksOf(change)) {
      const storedId = stored.find(({ field }) => field === link.field)?.id ?? null;
      if (link.id === storedId || allowed.has(link.kind + link.id)) continue;
      const existed = before.get(link.kind, link.id) !== undefined;
      if (existed ? new Visibility(before).shows(link, userId) : draft.get(link.kind, link.id)) {
        allowed.add(link.kind + link.id);
      } else if (existed && !before.get(ref.kind, ref.id)) {
        throw new ApiError('forbidden');
      } else {
        change = relink(change, link, staysInPlace(before, change) ? storedId : null);
        draft.put(change.kind, change.row);
      }
    }
  }
}

/** An entry that leaves a private account must not take its stored category along to a shared one. */
function staysInPlace(before: World, change: Change): boolean {
  const stored = changeAt(before, { kind: change.kind, id: change.row.id });
  if (!stored || stored.row.deleted) return false;
  return JSON.stringify(parentsOf(stored)) === JSON.stringify(parentsOf(change));
}

/** An account with entries is archived instead of deleted, whichever of the two arrives first. */
function settleAccounts(draft: World): void {
  const concerned = new Set([
    ...draft.changed('account').map(({ id }) => id),
    ...draft.changed('transaction').flatMap(sidesOf),
  ]);
  for (const id of concerned) {
    const account = draft.get('account', id);
    if (account?.deleted && hasEntries(draft, id)) {
      draft.put('account', { ...account, deleted: false, archived: true });
    }
  }
}

function settleGoals(before: World, draft: World): void {
  const concerned = new Set(draft.changed('goal').map(({ id }) => id));
  for (const { id, goalId } of draft.changed('goalContribution')) {
    concerned.add(goalId).add(before.get('goalContribution', id)?.goalId ?? goalId);
  }
  for (const id of concerned) {
    const goal = draft.get('goal', id);
    if (!goal) continue;
    const saved = sumOf(contributionsTo(draft, id), ({ amount }) => minorOf(amount));
    if (saved > MAX_MINOR) throw new ApiError('invalidAmount');
    draft.put('goal', { ...goal, saved: decimalOf(saved, goal.currency) });
  }
}
