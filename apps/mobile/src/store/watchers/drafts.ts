import type { Watcher } from '../store';

export const draftsWatcher: Watcher = {};
