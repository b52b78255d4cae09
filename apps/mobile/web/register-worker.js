// Only the production build adds this script to the page.
//
// A new version downloads in the background and waits, because an open tab may still load parts of the old
// one. It takes over when a page starts and no other tab is open, before anything can have been typed.
// Unsent edits are in IndexedDB, which an update leaves alone.

const OPEN_TAB = 'cardfold-open-tab';

/** Holds a shared lock for as long as this tab lives, which lets tabs count each other. */
const announceTab = () =>
  new Promise((announced) => {
    navigator.locks.request(OPEN_TAB, { mode: 'shared' }, () => new Promise(() => announced()));
  });

async function isOnlyTab() {
  const { held } = await navigator.locks.query();
  return held.filter(({ name }) => name === OPEN_TAB).length === 1;
}

async function start(workers) {
  await announceTab();
  const waiting = (await workers.getRegistration())?.waiting;
  if (waiting && (await isOnlyTab())) {
    workers.addEventListener('controllerchange', () => location.reload());
    waiting.postMessage({ type: 'SKIP_WAITING' });
    return;
  }

  // The first screen gets the network to itself.
  if (document.readyState !== 'complete') await new Promise((loaded) => addEventListener('load', loaded));
  const registration = await workers.register('/service-worker.js');
  document.addEventListener('visibilitychange', () => {
    // Offline the check fails, and the next one makes up for it.
    if (!document.hidden) registration.update().catch(() => {});
  });
}

if ('serviceWorker' in navigator) {
  start(navigator.serviceWorker).catch((error) =>
    console.warn('Cardfold cannot be kept for offline use.', error),
  );
}
