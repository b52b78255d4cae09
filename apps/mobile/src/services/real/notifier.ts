import type { Notifier } from '../notifier';

export const deviceNotifier = (): Notifier => null;
