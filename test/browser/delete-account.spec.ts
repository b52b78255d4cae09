import { put } from '@cardfold/core/rows';
import { button, goTo, totalBalance } from './support/entry.ts';
import {
  anAccount,
  anEntry,
  enterEmailAndCode,
  expect,
  expectAccessible,
  shown,
  test,
} from './support/index.ts';
import { aBudget, answer, nextSync } from './support/sharing.ts';

/** Every key and value that the browser holds, as one text. */
const storedIn = (page) =>
  page.evaluate(async () => {
    const resultOf = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const values = (await resultOf(indexedDB.open('cardfold'))).transaction('values').objectStore('values');
    return JSON.stringify([
      await Promise.all([values.getAllKeys(), values.getAll()].map(resultOf)),
      localStorage,
    ]);
  });

test('after two confirmations the account is gone from the server and the device, and no member’s balance moves', async ({
  page,
  newUser,
  signIn,
  newDevice,
  server,
}) => {
  const [mine, theirs] = [
    anAccount({ name: 'Mine' }),
    anAccount({ name: 'Theirs', openingBalance: '100.00' }),
  ];
  const me = await newUser({ account: [mine] });
  const partner = await newUser({ account: [theirs] });
  await aBudget(me, 'Keller household', [mine], [[partner, 'editor']]);
  await aBudget(me, 'Summer trip');
  await aBudget(partner, 'Flat share', [theirs], [[me, 'editor']]);
  const gift = anEntry(mine, '50.00', { type: 'transfer', toAccountId: theirs.id });
  await me.save([put('transaction', gift), put('transaction', anEntry(theirs, '20.00'))]);
  const partners = await newDevice();
  await Promise.all([signIn(page, me), signIn(partners, partner)]);
  await expect(totalBalance(partners)).toContainText('€130.00');
  expect(await storedIn(page)).toContain(me.id);

  await goTo(page, 'More');
  await goTo(page, 'Settings');
  await goTo(page, 'Delete account');
  await expectAccessible(page);
  await button(page, 'Delete my account').click();
  await expect(page.getByRole('dialog')).toContainText(
    'Your budgets “Keller household”, “Summer trip” will be deleted',
  );
  await button(page, 'Continue').dblclick({ delay: 50 });
  await button(page, 'Keep my account').click();
  expect(await me.rows('budget')).toHaveLength(3);

  await button(page, 'Delete my account').click();
  await answer(page, 'Continue');
  await button(page, 'Delete for good').click();
  await expect(shown(page, 'Your account and its data have been deleted.')).toBeVisible();
  const traces = new RegExp([me.id, me.email, mine.id].join('|'));
  await expect.poll(() => storedIn(page)).not.toMatch(traces);

  await nextSync(partners);
  await expect(partners.getByText('Keller household')).toHaveCount(0);
  await expect(totalBalance(partners)).toContainText('€130.00');
  expect(await storedIn(partners)).not.toMatch(traces);

  await enterEmailAndCode(page, me.email, server.inbox);
  await expect(page.getByRole('heading', { name: 'Set up Cardfold' })).toBeVisible();
  await button(page, 'Add accounts later').click();
  await expect(button(page, 'Add your first account')).toBeVisible();
});

test('offline, nothing is deleted and the user stays signed in', async ({
  page,
  context,
  newUser,
  signIn,
}) => {
  const me = await newUser({ account: [anAccount({ openingBalance: '12.00' })] });
  await signIn(page, me);
  await page.goto('/settings/delete-account');
  await button(page, 'Delete my account').click();
  await answer(page, 'Continue');
  await context.setOffline(true);
  await button(page, 'Delete for good').click();
  await expect(page.getByRole('dialog')).toContainText('The server can’t be reached.');
  await answer(page, 'OK');
  await button(page, 'Back').click();
  await expect(totalBalance(page)).toContainText('€12.00');
  expect(await me.rows('account')).toHaveLength(1);
});
