import type { Watcher } from '../store';

export const widgetWatcher: Watcher = {};
