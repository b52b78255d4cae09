import type { BrowserContext } from '@playwright/test';

// The browser itself logs these when a test goes offline or is refused on purpose.
const NOT_OURS =
  /^Failed to load resource: (net::ERR_(INTERNET_DISCONNECTED|FAILED|CONNECTION_\w+)|.* status of (401|403|409|429|503))/;

/** Adds to `faults` whatever a device logs or throws, and every request that leaves our origin. */
export function watchDevice(context: BrowserContext, origin: string, faults: string[]) {
  context.on('console', (message) => {
    const text = message.text();
    if (['error', 'warning'].includes(message.type()) && !NOT_OURS.test(text)) {
      faults.push(`console.${message.type()}: ${text} (${message.location().url})`);
    }
  });
  context.on('weberror', (thrown) => faults.push(`uncaught: ${thrown.error().stack}`));
  context.on('request', (request) => {
    const url = new URL(request.url());
    if (url.protocol !== 'data:' && url.origin !== origin) faults.push(`another origin: ${url}`);
  });
}
