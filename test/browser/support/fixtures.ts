import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { put } from '@cardfold/core/rows';
import { asNewClient } from '../../support/client.ts';
import { spawnServer } from '../../support/spawn-server.ts';
import { enterEmailAndCode, shown } from './screens.ts';
import { watchDevice } from './watch.ts';

const BUILDS = {
  production: { folder: 'apps/mobile/dist', script: 'build:web' },
  dev: { folder: 'dev/app/dist', script: 'build:dev-app' },
};

export function webRootOf(build: keyof typeof BUILDS) {
  const { folder, script } = BUILDS[build];
  const root = resolve(import.meta.dirname, '../../..', folder);
  if (!existsSync(join(root, 'index.html'))) throw new Error(`${folder} is missing. Run: npm run ${script}`);
  return root;
}

export const test = base.extend({
  /** 'dev' is the app with stand-ins for a phone's services. Set it at the top of a file. */
  build: ['production', { option: true, scope: 'worker' }],
  /** The server's RATES_SOURCE, or '' for no rates. Set it at the top of a file. */
  ratesFile: [join(import.meta.dirname, 'rates.json'), { option: true, scope: 'worker' }],
  /** Where each device's clock starts, or null for the real time. It runs on, and `page.clock` moves it. */
  now: ['2027-03-10T12:00:00+01:00', { option: true }],

  webRoot: [({ build }, use) => use(webRootOf(build)), { scope: 'worker' }],
  server: [
    async ({ webRoot, ratesFile }, use) => {
      const server = await spawnServer({
        entry: join(import.meta.dirname, 'server-entry.ts'),
        env: { WEB_ROOT: webRoot, RATES_SOURCE: ratesFile },
      });
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, use) => use(server.url),

  /** Must be empty when the test ends. A test that provokes one on purpose takes it out. */
  faults: async ({}, use) => {
    const faults = [];
    await use(faults);
    expect(faults, 'the console stays clean and no other origin is contacted').toEqual([]);
  },

  prepareDevice: ({ server, now, faults, serviceWorkers }, use) =>
    use(async (context) => {
      watchDevice(context, server.url, faults);
      await context.setExtraHTTPHeaders(asNewClient());
      // Playwright blocks workers with a register() that gives nothing back, which no browser does.
      if (serviceWorkers === 'block') await context.addInitScript('delete Navigator.prototype.serviceWorker');
      if (now) await context.clock.install({ time: now });
      return context;
    }),
  context: async ({ context, prepareDevice }, use) => use(await prepareDevice(context)),

  /** `await newDevice({ viewport })` gives a page in a browser of its own. */
  newDevice: async ({ browser, prepareDevice }, use) => {
    const contexts = [];
    await use(async (options) => {
      const context = await prepareDevice(await browser.newContext(options));
      contexts.push(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  /** `await newUser({ account: [...], transaction: [...] })` gives the API client of a user past Setup. */
  newUser: ({ server }, use) =>
    use(async ({ email, mainCurrency = 'EUR', language = 'en', ...rowsByKind } = {}) => {
      const user = await server.signIn(email);
      await user.finishSetup({ mainCurrency, language });
      const rows = Object.entries(rowsByKind).flatMap(([kind, each]) => each.map((row) => put(kind, row)));
      if (rows.length > 0) await user.save(rows);
      return user;
    }),

  /** `await signIn(page, user)` goes through Sign-in and waits for Home, in English unless `home` says how it reads. */
  signIn: ({ server }, use) =>
    use(async (page, { email }, home = 'Total balance') => {
      await page.goto('/');
      await enterEmailAndCode(page, email, server.inbox);
      await expect(shown(page, home).or(shown(page, 'Add your first account')).first()).toBeVisible();
    }),
});
