import { button, goTo, spend, totalBalance } from './support/entry.ts';
import {
  anAccount,
  anEntry,
  DESKTOP,
  enterEmailAndCode,
  expect,
  expectAccessible,
  freshEmail,
  shown,
  test,
} from './support/index.ts';
import { aBudget, answer, nextSync } from './support/sharing.ts';

const link = (page, name) => page.getByRole('link', { name });
const member = (page, email) => page.getByTestId('member').filter({ hasText: email });

async function invite(page, email, role) {
  await button(page, 'Invite someone').click();
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('radio', { name: role }).click();
  await expectAccessible(page);
  await button(page, 'Send invitation').click();
}

test('an invited viewer signs in and sees the shared account, but can add nothing to it', async ({
  page,
  newUser,
  signIn,
  newDevice,
  server,
}) => {
  const [joint, secret] = [
    anAccount({ name: 'Joint', openingBalance: '100.00' }),
    anAccount({ name: 'Secret' }),
  ];
  const owner = await newUser({
    account: [joint, secret],
    transaction: [anEntry(joint, '25.00', { note: 'Bakery' })],
  });
  const email = freshEmail('oma');
  await signIn(page, owner);
  await goTo(page, 'More');
  await goTo(page, 'Sharing');
  await expectAccessible(page);
  await button(page, 'Create a shared budget').click();
  await page.getByLabel('Budget name').fill('Keller household');
  await expectAccessible(page);
  await button(page, 'Create budget').dblclick();
  await button(page, 'Choose accounts to share').click();
  await page.getByRole('switch', { name: 'Joint' }).click();
  await answer(page, 'Share');
  await expect(page.getByRole('switch', { name: 'Joint' })).toBeChecked();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await invite(page, ` ${email.toUpperCase()} `, 'Viewer');
  await expect(member(page, email)).toContainText('Invitation pending');
  expect(await owner.rows('budget')).toHaveLength(1);
  expect(server.inbox.messages.findLast(({ to }) => to === email).text).toContain('Keller household');

  const theirs = await newDevice();
  await theirs.goto('/');
  await enterEmailAndCode(theirs, email, server.inbox);
  await button(theirs, 'Add accounts later').click();
  await expect(link(theirs, 'Joint')).toContainText('€75.00');
  await expect(totalBalance(theirs)).toContainText(/\D0\.00/);
  await expect(theirs.getByText('Secret')).toHaveCount(0);
  await link(theirs, 'Joint').click();
  await expect(button(theirs, 'Add entry to this account')).toBeDisabled();
  await expect(shown(theirs, 'You are a viewer of this account')).toBeVisible();
  await button(theirs, /Bakery/).click();
  await expect(theirs.getByRole('dialog')).toContainText('You are a viewer of this account');
  await expect(button(theirs, 'Save')).toHaveCount(0);

  await theirs.goto(new URL(page.url()).pathname);
  await expect(member(theirs, email)).toContainText('Viewer');
  await expect(button(theirs, /Invite someone|Edit budget|Delete budget|Remove/)).toHaveCount(0);
  await nextSync(page);
  await expect(member(page, email)).not.toContainText('Invitation pending');
});

test('Entry never offers a viewer the shared account, even by its address', async ({
  page,
  newUser,
  signIn,
}) => {
  const joint = anAccount({ name: 'Joint' });
  const viewer = await newUser({ account: [anAccount({ name: 'Purse' }), anAccount({ name: 'Jar' })] });
  await aBudget(await newUser({ account: [joint] }), 'Home', [joint], [[viewer, 'viewer']]);
  await signIn(page, viewer);
  await page.goto(`/entry?accountId=${joint.id}`);
  await page.getByRole('dialog').getByRole('button', { name: /Purse/ }).click();
  await expect(page.getByRole('radio', { name: 'Jar' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Joint' })).toHaveCount(0);
});

test('a budget shows this month by member, against its limit', async ({ newUser, signIn, newDevice }) => {
  const [joint, dollars, secret] = [
    anAccount({ name: 'Joint' }),
    anAccount({ currency: 'USD' }),
    anAccount(),
  ];
  const owner = await newUser({
    email: freshEmail('maya'),
    account: [joint, dollars, secret],
    transaction: [
      anEntry(dollars, '100.00'),
      anEntry(secret, '7.00'),
      anEntry(joint, '9.00', { date: '2027-02-28' }),
      anEntry(joint, '30.00'),
    ],
  });
  const editor = await newUser({ email: freshEmail('jonas') });
  const path = await aBudget(owner, 'Home', [joint, dollars], [[editor, 'editor']]);
  const [page, theirs] = [await newDevice({ viewport: DESKTOP }), await newDevice()];
  await signIn(theirs, editor);
  await spend(theirs, '80');
  await expect.poll(async () => (await owner.rows('transaction')).length).toBe(5);

  await signIn(page, owner);
  await page.goto(path);
  await expect(page.getByTestId('budget-spending')).toContainText('€200.00');
  await expect(button(page, /^maya/)).toContainText('€120.00');
  await expect(button(page, /^jonas/)).toContainText('€80.00');

  await link(page, 'Set a monthly limit').click();
  const limit = page.getByRole('textbox', { name: 'Monthly limit' });
  await limit.fill('0');
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter an amount above zero.')).toBeVisible();
  await expectAccessible(page);
  await limit.fill('800');
  await page.getByLabel('Budget name').fill('Flat');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Flat' })).toBeVisible();
  await expect(shown(page, '€600.00 left of €800.00')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Monthly limit' })).toHaveAttribute(
    'aria-valuenow',
    '25',
  );
  await expectAccessible(page);

  await button(page, 'Edit budget').click();
  await limit.fill('150,50');
  await button(page, 'Save').click();
  await expect(shown(page, '€49.50 over the limit of €150.50')).toBeVisible();
  await link(page, 'See the full report').click();
  await expect(page).toHaveURL(/reports\?budget=/);
  await button(page, /^jonas/).click();
  await expect(button(page, /80\.00/)).toContainText('jonas');
  await expect(button(page, /30\.00/)).toHaveCount(0);
});

test('the owner withdraws, removes and deletes, and a member leaves', async ({
  page,
  newUser,
  signIn,
  newDevice,
}) => {
  const joint = anAccount({ name: 'Joint' });
  const [owner, removed, leaver] = [await newUser({ account: [joint] }), await newUser(), await newUser()];
  const invited = { email: freshEmail() };
  const path = await aBudget(
    owner,
    'Home',
    [joint],
    [removed, leaver, invited].map((each) => [each, 'editor']),
  );
  const [removeds, leavers] = [await newDevice(), await newDevice()];
  await Promise.all([signIn(page, owner), signIn(removeds, removed), signIn(leavers, leaver)]);
  await removeds.context().setOffline(true);
  await spend(removeds, '5');

  await page.goto(path);
  await invite(page, leaver.email, 'Editor');
  await expect(shown(page, 'That person is already a member.')).toBeVisible();
  await button(page, 'Back').click();
  await answer(page, 'Discard');
  await button(page, `Withdraw the invitation to ${invited.email}`).click();
  await answer(page, 'Withdraw');
  await button(page, `Remove ${removed.email}`).click();
  await answer(page, 'Remove');
  await expect(page.getByTestId('member')).toHaveCount(2);

  await removeds.context().setOffline(false);
  await expect(shown(removeds, '1 change could not be saved.')).toBeVisible();
  await expect(button(removeds, 'Add your first account')).toBeVisible();
  expect(await owner.rows('transaction')).toEqual([]);

  await leavers.goto('/sharing');
  await link(leavers, '2 members').click();
  await button(leavers, 'Leave budget').click();
  await answer(leavers, 'Leave');
  await expect(button(leavers, 'Create a shared budget')).toBeVisible();

  await button(page, 'Delete budget').click();
  await answer(page, 'Delete');
  await expect(totalBalance(page)).toBeVisible();
  expect(await owner.rows('budget')).toEqual([]);
  expect(await owner.rows('account')).toMatchObject([{ name: 'Joint', budgetId: null }]);
});

test('offline, sharing says that it needs the server, and then shares an account made meanwhile', async ({
  page,
  newUser,
  signIn,
}) => {
  const owner = await newUser();
  const path = await aBudget(owner, 'Home');
  await signIn(page, owner);
  await page.goto(`${path}/accounts`);
  await page.route('**/sync*', (route) => route.abort());
  await button(page, 'Add account').click();
  await page.getByLabel('Name', { exact: true }).fill('Kitty');
  await button(page, 'Save').click();
  await expect(shown(page, 'Changes on this page need a connection.')).toBeVisible();

  const kitty = page.getByRole('switch', { name: 'Kitty' });
  await kitty.click();
  await answer(page, 'Share');
  await expect(page.getByRole('dialog')).toContainText('The server can’t be reached.');
  await answer(page, 'OK');
  await expect(kitty).not.toBeChecked();

  await kitty.click();
  await page.unroute('**/sync*');
  await answer(page, 'Share');
  await expect(kitty).toBeChecked();
  await kitty.click();
  await expect(kitty).not.toBeChecked();
  expect(await owner.rows('account')).toMatchObject([{ name: 'Kitty', budgetId: null }]);
});
