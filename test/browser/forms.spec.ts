import { button } from './support/entry.ts';
import { anAccount, expect, shown, test } from './support/index.ts';

test('a new form starts in its first field, and Enter saves it or stays on the error', async ({
  page,
  newUser,
  signIn,
}) => {
  const me = await newUser();
  await signIn(page, me);
  const forms = {
    account: '/accounts/edit',
    reminder: '/reminders/edit',
    goal: '/goals/edit',
    category: '/settings/categories/edit',
  };
  for (const [kind, path] of Object.entries(forms)) {
    await page.goto(path);
    await expect(page.getByRole('textbox').first()).toBeFocused();
    await page.keyboard.press('Enter');
    await expect(shown(page, 'Fill this in.')).toBeVisible();
    await page.keyboard.type('Holiday');
    if (kind === 'goal') await page.getByRole('textbox').last().fill('900');
    await page.keyboard.press('Enter');
    await expect
      .poll(async () => (await me.rows(kind)).map((row) => row.name ?? row.title))
      .toEqual(['Holiday']);
  }
});

test('neither the browser’s Back nor a reload loses what was typed without asking', async ({
  page,
  newUser,
  signIn,
}) => {
  await signIn(page, await newUser({ account: [anAccount()] }));
  await button(page, 'Add account').click();
  await page.getByLabel('Name').fill('Holiday');
  await page.evaluate(() => history.back());
  await button(page, 'Keep editing').click();

  const asked = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());
  await page.evaluate(() => location.reload());
  await asked;
  await expect(page.getByLabel('Name')).toHaveValue('Holiday');
});

test('a double click’s second half does not reach what the first one brought up', async ({
  page,
  newUser,
  signIn,
}) => {
  await signIn(page, await newUser({ account: [anAccount()] }));
  await button(page, 'Add account').click();
  await page.getByLabel('Name').fill('Holiday');
  await button(page, /^Currency:/).dblclick({ delay: 100 });
  await button(page, 'Close').click();
  // Home's "+" lies under Save.
  await button(page, 'Save').dblclick({ delay: 200 });
  await expect(page.getByRole('link', { name: /^Holiday/ })).toContainText('€0.00');
  await expect(page).toHaveURL('/');
});
