import { roleOn } from '../ledger/index.ts';
import { put, type Change, type Id, type Membership, type RowRef, type Transaction } from '../rows/index.ts';
import type { World } from './world.ts';

export function changeAt(world: World, { kind, id }: RowRef): Change | undefined {
  const row = world.get(kind, id);
  return row && put(kind, row);
}

/** Who sees what in a world. It remembers its answers, so the world must not change while it is in use. */
export class Visibility {
  private readonly world: World;
  private readonly memberships: Membership[];
  private readonly viewersByAccount = new Map<Id, Id[]>();

  constructor(world: World) {
    this.world = world;
    this.memberships = world.all('membership').filter(({ status }) => status === 'active');
  }

  /** Everyone who may see the row, or a part of it. */
  audienceOf(ref: RowRef): Id[] {
    const change = changeAt(this.world, ref);
    if (!change) return [];
    const { kind, row } = change;
    switch (kind) {
      case 'user':
        return [row.id];
      case 'budget':
        return this.membersOf(row.id);
      case 'membership':
        return this.membersOf(row.budgetId);
      case 'account':
        return this.viewersOf(row.id);
      case 'instalmentPlan':
        return this.viewersOf(row.accountId);
      case 'transaction':
        return row.toAccountId === null
          ? this.viewersOf(row.accountId)
          : distinct([...this.viewersOf(row.accountId), ...this.viewersOf(row.toAccountId)]);
      case 'category':
        return distinct([
          row.ownerId,
          ...this.viewersOfEntries((entry) => entry.categoryId === row.id && !entry.deleted),
        ]);
      default:
        return distinct([row.ownerId]);
    }
  }

  viewersOfEntries(matches: (entry: Transaction) => boolean): Id[] {
    const entries = this.world.all('transaction').filter(matches);
    return distinct(entries.flatMap(({ id }) => this.audienceOf({ kind: 'transaction', id })));
  }

  shows(ref: RowRef, userId: Id): boolean {
    const row = this.world.get(ref.kind, ref.id);
    // Asked first because a category's whole audience takes a pass over the entries.
    const isOwn = row !== undefined && 'ownerId' in row && row.ownerId === userId;
    return isOwn || this.audienceOf(ref).includes(userId);
  }

  /** The row as this user gets it, or undefined if it is not theirs to see. */
  viewOf(ref: RowRef, userId: Id): Change | undefined {
    if (!this.shows(ref, userId)) return undefined;
    const change = changeAt(this.world, ref);
    if (change?.kind === 'account' && change.row.ownerId !== userId) {
      return put('account', { ...change.row, payFromAccountId: null });
    }
    if (change?.kind === 'transaction' && change.row.type === 'transfer') {
      return put('transaction', this.visibleLegs(change.row, userId));
    }
    return change;
  }

  private visibleLegs(transfer: Transaction, userId: Id): Transaction {
    if (!this.viewersOf(transfer.toAccountId).includes(userId)) return withoutReceiver(transfer);
    if (!this.viewersOf(transfer.accountId).includes(userId)) return withoutSender(transfer);
    return transfer;
  }

  private membersOf(budgetId: Id | null): Id[] {
    return distinct(
      this.memberships.filter((each) => each.budgetId === budgetId).map(({ userId }) => userId),
    );
  }

  private viewersOf(accountId: Id | null): Id[] {
    const account = this.world.get('account', accountId);
    if (!account) return [];
    let viewers = this.viewersByAccount.get(account.id);
    if (!viewers) {
      const candidates = distinct([account.ownerId, ...this.membersOf(account.budgetId)]);
      viewers = candidates.filter((userId) => roleOn(account, userId, this.memberships) !== null);
      this.viewersByAccount.set(account.id, viewers);
    }
    return viewers;
  }
}

export const withoutSender = (transfer: Transaction): Transaction => ({
  ...transfer,
  accountId: null,
  amount: transfer.toAmount ?? transfer.amount,
});

export const withoutReceiver = (transfer: Transaction): Transaction => ({
  ...transfer,
  toAccountId: null,
  toAmount: null,
});

const distinct = (ids: (Id | null)[]): Id[] => [...new Set(ids)].filter((id) => id !== null);
