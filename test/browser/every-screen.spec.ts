import { dayOf, monthOf } from '@cardfold/core/calendar';
import { everyAddress } from '../support/routes.ts';
import { DEMO_LOGINS, seedDemo } from '../../dev/demo/seed.ts';
import { DESKTOP, expect, expectAccessible, test } from './support/index.ts';

// Both tests use the one demo household, which is dated from the real day.
test.describe.configure({ mode: 'default', timeout: 300_000 });
test.use({ now: null });

const LOOKS = [
  { language: 'de', home: 'Gesamtsaldo', colorScheme: 'dark', viewport: { width: 360, height: 740 } },
  { language: 'ru', home: 'Общий баланс', colorScheme: 'light', viewport: DESKTOP },
];

for (const { language, home, ...device } of LOOKS) {
  test(`every screen is accessible and translated: ${language}, ${device.colorScheme}, ${device.viewport.width} wide`, async ({
    server,
    newDevice,
    signIn,
  }) => {
    await seedDemo(server.url, server.inbox);
    await server.database.query('DELETE FROM rate_limits');
    const user = await server.signIn(DEMO_LOGINS[0]);
    await user.finishSetup({ language });
    const { changes } = await user.pull();
    const rowsOf = (kind) => changes.filter((change) => change.kind === kind).map(({ row }) => row);
    const page = await newDevice(device);
    await signIn(page, user, home);

    for (const address of everyAddress('apps/mobile/app', rowsOf, monthOf(dayOf(Date.now())))) {
      await page.goto(`/${address}`);
      await expect(page).toHaveTitle(/. · Cardfold$/);
      expect(new URL(page.url()).pathname).toBe(`/${address.split('?')[0]}`);
      expect
        .soft(await page.locator('body').innerText(), address)
        .not.toMatch(/{{|undefined|NaN|^[a-z]+(\.\w+)+$/m);
      await expectAccessible(page);
    }
  });
}
