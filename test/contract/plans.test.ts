import { deletePlan, editPlan, newPlan, payOffPlan } from '@cardfold/core/cards';
import { beforeAll, expect, test } from 'vitest';
import { nextId } from '../../packages/core/test/builders.ts';
import { onEachBackend } from './backends.ts';
import {
  account,
  deleted,
  deviceOf,
  edit,
  edited,
  outcomeOf,
  outcomes,
  purchase,
  save,
  seen,
} from './helpers.ts';

onEachBackend((backend) => {
  let me, device;
  const [card, otherCard] = [1, 2].map(() =>
    account({ type: 'credit', creditLimit: '1000.00', statementDay: 15, dueDay: 25 }),
  );
  beforeAll(async () => {
    me = await backend.signIn();
    await save(me, card, otherCard);
    device = await deviceOf(me);
  });

  async function stored(id) {
    await device.sync();
    const rows = device.live('transaction').filter((row) => row.instalmentPlanId === id);
    return {
      plan: device.live('instalmentPlan').find((plan) => plan.id === id),
      rows: rows.sort((a, b) => a.instalmentIndex - b.instalmentIndex),
    };
  }
  const amountsOf = async (id) => (await stored(id)).rows.map(({ amount }) => Number(amount));

  test('a plan is bought, lengthened, paid off and deleted as the card rules write it', async () => {
    const id = nextId();
    await save(me, ...newPlan(card.row, id, { total: 60000, count: 3, date: '2027-03-10' }).value);
    expect(await amountsOf(id)).toEqual([200, 200, 200]);
    await save(
      me,
      ...editPlan(card.row, await stored(id), { total: 80000, count: 5 }, {}, '2027-03-20').value,
    );
    expect(await amountsOf(id)).toEqual([200, 150, 150, 150, 150]);
    await save(me, ...payOffPlan(card.row, await stored(id), '2027-04-20').value);
    expect(await amountsOf(id)).toEqual([200, 150, 450]);
    await save(me, ...deletePlan(await stored(id)));
    expect(await stored(id)).toEqual({ plan: undefined, rows: [] });
  });

  test('the later of two edits decides every instalment, and the surplus is deleted', async () => {
    const id = nextId();
    const longer = edit(...purchase(card, [100, 100, 100, 100], { id }));
    const shorter = edit(...purchase(card, [250, 250], { id }));
    const longerAgain = edit(...purchase(card, [1, 2, 3, 4], { id }));
    await me.push(longer);
    await device.sync();
    await me.push(shorter);
    expect(await amountsOf(id)).toEqual([250, 250]);
    await me.push(longerAgain);
    expect(await amountsOf(id)).toEqual([1, 2, 3, 4]);
  });

  test('the earlier of two edits adds none of its instalments', async () => {
    const id = nextId();
    const longer = edit(...purchase(card, [100, 100, 100, 100], { id }));
    await save(me, ...purchase(card, [250, 250], { id }));
    expect(await outcomes(me, longer)).toEqual(['superseded']);
    expect(await amountsOf(id)).toEqual([250, 250]);
  });

  test('deleting a plan deletes instalments that the device never saw', async () => {
    const [plan, ...rows] = purchase(card, [1, 1, 1]);
    await save(me, plan, ...rows);
    await save(me, deleted(plan), deleted(rows[0]));
    expect(await amountsOf(plan.row.id)).toEqual([]);
  });

  test('a stale plan leaves the card and the other plans of its group standing', async () => {
    const [stale, fresh] = [nextId(), nextId()];
    const redated = edit(
      edited(card, { statementDay: 20 }),
      ...purchase(card, [1, 1, 1], { id: stale }),
      ...purchase(card, [2, 2], { id: fresh }),
    );
    await save(me, ...purchase(card, [9, 9], { id: stale }));
    expect(await outcomes(me, redated)).toEqual(['applied']);
    expect(await amountsOf(stale)).toEqual([9, 9]);
    expect(await amountsOf(fresh)).toEqual([2, 2]);
    expect((await seen(me, card)).statementDay).toBe(20);
  });

  test('a plan entered while running starts at a later index', async () => {
    const [plan, , , ...rest] = purchase(card, [0, 0, 100, 100]);
    await save(me, edited(plan, { firstIndex: 3 }), ...rest);
    expect(await amountsOf(plan.row.id)).toEqual([100, 100]);
  });

  test.each([
    ['a missing instalment', ([plan, first]) => [plan, first]],
    ['no instalments', ([plan]) => [plan]],
    ['no plan', ([, ...rows]) => rows],
    ['a wrong total', ([plan, ...rows]) => [edited(plan, { total: '300.01' }), ...rows]],
    ['an index past the count', ([plan, ...rows]) => [edited(plan, { count: 2 }), ...rows]],
    ['an index before the first', ([plan, ...rows]) => [edited(plan, { firstIndex: 2 }), ...rows]],
    [
      'an id that is not derived',
      ([plan, first, ...rest]) => [plan, edited(first, { id: nextId() }), ...rest],
    ],
    [
      'an instalment on another card',
      ([plan, first, ...rest]) => [plan, edited(first, { accountId: otherCard.row.id }), ...rest],
    ],
    ['live instalments of a deleted plan', ([plan, ...rows]) => [deleted(plan), ...rows]],
  ])('a group with %s is refused', async (_name, spoil) => {
    expect(await outcomeOf(me, ...spoil(purchase(card, [100, 100, 100])))).toBe('brokenPlan');
  });

  test('an instalment changes alone only where its plan still adds up', async () => {
    const [plan, first, second] = purchase(card, [5, 5]);
    await save(me, plan, first, second);
    const detached = edited(first, { instalmentPlanId: null, instalmentIndex: null });
    for (const change of [edited(first, { amount: '6' }), deleted(first), detached]) {
      expect(await outcomeOf(me, change)).toBe('brokenPlan');
    }
    await save(me, edited(first, { note: 'Kettle' }));
    expect(await amountsOf(plan.row.id)).toEqual([5, 5]);
  });
});
