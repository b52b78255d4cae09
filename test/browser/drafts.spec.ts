import { readFile } from 'node:fs/promises';
import { builtInCategoryId } from '@cardfold/core/ledger';
import { read } from 'xlsx';
import { drafts, post, turnOnDrafting } from './support/drafts.ts';
import { button, saveEntry, spend, tapKeys } from './support/entry.ts';
import { anAccount, anEntry, expect, expectAccessible, shown, test } from './support/index.ts';

test.use({ build: 'dev' });

const PURCHASE = 'Card spend 45.00 TRY at Market';
const CODE = 'Your code is 482913';

let me, everyday, card;

test.beforeEach(async ({ page, newUser, signIn }) => {
  everyday = anAccount();
  card = anAccount({
    name: 'Bonus',
    type: 'credit',
    currency: 'TRY',
    last4: '4821',
    creditLimit: '50000.00',
    statementDay: 15,
    dueDay: 25,
  });
  const lunch = anEntry(everyday, '12.50', {
    note: 'Lunch at Luna',
    categoryId: builtInCategoryId('dining'),
  });
  me = await newUser({ account: [everyday, card], transaction: [lunch] });
  await signIn(page, me);
  await turnOnDrafting(page);
});

const approved = async () =>
  (await me.rows('transaction')).filter(({ source, deleted }) => source === 'notification' && !deleted);

test('a purchase from a listed app waits as a draft, and is saved once approved', async ({ page }) => {
  await post(page, ['Card spend 9.00 TRY at Kiosk'], 'Chat');
  await post(page, [PURCHASE, PURCHASE]);
  await page.goto('/');
  await page.getByRole('link', { name: '1 draft to review' }).click();
  await expect(drafts(page)).toHaveText(/Demo Bank.*Today, 12:0.*Market.*Other · Bonus.*45\.00/);
  await expectAccessible(page);
  expect(await approved()).toEqual([]);

  await button(page, 'Approve').click();
  await saveEntry(page);
  await expect(shown(page, 'Nothing to review')).toBeVisible();
  await expect
    .poll(approved)
    .toMatchObject([
      { type: 'expense', amount: '45.00', accountId: card.id, note: 'Market', date: '2027-03-10' },
    ]);
});

test('a code makes no draft, and is neither sent, stored nor logged', async ({ page, context }) => {
  const seen = [];
  context.on('request', (request) => seen.push(request.url(), request.headers(), request.postData()));
  context.on('console', (message) => seen.push(message.text()));

  await post(page, [CODE]);
  await page.getByLabel('Notification text').fill(PURCHASE);
  await expect(page.getByTestId('trial-outcome')).toHaveText(/Becomes a draft.*Market.*45\.00/);
  await page.getByLabel('Notification text').fill(CODE);
  await expect(page.getByTestId('trial-outcome')).toContainText('Dropped');
  await expect(page.getByTestId('secrets-dropped')).toHaveText(/\D1$/);
  await expectAccessible(page);

  await Promise.all([page.waitForResponse(/\/sync/), page.clock.fastForward(15_000)]);
  await page.goto('/drafts');
  await expect(shown(page, 'Nothing to review')).toBeVisible();
  const everything = JSON.stringify([seen, await context.storageState({ indexedDB: true })]);
  expect(everything).toContain('Demo Bank');
  expect(everything).not.toMatch(/\b482913\b|Your code|Market/);
});

test('an unapproved draft is in no request and no export', async ({ page, context }) => {
  const sent = [];
  context.on('request', (request) => sent.push(request.url(), request.postData()));
  await post(page, ['Card spend 731.19 TRY at Zanzibar']);
  await page.goto('/');
  await expect(shown(page, '1 draft to review')).toBeVisible();
  await spend(page, '7');
  await expect.poll(() => sent.join()).toContain('"7.00"');

  await page.goto('/export');
  for (const format of ['CSV', 'JSON', 'Excel']) {
    await page.getByRole('radio', { name: format }).click();
    const [file] = await Promise.all([page.waitForEvent('download'), button(page, 'Export').click()]);
    const bytes = await readFile(await file.path());
    const content = format === 'Excel' ? JSON.stringify(read(bytes).Sheets) : bytes.toString();
    expect(content).toContain('Lunch at Luna');
    expect([content, ...sent].join()).not.toMatch(/Zanzibar|731\.19/);
  }
});

test('Undo brings a draft back after a discard or an approval, and it ends as one entry', async ({
  page,
}) => {
  await page.goto('/drafts');
  await post(page, [PURCHASE]);
  await button(page, 'Discard').click();
  await expect(drafts(page)).toHaveCount(0);
  await button(page, 'Undo').click();

  await button(page, 'Approve').click();
  await saveEntry(page);
  await expect(drafts(page)).toHaveCount(0);
  await button(page, 'Undo').click();
  await expect(drafts(page)).toHaveCount(1);
  await expect.poll(approved).toEqual([]);

  await button(page, 'Approve').click();
  await saveEntry(page);
  await expect.poll(approved).toHaveLength(1);
});

test('one Undo covers both drafts that a double tap discards', async ({ page }) => {
  await page.goto('/drafts');
  await post(page, [PURCHASE, 'Card spend 9.00 TRY at Kiosk']);
  await page.clock.setFixedTime('2027-03-10T13:00:00+01:00');
  for (const left of [1, 0]) {
    await button(page, 'Discard').first().click();
    await expect(drafts(page)).toHaveCount(left);
  }
  await button(page, 'Undo').click();
  await expect(drafts(page)).toHaveCount(2);
});

test('an edited draft asks what was billed in its account’s currency, and teaches the next', async ({
  page,
}) => {
  await page.goto('/drafts');
  await post(page, [PURCHASE]);
  await button(page, 'Edit').click();
  await page.getByLabel('Amount').fill('0');
  await button(page, 'Save draft').click();
  await expect(page.getByLabel('Amount')).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(page);
  await page.getByLabel('Amount').fill('54,5');
  await button(page, 'Account: Bonus').click();
  await page.getByRole('radio', { name: 'Everyday' }).click();
  await button(page, 'Category: Other').click();
  await page.getByRole('radio', { name: 'Groceries' }).click();
  await button(page, 'Save draft').click();
  await expect(drafts(page)).toHaveText(/Groceries · Everyday.*54\.50.*billed in EUR/);

  await button(page, 'Approve').click();
  await expect(page.getByRole('dialog')).toContainText(/54\.50.*EUR/);
  await tapKeys(page, '1.53');
  await saveEntry(page);
  await expect.poll(approved).toMatchObject([{ amount: '1.53', accountId: everyday.id }]);

  await post(page, ['Card spend 80.00 TRY at Market']);
  await expect(drafts(page)).toHaveText(/Groceries · Everyday.*80\.00/);
});

test('a purchase in instalments is approved as a plan on the card that it names', async ({ page }) => {
  await page.goto('/drafts');
  await post(page, ['4821 ile biten kartınızla TEKNOSA işyerinde 3 taksitli 600,00 TL harcama yapılmıştır.']);
  await expect(drafts(page)).toHaveText(/TEKNOSA.*Bonus.*3 instalments/);
  await button(page, 'Approve').click();
  await saveEntry(page);
  await expect.poll(approved).toMatchObject(Array(3).fill({ amount: '200.00', accountId: card.id }));
  await expect(drafts(page)).toHaveCount(0);
});

test('a draft says so when it has been typed already', async ({ page }) => {
  await page.goto('/drafts');
  await post(page, ['You spent €12.50 at Luna']);
  await expect(drafts(page)).toContainText('Maybe entered already: Lunch at Luna · Today');
  await expectAccessible(page);
});

test('reconnecting picks up what was missed, and not what was discarded', async ({ page }) => {
  await page.goto('/drafts');
  await post(page, [PURCHASE]);
  await button(page, 'Discard').click();
  await button(page, 'Dev tools').click();
  await page.getByRole('switch', { name: 'Listener connected' }).click();
  await button(page, 'Close').click();
  await post(page, ['Card spend 9.00 TRY at Kiosk']);

  await button(page, 'Fix this').click();
  await button(page, 'Reconnect').click();
  await page.goBack();
  await expect(drafts(page)).toHaveText([/Kiosk/]);
});
