import type { WidgetSnapshot } from '@cardfold/core/widget';
import type { WidgetHost } from '@/src/services/widget-host';

let written: { snapshot: WidgetSnapshot | null; count: number } = { snapshot: null, count: 0 };
const listeners = new Set<() => void>();

/** A home screen that only remembers what it was given. */
export const widget: WidgetHost = {
  read: () => Promise.resolve(written.snapshot),
  write(snapshot) {
    written = { snapshot, count: written.count + 1 };
    for (const listener of listeners) listener();
    return Promise.resolve();
  },
  pin: () => Promise.resolve(false),
};

export const lastWritten = () => written;

export function onWritten(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
