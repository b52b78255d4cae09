import { rowsIn } from '@cardfold/core/ledger';
import { saveEdit } from '../../apps/mobile/src/store/actions/edits.ts';
import { requestCode, signIn } from '../../apps/mobile/src/store/actions/session.ts';
import { syncNow } from '../../apps/mobile/src/store/actions/sync.ts';
import { memoryServices, startedApp, switchablePresence } from '../../apps/mobile/test/support/device.ts';
import { mountDisk } from './disk.ts';
import { flakyBackend } from './network.ts';
import { brokenPlans } from './truth.ts';

export const CLOCK_ERRORS_MS = [0, 0, -3_600_000, 3_600_000];

/** A phone, or a browser with two tabs, running the app's own store and sync engine. */
export class Device {
  network: 'good' | 'flaky' | 'offline' = 'good';
  tabs = [];
  /** The last edit's Undo, with the tab that offers it. */
  undo = null;
  private values = new Map();

  /** Takes `name`, `email`, `household` (its addresses), `tabCount`, `dice`, `cluster` and `journal`. */
  constructor(given) {
    Object.assign(this, given);
    this.clockError = this.dice.pick(CLOCK_ERRORS_MS);
  }

  /** Starts the app on whatever the storage holds, as after a power cut. */
  async start() {
    if (this.disk) this.disk.crashed = true;
    await this.syncing;
    this.disk = mountDisk(this.values);
    this.undo = null;
    const startTab = () =>
      startedApp(
        memoryServices({
          ...this.disk.forTab(),
          backend: flakyBackend(this),
          // In the background the app sets no timers, so the dice decide when it syncs.
          presence: switchablePresence(false),
          now: () => Date.now() + this.clockError,
          randomBytes: this.dice.bytes,
        }),
      );
    this.tabs = await Promise.all(Array.from({ length: this.tabCount }, startTab));
    if (this.tabs.some(({ store }) => store.getState().session.phase !== 'running'))
      this.complain('could not start');
  }

  /** With no network to repair it, what a crash left must already be whole. */
  async recover() {
    const { network } = this;
    await this.start();
    this.network = 'offline';
    await this.sync(this.tabs[0]);
    this.network = network;
    const { books, complete } = this.tabs[0].store.getState().replica;
    if (!complete) return;
    for (const id of brokenPlans(Object.values(books.tables.instalmentPlan), rowsIn(books.ledger, {})))
      this.complain(`shows part of plan ${id} after a crash`);
  }

  async signIn({ store }) {
    await this.cluster.forgetRateLimits();
    await store.dispatch(requestCode(this.email));
    await store.dispatch(signIn({ email: this.email, code: this.cluster.inbox.codeFor(this.email) }));
  }

  async sync({ store }) {
    const { disk } = this;
    const synced = await store.dispatch(syncNow());
    if (store.getState().sync.trouble === 'storage' && !disk.crashed) this.complain('threw while syncing');
    return synced;
  }

  async save(tab, changes) {
    const edit = this.journal.begin(tab.store.getState().session.user.id, changes);
    const undo = await tab.store.dispatch(saveEdit(edit.changes));
    edit.saved = true;
    const { edit: undone } = edit.changes[0].row;
    this.undo = { tab, changes: undo.map(({ kind, row }) => ({ kind, row: { ...row, edit: undone } })) };
  }

  complain(words: string) {
    this.journal.faults.push(`${this.name} ${words}`);
  }
}
