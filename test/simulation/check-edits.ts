import { idsIn } from './journal.ts';
import { brokenPlans, live } from './truth.ts';

const COMPARED = {
  account: ['name', 'currency'],
  category: ['name'],
  instalmentPlan: ['accountId', 'total', 'count', 'firstDate'],
  transaction: ['type', 'date', 'note', 'accountId', 'amount', 'toAccountId', 'toAmount'],
  goal: ['name', 'target'],
  goalContribution: ['goalId', 'amount', 'date'],
  note: ['text'],
};

const stampsOf = (edit, ...outcomes) =>
  edit.sendings.filter(({ outcome }) => outcomes.includes(outcome)).map(({ stamp }) => stamp);
const takenAt = (edit) => stampsOf(edit, 'taken').sort().at(-1);

function groupBy(items, keyOf) {
  const groups = new Map(items.map((item) => [keyOf(item), []]));
  for (const item of items) groups.get(keyOf(item)).push(item);
  return groups;
}

/** Holds the database against the journal. `listed` are the edits in some device's "could not save" list. */
export function checkEdits(journal, truth, listed) {
  const complain = (words, evidence) => journal.faults.push(`${words}: ${JSON.stringify(evidence)}`);
  const versions = journal.edits.flatMap((edit) => edit.changes.map((change) => ({ ...change, edit })));
  const versionsById = groupBy(versions, ({ row }) => row.id);
  const instalments = groupBy(live(truth.transaction), (row) => row.instalmentPlanId);
  const wentWithOwner = (id) => journal.owners.has(id) && !truth.user.has(journal.owners.get(id));
  const homesOf = (row) => (row.accountId ? [row.accountId, row.toAccountId].filter(Boolean) : [row.id]);

  const concernsOthers = ({ userId, changes }) =>
    changes
      .flatMap(({ row }) => [row.id, row.transactionId])
      .flatMap((id) => versionsById.get(id) ?? [])
      .some(
        ({ edit, row }) =>
          edit.userId !== userId || idsIn(row).some((id) => (journal.owners.get(id) ?? userId) !== userId),
      );

  function isStored({ kind, row, edit }) {
    const stored = truth[kind].get(row.id);
    if (row.deleted) return !stored || stored.deleted || stored.archived;
    if (!stored || stored.deleted) return false;
    // A transfer loses the side that went with its owner.
    const fields = homesOf(row).some(wentWithOwner) ? ['date', 'note'] : COMPARED[kind];
    const isSame = (field) =>
      stored[field] === (typeof stored[field] === 'number' ? Number(row[field]) : row[field]);
    if (!fields.every(isSame)) return false;
    if (kind !== 'instalmentPlan') return true;
    const parts = edit.changes.filter((part) => part.kind === 'transaction' && !part.row.deleted);
    return parts.length === instalments.get(row.id)?.length && parts.every(isStored);
  }

  for (const edit of journal.edits) {
    const stamp = takenAt(edit);
    if (stamp) {
      const seen = edit.madeFrom.map((row) =>
        'edit' in row ? takenAt(journal.edits[row.edit]) : row.updatedAt,
      );
      if (seen.some((earlier) => earlier >= stamp)) complain('An edit lost to what it edited', [seen, edit]);
    } else if (edit.saved && truth.user.has(edit.userId)) {
      if (!edit.discarded && !listed.has(edit)) complain('A saved edit vanished', edit);
      else if (!concernsOthers(edit)) complain("An edit of the user's own rows was refused", edit);
    }
  }

  // Each row is the latest version that a server took. A plan answers for its instalments.
  for (const [id, ofRow] of versionsById) {
    if (ofRow[0].row.instalmentPlanId) continue;
    const stored = truth[ofRow[0].kind].get(id);
    const taken = ofRow.filter(({ edit }) => takenAt(edit));
    const latest = taken.filter((one) => taken.every((other) => takenAt(other.edit) <= takenAt(one.edit)));
    const mayBeMissing = ({ row }) => (row.deleted && !stored) || homesOf(row).every(wentWithOwner);
    const wasErased = taken.some(({ row }) => homesOf(row).every(wentWithOwner));
    const isBehind = latest.length > 0 && !(stored?.updatedAt >= takenAt(latest[0].edit));
    if (isBehind && !latest.some((each) => mayBeMissing(each) || (each.row.deleted && wasErased)))
      complain('The latest version was lost', [stored, latest[0]]);
    const explains = (version) =>
      stampsOf(version.edit, 'taken', 'unknown').includes(stored.updatedAt) && isStored(version);
    // The server copies a deleted user's category, and the first edit of the copy may have died in a crash.
    const isCopy = ofRow[0].kind === 'category' && ofRow[0].row.updatedAt === stored?.updatedAt;
    if (stored && !isCopy && !ofRow.some(explains)) complain('Nobody saved this', stored);
  }

  for (const row of truth.transaction.values()) if (!versionsById.has(row.id)) complain('Doubled', row);
  for (const id of brokenPlans(live(truth.instalmentPlan), live(truth.transaction)))
    complain('A plan does not add up', id);
  const contributions = groupBy(live(truth.goalContribution), ({ goalId }) => goalId);
  for (const goal of live(truth.goal)) {
    const sum = (contributions.get(goal.id) ?? []).reduce((total, { amount }) => total + amount, 0);
    if (goal.saved !== sum) complain('A goal does not add up', goal);
  }
}
