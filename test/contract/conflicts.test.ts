import { beforeAll, expect, test } from 'vitest';
import { nextId } from '../../packages/core/test/builders.ts';
import { onEachBackend } from './backends.ts';
import {
  account,
  category,
  contribution,
  deleted,
  deviceOf,
  edit,
  edited,
  entry,
  goal,
  household,
  outcomes,
  purchase,
  reminder,
  save,
  seen,
} from './helpers.ts';

onEachBackend((backend) => {
  let me;
  const cash = account();
  beforeAll(async () => {
    me = await backend.signIn();
    await save(me, cash);
  });

  test('only a strictly later edit wins', async () => {
    const lunch = entry(cash, '1.00');
    const [earlier, later] = [edit(lunch), edit(edited(lunch, { amount: '2.00' }))];
    const tied = [edited(later[0], { amount: '3.00' })];
    expect(await outcomes(me, later, earlier, tied)).toEqual(['applied', 'superseded', 'superseded']);
    expect((await seen(me, lunch)).amount).toBe('2.00');
  });

  test('a push repeated after a lost answer counts as applied, and changes nothing', async () => {
    const [bicycle, card] = [
      goal(),
      account({ movedDates: { '2027-03': { closes: '2027-03-16', due: '2027-03-26' } } }),
    ];
    const groups = [
      edit(card),
      edit(entry(card, '25')),
      edit(...purchase(card, [5, 5])),
      edit(bicycle),
      edit(contribution(bicycle, '7')),
    ];
    await me.push(...groups);
    const device = await deviceOf(me);
    expect(await outcomes(me, ...groups)).toEqual(groups.map(() => 'applied'));
    expect((await device.sync()).changes).toEqual([]);
    expect(device.row(bicycle).saved).toBe('7.00');
  });

  test('one push may add, edit, delete and restore a row', async () => {
    const lunch = entry(cash, '1.00');
    const dearer = edited(lunch, { amount: '2.00' });
    await me.push(edit(lunch), edit(dearer), edit(deleted(dearer)), edit(dearer));
    expect(await seen(me, lunch)).toMatchObject({ amount: '2.00', deleted: false });
  });

  test('an undo holds when its deletion arrives late or never', async () => {
    const lunch = entry(cash, '1.00');
    const [added, removed, restored] = [edit(lunch), edit(deleted(lunch)), edit(lunch)];
    expect(await outcomes(me, added, restored, removed)).toEqual(['applied', 'applied', 'superseded']);
    expect((await seen(me, lunch)).deleted).toBe(false);
  });

  test('a deletion holds when the row’s creation arrives after it', async () => {
    const lunch = entry(cash, '1.00');
    const [added, removed] = [edit(lunch), edit(deleted(lunch))];
    await me.push(removed);
    expect(await outcomes(me, added)).toEqual(['superseded']);
  });

  test('a payment is kept when its reminder was edited later on another device', async () => {
    const [rent, payment] = [reminder(), entry(cash, '700.00', { source: 'reminder' })];
    const paidOffline = edit(payment, edited(rent, { settledThrough: '2027-04-01' }));
    await save(me, edited(rent, { title: 'Flat' }));
    expect(await outcomes(me, paidOffline)).toEqual(['applied']);
    expect((await seen(me, payment)).amount).toBe('700.00');
    expect((await seen(me, rent)).title).toBe('Flat');
  });

  test.each(['deletion', 'entry'])(
    'an account deleted while another device adds to it is archived, with the %s first',
    async (first) => {
      const wallet = account();
      const lunch = entry(wallet, '9.00');
      await save(me, wallet);
      const [adding, deleting] = [edit(lunch), edit(deleted(wallet))];
      const renaming = edit(edited(wallet, { name: 'Purse' }));
      const device = await deviceOf(me);
      for (const group of first === 'entry' ? [adding, deleting] : [deleting, adding]) {
        expect(await outcomes(me, group)).toEqual(['applied']);
        await device.sync();
      }
      expect(device.row(wallet)).toMatchObject({ deleted: false, archived: true });
      expect(device.row(lunch).deleted).toBe(false);
      expect(await outcomes(me, renaming)).toEqual(['applied']);
    },
  );

  test('an account is deleted only together with the last of its entries', async () => {
    const wallet = account();
    const [first, last] = [entry(wallet, '1'), entry(wallet, '2')];
    await save(me, wallet, first, last);
    await save(me, deleted(wallet), deleted(first));
    expect((await seen(me, wallet)).deleted).toBe(false);
    await save(me, deleted(wallet), deleted(last));
    expect((await seen(me, wallet)).deleted).toBe(true);
  });

  test('an entry is kept when its category was deleted meanwhile, or never arrived', async () => {
    const pets = category();
    await save(me, pets);
    await save(me, deleted(pets));
    const [food, stray] = [pets.row.id, nextId()].map((categoryId) => entry(cash, '4', { categoryId }));
    await save(me, food, stray);
    expect((await seen(me, food)).categoryId).toBe(pets.row.id);
    expect((await seen(me, stray)).categoryId).toBeNull();
  });

  test('an editor’s later edit wins though its category is no longer shared, and does not reveal it again', async () => {
    const { owner, member, shared } = await household(backend, 'editor');
    const pets = category();
    const food = entry(shared, '4.00', { categoryId: pets.row.id });
    await save(owner, pets, food);
    await save(owner, edited(food, { categoryId: null }));
    await save(member, edited(food, { amount: '5.00' }));
    expect(await seen(owner, food)).toMatchObject({ amount: '5.00', categoryId: null });
    expect(await seen(member, pets)).toBeUndefined();
  });

  test('undoing a move to a private account does not bring the private category along', async () => {
    const { owner, member, shared } = await household(backend, 'editor');
    const [pets, secret, purse] = [category(), category({ name: 'Secret' }), account()];
    const food = entry(shared, '4.00', { categoryId: pets.row.id });
    await save(owner, pets, food);
    await save(member, secret, purse, edited(food, { accountId: purse.row.id, categoryId: secret.row.id }));
    await save(member, food);
    expect(await seen(owner, food)).toMatchObject({ amount: '4.00', categoryId: null });
    expect(await seen(owner, secret)).toBeUndefined();
  });

  test('contributions from two devices both count, whatever the goal’s own row says', async () => {
    const bicycle = goal();
    await save(me, bicycle);
    const renamedOffline = edit(edited(bicycle, { name: 'Tandem', saved: '0.00' }));
    const device = await deviceOf(me);
    const [small, large] = [contribution(bicycle, '0.10'), contribution(bicycle, '20.20')];
    await Promise.all([save(me, small), save(me, large)]);
    expect(await outcomes(me, renamedOffline)).toEqual(['applied']);
    await device.sync();
    expect(device.row(bicycle)).toMatchObject({ name: 'Tandem', saved: '20.30' });
    await save(me, deleted(small));
    await device.sync();
    expect(device.row(bicycle).saved).toBe('20.20');
  });
});
