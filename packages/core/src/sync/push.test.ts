import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anAccount, anEntry, ME, nextId } from '../../test/builders.ts';
import { minorOf, sumOf } from '../money/index.ts';
import { instalmentId, KINDS, put } from '../rows/index.ts';
import { admit, applyPush, pullAnswer, readGroups, stampOf, World } from './index.ts';

const NOW = Date.parse('2027-03-10T12:00:00Z');
const card = anAccount({ type: 'credit' });
const goal = { id: nextId(), name: 'Bicycle', target: '500', currency: 'EUR', updatedAt: card.updatedAt };

const someId = () => fc.constantFrom(nextId(), nextId());
const amount = fc.integer({ min: 1, max: 99 });
const deleted = fc.boolean();

const planEdit = fc
  .tuple(someId(), fc.array(amount, { minLength: 2, maxLength: 5 }), deleted)
  .map(([id, parts, deleted]) => [
    put('instalmentPlan', {
      id,
      deleted,
      accountId: card.id,
      total: String(sumOf(parts, Number)),
      count: parts.length,
      firstDate: '2027-03-10',
    }),
    ...parts.map((part, at) =>
      put(
        'transaction',
        anEntry(card, String(part), {
          id: instalmentId(id, at + 1),
          deleted,
          instalmentPlanId: id,
          instalmentIndex: at + 1,
        }),
      ),
    ),
  ]);

const rowEdit = fc.oneof(
  amount.map((owed) => put('account', { ...card, openingBalance: `-${owed}` })),
  amount.map((target) => put('goal', { ...goal, target: String(target) })),
  fc
    .tuple(someId(), amount, deleted)
    .map(([id, spent, deleted]) => put('transaction', anEntry(card, String(spent), { id, deleted }))),
  fc
    .tuple(someId(), amount, deleted)
    .map(([id, saved, deleted]) =>
      put('goalContribution', { id, deleted, goalId: goal.id, amount: String(saved), date: '2027-03-10' }),
    ),
);

/** Groups that mix plans and other rows, each stamped later than the one before. */
const history = fc
  .array(fc.tuple(fc.option(planEdit, { freq: 2 }), fc.array(rowEdit, { maxLength: 3 })))
  .map((edits) =>
    edits.map(([plan, rows], at) =>
      [...(plan ?? []), ...rows].map(({ kind, row }) =>
        put(kind, { ...row, updatedAt: new Date(NOW + at).toISOString() }),
      ),
    ),
  );

function worldAfter(groups) {
  const write = { world: new World(), userId: ME, now: NOW, newId: nextId };
  admit(write, 'me@example.com', 'en');
  const { rejected } = applyPush(
    write,
    readGroups({ groups: [[put('account', card), put('goal', goal)], ...groups] }),
  );
  expect(rejected).toEqual([]);
  return write.world;
}

const live = (world, kind) =>
  world
    .all(kind)
    .filter((row) => !row.deleted)
    .sort((a, b) => (a.id < b.id ? -1 : 1));
const liveRows = (world) => KINDS.map((kind) => live(world, kind));
const totalOf = (rows) => sumOf(rows, (row) => minorOf(row.amount));

test('the same rows are stored in whatever order, and however often, groups arrive', () => {
  const arrivals = history.chain((groups) =>
    fc.tuple(
      fc.constant(groups),
      fc.shuffledSubarray([...groups, ...groups], { minLength: 2 * groups.length }),
    ),
  );
  fc.assert(
    fc.property(arrivals, ([inOrder, shuffled]) => {
      const world = worldAfter(shuffled);
      expect(liveRows(world)).toEqual(liveRows(worldAfter(inOrder)));
      for (const plan of world.all('instalmentPlan')) {
        const rows = live(world, 'transaction').filter((row) => row.instalmentPlanId === plan.id);
        expect(totalOf(rows)).toBe(plan.deleted ? 0 : minorOf(plan.total));
      }
      expect(minorOf(world.get('goal', goal.id).saved)).toBe(totalOf(live(world, 'goalContribution')));
    }),
    { numRuns: 200 },
  );
});

test('a cursor gives back its stamp to the microsecond', () => {
  fc.assert(
    fc.property(fc.maxSafeNat(), (stamp) => {
      expect(stampOf(pullAnswer(new World(), ME, stamp, [], NOW).cursor)).toBe(stamp);
    }),
  );
});
