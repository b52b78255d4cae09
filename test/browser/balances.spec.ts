import { button, goTo, spend, totalBalance } from './support/entry.ts';
import { anAccount, anEntry, expect, expectAccessible, shown, test } from './support/index.ts';

const dollars = () => anAccount({ name: 'Dollars', currency: 'USD', openingBalance: '100.00' });

test('100 dollars at 0.9 add 90.00 to a euro total, with the time of the rates', async ({
  page,
  newUser,
  signIn,
}) => {
  await signIn(page, await newUser({ account: [dollars()] }));
  await expect(totalBalance(page)).toContainText('€90.00');
  await expect(totalBalance(page)).toContainText('Rates as of Mar 10, 2025, 9:00 AM');

  await page.route('**/rates', (route) => route.fulfill({ status: 503 }));
  await page.reload();
  await expect(totalBalance(page)).toContainText('€90.00');

  await page.goto('/settings');
  await button(page, /^Main currency/).click();
  await page.getByRole('radio', { name: /^TRY/ }).click();
  await button(page, /^Language/).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await button(page, 'Zurück').click();
  await goTo(page, 'Start');
  await expect(totalBalance(page)).toContainText('3.200,00 ₺');
});

test('with no rates a foreign account is shown alone and left out of the total, with a note', async ({
  page,
  newUser,
  signIn,
}) => {
  await page.route('**/rates', (route) =>
    route.fulfill({ status: 503, json: { code: 'noRates', message: '' } }),
  );
  await signIn(page, await newUser({ account: [dollars(), anAccount({ openingBalance: '10.00' })] }));
  await expect(totalBalance(page)).toContainText('€10.00');
  await expect(page.getByRole('link', { name: /Dollars/ })).toContainText('$100.00');
  await expect(shown(page, 'No exchange rate for USD yet')).toBeVisible();
});

test('an account with entries can only be archived, and an empty one is deleted after a question', async ({
  page,
  newUser,
  signIn,
}) => {
  const [used, empty] = [anAccount({ name: 'Used', openingBalance: '30.00' }), anAccount({ name: 'Empty' })];
  const user = await newUser({
    account: [used, empty],
    transaction: [anEntry(used, '5.00', { date: '2027-04-01' })],
  });
  await signIn(page, user);
  const startDeleting = async (name) => {
    await page.getByRole('link', { name }).click();
    await button(page, 'Edit account').click();
    await button(page, 'Delete').click();
  };

  await startDeleting(/Empty/);
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await startDeleting(/Used/);
  await page.getByRole('dialog').getByRole('button', { name: 'Archive' }).click();

  await expect(page.getByTestId('account-balance')).toContainText('€25.00Includes −€5.00 dated later');
  await expect(button(page, 'Add entry to this account')).toBeDisabled();
  await expectAccessible(page);
  await expect.poll(() => user.rows('account')).toMatchObject([{ name: 'Used', archived: true }]);
});

test('a tab that was out of sight during an edit shows it on return', async ({ page, newUser, signIn }) => {
  await signIn(page, await newUser({ account: [anAccount({ openingBalance: '100.00' })] }));
  for (const place of ['Transactions', 'Reports', 'Home']) await goTo(page, place);
  await spend(page, '9');
  await expect(totalBalance(page)).toContainText('€91.00');
  await goTo(page, 'Reports');
  await expect(page.getByTestId('report-total')).toContainText('€9.00');
  await goTo(page, 'Transactions');
  await spend(page, '1');
  await expect(button(page, /Groceries/)).toHaveCount(2);
  await goTo(page, 'Home');
  await expect(shown(page, '€90.00')).toBeVisible();
});
