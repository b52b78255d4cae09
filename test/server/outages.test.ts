import { afterAll, beforeAll, expect, test } from 'vitest';
import { account, edit, entry, note, outcomes, refusal, save } from '../contract/helpers.ts';
import { freshEmail, spawnServer, startInbox, throwawayDatabase } from '../support/index.ts';
import { cuttableLink } from './cuttable-link.ts';
import { holdUser } from './held-user.ts';

// A process of its own, so that a crash would show and its real log can be read.
let database, inbox, toDatabase, toMail, server, me;
beforeAll(async () => {
  [database, inbox] = await Promise.all([throwawayDatabase(), startInbox()]);
  [toDatabase, toMail] = await Promise.all([cuttableLink(database.url, 5432), cuttableLink(inbox.smtpUrl)]);
  server = await spawnServer({
    database,
    inbox,
    env: { DATABASE_URL: toDatabase.url, SMTP_URL: toMail.url },
  });
  me = await server.signIn();
});
afterAll(async () => {
  await server.stop();
  await Promise.all([toDatabase.cut(), toMail.cut(), inbox.stop(), database.drop()]);
});

test('with PostgreSQL down the server answers 503, signs nobody out, and recovers by itself', async () => {
  const group = edit(note());
  await toDatabase.cut();
  const answers = await Promise.all([
    me.push(group),
    me.request('GET', '/sync'),
    me.request('GET', '/health'),
    me.request('POST', '/auth/request-code', { email: me.email }),
    me.request('POST', '/auth/verify', { email: me.email, code: '123456' }),
    me.request('DELETE', `/budgets/${me.id}/invites/${me.email}`),
  ]);
  expect(answers.map(refusal)).toEqual(answers.map(() => '503 unavailable'));
  await toDatabase.restore();
  expect(await outcomes(me, group)).toEqual(['applied']);
  expect(refusal(await me.request('GET', '/health'))).toBe('200');
});

test('a push that loses PostgreSQL halfway gets a 503, and is stored once when it is sent again', async () => {
  const cash = account();
  const group = edit(cash, entry(cash, '1'));
  const held = await holdUser(database, me.id);
  const pushing = me.push(group);
  await held.untilAWriteWaits();
  await toDatabase.cut();
  expect(refusal(await pushing)).toBe('503 unavailable');
  await Promise.all([held.release(), toDatabase.restore()]);
  expect(await me.rows('transaction')).toEqual([]);
  expect(await outcomes(me, group)).toEqual(['applied']);
  expect(await me.rows('transaction')).toHaveLength(1);
});

test('when PostgreSQL goes silent, requests old and new get a 503, and no half-made write comes back', async () => {
  const [lost, kept] = [edit(note()), edit(note())];
  const held = await holdUser(database, me.id);
  const pushing = me.push(lost);
  await held.untilAWriteWaits();
  toDatabase.silent = true;
  await held.release();
  const answers = await Promise.all([pushing, me.request('GET', '/sync'), me.request('GET', '/health')]);
  expect(answers.map(refusal)).toEqual(answers.map(() => '503 unavailable'));

  toDatabase.silent = false;
  expect(await outcomes(me, kept)).toEqual(['applied']);
  const ids = [lost, kept].map(([{ row }]) => row.id);
  expect(await database.query('SELECT id FROM notes WHERE id = ANY($1)', [ids])).toEqual([{ id: ids[1] }]);
});

test('with mail down nothing is used up: no code, no allowance and no invitation', async () => {
  const email = freshEmail();
  const budget = await me.call('POST', '/budgets', { name: 'Home' });
  const requestCode = async () => refusal(await me.request('POST', '/auth/request-code', { email }));
  const invite = async () =>
    refusal(await me.request('POST', `/budgets/${budget.id}/invites`, { email, role: 'viewer' }));
  await requestCode();

  await toMail.cut();
  for (let tries = 0; tries < 6; tries++) expect(await requestCode()).toBe('503 mailUnavailable');
  expect(await invite()).toBe('503 mailUnavailable');
  expect(await me.rows('membership')).toHaveLength(1);
  await me.call('POST', '/auth/verify', { email, code: inbox.codeFor(email) });

  await toMail.restore();
  expect([await requestCode(), await invite()]).toEqual(['204', '201']);
});

test('neither the log nor the answer to a failed query holds a code, token, address, amount or note', async () => {
  const cash = account();
  await save(me, cash);
  await database.query(`ALTER TABLE transactions ADD CHECK (note::integer > 0)`);
  const answer = await me.push(edit(entry(cash, '4321.09', { note: 'pregnancy test\n    at the chemist' })));
  expect(refusal(answer)).toBe('500 serverFault');

  await expect.poll(server.output).toContain('POST /sync answered 500: QueryFailedError 22P02');
  const secrets = [me.token, inbox.codeFor(me.email), '@example.com', '4321.09', 'pregnancy', 'chemist'];
  const told = server.output() + JSON.stringify(answer.body);
  expect(secrets.filter((secret) => told.includes(secret))).toEqual([]);
});

test('on SIGTERM the server refuses new connections, answers the push under way, and exits cleanly', async () => {
  const held = await holdUser(database, me.id);
  const pushing = outcomes(me, edit(note()));
  await held.untilAWriteWaits();
  const exited = server.stop('SIGTERM');
  const isListening = () =>
    fetch(`${server.url}/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  await expect.poll(isListening, { timeout: 20_000 }).toBe(false);
  await held.release();
  expect(await pushing).toEqual(['applied']);
  expect(await exited).toBe(0);
});
