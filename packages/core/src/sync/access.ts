import { mayWriteEntries, roleOn } from '../ledger/index.ts';
import type { Change, Id, Membership, RowRef } from '../rows/index.ts';
import { isBuiltInCategory, parentsOf } from './references.ts';
import { changeAt } from './visibility.ts';
import type { World } from './world.ts';

/** Whether a user may push this row. Both the stored row and the new one must be theirs to write. */
export function mayPush(world: World, userId: Id, memberships: Membership[], change: Change): boolean {
  // A row that does not exist forbids nothing. Whether it has to exist is decided later.
  const mayWrite = (ref: RowRef): boolean => {
    const stored = changeAt(world, ref);
    if (!stored) return true;
    if ('ownerId' in stored.row) return stored.row.ownerId === userId;
    // A plan that moves to another card leaves tombstones behind, and may need their ids again.
    if (stored.kind === 'transaction' && stored.row.deleted && stored.row.instalmentPlanId) {
      return mayWrite({ kind: 'instalmentPlan', id: stored.row.instalmentPlanId });
    }
    return parentsOf(stored).every(mayWriteUnder);
  };
  const mayWriteUnder = (parent: RowRef): boolean => {
    if (parent.kind !== 'account') return mayWrite(parent);
    const account = world.get('account', parent.id);
    return !account || mayWriteEntries(roleOn(account, userId, memberships));
  };

  const { kind, row } = change;
  if (kind === 'user') return row.id === userId;
  if (kind === 'budget' || kind === 'membership') return false;
  if (kind === 'category' && isBuiltInCategory(row.id)) return false;
  return mayWrite({ kind, id: row.id }) && parentsOf(change).every(mayWriteUnder);
}
