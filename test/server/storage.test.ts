import { SchedulerRegistry } from '@nestjs/schedule';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { entangledUser } from '../contract/entangled-user.ts';
import { DAY } from '../contract/helpers.ts';
import { freshEmail, startServer } from '../support/index.ts';

let server;
let aheadMs = 0;
beforeAll(async () => {
  server = await startServer({ now: () => Date.now() + aheadMs });
});
afterAll(() => server.stop());

/** Every row of every table as text, with the transaction that last wrote it. */
async function dump(): Promise<string[]> {
  const tables = await server.database.query(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  const selects = tables.map(
    ({ tablename }) => `SELECT concat('${tablename} ', xmin, ' ', stored) AS line FROM ${tablename} stored`,
  );
  return (await server.database.query(`${selects.join(' UNION ALL ')} ORDER BY 1`)).map(({ line }) => line);
}

const holding = (lines: string[], texts: string[]) =>
  lines.filter((line) => texts.some((text) => line.includes(text)));

test('tokens, codes and the addresses that only asked for one are stored as hashes', async () => {
  const { token } = await server.signIn();
  const email = freshEmail();
  await server.anonymous().call('POST', '/auth/request-code', { email });
  const lines = await dump();
  expect(holding(lines, [token, email, '2001:db8'])).toEqual([]);
  const codes = holding(lines, ['sign_in_codes']);
  expect([codes.length, holding(codes, [server.inbox.codeFor(email)])]).toEqual([1, []]);
});

test('pulling writes nothing', async () => {
  const me = await server.signIn();
  const before = await dump();
  await me.pull((await me.pull()).cursor);
  expect(await dump()).toEqual(before);
});

test('after the account is deleted, no table holds the user’s id, address or rows', async () => {
  const { leaver, privateIds } = await entangledUser(server);
  expect(holding(await dump(), [leaver.id]).length).toBeGreaterThan(20);
  await leaver.call('DELETE', '/account');
  const lines = await dump();
  expect(holding(lines, [leaver.id, leaver.email])).toEqual([]);
  // Members' feeds keep the bare ids of rows that they had, to tell their devices that these are gone.
  expect(holding(lines, privateIds).filter((line) => !line.startsWith('feed'))).toEqual([]);
});

test('the scheduled clean-up removes expired codes, sessions and counts, and no others', async () => {
  const leaveTraces = async () => {
    const user = await server.signIn();
    await user.call('POST', '/auth/request-code', { email: user.email });
  };
  await leaveTraces();
  aheadMs = 91 * DAY;
  await leaveTraces();
  await server.app.get(SchedulerRegistry).getCronJob('clean-up').fireOnTick();
  const counts = async () => {
    const lines = await dump();
    return ['sign_in_codes', 'sessions', 'rate_limits'].map((table) => holding(lines, [table]).length);
  };
  await expect.poll(counts, { timeout: 20_000 }).toEqual([1, 1, 3]);
});
