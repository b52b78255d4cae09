import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { startServer } from '../../../../test/support/index.ts';

const PAGE = '<!doctype html><title>Cardfold</title>';
const BUNDLE = `index-${'0f'.repeat(16)}.js`;

const webRoot = await mkdtemp(join(tmpdir(), 'cardfold-web-'));
await writeFile(join(webRoot, 'index.html'), PAGE);
await writeFile(join(webRoot, 'service-worker.js'), '');
await writeFile(join(webRoot, BUNDLE), '// plain');
await writeFile(join(webRoot, `${BUNDLE}.br`), brotliCompressSync('// compressed by the build'));

const server = await startServer({ webRoot, env: { PUBLIC_URL: 'https://cardfold.example' } });
afterAll(() => Promise.all([server.stop(), rm(webRoot, { recursive: true })]));

const get = (path, headers = {}) => fetch(server.url + path, { headers });

test.each(['/', '/accounts/1?tab=2', '/budgets/1', '/settings/'])(
  '%s loads the page, never from a stale cache',
  async (path) => {
    const response = await get(path);
    expect(await response.text()).toBe(PAGE);
    expect(response.headers.get('cache-control')).toBe('no-cache');
  },
);

test('a bundle is sent precompressed and kept for good, but the service worker is not kept', async () => {
  const response = await get(`/${BUNDLE}`, { 'Accept-Encoding': 'gzip, br' });
  expect(await response.text()).toBe('// compressed by the build');
  expect(response.headers.get('content-type')).toContain('javascript');
  expect(response.headers.get('cache-control')).toContain('immutable');
  expect((await get('/service-worker.js')).headers.get('cache-control')).toBe('no-cache');
});

test('a missing file is a 404, not the page', async () => {
  expect((await get('/index-old.js')).status).toBe(404);
});

test('an address that cannot be decoded gets the API’s usual error', async () => {
  const { status, body } = await (await server.signIn()).request('DELETE', '/budgets/100%');
  expect([status, body.code]).toEqual([400, 'invalidRequest']);
});

test('answers of the API are compressed and never stored', async () => {
  expect((await get('/sync')).status).toBe(401);
  const { headers } = await (await server.signIn()).request('GET', '/openapi.json');
  expect(headers.get('content-encoding')).toBe('gzip');
  expect(headers.get('cache-control')).toBe('no-store');
});

test('the page may run only our scripts and reach only our origin, over TLS', async () => {
  const { headers } = await get('/');
  expect(headers.get('content-security-policy').split(';')).toEqual(
    expect.arrayContaining([
      "default-src 'none'",
      "script-src 'self'",
      "connect-src 'self'",
      "frame-ancestors 'none'",
    ]),
  );
  expect(headers.get('strict-transport-security')).toBe('max-age=31536000');
  expect(headers.get('referrer-policy')).toBe('no-referrer');
});
