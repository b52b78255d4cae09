import { budgetSchema } from '@cardfold/core/rows';
import { expect, test } from 'vitest';
import { freshEmail } from '../support/index.ts';
import { onEachBackend } from './backends.ts';
import {
  account,
  category,
  DAY,
  deviceOf,
  edit,
  edited,
  entry,
  household,
  outcomeOf,
  outcomes,
  purchase,
  refusal,
  save,
  seen,
} from './helpers.ts';

const SHARED_KINDS = ['budget', 'membership', 'account', 'category', 'instalmentPlan', 'transaction'];
const countsOn = (device) => SHARED_KINDS.map((kind) => device.live(kind).length);

onEachBackend((backend) => {
  test('a new budget takes its owner’s currency, and lists them as its first member', async () => {
    const me = await backend.signIn();
    await me.finishSetup({ mainCurrency: 'TRY' });
    const { status, body } = await me.request('POST', '/budgets', { name: ' Ev ' });
    expect([status, body]).toEqual([201, budgetSchema.parse(body)]);
    expect(body).toMatchObject({ name: 'Ev', ownerId: me.id, currency: 'TRY', monthlyLimit: null });
    expect(await me.rows('budget')).toEqual([body]);
    expect(await me.rows('membership')).toMatchObject([{ email: me.email, role: 'owner', status: 'active' }]);
  });

  test('a budget’s limit keeps its currency’s decimals, and reaches the members', async () => {
    const { owner, member, path } = await household(backend, 'viewer');
    const device = await deviceOf(member);
    expect(await owner.call('PATCH', path, { monthlyLimit: '900' })).toMatchObject({
      name: 'Home',
      monthlyLimit: '900.00',
    });
    await owner.call('PATCH', path, { name: 'Tokyo', currency: 'JPY' });
    expect(refusal(await owner.request('PATCH', path, { monthlyLimit: '0.5' }))).toBe('422 invalidAmount');
    await device.sync();
    expect(device.live('budget')).toMatchObject([{ name: 'Tokyo', monthlyLimit: '900' }]);
    expect((await owner.call('PATCH', path, { monthlyLimit: null })).monthlyLimit).toBeNull();
  });

  test('an invitation is mailed, and becomes active with the whole history when its address signs in', async () => {
    const { owner, shared, invite } = await household(backend);
    const pets = category();
    await save(owner, pets, ...purchase(shared, [5, 5], { categoryId: pets.row.id }));
    const email = freshEmail();
    expect(await invite({ email: email.toUpperCase() }, 'viewer')).toMatchObject({
      email,
      status: 'invited',
      userId: null,
    });
    expect(backend.inbox.messages.at(-1)).toMatchObject({
      to: email,
      text: expect.stringContaining(owner.email),
    });

    const ownersDevice = await deviceOf(owner);
    const member = await backend.signIn(email);
    expect(countsOn(await deviceOf(member))).toEqual([1, 2, 1, 1, 1, 2]);
    expect((await ownersDevice.sync()).changes).toMatchObject([
      { row: { userId: member.id, role: 'viewer', status: 'active' } },
    ]);
  });

  test('someone with an account joins at once, and is told in their own language', async () => {
    const [{ invite, shared }, member] = await Promise.all([household(backend), backend.signIn()]);
    await member.finishSetup({ language: 'ru' });
    const device = await deviceOf(member);
    expect(await invite(member)).toMatchObject({ status: 'active', userId: member.id });
    expect(backend.inbox.messages.at(-1).subject).toMatch(/\p{Script=Cyrillic}/u);
    await device.sync();
    expect(device.row(shared)).toBeDefined();
  });

  test('a pending invitation can change its role or be withdrawn, and a membership cannot', async () => {
    const { owner, member, path, invite } = await household(backend, 'viewer');
    const email = freshEmail('a+b');
    await invite({ email }, 'viewer');
    await invite({ email }, 'editor');
    expect((await member.rows('membership')).filter((each) => each.email === email)).toMatchObject([
      { role: 'editor' },
    ]);
    const withdraw = async (address) =>
      refusal(await owner.request('DELETE', `${path}/invites/${encodeURIComponent(address)}`));
    expect([await withdraw(email), await withdraw(email)]).toEqual(['204', '404 notFound']);
    expect(await (await backend.signIn(email)).rows('budget')).toEqual([]);

    for (const { email } of [owner, member]) {
      expect(refusal(await owner.request('POST', `${path}/invites`, { email, role: 'editor' }))).toBe(
        '409 alreadyMember',
      );
      expect(await withdraw(email)).toBe('409 alreadyMember');
    }
  });

  test('a user sends 30 invitations a day, and an address gets 10', async () => {
    const { owner, path } = await household(backend);
    const send = async (email) =>
      refusal(await owner.request('POST', `${path}/invites`, { email, role: 'viewer' }));
    const refused = async (emails) =>
      (await Promise.all(emails.map(send))).filter((answer) => answer !== '201');
    expect(await refused(Array(11).fill(freshEmail()))).toEqual(['429 tooManyRequests']);
    expect(await refused(Array.from({ length: 21 }, () => freshEmail()))).toEqual(['429 tooManyRequests']);
    backend.moveClock(DAY);
    expect(await send(freshEmail())).toBe('201');
  });

  test.each(['owner', 'member'])(
    'when the %s ends a membership, each side loses the other’s accounts at once',
    async (who) => {
      const home = await household(backend, 'editor');
      const { owner, member, shared, path } = home;
      const [own, pets] = [account(), category()];
      const leftBehind = entry(shared, '3');
      await save(owner, pets, ...purchase(shared, [5, 5], { categoryId: pets.row.id }));
      await save(member, own, entry(own, '1'), leftBehind);
      await home.share(member, own);
      const [ownersDevice, membersDevice] = await Promise.all([deviceOf(owner), deviceOf(member)]);

      expect(refusal(await home[who].request('DELETE', `${path}/members/${member.id}`))).toBe('204');
      expect(await outcomeOf(member, entry(shared, '1'))).toBe('forbidden');
      await Promise.all([ownersDevice.sync(), membersDevice.sync()]);
      expect(countsOn(membersDevice)).toEqual([0, 0, 1, 0, 0, 1]);
      expect(membersDevice.row(own).budgetId).toBeNull();
      expect(countsOn(ownersDevice)).toEqual([1, 2, 1, 1, 1, 3]);
      expect(ownersDevice.row(leftBehind).createdBy).toBe(member.id);
      expect(ownersDevice.live('membership')).toContainEqual(
        expect.objectContaining({ userId: member.id, status: 'removed' }),
      );

      await save(owner, entry(shared, '4'));
      expect(await membersDevice.sync()).toMatchObject({ changes: [], gone: [] });
      await home.invite(member);
      await membersDevice.sync();
      expect(countsOn(membersDevice)).toEqual([1, 2, 2, 1, 1, 5]);
    },
  );

  test('unsharing takes an account and its entries away, and an edit that its owner made before still wins', async () => {
    const { owner, member, shared, path } = await household(backend, 'editor');
    await save(member, entry(shared, '1'));
    const renamedOffline = edit(edited(shared, { ...(await seen(owner, shared)), name: 'Mine' }));
    const [ownersDevice, membersDevice] = await Promise.all([deviceOf(owner), deviceOf(member)]);
    await owner.call('DELETE', `${path}/accounts/${shared.row.id}`);
    await Promise.all([ownersDevice.sync(), membersDevice.sync()]);
    expect(countsOn(membersDevice)).toEqual([1, 2, 0, 0, 0, 0]);
    expect(ownersDevice.row(shared).budgetId).toBeNull();
    expect(await outcomes(owner, renamedOffline)).toEqual(['applied']);
    expect(await seen(owner, shared)).toMatchObject({ name: 'Mine', budgetId: null });
  });

  test('sharing an account in a second budget takes it out of the first', async () => {
    const [first, second] = await Promise.all([household(backend, 'viewer'), household(backend)]);
    const lunch = entry(first.shared, '1');
    await save(first.owner, lunch);
    await second.invite(first.owner);
    const devices = await Promise.all([deviceOf(first.member), deviceOf(second.owner)]);
    await second.share(first.owner, first.shared);
    await Promise.all(devices.map((device) => device.sync()));
    expect(devices.map((device) => device.row(lunch)?.amount)).toEqual([undefined, '1.00']);
  });

  test('deleting a budget leaves everyone their own accounts and nothing else', async () => {
    const { owner, member, shared, path, share } = await household(backend, 'editor');
    const own = account();
    await save(member, own, entry(own, '1'), entry(shared, '2'));
    await share(member, own);
    const devices = await Promise.all([deviceOf(owner), deviceOf(member)]);
    expect(refusal(await owner.request('DELETE', path))).toBe('204');
    for (const device of devices) {
      await device.sync();
      expect(countsOn(device)).toEqual([0, 0, 1, 0, 0, 1]);
      expect(device.live('account')[0].budgetId).toBeNull();
    }
    expect(refusal(await owner.request('DELETE', path))).toBe('404 notFound');
  });
});
