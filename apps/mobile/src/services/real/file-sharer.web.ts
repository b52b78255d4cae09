import type { FileSharer } from '../file-sharer';

const FETCH_WRITERS_AFTER_MS = 2000;
const KEEP_DOWNLOAD_MS = 60_000;

/** Until a service worker holds the whole app, the code that writes files is fetched ahead to work offline. */
function fetchWritersAhead() {
  if ('serviceWorker' in navigator && navigator.serviceWorker.controller) return;
  // If this fails, exporting tries again and explains.
  import('@cardfold/core/export').catch(() => undefined);
}

export function deviceFileSharer(): FileSharer {
  setTimeout(fetchWritersAhead, FETCH_WRITERS_AFTER_MS);
  return {
    clear: () => undefined,
    create(name, type) {
      const parts: Blob[] = [];
      return {
        append: (bytes) => void parts.push(new Blob([bytes.slice()])),
        async share() {
          const href = URL.createObjectURL(new Blob(parts, { type }));
          Object.assign(document.createElement('a'), { href, download: name }).click();
          setTimeout(() => URL.revokeObjectURL(href), KEEP_DOWNLOAD_MS);
        },
      };
    },
  };
}
