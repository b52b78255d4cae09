import type { UserBackend } from '../services/backend';
import type { DeviceStorage } from '../services/storage';
import { puller } from './pull';
import { pushOutbox } from './push';
import type { Replica } from './replica';

export const SYNC_LOCK = 'sync';

export type SyncRound = (onProgress: (rows: number) => void) => Promise<void>;

/** A round pushes, then pulls. Tabs take turns, and callers that wait for the same turn share it. */
export function syncEngine(replica: Replica, backend: UserBackend, storage: DeviceStorage): SyncRound {
  // Kept only in memory: after a crash these groups are sent again, which changes nothing.
  const taken = new Set<string>();
  const pull = puller(replica, backend);
  let queued: Promise<void> | null = null;

  return (onProgress) =>
    (queued ??= storage.exclusive(SYNC_LOCK, async () => {
      queued = null;
      await replica.refresh();
      await pushOutbox(replica, backend, taken);
      await pull(onProgress);
      // Only now does the disk hold what became of them, so an entry never blinks out of a balance.
      const settled = replica.outbox.groups.filter(({ id }) => taken.has(id));
      if (settled.length > 0) await replica.outbox.remove(settled);
      taken.clear();
      replica.show();
    }));
}
