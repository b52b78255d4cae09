import { builtInCategoryId } from '@cardfold/core/ledger';
import { newPlan } from '@cardfold/core/cards';
import { put, UNSAVED } from '@cardfold/core/rows';
import { button, saveEntry, tapKeys } from './support/entry.ts';
import { anAccount, anEntry, expect, expectAccessible, nextId, shown, test } from './support/index.ts';
import { nextSync } from './support/sharing.ts';

async function contribute(page, amount) {
  await button(page, 'Add contribution').click();
  await page.getByLabel('Amount').fill(amount);
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('two offline contributions to one goal both count, and one can be removed', async ({
  page,
  newUser,
  signIn,
  newDevice,
}) => {
  const user = await newUser();
  await signIn(page, user);
  await page.goto('/goals');
  await button(page, 'Set a goal').click();
  await page.getByLabel('Name').fill('Bike');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Fill this in.');
  await page.getByLabel('Target amount').fill('1 000,00');
  await button(page, /^Target date/).click();
  await page.getByLabel('Another day').fill('2027-09-10');
  await button(page, 'Done').click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect.poll(() => user.rows('goal')).toHaveLength(1);

  const second = await newDevice();
  await signIn(second, user);
  await second.goto('/goals');
  for (const [device, amount] of [
    [page, '150'],
    [second, '250'],
  ]) {
    await device.getByRole('link', { name: /Bike/ }).click();
    await button(device, 'Add contribution').waitFor();
    await device.context().setOffline(true);
    await contribute(device, amount);
  }
  for (const device of [page, second]) await device.context().setOffline(false);
  await expect.poll(() => user.rows('goal')).toMatchObject([{ saved: '400.00' }]);
  for (const device of [page, second]) {
    await nextSync(device);
    await expect(device.getByTestId('goal-progress')).toContainText('€400.00 of €1,000.0040%€100.00 a month');
  }
  await expectAccessible(page);

  await button(page, 'Remove the contribution of €250.00').click();
  await expect(page.getByTestId('goal-progress')).toContainText('€150.00 of');
  await button(page, 'Edit goal').click();
  await button(page, 'Delete goal').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'No goals yet')).toBeVisible();
  await expect
    .poll(async () => [...(await user.rows('goal')), ...(await user.rows('goalContribution'))])
    .toEqual([]);
});

test('a note is written, linked to an entry, found on a second device, edited and deleted', async ({
  page,
  newUser,
  signIn,
  newDevice,
}) => {
  const account = anAccount();
  const user = await newUser({
    account: [account],
    transaction: [anEntry(account, '499.00', { note: 'Washing machine' })],
    note: [{ ...UNSAVED, id: nextId(), text: 'Jonas owes 20' }],
  });
  await signIn(page, user);
  await page.goto('/notes');
  await button(page, 'New note').click();
  await page.getByLabel('Text').fill('<b>GARANTİ</b> until 2029');
  await button(page, 'Link to an entry').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Washing machine/ })
    .click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect.poll(() => user.rows('note')).toHaveLength(2);

  const second = await newDevice();
  await signIn(second, user);
  await button(second, /Washing machine/).click();
  await button(second, 'Open linked notes').click();
  await expect(second.getByLabel('Text')).toHaveValue('<b>GARANTİ</b> until 2029');
  await second.getByLabel('Text').fill('<b>GARANTİ</b> until 2030');
  await button(second, 'Save').click();
  await expect.poll(async () => JSON.stringify(await user.rows('note'))).toContain('until 2030');

  await nextSync(page);
  await page.getByRole('searchbox').fill('garanti');
  await expect(page.getByRole('link', { name: /Jonas/ })).toHaveCount(0);
  await expectAccessible(page);
  await page.getByRole('link', { name: '<b>GARANTİ</b> until 2030' }).click();
  await button(page, /Washing machine/).click();
  await expect(page.getByTestId('entry-amount')).toHaveText('€499.00');
  await button(page, 'Close').click();
  await button(page, 'Delete note').click();
  await expect.poll(() => user.rows('note')).toMatchObject([{ text: 'Jonas owes 20' }]);
});

test('categories are added, renamed and hidden, and a second device offers them', async ({
  page,
  newUser,
  signIn,
  newDevice,
}) => {
  const user = await newUser({ account: [anAccount()] });
  await signIn(page, user);
  await page.goto('/settings/categories');
  await button(page, 'New category').click();
  await page.getByLabel('Name').fill('groceries');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('already have one');
  await page.getByLabel('Name').fill('Dog');
  await page.getByRole('radio', { name: 'Paw' }).click();
  await expectAccessible(page);
  await button(page, 'Save').click();

  await page.getByRole('link', { name: 'Eating out' }).click();
  await page.getByLabel('Name').fill('Lunch');
  await button(page, 'Save').click();
  await page.getByRole('link', { name: 'Travel' }).click();
  await page.getByRole('switch', { name: /Hide/ }).click();
  await button(page, 'Save').click();
  await expect.poll(() => user.rows('category')).toHaveLength(3);
  await expectAccessible(page);

  const second = await newDevice();
  await signIn(second, user);
  await button(second, 'New entry').click();
  await expect(second.getByRole('radio', { name: 'Lunch' })).toBeVisible();
  await expect(second.getByRole('radio', { name: /Travel|Eating out/ })).toHaveCount(0);
  await second.getByRole('radio', { name: 'Dog' }).click();
  await tapKeys(second, '9');
  await saveEntry(second);
  await expect(button(second, /Dog.*9\.00/)).toBeVisible();
});

test('deleting a category moves all its entries, more than one push holds and instalments too', async ({
  page,
  newUser,
  signIn,
}) => {
  const card = anAccount({ type: 'credit', creditLimit: '9000.00', statementDay: 15, dueDay: 25 });
  const dog = { ...UNSAVED, id: nextId(), name: 'Dog', kind: 'expense', icon: 'paw' };
  const user = await newUser({ account: [card], category: [dog] });
  await user.save(
    Array.from({ length: 1000 }, () =>
      put('transaction', anEntry(card, '1.00', { categoryId: dog.id, date: '2021-05-05' })),
    ),
  );
  await user.save(
    newPlan(card, nextId(), { total: 30000, count: 3, date: '2027-03-01' }, { categoryId: dog.id }).value,
  );
  await signIn(page, user);

  await page.goto('/settings/categories');
  await page.getByRole('link', { name: 'Dog' }).click();
  await button(page, 'Delete category').click();
  await page
    .getByRole('dialog', { name: /move its 1003 entries/ })
    .getByRole('radio', { name: 'Leisure' })
    .click();
  await expect.poll(() => user.rows('category')).toEqual([]);
  const moved = (await user.rows('transaction')).filter(
    ({ categoryId }) => categoryId === builtInCategoryId('leisure'),
  );
  expect(moved).toHaveLength(1003);
});
