import { put } from '@cardfold/core/rows';
import { beforeAll, describe, expect, test } from 'vitest';
import { nextId } from '../../packages/core/test/builders.ts';
import { freshEmail } from '../support/index.ts';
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
  note,
  outcomes,
  purchase,
  refusal,
  reminder,
  save,
  transfer,
} from './helpers.ts';

// The owner comes last, since what they may do would change things for the others.
const ROLES = ['stranger', 'removed', 'viewer', 'editor', 'owner'];
const [NOBODY, OWNER, WRITERS, MEMBERS] = [0, 1, 2, 3].map((count) => ROLES.slice(ROLES.length - count));

async function everyRole(backend) {
  const [home, stranger] = await Promise.all([
    household(backend, 'editor', 'viewer', 'editor', 'viewer'),
    backend.signIn(),
  ]);
  const [editor, viewer, removed, bystander] = home.members;
  await home.owner.call('DELETE', `${home.path}/members/${removed.id}`);
  const people = { stranger, removed, viewer, editor, owner: home.owner };
  const wallets = Object.fromEntries(ROLES.map((role) => [role, account()]));
  await Promise.all(ROLES.map((role) => save(people[role], wallets[role])));
  return { ...home, people, wallets, bystander, ownersDevice: await deviceOf(home.owner) };
}

/** One row of the owner's for every kind, shared and private. */
async function ownersRows({ owner, shared }) {
  const [secret, pets, rent, bicycle, memo] = [account(), category(), reminder(), goal(), note()];
  const [lunch, gift, saving] = [entry(shared, '1'), entry(secret, '2'), contribution(bicycle, '3')];
  const [sofa, ring] = [purchase(shared, [1, 1]), purchase(secret, [1, 1])];
  const rows = { shared, secret, pets, rent, bicycle, memo, lunch, gift, saving, sofa, ring };
  await save(owner, ...Object.values(rows).flat());
  return rows;
}

const PUSHES = [
  ['add a shared entry', WRITERS, (it) => entry(it.shared, '1')],
  ['edit a shared entry', WRITERS, (it) => edited(it.lunch, { amount: '9' })],
  ['delete a shared entry', WRITERS, (it) => deleted(it.lunch)],
  [
    'move a shared entry to their own account',
    WRITERS,
    (it) => edited(it.lunch, { accountId: it.own.row.id }),
  ],
  ['transfer into a shared account', WRITERS, (it) => transfer(it.own, it.shared, '1')],
  ['transfer out of a shared account', WRITERS, (it) => transfer(it.shared, it.own, '1')],
  ['add a shared plan', WRITERS, (it) => purchase(it.shared, [2, 2])],
  ['delete a shared plan', WRITERS, (it) => deleted(it.sofa[0])],
  ['note a shared entry', MEMBERS, (it) => note({ transactionId: it.lunch.row.id })],
  ['be reminded of a shared card', MEMBERS, (it) => reminder({ cardId: it.shared.row.id })],
  ['edit a shared account', OWNER, (it) => edited(it.shared, { name: 'Ours' })],
  ['claim a shared account', OWNER, (it) => edited(it.shared, { ownerId: it.me.id })],
  ['delete a private account', OWNER, (it) => deleted(it.secret)],
  ['add a private entry', OWNER, (it) => entry(it.secret, '1')],
  ['add a private tombstone', OWNER, (it) => deleted(entry(it.secret, '1'))],
  ['take a private entry’s id', OWNER, (it) => entry(it.own, '1', { id: it.gift.row.id })],
  ['delete a private entry by its id', OWNER, (it) => deleted(entry(it.own, '1', { id: it.gift.row.id }))],
  [
    'move a shared entry to a private account',
    OWNER,
    (it) => edited(it.lunch, { accountId: it.secret.row.id }),
  ],
  ['transfer into a private account', OWNER, (it) => transfer(it.own, it.secret, '1')],
  ['transfer out of a private account', OWNER, (it) => transfer(it.secret, it.own, '1')],
  ['add a private plan', OWNER, (it) => purchase(it.secret, [2, 2])],
  ['take a private plan’s id', OWNER, (it) => purchase(it.own, [2, 2, 2], { id: it.ring[0].row.id })],
  [
    'take the next id of a private plan',
    OWNER,
    (it) => deleted(purchase(it.own, [2, 2, 2], { id: it.ring[0].row.id })[3]),
  ],
  ['use a private category', OWNER, (it) => entry(it.own, '1', { categoryId: it.pets.row.id })],
  ['pay their card from a private account', OWNER, (it) => account({ payFromAccountId: it.secret.row.id })],
  ['pay a reminder from a private account', OWNER, (it) => reminder({ accountId: it.secret.row.id })],
  ['be reminded of a private card', OWNER, (it) => reminder({ cardId: it.secret.row.id })],
  ['give a reminder a private category', OWNER, (it) => reminder({ categoryId: it.pets.row.id })],
  ['note a private entry', OWNER, (it) => note({ transactionId: it.gift.row.id })],
  ['add to the owner’s goal', OWNER, (it) => contribution(it.bicycle, '1')],
  ['claim the owner’s category', OWNER, (it) => edited(it.pets, { ownerId: it.me.id })],
  ['claim the owner’s reminder', OWNER, (it) => edited(it.rent, { ownerId: it.me.id })],
  ['claim the owner’s goal', OWNER, (it) => edited(it.bicycle, { ownerId: it.me.id })],
  ['claim the owner’s contribution', OWNER, (it) => edited(it.saving, { ownerId: it.me.id })],
  ['claim the owner’s note', OWNER, (it) => edited(it.memo, { ownerId: it.me.id })],
  ['change the owner’s language', OWNER, (it) => put('user', { ...it.owner.user, language: 'de' })],
  ['push the budget', NOBODY, (it) => put('budget', { ...it.budget, ownerId: it.me.id })],
  [
    'push a membership',
    NOBODY,
    ({ budget, me }) =>
      put('membership', {
        id: nextId(),
        budgetId: budget.id,
        userId: me.id,
        email: me.email,
        role: 'owner',
        status: 'active',
      }),
  ],
];

const ROUTES = [
  ['rename the budget', OWNER, (it) => ['PATCH', it.path, { name: 'Mine' }]],
  ['delete the budget', OWNER, (it) => ['DELETE', it.path]],
  ['invite', OWNER, (it) => ['POST', `${it.path}/invites`, { email: freshEmail(), role: 'editor' }]],
  ['withdraw an invitation', OWNER, (it) => ['DELETE', `${it.path}/invites/${it.invited}`]],
  ['remove another member', OWNER, (it) => ['DELETE', `${it.path}/members/${it.bystander.id}`]],
  ['remove the owner', NOBODY, (it) => ['DELETE', `${it.path}/members/${it.owner.id}`]],
  ['share their own account', MEMBERS, (it) => ['PUT', `${it.path}/accounts/${it.own.row.id}`]],
  ['share the owner’s account', OWNER, (it) => ['PUT', `${it.path}/accounts/${it.wallets.owner.row.id}`]],
  [
    'share a stranger’s account',
    NOBODY,
    (it) => ['PUT', `${it.path}/accounts/${it.wallets.stranger.row.id}`],
  ],
  ['unshare the owner’s account', OWNER, (it) => ['DELETE', `${it.path}/accounts/${it.shared.row.id}`]],
  [
    'unshare the editor’s account',
    ['editor'],
    (it) => ['DELETE', `${it.path}/accounts/${it.wallets.editor.row.id}`],
  ],
];

onEachBackend((backend) => {
  let home;
  beforeAll(async () => {
    home = await everyRole(backend);
  });

  /** Each role tries in turn. A refusal must be a 403 that leaves the owner's feed as it was. */
  async function expectOnly(allowed, place, prepare, attempt) {
    const { people, wallets, ownersDevice } = place;
    for (const role of ROLES) {
      const prepared = await prepare(place);
      await ownersDevice.sync();
      const answer = await attempt(people[role], wallets[role], prepared);
      if (allowed.includes(role)) {
        expect([answer.status < 300, answer.body?.rejected ?? []], role).toEqual([true, []]);
      } else {
        expect(refusal(answer), role).toBe('403 forbidden');
        expect(await ownersDevice.sync(), role).toMatchObject({ changes: [], gone: [] });
      }
    }
  }

  test('each role pulls exactly the owner’s rows that are theirs to see', async () => {
    const rows = await ownersRows(home);
    const all = Object.values(rows).flat();
    const forMembers = [rows.shared, rows.lunch, ...rows.sofa];
    const expected = { stranger: [], removed: [], viewer: forMembers, editor: forMembers, owner: all };
    for (const role of ROLES) {
      const ids = (await home.people[role].pull()).changes.map(({ row }) => row.id);
      expect(
        all.filter(({ row }) => ids.includes(row.id)),
        role,
      ).toEqual(expected[role]);
    }
  });

  test('a forged owner, author or budget is replaced by the true one', async () => {
    const { stranger, owner } = home.people;
    const forged = { ownerId: owner.id, createdBy: owner.id, budgetId: home.budget.id };
    const [wallet, bicycle] = [account(), goal()];
    const changes = [
      wallet,
      bicycle,
      category(),
      note(),
      reminder(),
      entry(wallet, '1'),
      contribution(bicycle, '1'),
    ];
    const { cursor } = await owner.pull();
    await save(stranger, ...changes.map((change) => edited(change, forged)));
    expect(JSON.stringify(await stranger.pull())).not.toMatch(new RegExp(`${owner.id}|${home.budget.id}`));
    expect(await owner.pull(cursor)).toMatchObject({ changes: [], gone: [] });
  });

  test('a viewer’s forbidden group does not hold up their own', async () => {
    const groups = [edit(entry(home.shared, '1')), edit(entry(home.wallets.viewer, '1'))];
    expect(await outcomes(home.people.viewer, ...groups)).toEqual(['forbidden', 'applied']);
  });

  describe('who may', () => {
    test.each(PUSHES)('%s: %j', async (_name, allowed, make) => {
      await expectOnly(allowed, home, ownersRows, (me, own, rows) =>
        me.push(edit(...[make({ ...home, ...rows, me, own })].flat())),
      );
    });

    test.concurrent.each(ROUTES)('%s: %j', async (_name, allowed, make) => {
      const fresh = await everyRole(backend);
      const invited = freshEmail();
      await fresh.invite({ email: invited });
      const shareAgain = () => fresh.share(fresh.people.editor, fresh.wallets.editor);
      await expectOnly(allowed, fresh, shareAgain, (me, own) =>
        me.request(...make({ ...fresh, invited, own })),
      );
    });
  });

  test('every route but sign-in and health needs a token', async () => {
    const it = { ...home, invited: freshEmail(), own: home.shared };
    const others = [
      'GET /sync',
      'POST /sync',
      'POST /budgets',
      'GET /rates',
      'DELETE /account',
      'POST /auth/sign-out',
    ];
    for (const route of [...ROUTES.map(([, , make]) => make(it)), ...others.map((each) => each.split(' '))]) {
      expect(refusal(await backend.anonymous().request(...route)), route.join(' ')).toBe('401 signedOut');
    }
    expect(refusal(await backend.anonymous().request('GET', '/health'))).toBe('200');
  });
});
