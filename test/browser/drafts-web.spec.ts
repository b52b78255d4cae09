import { button } from './support/entry.ts';
import { expect, expectAccessible, shown, test } from './support/index.ts';

test('a browser says that drafting needs Android, and can still try a message', async ({
  page,
  newUser,
  signIn,
}) => {
  await signIn(page, await newUser());
  await page.goto('/drafts');
  await expect(shown(page, 'Automatic drafting needs Android')).toBeVisible();
  await button(page, 'How it works').click();
  await page.getByLabel('Notification text').fill('Your statement is ready');
  await expect(page.getByTestId('trial-outcome')).toContainText('Ignored');
  await expect(page.getByRole('switch')).toHaveCount(0);
  await expectAccessible(page);
});
