import { addsNothing, snapshotOf, type WidgetEntry, type WidgetSnapshot } from '@cardfold/core/widget';
import type { WidgetHost } from '../../services/widget-host';

/** Long enough for Entry to close and Home to draw. */
const SETTLE_MS = 400;

/** Builds snapshots without holding up the screen, and hands the host those that change something. */
export function widgetWriter(host: WidgetHost, entriesNow: () => IterableIterator<WidgetEntry>) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let owed = false;
  let shown: WidgetSnapshot | null = null;
  let writing = Promise.resolve();

  function write(entries: Iterable<WidgetEntry>, always: boolean) {
    clearTimeout(timer);
    owed = false;
    const snapshot = snapshotOf(entries);
    writing = writing
      .then(async () => {
        shown ??= await host.read().catch(() => null);
        if (!always && shown && addsNothing(snapshot, shown)) return;
        await host.write(snapshot);
        shown = snapshot;
      })
      .catch(() => {
        // Nobody knows what it shows now. The next change, or leaving the app, tries again.
        shown = snapshotOf([]);
        owed = true;
      });
    return writing;
  }

  function buildDayByDay() {
    const days = entriesNow();
    const entries: WidgetEntry[] = [];
    const step = () => {
      const next = days.next();
      if (next.done) return void write(entries, false);
      entries.push(next.value);
      timer = setTimeout(step);
    };
    step();
  }

  return {
    /** Once the screen has settled, and in steps that leave room for taps. A later call starts over. */
    soon() {
      clearTimeout(timer);
      owed = true;
      timer = setTimeout(buildDayByDay, SETTLE_MS);
    },
    now: () => write(entriesNow(), false),
    /** Writes even if only the time of the update is new. */
    restamp: () => write(entriesNow(), true),
    /** Does at once what is still waiting. */
    finish: () => (owed ? write(entriesNow(), false) : writing),
  };
}
