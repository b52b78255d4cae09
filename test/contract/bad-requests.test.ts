import { gzipSync } from 'node:zlib';
import { changeSchema, MOST_PUSH_BYTES } from '@cardfold/core/protocol';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { onEachBackend } from './backends.ts';
import {
  account,
  category,
  contribution,
  edit,
  edited,
  entry,
  goal,
  note,
  outcomes,
  purchase,
  reminder,
  save,
  seen,
  transfer,
} from './helpers.ts';

const pushOf = (groups) => JSON.stringify({ groups });
const nested = (depth) => `{"groups":${'['.repeat(depth)}${']'.repeat(depth)}}`;
const tooLong = pushOf([[note({ text: 'a'.repeat(MOST_PUSH_BYTES) })]]);

onEachBackend((backend) => {
  let me;
  beforeAll(async () => {
    me = await backend.signIn();
  });

  test.each([
    ['broken JSON', 400, 'POST /sync', '{"groups":[['],
    ['no body', 400, 'POST /sync'],
    ['a list for a body', 400, 'POST /sync', '[]'],
    ['rows that are not in groups', 400, 'POST /sync', pushOf([note()])],
    ['a form', 400, 'POST /sync', 'groups=1', { 'Content-Type': 'application/x-www-form-urlencoded' }],
    [
      'UTF-16',
      400,
      'POST /sync',
      Buffer.from(pushOf([]), 'utf16le'),
      { 'Content-Type': 'application/json; charset=utf-16le' },
    ],
    ['a body that is not the gzip it claims', 400, 'POST /sync', pushOf([]), { 'Content-Encoding': 'gzip' }],
    ['two million nested lists', 400, 'POST /sync', nested(2_000_000)],
    ['a million empty groups', 413, 'POST /sync', pushOf(Array(1_000_000).fill([]))],
    ['1,001 rows', 413, 'POST /sync', pushOf([Array(1000).fill(note()), [note()]])],
    ['over 4 MB', 413, 'POST /sync', tooLong],
    ['over 4 MB once unzipped', 413, 'POST /sync', gzipSync(tooLong), { 'Content-Encoding': 'gzip' }],
    ['a cursor that is no time', 400, 'GET /sync?since=yesterday'],
    ['two cursors', 400, 'GET /sync?since=2027-01-01T00:00:00Z&since=2027-01-02T00:00:00Z'],
    ['a long sign-in', 413, 'POST /auth/request-code', JSON.stringify({ email: 'a'.repeat(20_000) })],
    [
      'a second line in an address',
      400,
      'POST /auth/request-code',
      '{"email":"a@example.com\\nBcc: b@example.com"}',
    ],
    ['NUL in an address', 400, 'POST /auth/verify', '{"email":"a\\u0000@example.com","code":"123456"}'],
    ['an object for a code', 400, 'POST /auth/verify', '{"email":"a@example.com","code":{"not":""}}'],
    ['a blank name', 400, 'POST /budgets', '{"name":" \\u0000 "}'],
    [
      'an invitation as owner',
      400,
      `POST /budgets/${note().row.id}/invites`,
      '{"email":"a@example.com","role":"owner"}',
    ],
    ['an id that is no UUID', 400, 'DELETE /budgets/1'],
    ['a broken escape in the path', 400, 'DELETE /budgets/%E0%A4%A'],
    ['an unknown route', 404, 'POST /drafts', '{}'],
  ])('%s gets a %i with a code and a message', async (_name, status, route, body?, headers?) => {
    const [method, path] = route.split(' ');
    const response = await fetch(backend.url + path, {
      method,
      body,
      headers: { Authorization: `Bearer ${me.token}`, 'Content-Type': 'application/json', ...headers },
    });
    const code = { 400: 'invalidRequest', 404: 'notFound', 413: 'tooLarge' }[status];
    expect([response.status, await response.json()]).toEqual([status, { code, message: expect.any(String) }]);
  });

  test('brackets and quotes in a user’s text are only text', async () => {
    const memo = note({ text: `\\"${'[{,'.repeat(600)}` });
    await save(me, memo);
    expect((await seen(me, memo)).text).toBe(memo.row.text);
  });

  test('no value in any field fails a push, holds up the row behind it, or is stored unreadable', async () => {
    const [cash, yen, pets, bicycle] = [account(), account({ currency: 'JPY' }), category(), goal()];
    const rows = [
      cash,
      yen,
      pets,
      bicycle,
      entry(cash, '1'),
      transfer(cash, yen, '1', { toAmount: '1' }),
      ...purchase(cash, [1, 1]),
      reminder({ amount: '1' }),
      contribution(bicycle, '1'),
      note(),
    ];
    await save(me, ...rows);
    const fields = [...edit(...rows), { kind: 'user', row: me.user }].flatMap((change) =>
      Object.keys(changeSchema.parse(change).row).map((field) => ({ change, field })),
    );
    const values = fc.constantFrom(
      ...[
        null,
        true,
        0,
        -1,
        2,
        36,
        0.01,
        1e308,
        [],
        {},
        [[]],
        { '\0': 1 },
        '',
        ' ',
        '\0',
        '\udc00',
        '😀'.repeat(40),
        'last',
      ],
      ...[
        '0',
        '-0',
        '0.0001',
        '99999999999999',
        '999999999999.99',
        '1e3',
        'NaN',
        'KWD',
        'transfer',
        'income',
        '23:59',
      ],
      ...[
        '0000-01-01',
        '2199-12-31',
        '0000-01-01T00:00:00Z',
        '1900-01-01T00:00:00+05:00',
        '2199-12-31T23:59:59-05:00',
      ],
      ...['00000000-0000-0000-0000-000000000000', me.id, ...rows.map(({ row }) => row.id)],
    );
    const spoilers = fc.array(fc.tuple(fc.constantFrom(...fields), values), { minLength: 40, maxLength: 40 });
    await fc.assert(
      fc.asyncProperty(spoilers, async (spoilt) => {
        const groups = spoilt.map(([{ change, field }, value]) => [
          edited(edit(change)[0], { [field]: value }),
        ]);
        expect((await outcomes(me, ...groups, edit(note()))).at(-1)).toBe('applied');
        const { changes } = await me.pull();
        expect(changes.map((change) => changeSchema.parse(change))).toEqual(changes);
      }),
      { numRuns: 60 },
    );
  });
});
