import type { Revision } from '@cardfold/core/ledger';
import type { UserBackend } from '../services/backend';
import { keyOfRow, type Replica } from './replica';

/** Gives the step that brings the server's copy up to date. It reports how many rows a long pull has fetched. */
export function puller({ copy, stamper }: Replica, backend: UserBackend) {
  // Pages that are not stored yet outlast a failed round, so that a bad connection still gets to the end.
  const held = new Map<string, Revision>();
  let heldFrom: string | null = null;
  let since: string | null = null;
  const holdNothing = () => {
    held.clear();
    since = heldFrom = copy.manifest.cursor;
  };

  return async (onProgress: (rows: number) => void): Promise<void> => {
    if (heldFrom !== copy.manifest.cursor) holdNothing();
    let stored = 0;
    for (;;) {
      const { changes, gone, cursor, more } = await stamper.timed(() => backend.pull(since));
      // Another tab has cleared the copy, to which this page belongs.
      if (heldFrom !== copy.manifest.cursor) throw new Error('The stored copy changed during a pull');
      const removals = gone.map(({ kind, id }): Revision => ({ kind, row: { id, deleted: true } }));
      for (const revision of [...changes, ...removals]) held.set(keyOfRow(revision), revision);
      since = cursor;

      // A copy that shows figures takes all pages at once, or a budget just joined would show wrong balances.
      // A first sync shows none, and stores whenever its rows have doubled, which keeps it linear.
      const isDue = copy.manifest.complete ? !more && held.size > 0 : !more || held.size >= stored;
      if (isDue) {
        await copy.apply([...held.values()], cursor, !more);
        stored += held.size;
        holdNothing();
      }
      if (!more) return;
      onProgress(stored + held.size);
    }
  };
}
