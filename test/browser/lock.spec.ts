import { put } from '@cardfold/core/rows';
import { button } from './support/entry.ts';
import {
  anAccount,
  anEntry,
  enterEmailAndCode,
  expect,
  expectAccessible,
  shown,
  SMALL_PHONE,
  test,
} from './support/index.ts';

const PIN = '2580';
const BALANCE = '€4,321.00';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const lock = (page) => heading(page, 'Enter your PIN');

async function press(page, digits) {
  for (const digit of digits) await button(page, digit).click();
}

async function guessWrong(page, triesLeft) {
  for (const left of triesLeft) {
    await press(page, '1111');
    await expect(page.getByRole('alert')).toContainText(left ? `Wrong PIN. ${left}` : 'Too many wrong PINs');
  }
}

/** A headless tab is always visible, so the page is told otherwise. */
async function whileAway(page, meanwhile) {
  const become = (value) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  await become('hidden');
  await meanwhile();
  await become('visible');
}

const leaveFor = (page, seconds) => whileAway(page, () => page.clock.fastForward(seconds * 1000));

async function expectLocked(page) {
  await expect(lock(page)).toBeVisible();
  const body = page.locator('body');
  expect(`${await body.innerText()} ${await body.ariaSnapshot()}`).not.toMatch(/€|4,321|Nest egg/);
  await expect(page).toHaveTitle('Cardfold');
}

let me;

test.use({ viewport: SMALL_PHONE });
test.beforeEach(async ({ page, newUser, signIn }) => {
  me = await newUser({ account: [anAccount({ name: 'Nest egg', openingBalance: '4321.00' })] });
  await signIn(page, me);
  await page.goto('/settings/lock');
  await page.getByRole('switch', { name: 'Lock with a PIN' }).click();
  await press(page, PIN + PIN);
  await expect(page.getByRole('switch', { name: 'Lock with a PIN' })).toBeChecked();
});

test('70 s in the background locks, and five wrong PINs mean 30 s that no restart or earlier clock cuts', async ({
  page,
}) => {
  await button(page, 'Back').click();
  await leaveFor(page, 50);
  await expect(shown(page, BALANCE)).toBeVisible();
  await leaveFor(page, 70);
  await expectLocked(page);
  await expectAccessible(page);
  await expect(button(page, 'Forgot your PIN?')).toBeInViewport({ ratio: 1 });

  await guessWrong(page, [4, 3, 2]);
  await page.reload();
  await expectLocked(page);
  expect(await page.content()).not.toContain('Nest egg');
  const stopped = Date.parse('2027-03-10T13:00:00+01:00');
  await page.clock.setFixedTime(stopped);
  await guessWrong(page, [1, 0]);
  await expect(shown(page, 'Try again in 30 seconds')).toBeVisible();

  await page.clock.setFixedTime(stopped + 29_000);
  await page.reload();
  await expect(shown(page, 'Try again in 1 second.')).toBeVisible();
  await page.keyboard.type(PIN);
  await expect(button(page, '2')).toBeDisabled();

  const earlier = stopped - 3_600_000;
  await page.clock.setFixedTime(earlier);
  await expect(shown(page, 'Try again in 30 seconds')).toBeVisible();
  await page.clock.setFixedTime(earlier + 30_000);
  await press(page, PIN);
  await expect(shown(page, BALANCE)).toBeVisible();
});

test('a half-typed entry survives the lock, and takes none of its digits', async ({ page }) => {
  await page.keyboard.press('n');
  await button(page, 'Save').waitFor();
  await page.keyboard.type('17');
  await leaveFor(page, 70);
  await expectLocked(page);
  await page.keyboard.type(PIN);
  await button(page, 'Save').click();
  await expect.poll(() => me.rows('transaction')).toMatchObject([{ amount: '17.00' }]);
});

test('a long list keeps its place behind the lock, and hears no shortcut there', async ({ page }) => {
  const [account] = await me.rows('account');
  await me.save(Array.from({ length: 80 }, (_, at) => put('transaction', anEntry(account, `${at + 1}.00`))));
  await page.goto('/transactions');
  await press(page, PIN);
  await shown(page, '−€79.00').hover();
  await page.mouse.wheel(0, 2000);
  await expect(shown(page, '−€52.00')).toBeInViewport();

  await leaveFor(page, 70);
  await expectLocked(page);
  await page.keyboard.type(`n${PIN}`);
  await expect(shown(page, '−€52.00')).toBeInViewport();
  await expect(page).toHaveURL('/transactions');
});

test('links, Back, a new tab and a clock set back all meet the lock', async ({ page, context }) => {
  await page.goto('/accounts');
  await expectLocked(page);
  await press(page, PIN);
  await expect(heading(page, 'Accounts')).toBeVisible();

  await shown(page, 'Nest egg').click();
  await expect(page).toHaveTitle(/Nest egg/);
  await whileAway(page, () => page.clock.setSystemTime('2027-03-10T09:00:00+01:00'));
  await expectLocked(page);
  await page.goBack();
  await expectLocked(page);
  await page.goForward();
  await expectLocked(page);

  const other = await context.newPage();
  await other.goto('/');
  await guessWrong(other, [4, 3]);
  await guessWrong(page, [2]);
});

test('changing or removing the PIN needs the PIN', async ({ page }) => {
  await expectAccessible(page);
  await button(page, 'Change PIN').click();
  await guessWrong(page, [4]);
  await press(page, PIN);
  await button(page, 'Use six digits').click();
  await press(page, '135790135799');
  await expect(page.getByRole('alert')).toContainText('The two PINs differed');
  await expectAccessible(page);
  await press(page, '135790135790');
  await expect(shown(page, 'PIN changed')).toBeVisible();

  await page.reload();
  await press(page, '135790');
  await page.getByRole('switch', { name: 'Lock with a PIN' }).click();
  await press(page, '135790');
  await expect(shown(page, 'App lock is off')).toBeVisible();
  await page.goto('/');
  await expect(shown(page, BALANCE)).toBeVisible();
});

test('a forgotten PIN means signing in again, in every tab, and unsent edits are kept', async ({
  page,
  context,
  server,
}) => {
  await context.route('**/sync*', (route) => route.abort('internetdisconnected'));
  await page.keyboard.press('n');
  await press(page, '21');
  await button(page, 'Save').click();
  await button(page, 'Undo').waitFor();
  const other = await context.newPage();
  await other.goto('/');
  await expectLocked(other);

  await leaveFor(page, 70);
  await button(page, 'Forgot your PIN?').click();
  await button(page, 'Sign out and remove PIN').click();
  await expect(other.getByLabel('E-mail address')).toBeVisible();
  expect(await me.rows('transaction')).toEqual([]);

  await context.unrouteAll();
  await enterEmailAndCode(page, me.email, server.inbox);
  await expect(shown(page, '€4,300.00')).toBeVisible();
  await expect.poll(() => me.rows('transaction')).toMatchObject([{ amount: '21.00' }]);
});
