import { instalmentId, put } from '@cardfold/core/rows';
import { expect } from 'vitest';
import { anAccount, anEntry, nextId } from '../../packages/core/test/builders.ts';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const account = (fields = {}) => put('account', anAccount(fields));

export const entry = (from, amount, fields = {}) => put('transaction', anEntry(from.row, amount, fields));

export const transfer = (from, to, amount, fields = {}) =>
  entry(from, amount, { type: 'transfer', toAccountId: to.row.id, ...fields });

const maker =
  (kind, usual) =>
  (fields = {}) =>
    put(kind, { id: nextId(), ...usual, ...fields });

export const category = maker('category', { name: 'Pets', kind: 'expense', icon: 'paw' });
export const note = maker('note', { text: 'Ask for the receipt' });
export const goal = maker('goal', { name: 'Bicycle', target: '500.00', currency: 'EUR' });
export const reminder = maker('reminder', {
  title: 'Rent',
  kind: 'rent',
  dueAt: '2027-04-01T08:00:00.000Z',
  repeat: 'monthly',
});

export const contribution = (to, amount) =>
  put('goalContribution', { id: nextId(), goalId: to.row.id, amount, date: '2027-03-10' });

/** A plan's whole group, with one instalment for each whole amount. */
export function purchase(card, amounts: number[], { id = nextId(), ...details } = {}) {
  const total = String(amounts.reduce((sum, amount) => sum + amount));
  return [
    put('instalmentPlan', {
      id,
      accountId: card.row.id,
      total,
      count: amounts.length,
      firstDate: '2027-03-10',
    }),
    ...amounts.map((amount, at) =>
      entry(card, String(amount), {
        id: instalmentId(id, at + 1),
        instalmentPlanId: id,
        instalmentIndex: at + 1,
        ...details,
      }),
    ),
  ];
}

export const edited = ({ kind, row }, fields) => put(kind, { ...row, ...fields });
export const deleted = (change) => edited(change, { deleted: true });
export const refOf = ({ kind, row }) => ({ kind, id: row.id });

let lastStamp = 0;

/** One group, stamped later than every group made before it. */
export function edit(...changes) {
  lastStamp = Math.max(Date.now(), lastStamp + 1);
  return changes.map((change) => edited(change, { updatedAt: new Date(lastStamp).toISOString() }));
}

/** What became of each group: 'applied', 'superseded' or the code that refused it. */
export async function outcomes(user, ...groups) {
  const { status, body } = await user.push(...groups);
  if (status === 403) return groups.map(() => body.code);
  expect(status).toBe(200);
  return groups.map(
    (_, at) =>
      body.rejected.find(({ group }) => group === at)?.code ??
      (body.superseded.includes(at) ? 'superseded' : 'applied'),
  );
}

export const outcomeOf = async (user, ...changes) => (await outcomes(user, edit(...changes)))[0];

export async function save(user, ...changes) {
  expect(await outcomeOf(user, ...changes)).toBe('applied');
}

/** The row as a new device of this user gets it. */
export const seen = async (user, { kind, row }) =>
  (await user.pull()).changes.find((change) => change.kind === kind && change.row.id === row.id)?.row;

/** Keeps a copy as a device does: by pulling only what follows its cursor. */
export async function deviceOf(user) {
  const rows = new Map();
  let cursor;
  const device = {
    async sync() {
      const news = await user.pull(cursor);
      cursor = news.cursor;
      for (const change of news.changes) rows.set(change.kind + change.row.id, change);
      for (const { kind, id } of news.gone) rows.delete(kind + id);
      return news;
    },
    row: ({ kind, row }) => rows.get(kind + row.id)?.row,
    everything: () => [...rows.values()],
    live: (kind) =>
      [...rows.values()].filter((each) => each.kind === kind && !each.row.deleted).map(({ row }) => row),
  };
  await device.sync();
  return device;
}

export const refusal = ({ status, body }) => `${status} ${body?.code ?? ''}`.trim();

/** A budget with one shared account of its owner, and a signed-in member for each role given. */
export async function household(backend, ...roles) {
  const [owner, ...members] = await Promise.all([null, ...roles].map(() => backend.signIn()));
  const budget = await owner.call('POST', '/budgets', { name: 'Home' });
  const path = `/budgets/${budget.id}`;
  const invite = ({ email }, role = 'editor') => owner.call('POST', `${path}/invites`, { email, role });
  const share = (user, { row }) => user.call('PUT', `${path}/accounts/${row.id}`);
  const shared = account({ name: 'Household', type: 'credit' });
  await save(owner, shared);
  await share(owner, shared);
  await Promise.all(members.map((member, at) => invite(member, roles[at])));
  return { owner, members, member: members[0], budget, path, shared, invite, share };
}
