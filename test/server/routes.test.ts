import { afterAll, beforeAll, expect, test } from 'vitest';
import { refusal } from '../contract/helpers.ts';
import { freshEmail, startServer } from '../support/index.ts';

let server, me, description;
beforeAll(async () => {
  server = await startServer({ env: { TRUST_PROXY: '' } });
  me = await server.signIn();
  description = await me.call('GET', '/openapi.json');
});
afterAll(() => server.stop());

test('of all the routes that the server has, only sign-in and health are open, as its description says', async () => {
  const [open, declared] = [[], []];
  for (const [path, methods] of Object.entries(description.paths)) {
    for (const [method, { security }] of Object.entries(methods)) {
      const answer = await server.anonymous().request(method.toUpperCase(), path.replace(/\{\w+\}/g, me.id));
      if (refusal(answer) !== '401 signedOut') open.push(path);
      if (security) declared.push(path);
    }
  }
  expect(open).toEqual(declared);
  expect(open.sort()).toEqual(['/auth/request-code', '/auth/verify', '/health']);
});

test('the description takes its bodies from the schemas', () => {
  const schemaOf = ({ content }) => content['application/json'].schema;
  const { get, post } = description.paths['/sync'];
  expect(schemaOf(description.paths['/auth/verify'].post.requestBody).required).toEqual(['email', 'code']);
  expect(schemaOf(post.responses.default).required).toEqual(['code', 'message']);
  for (const body of [get.responses[200], post.requestBody]) {
    expect(JSON.stringify(schemaOf(body))).toContain('"instalmentPlanId"');
  }
});

test('with no trusted proxy, a forwarded-for header does not make a caller a new client', async () => {
  const answers = await Promise.all(
    Array.from({ length: 60 }, () =>
      server.anonymous().request('POST', '/auth/request-code', { email: freshEmail() }),
    ),
  );
  expect(answers.map(refusal).filter((answer) => answer !== '204')).toEqual(['429 tooManyRequests']);
});
