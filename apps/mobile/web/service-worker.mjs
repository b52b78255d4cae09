import { join } from 'node:path';
import { generateSW } from 'workbox-build';

/** Writes a worker that keeps the build's own files and nothing else, so the API is never cached. */
export async function writeServiceWorker(folder) {
  const { warnings } = await generateSW({
    swDest: join(folder, 'service-worker.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    // This replaces the default, which would skip the fonts that Expo keeps under a node_modules path.
    globIgnores: ['**/*.{br,gz,map}'],
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    navigateFallback: 'index.html',
    navigateFallbackDenylist: [/^\/(health|openapi\.json)$/],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
