import type { Watcher } from '../store';

export const remindersWatcher: Watcher = {};
