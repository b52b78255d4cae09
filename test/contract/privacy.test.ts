import { builtInCategoryId } from '@cardfold/core/ledger';
import { put } from '@cardfold/core/rows';
import { beforeEach, expect, test } from 'vitest';
import { nextId } from '../../packages/core/test/builders.ts';
import { onEachBackend } from './backends.ts';
import {
  account,
  category,
  contribution,
  deleted,
  deviceOf,
  edited,
  entry,
  goal,
  household,
  note,
  outcomeOf,
  purchase,
  refOf,
  reminder,
  save,
  seen,
  transfer,
} from './helpers.ts';

onEachBackend((backend) => {
  let home, owner, member, shared, secret, device;
  beforeEach(async () => {
    ({ owner, member, shared } = home = await household(backend, 'editor'));
    secret = account({ name: 'Secret', currency: 'USD' });
    await save(owner, secret);
    device = await deviceOf(member);
  });

  test('a member hears nothing of private rows, not even their ids', async () => {
    const [bicycle, lunch] = [goal(), entry(shared, '1')];
    const renamed = category({ builtInId: builtInCategoryId('dining') });
    await save(owner, edited(lunch, { categoryId: builtInCategoryId('dining') }));
    await device.sync();
    await save(
      owner,
      entry(secret, '1'),
      ...purchase(secret, [1, 1]),
      category(),
      renamed,
      bicycle,
      contribution(bicycle, '1'),
    );
    await save(owner, note({ transactionId: lunch.row.id }), reminder({ accountId: shared.row.id }));
    expect(await device.sync()).toMatchObject({ changes: [], gone: [] });
    expect(await member.rows('user')).toMatchObject([{ id: member.id }]);
  });

  test('a shared card does not say which account pays it', async () => {
    await save(owner, edited(shared, { payFromAccountId: secret.row.id }));
    expect((await seen(owner, shared)).payFromAccountId).toBe(secret.row.id);
    expect(JSON.stringify(await member.pull())).not.toContain(secret.row.id);
  });

  test('a transfer with a private account is a read-only leg, until that account is shared too', async () => {
    const into = transfer(secret, shared, '777.77', { toAmount: '10' });
    const outOf = transfer(shared, secret, '20', { toAmount: '777.77' });
    await save(owner, into, outOf);
    expect(JSON.stringify(await device.sync())).not.toMatch(new RegExp(`${secret.row.id}|777\\.77`));
    expect(device.row(into)).toMatchObject({ accountId: null, amount: '10.00', toAmount: '10.00' });
    expect(device.row(outOf)).toMatchObject({ amount: '20.00', toAccountId: null, toAmount: null });
    for (const leg of [into, outOf].map((change) => put('transaction', device.row(change)))) {
      const asExpense = entry(shared, '1', { id: leg.row.id });
      for (const change of [leg, deleted(leg), asExpense])
        expect(await outcomeOf(member, change)).toBe('forbidden');
    }

    await home.share(owner, secret);
    await device.sync();
    expect(device.row(into)).toMatchObject({ accountId: secret.row.id, amount: '777.77' });
    await owner.call('DELETE', `${home.path}/accounts/${secret.row.id}`);
    await device.sync();
    expect(device.row(into)).toMatchObject({ accountId: null, amount: '10.00' });
  });

  test('an entry moved to a private account is gone for members, who cannot move it back', async () => {
    const gift = entry(shared, '50');
    await save(owner, gift);
    await device.sync();
    await save(owner, edited(gift, { accountId: secret.row.id }));
    expect(await device.sync()).toMatchObject({ changes: [], gone: [refOf(gift)] });
    expect(await outcomeOf(member, gift)).toBe('forbidden');
  });

  test('what was deleted before an account was shared never reaches members', async () => {
    const regret = entry(secret, '1');
    await save(owner, regret);
    await save(owner, deleted(regret));
    await home.share(owner, secret);
    expect(JSON.stringify(await member.pull())).not.toContain(regret.row.id);
  });

  test('a member has a custom category exactly while a shared entry uses it', async () => {
    const pets = category();
    const food = entry(shared, '4', { categoryId: pets.row.id });
    const nameAfter = async (...changes) => {
      await save(owner, ...changes);
      await device.sync();
      return device.row(pets)?.name;
    };
    expect(await nameAfter(pets, entry(secret, '1', { categoryId: pets.row.id }))).toBeUndefined();
    expect(await nameAfter(food)).toBe('Pets');
    expect(await nameAfter(edited(pets, { name: 'Cats' }))).toBe('Cats');
    expect(await nameAfter(deleted(food))).toBeUndefined();
    expect(await nameAfter(food)).toBe('Cats');
    expect(await nameAfter(edited(food, { categoryId: null }))).toBeUndefined();
  });

  test('an editor keeps the owner’s category and authorship on the rows that they edit', async () => {
    const pets = category();
    const details = { id: nextId(), categoryId: pets.row.id };
    await save(owner, pets, ...purchase(shared, [6, 6], details));
    const longer = purchase(shared, [4, 4, 4], { ...details, createdBy: nextId() });
    await save(member, ...longer);
    await save(member, ...longer.map(deleted));
    await save(member, ...longer);
    const rows = (await owner.rows('transaction')).sort((a, b) => a.instalmentIndex - b.instalmentIndex);
    expect(rows.map(({ createdBy }) => createdBy)).toEqual([owner.id, owner.id, member.id]);
    expect(rows.map(({ categoryId }) => categoryId)).toEqual(Array(3).fill(pets.row.id));
  });

  test('an editor can lengthen a plan that came from a private card, and learns nothing of its past', async () => {
    const [id, pets] = [nextId(), category()];
    await save(owner, pets, ...purchase(secret, [1, 1, 1], { id, categoryId: pets.row.id }));
    await save(owner, ...purchase(shared, [1, 1], { id }));
    await save(member, ...purchase(shared, [1, 1, 1], { id, categoryId: nextId() }));
    expect(JSON.stringify(await member.pull())).not.toContain(pets.row.id);
  });
});
