export const notifier = null;
