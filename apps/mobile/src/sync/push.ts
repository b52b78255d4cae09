import { MOST_PUSH_ROWS, type ErrorCode } from '@cardfold/core/protocol';
import { put } from '@cardfold/core/rows';
import { BackendError, failureOf, type UserBackend } from '../services/backend';
import type { Group } from './outbox';
import type { Replica } from './replica';

function firstBatch(groups: Group[]): Group[] {
  let rows = 0;
  const overflow = groups.findIndex(({ changes }) => (rows += changes.length) > MOST_PUSH_ROWS);
  return overflow < 0 ? groups : groups.slice(0, Math.max(overflow, 1));
}

/** Sends the first groups, and gives each one's refusal or null. The answer may cover fewer than were offered. */
async function send(replica: Replica, backend: UserBackend, batch: Group[]): Promise<(ErrorCode | null)[]> {
  try {
    const { rejected } = await replica.stamper.timed(() => backend.push(batch.map(({ changes }) => changes)));
    const refusals = new Map(rejected.map(({ group, code }) => [group, code]));
    return batch.map((_, at) => refusals.get(at) ?? null);
  } catch (error) {
    const code = failureOf(error);
    if (code === 'forbidden') return batch.map(() => code);
    if (code !== 'tooLarge' && code !== 'invalidRequest') throw error;
    // Halving finds the size that passes, or the one group that never will.
    return batch.length === 1 ? [code] : send(replica, backend, batch.slice(0, batch.length >> 1));
  }
}

function restamped(replica: Replica, waiting: Group[], taken: Group[]): Group[] {
  const { stamper } = replica;
  stamper.rewind();
  stamper.after(taken.flatMap(({ changes }) => changes.map(({ row }) => row.updatedAt)));
  return waiting.map((group) => {
    const updatedAt = stamper.after(replica.storedStamps(group.changes));
    return { ...group, changes: group.changes.map(({ kind, row }) => put(kind, { ...row, updatedAt })) };
  });
}

/** Sends the outbox in order. The ids of groups that the server applied or found superseded go into `taken`. */
export async function pushOutbox(replica: Replica, backend: UserBackend, taken: Set<string>): Promise<void> {
  const { outbox } = replica;
  const waiting = () => outbox.groups.filter(({ id, refusal }) => !refusal && !taken.has(id));
  let clockWasSet = false;

  while (waiting().length > 0) {
    const batch = firstBatch(waiting());
    const refusals = await send(replica, backend, batch);
    const firstAhead = refusals.indexOf('clockAhead');
    const refused: Group[] = [];
    batch.slice(0, refusals.length).forEach((group, at) => {
      const refusal = refusals[at];
      if (!refusal) taken.add(group.id);
      // A group behind one that was too early may have failed only for the want of it, so it goes again.
      else if (firstAhead < 0 || at < firstAhead) refused.push({ ...group, refusal });
    });
    if (refused.length > 0) await outbox.put(refused);

    if (firstAhead >= 0) {
      if (clockWasSet) throw new BackendError('clockAhead');
      clockWasSet = true;
      const answered = outbox.groups.filter(({ id }) => taken.has(id));
      await outbox.put(restamped(replica, waiting(), answered));
    }
    replica.show();
  }
}
