import type { Revision } from '@cardfold/core/ledger';
import type { UserBackend } from '../services/backend';
import { keyOfRow, type Replica } from './replica';

/** Brings the server's copy up to date. `onProgress` hears how many rows a long pull has fetched. */
export async function pullChanges(
  replica: Replica,
  backend: UserBackend,
  onProgress: (rows: number) => void,
): Promise<void> {
  const { copy, stamper } = replica;
  const held = new Map<string, Revision>();
  let since = copy.manifest.cursor;
  let stored = 0;

  for (;;) {
    const { changes, gone, cursor, more } = await stamper.timed(() => backend.pull(since));
    const removals = gone.map(({ kind, id }): Revision => ({ kind, row: { id, deleted: true } }));
    for (const revision of [...changes, ...removals]) held.set(keyOfRow(revision), revision);
    since = cursor;

    // Any page can touch every month. Storing only when the rows have doubled keeps a first sync linear.
    if (more ? held.size >= stored : held.size > 0 || !copy.manifest.complete) {
      await copy.apply([...held.values()], cursor, !more);
      stored += held.size;
      held.clear();
    }
    if (!more) return;
    onProgress(stored + held.size);
  }
}
