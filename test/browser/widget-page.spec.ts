import { anAccount, expect, expectAccessible, shown, test } from './support/index.ts';

test('on the web, the Widget page says that it needs the phone app', async ({ page, newUser, signIn }) => {
  await signIn(page, await newUser({ account: [anAccount({ openingBalance: '100.00' })] }));
  await page.goto('/settings/widget');
  await expect(shown(page, /needs the Cardfold app/)).toBeVisible();
  await expect(page.getByRole('switch')).toHaveCount(0);
  await expectAccessible(page);
});
