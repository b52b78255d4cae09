import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writeServiceWorker } from '../../apps/mobile/web/service-worker.mjs';
import { anAccount, expect, shown, test as base } from './support/index.ts';

/** Serves a copy of the build, so that a test can release a new version into it. */
const test = base.extend({
  webRoot: [
    async ({ webRoot }, use) => {
      const copy = await mkdtemp(join(tmpdir(), 'cardfold-web-'));
      await cp(webRoot, copy, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
      await use(copy);
      await rm(copy, { recursive: true });
    },
    { scope: 'worker' },
  ],
});
test.use({ serviceWorkers: 'allow' });

/** Each version names itself in its page, and has a lazily loaded part that the next one lacks. */
async function release(webRoot, version) {
  const page = join(webRoot, 'index.html');
  await writeFile(
    page,
    (await readFile(page, 'utf8')).replace(/<body[^>]*>/, `<body data-version="${version}">`),
  );
  await rm(join(webRoot, `part-${version - 1}.js`), { force: true });
  await writeFile(join(webRoot, `part-${version}.js`), '');
  await writeServiceWorker(webRoot);
}

const untilKeptOffline = (page) =>
  expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');

async function spend25(page) {
  await page.getByRole('button', { name: 'New entry' }).click();
  for (const name of ['2', '5', 'Save']) await page.getByRole('button', { name, exact: true }).click();
  await expect(shown(page, '€75.00')).toBeVisible();
}

const amountsOf = async (user) => (await user.rows('transaction')).map(({ amount }) => amount);

test('the web app can be installed, starts with no network and keeps no answer of the API', async ({
  page,
  context,
  newUser,
  signIn,
}) => {
  const me = await newUser({ account: [anAccount({ openingBalance: '100.00' })] });
  await signIn(page, me);
  await expect(shown(page, '€100.00')).toBeVisible();
  await untilKeptOffline(page);

  const devTools = await context.newCDPSession(page);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  await Promise.all([page.waitForResponse(/\/sync/), page.reload()]);
  await context.setOffline(true);
  await devTools.send('Network.clearBrowserCache');
  await page.goto('/accounts');
  await expect(shown(page, 'Everyday')).toBeVisible();
  await page.goto('/');
  await spend25(page);
  await page.reload();
  await expect(shown(page, '€75.00')).toBeVisible();

  await context.setOffline(false);
  await expect.poll(() => amountsOf(me)).toEqual(['25.00']);
  for (const path of ['/sync', '/rates']) {
    expect(
      await page.evaluate((url) => caches.match(url, { ignoreSearch: true, ignoreVary: true }), path),
    ).toBeUndefined();
  }
});

test('an update waits for open tabs, and keeps unsent edits', async ({
  page,
  context,
  newUser,
  signIn,
  webRoot,
}) => {
  await release(webRoot, 1);
  const me = await newUser({ account: [anAccount({ openingBalance: '100.00' })] });
  await signIn(page, me);
  await expect(shown(page, '€100.00')).toBeVisible();
  await untilKeptOffline(page);
  await context.route('**/sync*', (route) => route.abort());
  await spend25(page);

  await release(webRoot, 2);
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
    .toBe('installed');

  const second = await context.newPage();
  await second.goto('/');
  await expect(shown(second, '€75.00')).toBeVisible();
  await expect(second.locator('body')).toHaveAttribute('data-version', '1');
  expect(await page.evaluate(async () => (await fetch('/part-1.js')).status)).toBe(200);

  await page.close();
  await second.reload({ waitUntil: 'commit' });
  await expect(second.locator('body')).toHaveAttribute('data-version', '2');
  await expect(shown(second, '€75.00')).toBeVisible();
  expect(await amountsOf(me)).toEqual([]);

  await context.unrouteAll();
  await second.reload();
  await expect.poll(() => amountsOf(me)).toEqual(['25.00']);
});
