import { aCard } from '../../packages/core/test/card-builders.ts';
import { aReminder } from '../../packages/core/test/reminder-builders.ts';
import { button } from './support/entry.ts';
import { anAccount, anEntry, expect, expectAccessible, shown, test } from './support/index.ts';

const item = (page, name) => page.getByRole('link', { name });

async function choose(page, field, choice) {
  await page.getByRole('button', { name: `${field}:` }).click();
  await page.getByRole('radio', { name: choice }).click();
}

/** A headless browser has nowhere to show a notification, so the page gets one that is only recorded. */
const recordNotifications = (page, permission) =>
  page.addInitScript((permission) => {
    window.notices = [];
    window.Notification = class {
      static permission = permission;
      static requestPermission = async () => (this.permission = 'granted');
      constructor(title, { body }) {
        window.notices.push(Object.assign(this, { title, body }));
      }
      close() {}
    };
  }, permission);

const notices = (page) => page.evaluate(() => window.notices.map(({ title, body }) => `${title}: ${body}`));

test('a monthly reminder fires, moves on once, waits, and is paid with an expense that can be undone', async ({
  page,
  newUser,
  signIn,
}) => {
  await recordNotifications(page, 'default');
  const me = await newUser({ account: [anAccount({ openingBalance: '2000.00' })] });
  await signIn(page, me);
  await page.goto('/reminders');
  await expect(shown(page, 'only while Cardfold is open')).toBeVisible();
  await button(page, 'Add your first reminder').click();

  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Fill this in.');
  await page.getByLabel('Title').fill('Flat');
  await choose(page, 'Kind', 'Rent');
  await choose(page, 'Repeat', 'Monthly');
  await page.getByRole('button', { name: 'Time:' }).click();
  await page.getByLabel('Another time').fill('18:30');
  await page.getByLabel('Another time').press('Enter');
  await page.getByLabel('Amount (optional)').fill('950,50');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(item(page, 'Flat')).toHaveText(/Tomorrow, 6:30\sPM€950.50/);
  await page.clock.runFor(1000);

  await page.clock.fastForward('30:31:00');
  await expect.poll(() => notices(page)).toEqual(['Flat: Rent due today · €950.50']);
  await expect(item(page, 'Flat')).toHaveText([/Today, 6:30/, /Apr 11, 6:30/]);
  await expectAccessible(page);

  await page.evaluate(() => window.notices[0].onclick());
  await expect(shown(page, 'Due now')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Mark paid').click();
  await expectAccessible(page);
  await button(page, 'Record the expense').click();
  await button(page, 'Undo').click();
  await expect(shown(page, 'Due now')).toBeVisible();

  await button(page, 'Mark paid').click();
  await button(page, 'Record the expense').click();
  await button(page, 'Undo').waitFor();
  await button(page, 'Back').click();
  await expect(item(page, 'Flat')).toHaveText([/Apr 11, 6:30/]);
  await expect
    .poll(() => me.rows('transaction'))
    .toMatchObject([
      {
        type: 'expense',
        amount: '950.50',
        date: '2027-03-11',
        note: 'Flat',
        source: 'reminder',
        deleted: false,
      },
    ]);
});

test('two devices that pay one reminder offline make one expense', async ({
  page,
  newUser,
  signIn,
  newDevice,
}) => {
  const me = await newUser({
    account: [anAccount({ openingBalance: '100.00' })],
    reminder: [aReminder('2027-03-09', { repeat: 'weekly', amount: '40.00' })],
  });
  const devices = [page, await newDevice()];
  for (const device of devices) {
    await signIn(device, me);
    await device.context().setOffline(true);
    await item(device, /Electricity.*Overdue/).click();
    await button(device, 'Mark paid').click();
    await button(device, 'Record the expense').click();
    await button(device, 'Undo').waitFor();
    await button(device, 'Back').click();
  }
  for (const device of devices) {
    const pushed = device.waitForResponse((response) => response.request().method() === 'POST');
    await device.context().setOffline(false);
    await pushed;
    await expect(shown(device, '€60.00')).toBeVisible();
    await expect(item(device, /Electricity.*AM/)).toHaveText([/Mar 16/]);
  }
  expect(await me.rows('transaction')).toHaveLength(1);
});

test('Home shows the next three, and missed dates are done or skipped one at a time or all at once', async ({
  page,
  newUser,
  signIn,
}) => {
  await recordNotifications(page, 'denied');
  const me = await newUser({
    reminder: [
      aReminder('2026-12-31', { title: 'Gym', repeat: 'monthly' }),
      aReminder('2027-03-08', { title: 'Receipts', kind: 'task', repeat: 'daily' }),
      aReminder('2027-05-01', { title: 'Insurance' }),
    ],
  });
  await signIn(page, me);
  await expect(item(page, /Gym|Receipts|Insurance/)).toHaveText([/Overdue · Mar 8/, /Mar 31/, /May 1/]);

  await page.goto('/reminders');
  await expect(shown(page, 'Notifications are blocked')).toBeVisible();
  await button(page, 'Mark done').click();
  await expect(item(page, 'Receipts')).toHaveText([/Tomorrow/]);
  await button(page, 'Skip').click();
  await button(page, 'Only the oldest').click();
  await expect(item(page, 'Gym')).toHaveText([/Jan 31/, /Mar 31/]);
  await button(page, 'Skip').click();
  await button(page, 'All that are waiting').click();
  await expect(item(page, 'Gym')).toHaveText([/Mar 31/]);

  await item(page, 'Receipts').click();
  await button(page, 'Mark done').dblclick({ delay: 60 });
  await expect(button(page, 'Mark done')).toBeEnabled();
  await expect(shown(page, 'Mar 12')).toBeVisible();
  await page.getByRole('switch', { name: 'Remind me' }).click();
  await button(page, 'Back').click();
  await item(page, /Receipts.*Paused/).click();
  await button(page, 'Delete reminder').click();
  await expect(item(page, /Gym|Receipts|Insurance/)).toHaveText([/Gym/, /Insurance/]);
});

test("a card's reminder follows its statement and goes quiet once transfers have paid it", async ({
  page,
  newUser,
  signIn,
}) => {
  const card = aCard({ statementDay: 5, dueDay: 15 });
  const me = await newUser({
    account: [anAccount(), card],
    transaction: [anEntry(card, '300.00', { date: '2027-03-01' })],
  });
  await signIn(page, me);
  await page.goto(`/accounts/${card.id}`);
  await page.getByRole('switch', { name: 'Payment reminder' }).click();
  await expect(page.getByRole('switch', { name: 'Payment reminder' })).toBeChecked();

  await page.goto('/reminders');
  await item(page, /Visa.*Mar 15.*€300.00/).click();
  await button(page, 'Mark paid').click();
  await page.getByLabel('Amount').fill('100');
  await button(page, 'Record the payment').click();
  await expect(shown(page, '€200.00')).toBeVisible();
  await button(page, 'Mark paid').click();
  await button(page, 'Record the payment').click();
  await expect(shown(page, 'Nothing to pay')).toBeVisible();

  const transfers = async () => (await me.rows('transaction')).filter(({ source }) => source === 'reminder');
  await expect
    .poll(transfers)
    .toMatchObject(
      ['100.00', '200.00'].map((amount) => ({ type: 'transfer', toAccountId: card.id, amount })),
    );
});
