/** Not NetInfo, which in Chromium listens for a change of connection type and misses this event. */
export function watchNetwork(listener: () => void): void {
  addEventListener('online', listener);
  addEventListener('offline', listener);
}
