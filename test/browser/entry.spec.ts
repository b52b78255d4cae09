import { builtInCategoryId } from '@cardfold/core/ledger';
import { button, saveEntry, spend, tapKeys, totalBalance } from './support/entry.ts';
import {
  anAccount,
  anEntry,
  DESKTOP,
  expect,
  expectAccessible,
  shown,
  SMALL_PHONE,
  test,
} from './support/index.ts';

test('a debit account of 100 shows 75.00 after spending 25, after a reload and in a second browser', async ({
  page,
  newUser,
  signIn,
  newDevice,
}) => {
  const user = await newUser();
  await signIn(page, user);
  await button(page, 'Add your first account').click();
  await page.getByLabel('Name').fill('Everyday');
  await page.getByLabel('Opening balance').fill('100');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await spend(page, '25');

  await expect(totalBalance(page)).toContainText('€75.00');
  await expect(page.getByRole('link', { name: /Everyday/ })).toContainText('€75.00');
  await expectAccessible(page);
  await page.reload();
  await expect(totalBalance(page)).toContainText('€75.00');
  const second = await newDevice();
  await signIn(second, user);
  await expect(totalBalance(second)).toContainText('€75.00');
});

test('the usual expense is two taps besides its digits, with no scrolling on a small phone', async ({
  page,
  newUser,
  signIn,
}) => {
  const card = anAccount({
    name: 'Visa',
    type: 'credit',
    creditLimit: '1000.00',
    statementDay: 15,
    dueDay: 25,
  });
  const dining = builtInCategoryId('dining');
  const user = await newUser({
    account: [anAccount({ type: 'credit', name: 'Unused' }), card],
    transaction: [anEntry(card, '9.00', { categoryId: dining, date: '2027-03-09' })],
  });
  await page.setViewportSize(SMALL_PHONE);
  await signIn(page, user);
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => window.taps++, true);
  });

  await button(page, 'New entry').click();
  const entry = page.getByRole('dialog');
  await expect(entry.getByRole('radio', { name: 'Eating out' })).toBeChecked();
  await expect(button(page, 'Account: Visa')).toBeVisible();
  const scrollers = await entry.evaluate(
    (dialog) =>
      [...dialog.querySelectorAll('*')].filter(
        (each) =>
          /auto|scroll/.test(getComputedStyle(each).overflowY) && each.scrollHeight > each.clientHeight,
      ).length,
  );
  expect(scrollers).toBe(0);
  await expectAccessible(page);
  await tapKeys(page, '12');
  await saveEntry(page);

  expect(await page.evaluate(() => window.taps)).toBe(2 + '12'.length);
  await expect
    .poll(() => user.rows('transaction'))
    .toContainEqual(
      expect.objectContaining({
        amount: '12.00',
        accountId: card.id,
        categoryId: dining,
        date: '2027-03-10',
      }),
    );
});

test('on a computer it is N, digits, Enter, with a comma, a sum or a pasted amount', async ({
  page,
  newUser,
  signIn,
}) => {
  await page.setViewportSize(DESKTOP);
  await signIn(page, await newUser({ account: [anAccount({ openingBalance: '2000.00' })] }));
  const open = async () => {
    await page.keyboard.press('n');
    await expect(page.getByRole('dialog')).toBeVisible();
  };
  await open();
  await page.keyboard.type('12,50+3');
  await expect(shown(page, '= €15.50')).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(totalBalance(page)).toContainText('€1,984.50');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await open();
  await page.evaluate(() => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text', '-1.234,56 €');
    document.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
  });
  await expect(page.getByTestId('entry-amount')).toHaveText('1.234,56 €');
  await page.keyboard.press('Enter');
  await expect(totalBalance(page)).toContainText('€749.94');
});

test('a double tap on Save makes one entry, and Undo takes it back', async ({ page, newUser, signIn }) => {
  const user = await newUser({ account: [anAccount({ openingBalance: '100.00' })] });
  await signIn(page, user);
  await button(page, 'New entry').click();
  await tapKeys(page, '25');
  await button(page, 'Save').evaluate((save) => [save.click(), save.click()]);
  await expect(totalBalance(page)).toContainText('€75.00');
  await button(page, 'Undo').click();
  await expect(totalBalance(page)).toContainText('€100.00');
  await expect
    .poll(async () => (await user.pull()).changes.filter(({ kind }) => kind === 'transaction').length)
    .toBeLessThanOrEqual(1);
  await expect.poll(() => user.rows('transaction')).toEqual([]);
});

test('a bad amount is explained, stays as typed, and is not dropped without a question', async ({
  page,
  newUser,
  signIn,
}) => {
  await signIn(page, await newUser({ account: [anAccount()] }));
  await button(page, 'New entry').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Type the amount first.');
  await tapKeys(page, '1.2345');
  await expect(page.getByRole('alert')).toContainText('more decimals');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await expect(page.getByTestId('entry-amount')).toHaveText('€1.2345');
});

test('a save that storage refuses is shown, and the form keeps its input', async ({
  page,
  newUser,
  signIn,
}) => {
  await signIn(page, await newUser({ account: [anAccount({ openingBalance: '100.00' })] }));
  await button(page, 'New entry').click();
  await tapKeys(page, '25');
  await page.evaluate(() => {
    window.realPut = IDBObjectStore.prototype.put;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await button(page, 'Save').click();
  await expect(shown(page, 'could not store the change')).toBeVisible();
  await page.evaluate(() => void (IDBObjectStore.prototype.put = window.realPut));
  await button(page, 'OK').click();
  await expect(totalBalance(page)).toContainText('€100.00');
  await saveEntry(page);
  await expect(totalBalance(page)).toContainText('€75.00');
});

test('income, a refund and a transfer between currencies each count where they belong', async ({
  page,
  newUser,
  signIn,
}) => {
  const user = await newUser({
    account: [anAccount({ openingBalance: '500.00' }), anAccount({ name: 'Dollars', currency: 'USD' })],
  });
  await signIn(page, user);
  const enter = async (mode, amount) => {
    await button(page, 'New entry').click();
    await page.getByRole('radio', { name: mode, exact: true }).click();
    await tapKeys(page, amount);
  };
  await spend(page, '60');
  await enter('Income', '1000');
  await saveEntry(page);
  await enter('Refund', '15');
  await saveEntry(page);
  await enter('Transfer', '90');
  await expect(page.getByRole('radio', { name: /Received/ })).toContainText('$100.00');
  await page.getByRole('radio', { name: /Received/ }).click();
  await tapKeys(page, '98');
  await expectAccessible(page);
  await saveEntry(page);

  await expect(page.getByTestId('month-income')).toContainText('€1,000.00');
  await expect(page.getByTestId('month-spending')).toContainText('€45.00');
  await expect(page.getByRole('link', { name: /Everyday/ })).toContainText('€1,365.00');
  await expect(page.getByRole('link', { name: /Dollars/ })).toContainText('$98.00');
  await expect(totalBalance(page)).toContainText('€1,453.20');
});

test('the same form edits, and an entry older than its account asks about the opening balance', async ({
  page,
  newUser,
  signIn,
}) => {
  const account = anAccount({ openingBalance: '100.00', openedOn: '2027-03-01' });
  await signIn(
    page,
    await newUser({ account: [account], transaction: [anEntry(account, '25.00', { note: 'Lunch' })] }),
  );
  await page.getByRole('button', { name: /Lunch/ }).click();
  await page.reload();
  await tapKeys(page, '30');
  await saveEntry(page);
  await expect(totalBalance(page)).toContainText('€70.00');

  await button(page, 'New entry').click();
  await tapKeys(page, '40');
  await button(page, 'Date: Today').click();
  await page.getByLabel('Another day').fill('2027-02-20');
  await button(page, 'Done').click();
  await button(page, 'Note').click();
  await page.getByLabel('Where, or what for?').fill('Shoes');
  await page.keyboard.press('Enter');
  await button(page, 'Save').click();
  await button(page, /^Yes, keep/).click();
  await expect(page.getByRole('button', { name: /Shoes.*40\.00/ })).toBeVisible();
  await expect(totalBalance(page)).toContainText('€70.00');
});

test('today moves at midnight while the app is open', async ({ page, newUser, signIn }) => {
  const account = anAccount();
  await signIn(page, await newUser({ account: [account], transaction: [anEntry(account, '25.00')] }));
  await expect(page.getByTestId('month-spending')).toContainText('€25.00');
  await page.clock.setSystemTime('2027-03-31T23:59:45+02:00');
  await page.clock.fastForward(60_000);
  await expect(page.getByTestId('month-net')).toHaveText('April net€0.00');
});
