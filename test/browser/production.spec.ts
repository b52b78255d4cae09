import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { spawnServer } from '../support/spawn-server.ts';
import {
  anAccount,
  anEntry,
  DESKTOP,
  expect,
  expectAccessible,
  shown,
  test as base,
} from './support/index.ts';

/** What `npm run build && npm start` runs. */
const test = base.extend({
  server: [
    async ({}, use) => {
      const server = await spawnServer({ entry: 'apps/server/dist/main.js' });
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
});
test.use({ viewport: DESKTOP });

test('a journey through every section contacts no origin but ours and breaks no policy', async ({
  page,
  server,
  newUser,
  signIn,
}) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  await page.addInitScript(() =>
    addEventListener('securitypolicyviolation', (event) =>
      console.error(`${event.violatedDirective} refused ${event.blockedURI}`),
    ),
  );

  const account = anAccount({ openingBalance: '100.00' });
  await signIn(page, await newUser({ account: [account], transaction: [anEntry(account, '25.00')] }));
  await expect(shown(page, '€75.00')).toBeVisible();

  const sections = await page.getByRole('navigation').getByRole('link').all();
  expect(sections.length).toBeGreaterThanOrEqual(10);
  for (const section of sections) {
    await section.click();
    await page.reload();
    await expect(page.getByRole('heading', { level: 1 }).first()).toBeVisible();
    await expect(page).toHaveTitle(/Cardfold/);
    await expectAccessible(page);
  }
  expect([...origins]).toEqual([server.url]);
});

async function sourcesOf(build) {
  const maps = (await readdir(build, { recursive: true })).filter((file) => file.endsWith('.js.map'));
  const texts = await Promise.all(maps.map((file) => readFile(join(build, file), 'utf8')));
  return texts
    .flatMap((text) => JSON.parse(text).sources)
    .filter((source) => !source.includes('node_modules/'));
}

test('no production bundle holds anything from dev/', async () => {
  const sources = [...(await sourcesOf('apps/mobile/dist')), ...(await sourcesOf('apps/server/dist'))];
  expect(sources).toContainEqual(expect.stringContaining('app/launch.tsx'));
  expect(sources).toContainEqual(expect.stringContaining('src/main.ts'));
  expect(sources.filter((source) => /(^|\/)(dev|test)\//.test(source))).toEqual([]);
});
