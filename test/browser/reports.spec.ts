import { builtInCategoryId } from '@cardfold/core/ledger';
import { put } from '@cardfold/core/rows';
import { button, goTo } from './support/entry.ts';
import { anAccount, anEntry, DESKTOP, expect, expectAccessible, shown, test } from './support/index.ts';

const total = (page) => page.getByTestId('report-total');
const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();
const spent = (account, amount, date, category, fields = {}) =>
  anEntry(account, amount, {
    date,
    categoryId: builtInCategoryId(category),
    note: `#${category} ${amount}`,
    ...fields,
  });

/** Transactions must list just these notes. Then it goes back to the report. */
async function expectRows(page, notes) {
  await expect(page).toHaveURL(/transactions/);
  const listed = page.getByRole('main').getByText(/^#/).filter({ visible: true });
  await expect.poll(async () => (await listed.allTextContents()).sort()).toEqual(notes);
  await page.goBack();
  await expect(total(page)).toBeVisible();
}

function aMonth() {
  const [bank, dollars] = [anAccount(), anAccount({ name: 'Dollars', currency: 'USD' })];
  return {
    account: [bank, dollars],
    transaction: [
      spent(bank, '120.00', '2027-03-02', 'groceries'),
      spent(dollars, '100.00', '2027-03-09', 'travel'),
      spent(bank, '10.00', '2027-03-10', 'shopping', { type: 'income', refund: true }),
      spent(bank, '900.00', '2027-03-02', 'salary', { type: 'income' }),
      anEntry(bank, '45.00', {
        type: 'transfer',
        toAccountId: dollars.id,
        toAmount: '50.00',
        note: '#moved',
      }),
      spent(bank, '300.00', '2027-04-05', 'groceries'),
    ],
  };
}

test('a report compares each period with the one before, and survives a reload', async ({
  page,
  newUser,
  signIn,
}) => {
  await signIn(page, await newUser(aMonth()));
  await expect(page.getByTestId('month-spending')).toContainText('€200.00');
  await goTo(page, 'Reports');
  await expect(total(page)).toContainText('+€200.00 (—)');
  await expect(button(page, /^Shopping −€10.00/)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Next month').click();
  await expect(total(page)).toContainText('+€100.00 (+50%)');
  await page.reload();
  await expect(total(page)).toContainText('+€100.00 (+50%)');
  await expect(button(page, /^Groceries €300.00/)).toContainText('+€180.00 (+150%)');

  await button(page, 'Today').click();
  for (const [unit, amount] of Object.entries({ Day: '−€10.00', Week: '€80.00', Year: '€500.00' })) {
    await choose(page, unit);
    await expect(total(page).getByText(amount, { exact: true })).toBeVisible();
  }
  await choose(page, 'Income');
  await expect(total(page)).toContainText('€900.00');
  await button(page, 'Previous year').click();
  await expect(shown(page, 'No income in this period')).toBeVisible();

  await page.goto('/reports?period=decade&date=2027-02-31&side=both');
  await expect(total(page)).toContainText('+€200.00 (—)');
});

test('a slice, a bar and a row open exactly their entries, by mouse and keyboard', async ({
  page,
  newUser,
  signIn,
}) => {
  await page.setViewportSize(DESKTOP);
  await signIn(page, await newUser(aMonth()));
  await goTo(page, 'Reports');

  const donut = page.getByRole('group', { name: 'By category' });
  await donut.click({ position: { x: 100, y: 22 } });
  await expectRows(page, ['#travel 100.00']);
  await button(page, 'Groceries: 57%').press('Enter');
  await expectRows(page, ['#groceries 120.00']);
  await button(page, /^Everyday €110.00/).click();
  await expectRows(page, ['#groceries 120.00', '#shopping 10.00']);

  await button(page, 'Tue, Mar 9: €90.00').hover();
  await expect(page.getByTestId('bar-reading')).toContainText('€90.00');
  await page.getByTestId('bar-reading').focus();
  for (const key of ['Tab', 'Home', 'ArrowRight', 'Enter']) await page.keyboard.press(key);
  await expectRows(page, ['#groceries 120.00']);
});

test('a finger slides along the bars to read them, and taps to open', async ({
  newDevice,
  newUser,
  signIn,
}) => {
  const page = await newDevice({ hasTouch: true });
  await signIn(page, await newUser(aMonth()));
  await goTo(page, 'Reports');

  const { x, y } = await button(page, 'Tue, Mar 2: €120.00').boundingBox();
  const browser = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => browser.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', { x: x + 160, y: y + 50 });
  for (const offset of [120, 80, 40, 4]) await touch('touchMove', { x: x + offset, y: y + 50 });
  // The finger rests before it lifts, or the browser would spend the next tap on stopping a fling.
  await page.waitForTimeout(200);
  await touch('touchEnd');
  await expect(page.getByTestId('bar-reading')).toContainText('€120.00');

  await button(page, 'Tue, Mar 9: €90.00').tap();
  await expectRows(page, ['#travel 100.00']);
  await page.getByRole('group', { name: 'By category' }).tap({ position: { x: 100, y: 22 } });
  await expectRows(page, ['#travel 100.00']);
});

test('a shared budget’s report counts its accounts alone, and adds each member', async ({
  page,
  newUser,
  signIn,
}) => {
  const [joint, own] = [anAccount({ name: 'Joint' }), anAccount()];
  const me = await newUser({
    account: [joint, own],
    transaction: [spent(joint, '30.00', '2027-03-02', 'dining'), spent(own, '5.00', '2027-03-02', 'dining')],
  });
  const partner = await newUser();
  const { id } = await me.call('POST', '/budgets', { name: 'Flat' });
  await me.call('PUT', `/budgets/${id}/accounts/${joint.id}`);
  await me.call('POST', `/budgets/${id}/invites`, { email: partner.email, role: 'editor' });
  await partner.save([put('transaction', spent(joint, '70.00', '2027-03-03', 'bills'))]);

  await signIn(page, me);
  await page.goto(`/reports?budget=${id}`);
  await expect(total(page)).toContainText('€100.00');
  await expectAccessible(page);
  await button(page, new RegExp(`^${me.email.split('@')[0]} €30.00`)).click();
  await expectRows(page, ['#dining 30.00']);

  await choose(page, 'My accounts');
  await expect(total(page)).toContainText('€105.00');
  await expect(page.getByText('By member')).toHaveCount(0);

  await page.goto(`/reports?budget=${own.id}`);
  await button(page, 'Show my accounts').click();
  await expect(total(page)).toContainText('€105.00');
});
