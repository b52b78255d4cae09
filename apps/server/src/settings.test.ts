import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { readSettings } from './settings.ts';

const EXAMPLE = parseEnv(readFileSync(new URL('../../../.env.example', import.meta.url), 'utf8'));
const SOUND = { ...EXAMPLE, AUTH_SECRET: 's'.repeat(32) };

function faultsOf(env) {
  try {
    readSettings(env);
    return [];
  } catch (error) {
    return error.faults;
  }
}

test('the example needs only a secret, and the defaults are the cautious ones', () => {
  expect(faultsOf(EXAMPLE)).toEqual(['AUTH_SECRET is not set']);
  expect(readSettings(SOUND)).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    trustProxy: 0,
    ratesSource: null,
  });
});

test('every fault is listed at once', () => {
  const names = ['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'PUBLIC_URL', 'AUTH_SECRET'];
  expect(faultsOf({})).toEqual(names.map((name) => `${name} is not set`));
});

test.each([
  ['DATABASE_URL', 'mysql://user:hunter2@db/cardfold'],
  ['SMTP_URL', 'smtp://user:hunter2@mail.example.com:587'],
  ['SMTP_URL', 'smtp://localhost.example.com'],
  ['MAIL_FROM', 'The team'],
  ['PUBLIC_URL', 'http://cardfold.example.com'],
  ['PUBLIC_URL', 'cardfold.example.com'],
  ['PUBLIC_URL', 'https://example.com/cardfold'],
  ['AUTH_SECRET', 'hunter2'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
])('%s=%s is refused by name, without repeating the value', (name, value) => {
  const faults = faultsOf({ ...SOUND, [name]: value });
  expect(faults).toEqual([expect.stringMatching(`^${name} must`)]);
  expect(faults[0]).not.toContain(value);
});

test.each([
  ['SMTP_URL', 'smtp://127.0.0.1:1025'],
  ['SMTP_URL', 'smtp://mail.example.com:587?requireTLS=true'],
  ['PUBLIC_URL', 'http://localhost:3000/'],
  ['PUBLIC_URL', 'http://[::1]:3000'],
])('%s=%s is accepted', (name, value) => {
  expect(faultsOf({ ...SOUND, [name]: value })).toEqual([]);
});
