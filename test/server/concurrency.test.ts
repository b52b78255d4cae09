import { afterAll, beforeAll, expect, test } from 'vitest';
import { nextId } from '../../packages/core/test/builders.ts';
import {
  deviceOf,
  edit,
  edited,
  entry,
  household,
  note,
  outcomeOf,
  purchase,
  save,
} from '../contract/helpers.ts';
import { freshEmail, startServer } from '../support/index.ts';
import { holdUser } from './held-user.ts';

const range = (count: number) => Array.from({ length: count }, (_, at) => at);

let first, second;
beforeAll(async () => {
  first = await startServer();
  // Its clock is behind, as a second machine's may be.
  second = await startServer({ database: first.database, inbox: first.inbox, now: () => Date.now() - 5000 });
});
afterAll(async () => {
  await second.stop();
  await first.stop();
});

let turn = 0;
const eitherServer = { signIn: (email?) => (turn++ % 2 ? first : second).signIn(email) };

test('a reader misses nothing, and gets nothing twice, while eight writers push through two servers', async () => {
  const { owner, members, shared } = await household(eitherServer, ...Array(8).fill('editor'));
  const device = await deviceOf(owner);
  const [written, read] = [[], []];
  let writing = true;
  const writers = Promise.all(
    members.map(async (member, at) => {
      for (const round of range(20)) {
        const entries = range(1 + ((at * 7 + round * 13) % 24)).map(() => entry(shared, '1'));
        await save(member, ...entries);
        written.push(...entries.map(({ row }) => row.id));
      }
    }),
  ).finally(() => (writing = false));
  const readNews = async () => read.push(...(await device.sync()).changes.map(({ row }) => row.id));
  while (writing) await readNews();
  await writers;
  await readNews();
  expect(read.sort()).toEqual(written.sort());
});

test('a member who joins while entries are being written gets them all', async () => {
  const { owner, shared, invite } = await household(eitherServer);
  const joiners = await Promise.all(range(4).map(() => eitherServer.signIn()));
  const devices = await Promise.all(joiners.map(deviceOf));
  await Promise.all(
    range(40).map(async (at) => {
      await save(owner, entry(shared, '1'));
      if (at < joiners.length) await invite(joiners[at]);
      await save(owner, entry(shared, '2'));
    }),
  );
  await Promise.all(devices.map((device) => device.sync()));
  expect(devices.map((device) => device.live('transaction').length)).toEqual([80, 80, 80, 80]);
});

test('a write that waited for the lock is judged by the membership that it finds afterwards', async () => {
  const { owner, member, shared } = await household(eitherServer, 'editor');
  const held = await holdUser(first.database, owner.id);
  const pushing = outcomeOf(member, entry(shared, '1'));
  await held.untilAWriteWaits();
  await first.database.query(`UPDATE memberships SET status = 'removed' WHERE "userId" = $1`, [member.id]);
  await held.release();
  expect(await pushing).toBe('forbidden');
});

test('of strangers who push one new id at the same moment, one gets it and the rest are refused', async () => {
  const users = await Promise.all(range(6).map(() => eitherServer.signIn()));
  for (const contested of range(5).map(() => note())) {
    const results = await Promise.all(
      users.map((user) => outcomeOf(user, edited(contested, { text: user.id }))),
    );
    expect([...results].sort()).toEqual(['applied', ...Array(5).fill('forbidden')]);
    const { id } = users[results.indexOf('applied')];
    const stored = await first.database.query('SELECT "ownerId", text FROM notes WHERE id = $1', [
      contested.row.id,
    ]);
    expect(stored).toEqual([{ ownerId: id, text: id }]);
  }
});

test('edits of one plan that arrive together leave the latest, whole', async () => {
  const { owner, member, shared } = await household(eitherServer, 'editor');
  const id = nextId();
  const edits = [9, 2, 12, 5, 7, 3].map((count) =>
    edit(...purchase(shared, Array(count).fill(count), { id })),
  );
  await Promise.all(edits.map((group, at) => (at % 2 ? owner : member).push(group)));
  expect((await owner.rows('transaction')).map(({ amount }) => amount)).toEqual(['3.00', '3.00', '3.00']);
});

test('an invitation sent during the first sign-in of its address becomes active', async () => {
  const { owner, invite } = await household(eitherServer);
  await Promise.all(
    range(8)
      .map(() => freshEmail())
      .flatMap((email) => [eitherServer.signIn(email), invite({ email })]),
  );
  expect((await owner.rows('membership')).map(({ status }) => status)).toEqual(Array(9).fill('active'));
});

test('members who delete their accounts while writing leave no trace, and fail nobody', async () => {
  const { owner, members, shared } = await household(eitherServer, 'editor', 'editor', 'editor');
  const device = await deviceOf(owner);
  const pushesOf = (user) => range(4).map(() => user.push(edit(entry(shared, '1'), note())));
  const answers = await Promise.all([
    ...members.flatMap((member) => [
      ...pushesOf(member),
      member.request('DELETE', '/account'),
      ...pushesOf(member),
    ]),
    ...pushesOf(owner),
  ]);
  expect(answers.filter(({ status }) => ![200, 204, 401].includes(status))).toEqual([]);
  await device.sync();
  expect(device.live('transaction')).toHaveLength(answers.filter(({ status }) => status === 200).length);
  expect(JSON.stringify(device.everything())).not.toMatch(new RegExp(members.map(({ id }) => id).join('|')));
});

test('two devices that sign in to a new address at once get the same user', async () => {
  const { owner, invite } = await household(first);
  const email = freshEmail();
  await invite({ email });
  const held = await holdUser(first.database, owner.id);
  const signingIn = [];
  for (const server of [first, second]) {
    signingIn.push(server.signIn(email));
    await held.untilAWriteWaits(signingIn.length - 1);
  }
  await held.release();
  const [phone, laptop] = await Promise.all(signingIn);
  expect(laptop.id).toBe(phone.id);
  expect(await laptop.rows('budget')).toHaveLength(1);
});
