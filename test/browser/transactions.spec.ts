import { builtInCategoryId } from '@cardfold/core/ledger';
import { button, goTo } from './support/entry.ts';
import { anAccount, anEntry, expect, expectAccessible, shown, test } from './support/index.ts';

const rows = (page) => page.getByRole('button', { name: /€\d/ });

test.beforeEach(async ({ page, newUser, signIn }) => {
  const [card, cash] = [anAccount(), anAccount({ name: 'Wallet', type: 'cash' })];
  const transaction = [
    anEntry(card, '900.00', { note: 'April rent', date: '2027-04-01' }),
    anEntry(card, '7.50', { note: 'КАФЕ Пушкин', categoryId: builtInCategoryId('dining') }),
    anEntry(cash, '31.00', { note: 'BİM', date: '2027-03-09' }),
    anEntry(card, '2500.00', { note: 'Pay', date: '2027-02-26', type: 'income' }),
    anEntry(card, '12.00', { note: 'IŞIK Eczanesi', date: '2019-05-02' }),
  ];
  await signIn(page, await newUser({ account: [card, cash], transaction }));
  await page.reload();
  await goTo(page, 'Transactions');
});

test('the list opens at today, by day, with later rows folded above', async ({ page }) => {
  await expect(rows(page)).toHaveCount(4);
  for (const name of ['TODAY', 'YESTERDAY', 'FRIDAY, FEBRUARY 26', 'THURSDAY, MAY 2, 2019']) {
    await expect(page.getByRole('heading', { name })).toBeVisible();
  }
  await expectAccessible(page);
  await button(page, '1 later entry').click();
  await expect(rows(page).filter({ hasText: 'April rent' })).toBeVisible();
});

test('search ignores case and accents in every alphabet, and finds names and amounts', async ({ page }) => {
  const finds = { кафе: 'КАФЕ', bim: 'BİM', isik: 'IŞIK', eating: 'КАФЕ', wallet: 'BİM', '7,50': 'КАФЕ' };
  for (const [query, note] of Object.entries(finds)) {
    await page.getByRole('searchbox').fill(query);
    await expect(rows(page)).toHaveText([new RegExp(note)]);
  }
  await page.getByRole('searchbox').fill('zebra');
  await expect(shown(page, 'Nothing matches')).toBeVisible();
});

test('filters narrow by account, category, type and dates, and survive a reload', async ({ page }) => {
  const choices = [
    ['Account', /Wallet/, /BİM/],
    ['Category', 'Eating out', /КАФЕ/],
    ['Type', 'Income', /Pay/],
  ];
  for (const [filter, name, note] of choices) {
    await button(page, filter).click();
    await page.getByRole('radio', { name }).click();
    await expect(rows(page)).toHaveText([note]);
    await button(page, 'Clear filters').click();
  }
  await button(page, 'Dates').click();
  await button(page, 'Last month').click();
  await expect(page).toHaveURL(/from=2027-02-01&to=2027-02-28/);
  await page.reload();
  await expect(rows(page)).toHaveText([/Pay/]);
});

test('a swipe deletes with five seconds to undo, and Entry deletes without a swipe', async ({ page }) => {
  const bim = rows(page).filter({ hasText: 'BİM' });
  await bim.hover();
  const { x, y, width } = await bim.boundingBox();
  await page.mouse.move(x + width - 20, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + 60, y + 32, { steps: 8 });
  await page.mouse.up();
  await button(page, 'Undo').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await bim.click();
  await button(page, 'Delete entry').click();
  await expect(button(page, 'Undo')).toBeVisible();
  await page.clock.fastForward(5000);
  await expect(button(page, 'Undo')).toBeHidden();
  await expect(rows(page)).toHaveCount(3);
});
