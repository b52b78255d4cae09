import type { Change, Id } from '@cardfold/core/rows';
import { sessionOf, type Thunk } from '../store';

/** The one way in for every edit. It resolves once the edit is on disk, with the edit that would undo it. */
export const saveEdit =
  (changes: readonly Change[]): Thunk<Change[]> =>
  async (_, __, runtime) =>
    sessionOf(runtime).replica.save(changes);

export const discardRefused =
  (groupId: Id): Thunk =>
  async (_, __, runtime) => {
    const { replica } = sessionOf(runtime);
    await replica.outbox.remove(replica.outbox.groups.filter(({ id, refusal }) => id === groupId && refusal));
    replica.show();
  };

export const retryRefused =
  (groupId: Id): Thunk =>
  async (_, __, runtime) => {
    const { replica } = sessionOf(runtime);
    const groups = replica.outbox.groups.filter(({ id }) => id === groupId);
    await replica.outbox.put(groups.map((group) => ({ ...group, refusal: null })));
    replica.show();
  };
