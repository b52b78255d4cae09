import { KINDS, put, type Id, type Transaction } from '../rows/index.ts';
import { linksOf, relink, sidesOf } from './references.ts';
import { dissolveBudget, signedInUser } from './sharing.ts';
import { withoutReceiver, withoutSender } from './visibility.ts';
import type { World, Write } from './world.ts';

const OWNED_KINDS = ['account', 'category', 'reminder', 'goal', 'goalContribution', 'note'] as const;

/**
 * Removes a user and all that is theirs, without moving anyone else's balance.
 * The world must hold every row of other people that names the user or one of the user's rows.
 */
export function eraseUser(write: Write): void {
  const { world, userId } = write;
  const { email } = signedInUser(write);
  const isTheirs = (accountId: Id | null) => world.get('account', accountId)?.ownerId === userId;
  const keptCategoryOf = categoryCopier(write);

  for (const entry of world.all('transaction')) {
    if (sidesOf(entry).every(isTheirs)) {
      world.remove('transaction', entry.id);
      continue;
    }
    let kept = entry;
    if (isTheirs(entry.accountId)) kept = withoutSender(kept);
    if (isTheirs(entry.toAccountId)) kept = withoutReceiver(kept);
    if (entry.createdBy === userId) kept = { ...kept, createdBy: null };
    if (world.get('category', entry.categoryId)?.ownerId === userId)
      kept = { ...kept, categoryId: keptCategoryOf(entry) };
    // A plan that moved to one of their cards can have left tombstones on someone else's.
    if (isTheirs(world.get('instalmentPlan', entry.instalmentPlanId)?.accountId ?? null)) {
      kept = { ...kept, instalmentPlanId: null, instalmentIndex: null };
    }
    if (kept !== entry) world.put('transaction', kept);
  }
  for (const plan of world.all('instalmentPlan')) {
    if (isTheirs(plan.accountId)) world.remove('instalmentPlan', plan.id);
  }
  for (const budget of world.all('budget')) if (budget.ownerId === userId) dissolveBudget(write, budget.id);
  for (const membership of world.all('membership')) {
    if (membership.email === email) world.remove('membership', membership.id);
  }
  for (const kind of OWNED_KINDS) {
    for (const row of world.all(kind)) if (row.ownerId === userId) world.remove(kind, row.id);
  }
  world.remove('user', userId);
  dropLinksToRemovedRows(world);
}

/** Gives the owner of an entry's account their own copy of its category, once for all their entries. */
function categoryCopier({ world, newId }: Write): (entry: Transaction) => Id | null {
  const copies = new Map<string, Id>();
  return (entry) => {
    const category = world.get('category', entry.categoryId);
    const ownerId = world.get('account', entry.accountId)?.ownerId;
    if (!category || !ownerId || category.deleted || entry.deleted) return null;
    if (category.builtInId) return category.builtInId;
    const id = copies.get(category.id + ownerId) ?? newId();
    copies.set(category.id + ownerId, id);
    world.put('category', { ...category, id, ownerId });
    return id;
  };
}

function dropLinksToRemovedRows(world: World): void {
  const removed = new Set(
    world
      .touched()
      .filter(({ kind, id }) => !world.get(kind, id))
      .map(({ kind, id }) => kind + id),
  );
  for (let change of KINDS.flatMap((kind) => world.all(kind).map((row) => put(kind, row)))) {
    for (const link of linksOf(change)) {
      if (!removed.has(link.kind + link.id)) continue;
      change = relink(change, link, null);
      world.put(change.kind, change.row);
    }
  }
}
