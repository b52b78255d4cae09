import { setImmediate as nextTurn } from 'node:timers/promises';
import { selectRefusedGroups } from '../../apps/mobile/src/store/selectors/books.ts';
import { checkDevice } from './check-devices.ts';
import { checkEdits } from './check-edits.ts';
import { devicesOf, moveIn } from './households.ts';
import { Journal } from './journal.ts';
import { operate } from './operations.ts';
import { readTruth } from './truth.ts';

/** A later edit of a row would hide that a device had missed an earlier one, so the checks come often. */
const OPERATIONS_BETWEEN_CHECKS = 500;
const OPERATIONS_BETWEEN_KILLS = 2500;

/** All devices act at once. `midway` happens in the thick of it. */
async function storm(devices, journal, midway) {
  let left = OPERATIONS_BETWEEN_CHECKS;
  let happening;
  const act = async (device) => {
    device.network = 'flaky';
    while (left-- > 0) {
      if (left < OPERATIONS_BETWEEN_CHECKS / 2) happening ??= midway();
      do await nextTurn();
      while (!(await operate(device)));
      journal.count('operations');
    }
    await device.syncing;
  };
  await Promise.all(devices.map(act)).finally(() => {
    left = 0;
    return happening;
  });
}

/** The faults stop. Every device sends what it has, and then fetches what the others sent. */
async function calm(devices) {
  const syncTabs = (device) => Promise.all(device.tabs.map((tab) => device.sync(tab)));
  for (const device of devices) {
    device.network = 'good';
    device.disk.writesUntilCrash = Infinity;
    if (device.disk.crashed) await device.recover();
    if ((await syncTabs(device)).every(Boolean)) continue;
    await device.signIn(device.tabs[0]);
    await device.start();
    await syncTabs(device);
  }
  for (const device of devices) {
    if (!(await syncTabs(device)).every(Boolean)) device.complain('cannot sync on a good network');
  }
}

/** Stops at the first check that finds a fault. */
export async function simulate(cluster, seed: number, operations: number): Promise<Journal> {
  const journal = new Journal();
  const devices = devicesOf(seed, { cluster, journal });
  await Promise.all(devices.map((device) => device.start()));
  await calm(devices);
  await moveIn(devices);

  for (let done = 0; done < operations && journal.faults.length === 0; done += OPERATIONS_BETWEEN_CHECKS) {
    await storm(devices, journal, async () => {
      if (done % OPERATIONS_BETWEEN_KILLS !== 0) return;
      journal.count('servers killed');
      await cluster.restartOne();
    });
    await calm(devices);
    const truth = await readTruth(cluster.database);
    await Promise.all(devices.map((device) => checkDevice(device, truth)));
    const refused = devices.flatMap(({ tabs }) => selectRefusedGroups(tabs[0].store.getState()));
    checkEdits(journal, truth, new Set(refused.map(({ changes }) => journal.editOf(changes))));
  }
  return journal;
}
