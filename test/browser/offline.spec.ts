import { button, saveEntry, spend, totalBalance } from './support/entry.ts';
import { anAccount, expect, expectAccessible, shown, test } from './support/index.ts';

test('an expense entered offline reaches a second device within a minute of going online', async ({
  page,
  context,
  newUser,
  signIn,
  newDevice,
}) => {
  const user = await newUser({ account: [anAccount({ openingBalance: '100.00' })] });
  const second = await newDevice();
  await signIn(page, user);
  await signIn(second, user);

  await context.setOffline(true);
  await spend(page, '25');
  await expect(totalBalance(page)).toContainText('€75.00');
  await expect(shown(page, 'Offline')).toBeVisible();
  await expect(shown(page, '1 change waiting')).toBeVisible();
  await expect(totalBalance(second)).toContainText('€100.00');

  await context.setOffline(false);
  await expect(totalBalance(second)).toContainText('€75.00', { timeout: 60_000 });
  await expect(page.getByText(/Offline|waiting/)).toHaveCount(0);
});

test('two tabs show each other’s offline entries, lose neither, and sign out together', async ({
  page,
  context,
  newUser,
  signIn,
}) => {
  const user = await newUser({ account: [anAccount({ openingBalance: '100.00' })] });
  await signIn(page, user);
  const other = await context.newPage();
  await other.goto('/');
  await expect(totalBalance(other)).toContainText('€100.00');

  await context.setOffline(true);
  await Promise.all([spend(page, '10'), spend(other, '5')]);
  for (const tab of [page, other]) await expect(totalBalance(tab)).toContainText('€85.00');
  await context.setOffline(false);
  await expect.poll(async () => (await user.rows('transaction')).length).toBe(2);
  for (const tab of [page, other]) {
    await expect(tab.getByText(/Offline|waiting/)).toHaveCount(0);
    await expect(totalBalance(tab)).toContainText('€85.00');
  }

  await other.goto('/settings');
  await button(other, 'Sign out').click();
  await other.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByLabel('E-mail address')).toBeVisible();
});

test('an entry that the server refuses is listed, and can be moved to another account', async ({
  page,
  context,
  newUser,
  signIn,
}) => {
  const joint = anAccount({ name: 'Joint' });
  const owner = await newUser({ account: [joint] });
  const editor = await newUser({
    account: [anAccount({ name: 'Mine', type: 'cash', openingBalance: '50.00' })],
  });
  const { id } = await owner.call('POST', '/budgets', { name: 'Household' });
  await owner.call('PUT', `/budgets/${id}/accounts/${joint.id}`);
  await owner.call('POST', `/budgets/${id}/invites`, { email: editor.email, role: 'editor' });
  await signIn(page, editor);

  await context.setOffline(true);
  await spend(page, '20');
  await owner.call('DELETE', `/budgets/${id}/members/${editor.id}`);
  await context.setOffline(false);
  await expect(shown(page, '1 change could not be saved.')).toBeVisible();
  await page.reload();
  await button(page, 'Review').click();
  await expect(shown(page, 'have the right to change this')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Fix').click();
  await button(page, 'Account: Choose').click();
  await page.getByRole('radio', { name: /Mine/ }).click();
  await saveEntry(page);
  await expect(shown(page, 'Nothing to fix')).toBeVisible();
  await button(page, 'Back').click();
  await expect(totalBalance(page)).toContainText('€30.00');
});
