import type { Watcher } from '../store';

export const lockWatcher: Watcher = {};
