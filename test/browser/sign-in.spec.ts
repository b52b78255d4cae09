import { button, goTo, spend, totalBalance } from './support/entry.ts';
import {
  anAccount,
  enterEmailAndCode,
  expect,
  expectAccessible,
  freshEmail,
  shown,
  test,
} from './support/index.ts';

test('a new address leads to Setup, and after choosing EUR Home is empty', async ({ page, server }) => {
  await page.goto('/');
  await expect(page.getByLabel('E-mail address')).toBeVisible();
  await expectAccessible(page);
  await enterEmailAndCode(page, freshEmail(), server.inbox);

  await expect(page.getByRole('heading', { name: 'Set up Cardfold' })).toBeVisible();
  await page.reload();
  await button(page, /^Main currency/).click();
  await page.getByRole('searchbox').fill('euro');
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'EUR · Euro' }).click();
  await button(page, 'Add accounts later').click();

  await expect(button(page, 'Add your first account')).toBeVisible();
  await expectAccessible(page);
  await goTo(page, 'More');
  await goTo(page, 'Settings');
  await expect(shown(page, 'EUR · Euro')).toBeVisible();
  await expectAccessible(page);
});

test('Setup switches language at once and can create the first account', async ({ page, server }) => {
  await page.goto('/');
  await enterEmailAndCode(page, freshEmail(), server.inbox);
  await button(page, /^Language/).click();
  await page.getByRole('radio', { name: 'Türkçe' }).click();
  await button(page, 'İlk hesabı oluştur').click();
  await page.getByLabel('Hesap adı').fill('Cüzdan');
  await page.getByLabel('Açılış bakiyesi').fill('1.234,56 TL');
  await button(page, 'Kaydet').click();
  await expect(totalBalance(page)).toHaveText('TOPLAM BAKİYE₺1.234,56');
});

test('each sign-in error is explained, and five wrong codes need a new one', async ({ page, server }) => {
  const email = freshEmail();
  await page.goto('/');
  await page.getByLabel('E-mail address').fill('maya@example');
  await button(page, 'Send code').click();
  await expect(page.getByRole('alert')).toContainText('such as name@example.com');

  await page.getByLabel('E-mail address').fill(` ${email.toUpperCase()} `);
  await button(page, 'Send code').click();
  const code = page.getByLabel('6-digit code');
  await code.waitFor();
  const right = server.inbox.codeFor(email);
  for (let tries = 0; tries < 5; tries++) {
    await code.fill(right === '111111' ? '222222' : '111111');
    await expect(page.getByRole('alert')).toContainText('wrong or has expired');
  }
  await code.fill(right);
  await expect(page.getByRole('alert')).toContainText('Too many wrong codes');

  await button(page, 'Send a new code').click();
  await expect(shown(page, 'A new code is on its way.')).toBeVisible();
  await code.fill(`Your code is ${server.inbox.codeFor(email)}, good for 10 minutes`);
  await expect(page.getByRole('heading', { name: 'Set up Cardfold' })).toBeVisible();
});

test('signing out with unsent edits says how many, and leaves nothing on the device', async ({
  page,
  context,
  newUser,
  signIn,
}) => {
  const user = await newUser({ account: [anAccount()] });
  await signIn(page, user);
  await context.setOffline(true);
  await spend(page, '5');
  await spend(page, '6');
  await goTo(page, 'More');
  await goTo(page, 'Settings');
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('2 changes have not reached the server');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByLabel('E-mail address')).toBeVisible();

  const storedKeys = () =>
    page.evaluate(async () => {
      const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const database = await done(indexedDB.open('cardfold'));
      return done(database.transaction('values').objectStore('values').getAllKeys());
    });
  await expect
    .poll(async () => (await storedKeys()).filter((key) => /^(user|secret)\//.test(key)))
    .toEqual([]);
});

test('after a 401, unsent edits wait for the same user and are never sent as another’s', async ({
  page,
  newUser,
  signIn,
}) => {
  const maya = await newUser({ account: [anAccount({ openingBalance: '100.00' })] });
  const jonas = await newUser({ account: [anAccount({ openingBalance: '7.00' })] });
  await signIn(page, maya);
  const refuse = (route) =>
    route.request().method() === 'POST' ? route.fulfill({ status: 401 }) : route.continue();
  await page.route('**/sync*', refuse);
  await spend(page, '25');
  await expect(shown(page, '1 unsent change or draft is waiting')).toBeVisible();
  await page.unrouteAll();

  await signIn(page, jonas);
  await expect(totalBalance(page)).toContainText('€7.00');
  await page.goto('/settings');
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(shown(page, '1 unsent change or draft is waiting')).toBeVisible();

  await signIn(page, maya);
  await expect(totalBalance(page)).toContainText('€75.00');
  await expect.poll(() => maya.rows('transaction')).toMatchObject([{ amount: '25.00', createdBy: maya.id }]);
  expect(await jonas.rows('transaction')).toEqual([]);
});
