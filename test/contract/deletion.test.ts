import { minorOf, sumOf } from '@cardfold/core/money';
import { changeSchema } from '@cardfold/core/protocol';
import { put } from '@cardfold/core/rows';
import { expect, test } from 'vitest';
import { onEachBackend } from './backends.ts';
import { entangledUser } from './entangled-user.ts';
import {
  account,
  deleted,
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

const balanceOn = (device, { row: { id } }) =>
  sumOf(device.live('transaction'), (row) => {
    if (row.toAccountId === id) return minorOf(row.toAmount);
    return row.accountId === id ? minorOf(row.amount) * (row.type === 'income' ? 1 : -1) : 0;
  });

onEachBackend((backend) => {
  test('deleting the account ends every session, and the address starts again at Setup with no data', async () => {
    const { leaver } = await entangledUser(backend);
    const laptop = await backend.signIn(leaver.email);
    await leaver.call('POST', '/auth/request-code', { email: leaver.email });
    expect(refusal(await leaver.request('DELETE', '/account'))).toBe('204');

    for (const session of [leaver, laptop])
      expect(refusal(await session.request('GET', '/sync'))).toBe('401 signedOut');
    const oldCode = { email: leaver.email, code: backend.inbox.codeFor(leaver.email) };
    expect(refusal(await leaver.request('POST', '/auth/verify', oldCode))).toBe('401 wrongCode');
    const again = await backend.signIn(leaver.email);
    expect(again.id).not.toBe(leaver.id);
    expect(await again.pull()).toMatchObject({
      changes: [{ kind: 'user', row: { setupDone: false } }],
      gone: [],
    });
  });

  test('others keep their balances and entries, and lose all that was the leaver’s', async () => {
    const { leaver, partner, formerHost, theirs, kept, privateIds } = await entangledUser(backend);
    const [device, formerHostsDevice] = await Promise.all([deviceOf(partner), deviceOf(formerHost)]);
    const balances = () => [
      balanceOn(device, theirs.shared),
      balanceOn(device, theirs.savings),
      balanceOn(formerHostsDevice, theirs.formerHosts),
    ];
    const before = balances();
    await leaver.call('DELETE', '/account');
    const { changes } = await device.sync();
    await formerHostsDevice.sync();

    expect(balances()).toEqual(before);
    expect(changes.map((change) => changeSchema.parse(change))).toEqual(changes);
    expect(device.live('category')).toMatchObject([{ name: 'Pets', ownerId: partner.id }]);
    expect(device.row(kept.food)).toMatchObject({
      createdBy: null,
      categoryId: device.live('category')[0].id,
    });
    expect(device.row(kept.received)).toMatchObject({ accountId: null, amount: '27.00', toAmount: '27.00' });
    expect(device.row(kept.sent)).toMatchObject({ amount: '9.00', toAccountId: null, createdBy: partner.id });
    expect(device.row(kept.memo)).toMatchObject({ transactionId: null, deleted: false });
    expect(device.live('budget')).toMatchObject([{ ownerId: partner.id }]);
    expect(formerHostsDevice.live('category')).toMatchObject([{ name: 'Pets', ownerId: formerHost.id }]);
    for (const each of [device, formerHostsDevice]) {
      const held = JSON.stringify(each.everything());
      expect(privateIds.filter((id) => held.includes(id))).toEqual([]);
    }
  });

  test('what stays can still be edited, also by a device that has not heard of the deletion', async () => {
    const { leaver, partner, dollars, kept } = await entangledUser(backend);
    const editedOffline = edit(edited(kept.food, { amount: '5.00' }));
    await leaver.call('DELETE', '/account');

    expect(await outcomes(partner, editedOffline)).toEqual(['applied']);
    const [copy] = await partner.rows('category');
    expect(await seen(partner, kept.food)).toMatchObject({
      amount: '5.00',
      categoryId: copy.id,
      createdBy: null,
    });
    for (const half of [kept.received, kept.sent]) {
      const leg = put('transaction', await seen(partner, half));
      await save(partner, deleted(leg));
      await save(partner, edited(leg, { note: 'Restored' }));
    }
    expect(await outcomeOf(partner, entry(dollars, '1'))).toBe('missingReference');
  });

  test('a plan that moved to the leaver’s card takes nothing from the card that it came from', async () => {
    const { owner, member: leaver, shared } = await household(backend, 'editor');
    const [plan, ...rows] = purchase(shared, [1, 1, 1]);
    const own = account();
    await save(owner, plan, ...rows);
    await save(leaver, own, ...purchase(own, [1, 2], { id: plan.row.id }));
    await leaver.call('DELETE', '/account');
    expect(await seen(owner, rows[2])).toMatchObject({ deleted: true, instalmentPlanId: null });
  });
});
