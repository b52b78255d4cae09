// Builds the web app into apps/mobile/dist: Expo's export, then the service worker, then compressed copies.
import { execFileSync } from 'node:child_process';
import { copyFile, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { writeServiceWorker } from './service-worker.mjs';

const PROJECT = join(import.meta.dirname, '..');
const DIST = join(PROJECT, 'dist');
const COMPRESSIBLE = /\.(css|html|ico|js|json|svg|ttf)$/;

function exportWithExpo() {
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  execFileSync(
    process.execPath,
    [expo, 'export', '--platform', 'web', '--source-maps', ...process.argv.slice(2)],
    {
      cwd: PROJECT,
      stdio: 'inherit',
      // The web app calls the origin that serves it, whatever address is set for the phone app.
      env: {
        ...process.env,
        EXPO_PUBLIC_API_URL: undefined,
        EXPO_NO_DOTENV: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    },
  );
}

async function addWorkerRegistration() {
  await copyFile(join(import.meta.dirname, 'register-worker.js'), join(DIST, 'register-worker.js'));
  const page = join(DIST, 'index.html');
  const tag = '<script type="module" async src="/register-worker.js"></script>';
  await writeFile(page, (await readFile(page, 'utf8')).replace('</head>', `${tag}</head>`));
}

async function compress(file) {
  const content = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
}

exportWithExpo();
await rm(join(DIST, 'metadata.json'), { force: true });
await addWorkerRegistration();
await writeServiceWorker(DIST);
const files = await readdir(DIST, { recursive: true });
await Promise.all(files.filter((file) => COMPRESSIBLE.test(file)).map((file) => compress(join(DIST, file))));
